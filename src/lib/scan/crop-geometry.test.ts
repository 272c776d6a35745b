import fc from 'fast-check';
import { convertCropToPixels, fitSize, limitSize, rotateEdit } from './crop-geometry';

test('four rotations restore the edit', () => {
  const edit = { rotation: 0, crop: { left: 0.125, top: 0.25, right: 0.5, bottom: 1 } };
  expect(rotateEdit(rotateEdit(rotateEdit(rotateEdit(edit))))).toEqual(edit);
});

test('a clockwise rotation moves the top left quarter to the top right', () => {
  const { crop } = rotateEdit({ rotation: 0, crop: { left: 0, top: 0, right: 0.5, bottom: 0.5 } });
  expect(crop).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

test('fitSize enlarges a small image to its bounds', () => {
  expect(fitSize({ width: 40, height: 20 }, { width: 300, height: 500 })).toEqual({
    width: 300,
    height: 150,
  });
});

test.each([
  [3000, 2000, 1600, 1067],
  [2000, 3000, 1067, 1600],
  [800, 600, 800, 600],
  [8000, 1, 1600, 1],
])('limitSize turns %d × %d into %d × %d', (width, height, expectedWidth, expectedHeight) => {
  expect(limitSize({ width, height }, 1600)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test('a crop in pixels is inside the image and not empty', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const range = fc
    .tuple(fraction, fraction)
    .map((pair) => pair.sort((first, second) => first - second));
  const length = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(range, range, length, length, ([left, right], [top, bottom], width, height) => {
      const rect = convertCropToPixels({ left, top, right, bottom }, { width, height });
      expect(Math.min(rect.originX, rect.originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(rect.width, rect.height)).toBeGreaterThanOrEqual(1);
      expect(rect.originX + rect.width).toBeLessThanOrEqual(width);
      expect(rect.originY + rect.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});
