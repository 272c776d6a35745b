import { screen } from 'expo-router/testing-library';
import { press, renderApp, translateText } from '../support/render-app';

test('Swap reverses the direction and moves the output into the input', async () => {
  await renderApp();
  await translateText('Where is the station?');

  await press('Swap');

  expect(screen.getByRole('button', { name: 'From ગુજરાતી' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To English' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('સ્ટેશન ક્યાં છે?');
});
