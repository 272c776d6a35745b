import { clickButton, setUpSystemApp } from '../support/system-app';

const openApp = setUpSystemApp();

async function translate(page, text) {
  await page.getByLabel('Text to translate').fill(text);
  await clickButton(page, 'Translate');
  await page.getByTestId('result').waitFor();
}

test('the real server translates a sentence, and History shows one item', async () => {
  const page = await openApp();

  await translate(page, 'Where is the station?');
  expect(await page.getByTestId('result').innerText()).toContain('સ્ટેશન ક્યાં છે?');

  await clickButton(page, 'History');
  await page.getByText('Today').waitFor();
  expect(await page.getByRole('button', { name: /Where is the station/ }).count()).toBe(1);
});

test('Swap moves the Gujarati output into the input and translates it back', async () => {
  const page = await openApp();
  await translate(page, 'Where is the station?');

  await clickButton(page, 'Swap');

  expect(await page.getByLabel('Text to translate').inputValue()).toBe('સ્ટેશન ક્યાં છે?');
  expect(await page.getByTestId('result').innerText()).toBe('Where is the station?');
});

test('a swipe deletes a History item', async () => {
  const page = await openApp();
  await translate(page, 'I need a doctor.');
  await clickButton(page, 'History');

  const { y } = await page.getByRole('button', { name: /I need a doctor/ }).boundingBox();
  await page.mouse.move(340, y + 20);
  await page.mouse.down();
  await page.mouse.move(120, y + 20, { steps: 12 });
  await page.mouse.up();

  expect(await page.getByText('No translations yet').innerText()).toBe('No translations yet');
});

test('More definitions shows senses from the real server', async () => {
  const page = await openApp('/word?text=bank');

  await clickButton(page, 'More definitions');

  expect(await page.getByText(/a flight maneuver/).count()).toBe(1);
});

test('an exported file restores a note in a new installation', async () => {
  const firstPage = await openApp('/notes');
  await clickButton(firstPage, 'New note');
  await firstPage.getByLabel('Title').fill('બસનો સમય');
  await clickButton(firstPage, 'Back');
  await firstPage.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(firstPage, 'Backup');
  const download = firstPage.waitForEvent('download');
  await clickButton(firstPage, /^Export/);
  const filePath = await (await download).path();

  const secondPage = await openApp('/backup');
  const fileChooser = secondPage.waitForEvent('filechooser');
  await clickButton(secondPage, /^Import/);
  await (await fileChooser).setFiles(filePath);
  await clickButton(secondPage, /^Merge/);
  await secondPage.getByText('Backup merged').waitFor();
  await secondPage.goto(new URL('/notes', secondPage.url()).href);

  expect(await secondPage.getByTestId('note-card').innerText()).toContain('બસનો સમય');
});
