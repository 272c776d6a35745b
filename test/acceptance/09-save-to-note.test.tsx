import { screen } from 'expo-router/testing-library';
import { press, renderApp, translateText } from '../support/render-app';

test('Save to note with Green gives a green card titled with the source text', async () => {
  await renderApp();
  await translateText('Where is the station?');

  await press('Save to note');
  await press('Green', 'radio');
  await press('Done');
  await press('Notes', 'tab');

  const card = screen.getByRole('button', { name: 'Where is the station?' });
  expect(card).toHaveStyle({ backgroundColor: '#cff0d3' });
});
