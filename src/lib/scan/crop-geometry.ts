export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const CROP_EDGES = ['top', 'left', 'right', 'bottom'] as const;
export type CropEdge = (typeof CROP_EDGES)[number];

/** The position of each edge, as a fraction of the width or height of the rotated image. */
export type Crop = Record<CropEdge, number>;

export interface ImageEdit {
  /** Clockwise degrees, a multiple of 90. The rotation is applied before `crop`. */
  rotation: number;
  crop: Crop;
}

export interface PixelRect extends Size {
  originX: number;
  originY: number;
}

export const IDENTITY_EDIT: ImageEdit = {
  rotation: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};

/** Returns `edit` rotated 90° clockwise. Its crop covers the same part of the image. */
export function rotateEdit({ rotation, crop }: ImageEdit): ImageEdit {
  return {
    rotation: (rotation + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function rotateSize({ width, height }: Size, rotation: number): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size inside `bounds` that has the aspect ratio of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns `size` scaled down, never up, so that its long edge is at most `maxEdge`. */
export function limitSize({ width, height }: Size, maxEdge: number): Size {
  if (Math.max(width, height) <= maxEdge) return { width, height };
  return fitSize({ width, height }, { width: maxEdge, height: maxEdge });
}

/** Returns `crop` in whole pixels. The result is inside `size` and at least 1 × 1. */
export function convertCropToPixels(crop: Crop, { width, height }: Size): PixelRect {
  const originX = Math.min(width - 1, Math.round(crop.left * width));
  const originY = Math.min(height - 1, Math.round(crop.top * height));
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(crop.right * width) - originX),
    height: Math.max(1, Math.round(crop.bottom * height) - originY),
  };
}
