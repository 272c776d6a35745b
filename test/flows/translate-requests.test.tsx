import { act, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import {
  advanceTime,
  press,
  readStored,
  renderApp,
  translateText,
  typeText,
} from '../support/render-app';

const INPUT = 'Text to translate';
const FAILURE = 'Translation failed — Retry';

function renderWithApiMode(apiMode) {
  return renderApp(Object.assign(createFakeServices(), { apiMode }));
}

async function renderOffline() {
  const app = await renderApp();
  act(() => app.services.connectivity.setOnline(false));
  return app;
}

test('translates 800 ms after typing stops', async () => {
  const { services } = await renderApp();
  await typeText(INPUT, 'Where is the station?');

  await advanceTime(700);
  expect(services.translatorApi.translate).not.toHaveBeenCalled();
  await advanceTime(100);
  expect(screen.getByText('સ્ટેશન ક્યાં છે?')).toBeOnTheScreen();
});

test('whitespace sends no request', async () => {
  const { services } = await renderApp();
  await translateText(' \n ');
  await advanceTime(1000);
  expect(services.translatorApi.translate).not.toHaveBeenCalled();
});

test('5,001 characters are kept whole, with a red counter and no request', async () => {
  const { services } = await renderApp();
  await translateText('a'.repeat(5001));
  await advanceTime(1000);

  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('a'.repeat(5001));
  expect(screen.getByText('5,001 / 5,000')).toHaveStyle({ color: '#c0182f' });
  expect(services.translatorApi.translate).not.toHaveBeenCalled();
});

test.each([
  ['server-error', FAILURE],
  ['empty', FAILURE],
  ['busy', 'Busy, try again shortly'],
])('%s shows "%s", keeps the input and writes no History', async (apiMode, message) => {
  const { services } = await renderWithApiMode(apiMode);
  await translateText('I need a taxi');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('I need a taxi');
  expect(await readStored(services, 'history')).toEqual([]);
});

test('a server that never answers gets one request, which fails at 15 s', async () => {
  const { services } = await renderWithApiMode('timeout');
  await translateText('I need a taxi');

  await advanceTime(14_000);
  expect(screen.getByLabelText('Translating')).toBeOnTheScreen();
  await advanceTime(1100);
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(services.translatorApi.translate).toHaveBeenCalledTimes(1);
});

test('Swap after a failure keeps the input', async () => {
  const { services } = await renderApp();
  await translateText('I need a doctor.');
  services.apiMode = 'server-error';
  await translateText('I need a taxi');

  await press('Swap');

  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('I need a taxi');
});

test('the reply to a superseded request is ignored', async () => {
  const { services } = await renderApp();
  let resolveFirstReply;
  services.translatorApi.translate.mockReturnValueOnce(
    new Promise((resolve) => (resolveFirstReply = resolve)),
  );
  await translateText('I need');
  await translateText('Where is the station?');

  resolveFirstReply({ text: 'મને જોઈએ' });
  await advanceTime();

  expect(services.translatorApi.translate.mock.calls[0][1].aborted).toBe(true);
  expect(screen.getByText('સ્ટેશન ક્યાં છે?')).toBeOnTheScreen();
});

test('offline, a sentence gets word meanings and no request', async () => {
  const { services } = await renderOffline();
  await translateText('Bring some water');

  expect(screen.getByText('Needs internet for sentence translation')).toBeOnTheScreen();
  expect(screen.getByText('Word meanings')).toBeOnTheScreen();
  expect(screen.getByText(/^પાણી/)).toBeOnTheScreen();
  expect(services.translatorApi.translate).not.toHaveBeenCalled();
});

test('offline, a single word gets its dictionary meaning', async () => {
  await renderOffline();
  await translateText('Water');
  expect(screen.getByText('offline result')).toBeOnTheScreen();
  expect(screen.getByText(/^પાણી, /)).toBeOnTheScreen();
});

test('after a failure, a single word gets its dictionary meaning', async () => {
  await renderWithApiMode('server-error');
  await press('From English');
  await translateText('પાણી');
  expect(screen.getByTestId('result')).toHaveTextContent(/^water/);
});

test('Retry makes a real attempt while the phone reports no connection', async () => {
  await renderOffline();
  await translateText('Where is the station?');
  await press('Retry');
  expect(screen.getByText('સ્ટેશન ક્યાં છે?')).toBeOnTheScreen();
});

test('a failed repeat request leaves the current result on screen', async () => {
  const { services } = await renderApp();
  await translateText('Where is the station?');
  services.apiMode = 'server-error';
  await press('Translate');
  expect(screen.getByTestId('result')).toHaveTextContent('સ્ટેશન ક્યાં છે?');
});

test('after a failure, a sentence gets word meanings', async () => {
  await renderWithApiMode('server-error');
  await translateText('Bring some water');
  expect(screen.getByText(/^પાણી/)).toBeOnTheScreen();
});
