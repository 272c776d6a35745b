import { fireEvent, screen } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';
import { createFakeServices } from '../support/fake-services';
import { createSettings } from '../support/records';
import { press, readStored, renderApp, restartApp } from '../support/render-app';

function renderSettings() {
  return renderApp(createFakeServices(), '/settings');
}

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

test('every setting is stored', async () => {
  const { services } = await renderSettings();
  await press('Dark', 'radio');
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 22);
  fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 1.5000001);
  await press('Speak voice results', 'switch');
  await press('Save history', 'switch');

  expect(await readStored(services, 'settings')).toEqual(
    createSettings({
      theme: 'dark',
      textSize: 22,
      speechRate: 1.5,
      autoSpeak: false,
      saveHistory: false,
    }),
  );
});

test('the System theme follows a dark device', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await renderApp();
  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#0b0b0e' });
});

test('Gujarati applies at once and survives a restart', async () => {
  const { services } = await renderSettings();
  await press(/ભાષા/);
  await press('ગુજરાતી', 'radio');
  expect(screen.getByText('દેખાવ')).toBeOnTheScreen();

  await restartApp(services, '/settings');

  expect(screen.getByText('દેખાવ')).toBeOnTheScreen();
});

test('About says what leaves the phone', async () => {
  await renderSettings();
  await press('About');
  expect(screen.getByText(/go to Tarjumo's own server/)).toBeOnTheScreen();
});

test('a licence opens with its text', async () => {
  await renderApp(createFakeServices(), '/about/licenses');
  await press('@babel/runtime');
  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
