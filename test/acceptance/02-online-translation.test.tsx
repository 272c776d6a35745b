import { screen } from 'expo-router/testing-library';
import { press, renderApp, translateText } from '../support/render-app';

test('a translated sentence appears in Gujarati and as one History item', async () => {
  await renderApp();

  await translateText('Where is the station?');
  expect(screen.getByText('સ્ટેશન ક્યાં છે?')).toBeOnTheScreen();

  await press('History');
  expect(screen.getAllByRole('button', { name: /Where is the station/ })).toHaveLength(1);
});
