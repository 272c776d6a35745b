/** Worklets, so that a drag runs on the UI thread. Points are in dp from the image's top left. */
import type { Crop, CropEdge, Point, Size } from './crop-geometry';

/** A touch within this distance of an edge drags it. */
export const HANDLE_RADIUS = 28;
/** Small enough to frame one line of a page. */
export const MIN_CROP_LENGTH = 24;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Returns -1 or 1 if `position` is on the handle of `start` or `end`, and otherwise 0. */
function findHandleSide(position: number, start: number, end: number): number {
  'worklet';
  // The middle third stays free, so that a small frame can still be moved.
  const innerRadius = Math.min(HANDLE_RADIUS, (end - start) / 3);
  if (position <= start + innerRadius) return -1;
  return position >= end - innerRadius ? 1 : 0;
}

/** Returns the edges that a touch at `point` drags: all four inside the frame, none outside it. */
export function findDraggedEdges(crop: Crop, point: Point, size: Size): CropEdge[] {
  'worklet';
  const left = crop.left * size.width;
  const right = crop.right * size.width;
  const top = crop.top * size.height;
  const bottom = crop.bottom * size.height;
  const outsideDistance = Math.max(
    left - point.x,
    point.x - right,
    top - point.y,
    point.y - bottom,
  );
  if (outsideDistance > HANDLE_RADIUS) return [];

  const edges: CropEdge[] = [];
  const horizontalSide = findHandleSide(point.x, left, right);
  const verticalSide = findHandleSide(point.y, top, bottom);
  if (horizontalSide !== 0) edges.push(horizontalSide < 0 ? 'left' : 'right');
  if (verticalSide !== 0) edges.push(verticalSide < 0 ? 'top' : 'bottom');
  return edges.length > 0 ? edges : ['top', 'left', 'right', 'bottom'];
}

/** Returns the start and end of one axis, after the dragged ones have moved by `offset` dp. */
function dragAxis(
  [start, end]: [number, number],
  [isStartDragged, isEndDragged]: [boolean, boolean],
  offset: number,
  axisLength: number,
): [number, number] {
  'worklet';
  const delta = offset / axisLength;
  const minLength = Math.min(MIN_CROP_LENGTH / axisLength, end - start);
  if (isStartDragged && isEndDragged) {
    const shift = clampValue(delta, -start, 1 - end);
    return [start + shift, Math.min(1, end + shift)];
  }
  return [
    isStartDragged ? clampValue(start + delta, 0, end - minLength) : start,
    isEndDragged ? clampValue(end + delta, Math.min(1, start + minLength), 1) : end,
  ];
}

/** Returns `crop` with `edges` moved by `offset`. It stays inside the image and never inverts. */
export function dragEdges(crop: Crop, edges: CropEdge[], offset: Point, size: Size): Crop {
  'worklet';
  const [left, right] = dragAxis(
    [crop.left, crop.right],
    [edges.includes('left'), edges.includes('right')],
    offset.x,
    size.width,
  );
  const [top, bottom] = dragAxis(
    [crop.top, crop.bottom],
    [edges.includes('top'), edges.includes('bottom')],
    offset.y,
    size.height,
  );
  return { left, top, right, bottom };
}
