import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { press, renderApp, restartApp } from '../support/render-app';

test('a starred word is in Favourites, also after a restart', async () => {
  const { services } = await renderApp(createFakeServices(), '/word?text=happy');

  await press('Add to favourites');
  await press('Back');
  await press('Dictionary', 'tab');
  await press('Favourites');
  expect(screen.getByRole('button', { name: 'happy' })).toBeOnTheScreen();

  await restartApp(services, '/favorites');
  expect(screen.getByRole('button', { name: 'happy' })).toBeOnTheScreen();
});
