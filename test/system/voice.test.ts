import { clickButton, setUpSystemApp } from '../support/system-app';

const openApp = setUpSystemApp();

test('without a speech model, the dev app translates a transcript that it labels as a sample', async () => {
  const page = await openApp('/voice');

  await page.getByRole('button', { name: 'Record Gujarati' }).hover();
  await page.mouse.down();
  await page.getByText('0:01 / 1:00').waitFor();
  await page.mouse.up();

  expect(await page.getByTestId('result').innerText()).toBe('Where is the station');
  expect(await page.getByText('The transcript is a sample').isVisible()).toBe(true);
});

test('the sample label is removed when the server has a speech model', async () => {
  const page = await openApp();
  await page.route('**/health', (route) =>
    route.fulfill({ json: { engines: { speech: 'vosk' } } }),
  );

  await clickButton(page, 'Translate speech');
  await page.getByRole('button', { name: 'Record Gujarati' }).waitFor();

  const label = page.getByText('The transcript is a sample');
  await expect(label.waitFor({ state: 'detached' })).resolves.toBeUndefined();
});
