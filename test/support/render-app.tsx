import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { CollectionName } from '@/src/lib/data/collections';
import { ServicesContext } from '@/src/lib/services/services-context';
import { createFakeServices } from './fake-services';
import { startUserData } from './user-data';

/** Advances the fake clock, and lets the promises and renders that it causes finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real route tree over `services`, with fake timers. */
export async function renderApp(services = createFakeServices(), initialUrl = '/') {
  const router = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findAllByTestId('screen');
  await advanceTime();
  return { services, router };
}

/** Discards everything in memory and starts the app again on the same storage. */
export async function restartApp(services, initialUrl = '/') {
  screen.unmount();
  await advanceTime();
  return renderApp(services, initialUrl);
}

/** Presses the control that has this role and accessible name. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function translateText(text: string) {
  await typeText('Text to translate', text);
  await press('Translate');
}

/** Returns the records of a collection as a restart would find them. */
export async function readStored(services, name: CollectionName) {
  return (await startUserData(services.keyValueStore)).getRecords(name);
}
