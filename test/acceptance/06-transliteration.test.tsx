import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { press, renderApp, typeText } from '../support/render-app';

test('offline, typing "kem cho" in the keyboard panel previews કેમ છો', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderApp(services);
  await press('Gujarati keyboard');

  let line = '';
  for (const letter of 'kem cho') await typeText('Type in English letters', (line += letter));

  expect(screen.getByTestId('keyboard-preview')).toHaveTextContent('કેમ છો');
});
