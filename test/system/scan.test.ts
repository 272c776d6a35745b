import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { renderSignPhoto } from '@/scripts/support/render-sign-photo';
import { clickButton, setUpSystemApp } from '../support/system-app';

const openApp = setUpSystemApp();

async function pickPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Gallery');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns the bytes of the image that the result step shows, which is the uploaded file. */
async function readCroppedImage(page: Page) {
  const image = page.getByAltText('Your photo');
  const bytes = await image.evaluate(async ({ src }) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

test('a gallery photo of English shows its text and Gujarati translation in the sheet', async () => {
  const page = await openApp();
  await clickButton(page, 'Translate a photo');

  await pickPhoto(page, await renderSignPhoto(['Please remove', 'your shoes here']));
  await clickButton(page, 'Translate photo');

  const sheet = page.getByTestId('scan-sheet');
  const resultText = await sheet.getByTestId('result').innerText();
  expect(await sheet.innerText()).toContain('Please remove your shoes here');
  expect(resultText).toMatch(/^[^\n]*અહીં/);
  expect(resultText).toMatch(/^[\p{Script=Gujarati} .,]+(\n|$)/u);
});

test('the top half of a photo with EXIF orientation 6 is uploaded upright at 1600 × 1067', async () => {
  const sign = sharp(await renderSignPhoto(['Where is', 'the station?'])).resize(3000, 2000);
  const uprightPhoto = await sign.extend({ bottom: 2000, background: 'black' }).toBuffer();
  const storedPhoto = await sharp(uprightPhoto)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await sharp(storedPhoto).metadata()).toMatchObject({
    width: 4000,
    height: 3000,
    orientation: 6,
  });
  const page = await openApp('/scan');
  await pickPhoto(page, storedPhoto);

  const photo = await page.getByTestId('crop-image').boundingBox();
  const centerX = photo.x + photo.width / 2;
  await page.mouse.move(centerX, photo.y + photo.height);
  await page.mouse.down();
  await page.mouse.move(centerX, photo.y + photo.height / 2, { steps: 5 });
  await page.mouse.up();
  await clickButton(page, 'Translate photo');

  await page.getByTestId('scan-sheet').getByText('Where is the station?').waitFor();
  const metadata = await sharp(await readCroppedImage(page)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 1067 });
});

test('a camera photo is captured, cropped and sent to OCR', async () => {
  const page = await openApp('/scan');
  // In the browser, expo-camera reports that it is ready before the video has a frame.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await clickButton(page, 'Capture');

  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/ocr'));
  await clickButton(page, 'Translate photo');

  expect((await response).status()).toBe(200);
});
