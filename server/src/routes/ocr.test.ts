import sharp from 'sharp';
import { renderPhoto } from '@/test/support/server/render-photo';
import { createTestApp, postFile } from '@/test/support/server/test-app';
import { createOcrEngine } from '../ocr/ocr-engine';

const SIGN = [{ text: 'Keep the gate closed', left: 80, top: 200 }];

let app;
beforeAll(async () => ({ app } = await createTestApp({ ocr: await createOcrEngine(1) })));
afterAll(() => app.close());

const postImage = (image) => postFile(app, '/ocr', 'image', image);
const readText = async (image) => (await postImage(await image)).json().text;
const createImage = (width, height, options) =>
  sharp({ create: { width, height, channels: 3, background: 'gray', ...options } });

describe('reads', () => {
  test.each([
    ['a tilted photo with a shadow', 'black', { angle: 9, shadow: 0.7 }],
    ['light text on a dark sign', 'yellow', { background: '#124', angle: -6 }],
    ['colors of equal brightness', '#e44', { background: '#2b4' }],
  ])('%s', async (_name, color, options) => {
    expect(await readText(renderPhoto([{ ...SIGN[0], color }], options))).toBe(
      'Keep the gate closed',
    );
  });

  test('Gujarati and English together', async () => {
    const text = 'દવાખાનું ઉપરના માળે છે\nThe clinic is upstairs';
    expect(await readText(renderPhoto([{ text, left: 80, top: 150 }], { angle: 4 }))).toBe(text);
  });

  test('paragraphs with a blank line between them', async () => {
    const text = 'Plants make their\nfood from light.\n\nAnimals cannot\ndo the same.';
    expect(await readText(renderPhoto([{ text, left: 80, top: 60 }]))).toBe(text);
  });

  test('decimal points and full stops in small print', async () => {
    const text = 'Give 2.5 drops at night.\nThe dose is 0.25 mg.';
    expect(
      await readText(renderPhoto([{ text, left: 60, top: 100, size: 20 }], { angle: 2 })),
    ).toBe(text);
  });

  test('each menu item beside its price', async () => {
    const blocks = [
      { text: 'Lemon Soda\nMango Juice\nCold Coffee', left: 60, top: 150 },
      { text: '25\n60\n8', left: 740, top: 150 },
    ];
    expect(await readText(renderPhoto(blocks, { angle: 7 }))).toBe(
      'Lemon Soda 25\nMango Juice 60\nCold Coffee 8',
    );
  });

  test('columns one after the other', async () => {
    const columns = [
      'The river rises every summer and\nthe farmers move their cattle to\nthe hills above the old market.',
      'A new bridge opened last winter\nand now the buses can cross the\nwater in every season of the year.',
    ];
    const blocks = columns.map((text, index) => ({
      text,
      left: 40 + index * 560,
      top: 200,
      size: 28,
    }));
    expect(await readText(renderPhoto(blocks, { width: 1200, angle: 2 }))).toBe(
      columns.join('\n\n'),
    );
  });

  test('a photo with an EXIF orientation', async () => {
    const image = sharp(await renderPhoto(SIGN))
      .rotate(270)
      .withMetadata({ orientation: 6 });
    expect(await readText(image.toBuffer())).toBe('Keep the gate closed');
  });

  test.each([
    ['a transparent PNG', (image) => image.ensureAlpha(0.9).png()],
    ['a 16-bit gray PNG', (image) => image.toColorspace('grey16').png()],
    ['a CMYK JPEG', (image) => image.toColorspace('cmyk').jpeg()],
    ['a WebP', (image) => image.webp()],
  ])('%s', async (_name, convertImage) => {
    const image = convertImage(sharp(await renderPhoto(SIGN)));
    expect(await readText(image.toBuffer())).toBe('Keep the gate closed');
  });
});

test.each([
  [1, 1],
  [1600, 1],
  [1, 5000],
  [800, 600],
])('returns no text for a blank %d × %d image', async (width, height) => {
  expect(await readText(createImage(width, height).png().toBuffer())).toBe('');
});

test('returns no text for a texture', async () => {
  const pixels = Uint8Array.from({ length: 100 * 75 }, (_, index) => (index ** 3 % 1009) % 256);
  const texture = sharp(pixels, { raw: { width: 100, height: 75, channels: 1 } }).resize(800);
  expect(await readText(texture.jpeg().toBuffer())).toBe('');
});

test.each([
  ['header', 0.01],
  ['pixel data', 0.5],
])('refuses a JPEG that is cut off in its %s', async (_name, fraction) => {
  const photo = await renderPhoto(SIGN);
  const response = await postImage(photo.subarray(0, photo.length * fraction));
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_image']);
});

test('refuses too many pixels from the header alone', async () => {
  const image = await createImage(5000, 4001).png().toBuffer();
  const response = await postImage(image.subarray(0, 200));
  expect([response.statusCode, response.json().code]).toEqual([413, 'image_too_large']);
});
