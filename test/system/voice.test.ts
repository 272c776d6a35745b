import { setUpSystemApp } from '../support/system-app';

const openApp = setUpSystemApp();

test('without a speech model, the dev app translates a transcript that it labels as a sample', async () => {
  const page = await openApp('/voice');

  await page.getByRole('button', { name: 'Record Gujarati' }).hover();
  await page.mouse.down();
  await page.getByText('0:01 / 1:00').waitFor();
  await page.mouse.up();

  expect(await page.getByTestId('result').innerText()).toMatch(/where is the station/i);
  expect(await page.getByText('The transcript is a sample').isVisible()).toBe(true);
});
