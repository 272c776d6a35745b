import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { createSettings } from '../support/records';
import { advanceTime, press, renderApp, translateText } from '../support/render-app';

function createServices() {
  return createFakeServices({
    settings: createSettings({ lastDirection: 'gu-en', speechRate: 0.7 }),
  });
}

async function renderEnglishResult(services) {
  await renderApp(services);
  await translateText('તમે કેમ છો?');
}

test('Gujarati output has no Speak button', async () => {
  await renderApp();
  await translateText('Where is the station?');
  expect(screen.queryByRole('button', { name: 'Speak' })).toBeNull();
});

test('English output is spoken at the chosen rate', async () => {
  const services = createServices();
  await renderEnglishResult(services);
  await press('Speak');
  expect(services.speechSynthesizer.speak).toHaveBeenCalledWith(
    'How are you?',
    expect.anything(),
    0.7,
  );
});

test.each([
  ['Stop', 'button'],
  ['Notes', 'tab'],
])('a tap on %s stops speech', async (name, role) => {
  const services = createServices();
  services.speechSynthesizer.speak.mockReturnValue(new Promise(() => {}));
  await renderEnglishResult(services);
  await press('Speak');
  services.speechSynthesizer.stop.mockClear();

  await press(name, role);

  expect(services.speechSynthesizer.stop).toHaveBeenCalledTimes(1);
});

test('Speak works without a restart when the first voice list is empty', async () => {
  const services = createServices();
  services.speechSynthesizer.listVoices.mockResolvedValueOnce([]);
  await renderEnglishResult(services);
  await advanceTime(6000);

  await press('Speak');

  expect(services.speechSynthesizer.speak).toHaveBeenCalledTimes(1);
});

test('without an English voice, Speak is disabled and a tap says why', async () => {
  const services = createServices();
  services.speechSynthesizer.listVoices.mockResolvedValue([
    { identifier: 'gu', language: 'gu-IN' },
  ]);
  await renderEnglishResult(services);
  await advanceTime(6000);

  fireEvent.press(screen.getByRole('button', { name: 'Speak', disabled: true }));

  expect(screen.getByText(/No English voice is installed/)).toBeOnTheScreen();
});

test('a failure to speak is shown', async () => {
  const services = createServices();
  services.speechSynthesizer.speak.mockRejectedValue(new Error('synthesis failed'));
  await renderEnglishResult(services);
  await press('Speak');
  expect(screen.getByText(/Couldn't read this aloud/)).toBeOnTheScreen();
});
