import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { press, renderApp, typeText } from '../support/render-app';

test('offline, "happy" has a part of speech, a meaning, synonyms and antonyms', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderApp(services, '/dictionary');

  await typeText('Search English or ગુજરાતી', 'happy');
  await press(/^happy$/);

  expect(screen.getByText('adjective')).toBeOnTheScreen();
  expect(screen.getByText(/^ખુશ/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'glad' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'unhappy' })).toBeOnTheScreen();
  expect(services.translatorApi.define).not.toHaveBeenCalled();
});
