import fc from 'fast-check';
import { dragEdges, findDraggedEdges, MIN_CROP_LENGTH } from './crop-drag';
import { CROP_EDGES, IDENTITY_EDIT } from './crop-geometry';

const SIZE = { width: 400, height: 400 };
const CROP = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

test.each([
  [100, 100, ['left', 'top']],
  [320, 320, ['right', 'bottom']],
  [200, 290, ['bottom']],
  [80, 200, ['left']],
  [200, 200, CROP_EDGES],
  [20, 100, []],
])('a touch at (%d, %d) drags %j', (x, y, expectedEdges) => {
  expect(findDraggedEdges(CROP, { x, y }, SIZE)).toEqual(expectedEdges);
});

test('a frame around one line of text can be moved by its middle', () => {
  const crop = { ...CROP, bottom: CROP.top + MIN_CROP_LENGTH / SIZE.height };
  expect(findDraggedEdges(crop, { x: 200, y: 112 }, SIZE)).toEqual(CROP_EDGES);
});

test('a moved frame stops at the border and keeps its size', () => {
  expect(dragEdges(CROP, [...CROP_EDGES], { x: 900, y: -50 }, SIZE)).toEqual({
    left: 0.5,
    top: 0.125,
    right: 1,
    bottom: 0.625,
  });
});

test('any sequence of drags leaves a frame of the minimum size inside the image', () => {
  const distance = fc.integer({ min: -600, max: 600 });
  const drag = fc.tuple(
    fc.constantFrom(['left'], ['bottom'], ['left', 'top'], ['right', 'bottom'], [...CROP_EDGES]),
    fc.record({ x: distance, y: distance }),
  );
  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const { left, top, right, bottom } = drags.reduce(
        (crop, [edges, offset]) => dragEdges(crop, edges, offset, SIZE),
        IDENTITY_EDIT.crop,
      );
      expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
      expect(Math.max(right, bottom)).toBeLessThanOrEqual(1);
      expect(Math.min(right - left, bottom - top) * SIZE.width).toBeGreaterThan(
        MIN_CROP_LENGTH - 0.001,
      );
    }),
    { seed: 1 },
  );
});
