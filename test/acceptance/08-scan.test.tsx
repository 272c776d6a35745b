import { screen, within } from 'expo-router/testing-library';
import { press, renderApp } from '../support/render-app';

test('a gallery photo of English shows its text and Gujarati translation in the sheet', async () => {
  await renderApp();
  await press('Translate a photo');

  await press('Gallery');
  await press('Translate photo');

  const sheet = within(screen.getByTestId('scan-sheet'));
  expect(sheet.getByText('Please remove your shoes here')).toBeOnTheScreen();
  expect(sheet.getByText('કૃપા કરીને તમારા બૂટ અહીં ઉતારો')).toBeOnTheScreen();
});
