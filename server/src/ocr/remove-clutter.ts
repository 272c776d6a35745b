import type { GrayImage } from './gray-image';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const INK_THRESHOLD = 160;
/** A component with no darker pixel, unless it is a dot, is a stain or a shadow. */
const FAINT_THRESHOLD = 110;
const MAX_DOT_AREA = 70;
const WHITE = 255;

/** Returns the pixel indices of each 4-connected dark component. */
function findComponents({ pixels, width }: GrayImage): number[][] {
  const isVisited = new Uint8Array(pixels.length);
  const components: number[][] = [];
  let component: number[] = [];
  const visit = (index: number): void => {
    if (isVisited[index] !== 0 || pixels[index]! >= INK_THRESHOLD) return;
    isVisited[index] = 1;
    component.push(index);
  };
  for (let startIndex = 0; startIndex < pixels.length; startIndex++) {
    visit(startIndex);
    if (component.length === 0) continue;
    for (const index of component) {
      if (index % width > 0) visit(index - 1);
      if (index % width < width - 1) visit(index + 1);
      if (index >= width) visit(index - width);
      if (index + width < pixels.length) visit(index + width);
    }
    components.push(component);
    component = [];
  }
  return components;
}

function getBounds(component: number[], imageWidth: number): Box {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const index of component) {
    box.left = Math.min(box.left, index % imageWidth);
    box.right = Math.max(box.right, (index % imageWidth) + 1);
    box.top = Math.min(box.top, Math.floor(index / imageWidth));
    box.bottom = Math.max(box.bottom, Math.floor(index / imageWidth) + 1);
  }
  return box;
}

/** Returns the pixels of `component` that belong to the text, whose letter bodies fill `body`. */
function selectTextPixels(
  component: number[],
  image: GrayImage,
  body: Box,
  keepsMarks: boolean,
): number[] {
  const { left, top, right, bottom } = getBounds(component, image.width);
  const bodyHeight = body.bottom - body.top;
  const clipToBody = (above: number, below: number): number[] =>
    component.filter((index) => {
      const [x, y] = [index % image.width, index / image.width];
      const isInRows = y >= body.top - above * bodyHeight && y < body.bottom + below * bodyHeight;
      return isInRows && x >= body.left - 2 && x < body.right + 2;
    });

  const isCut = left === 0 || top === 0 || right === image.width || bottom === image.height;
  const isBeside = Math.min(right, body.right) - Math.max(left, body.left) < 2;
  const maxHeight = bodyHeight * (isBeside ? 1.7 : 2.5);
  const isFrame = left < body.left - 3 && right > body.right + 3;
  const hasLetter = clipToBody(-0.2, -0.2).length >= bodyHeight / 2;
  // A letter that touches a frame or a neighboring line is cut free of it.
  if (isCut || isFrame || bottom - top > maxHeight) return hasLetter ? clipToBody(0.45, 0.15) : [];
  if (hasLetter) return component;

  // What remains is punctuation, vowel signs, dots or dirt.
  const verticalGap = Math.max(body.top - bottom, top - body.bottom) / bodyHeight;
  const horizontalGap = Math.max(body.left - right, left - body.right) / bodyHeight;
  const isRule = right - left > bodyHeight * 1.6;
  const isNear = verticalGap <= 0.55 && horizontalGap <= 0.55;
  if (isRule || !isNear) return [];
  const isOnBaseline = verticalGap < 0 && bottom > body.bottom - bodyHeight * 0.15;
  if (isOnBaseline && right > body.left) return component;
  const isSmall = Math.max(right - left, bottom - top) < bodyHeight * 0.33;
  const isBullet = isBeside && isSmall && !isOnBaseline && verticalGap < -0.3;
  return !isBullet && (keepsMarks || (verticalGap < -0.1 && !isBeside)) ? component : [];
}

/**
 * Whitens everything in `image` except the text, keeping the anti-aliased edge of each stroke.
 * Small marks above, below and beside `body` are kept only if `keepsMarks` is true.
 */
export function removeClutter(image: GrayImage, body: Box, keepsMarks: boolean): void {
  const { pixels, width } = image;
  const cleanPixels = new Uint8Array(pixels.length).fill(WHITE);
  const offsets = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * width + column));
  for (const component of findComponents(image)) {
    const darkestValue = component.reduce((value, index) => Math.min(value, pixels[index]!), WHITE);
    const isDot = component.length <= MAX_DOT_AREA;
    if (darkestValue > FAINT_THRESHOLD && !isDot) continue;
    // Blur fades a dot more than a stroke. A lost decimal point would change a number.
    const gain = isDot ? WHITE / (WHITE - darkestValue) : 1;
    for (const index of selectTextPixels(component, image, body, keepsMarks)) {
      for (const offset of offsets) {
        const darkness = WHITE - (pixels[index + offset] ?? WHITE);
        cleanPixels[index + offset] = Math.max(0, WHITE - darkness * gain);
      }
    }
  }
  pixels.set(cleanPixels);
}
