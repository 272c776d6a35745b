import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { createHistoryItem, createList, createSettings } from '../support/records';
import {
  advanceTime,
  press,
  readStored,
  renderApp,
  translateText,
  typeText,
} from '../support/render-app';

const INPUT = 'Text to translate';

async function typeAndPause(text) {
  await typeText(INPUT, text);
  await advanceTime(1000);
}

async function readSources(services) {
  return (await readStored(services, 'history')).map((item) => item.sourceText);
}

function renderHistory(history = createList(2, createHistoryItem)) {
  return renderApp(createFakeServices({ history }), '/history');
}

test('typing pauses leave one item, the full sentence', async () => {
  const { services } = await renderApp();
  for (const text of ['Where', 'Where is the', 'Where is the bus?']) await typeAndPause(text);
  expect(await readSources(services)).toEqual(['Where is the bus?']);
});

test.each(['Translate', 'Copy', 'Clear'])('%s makes the item final', async (buttonName) => {
  const { services } = await renderApp();
  await typeAndPause('Good');
  await press(buttonName);
  await typeAndPause('Good morning');
  expect(await readSources(services)).toEqual(['Good morning', 'Good']);
});

test('leaving the screen makes the item final', async () => {
  const { services } = await renderApp();
  await typeAndPause('Good');
  await press('History');
  await press('Back');
  await typeAndPause('Good morning');
  expect(await readSources(services)).toEqual(['Good morning', 'Good']);
});

test('nothing is kept while History is off', async () => {
  const { services } = await renderApp(
    createFakeServices({ settings: createSettings({ saveHistory: false }) }),
  );
  await translateText('Where is the station?');
  expect(await readSources(services)).toEqual([]);
});

test('a tapped item reopens in Translate without a request or a new item', async () => {
  const item = createHistoryItem(1, {
    sourceText: 'આભાર',
    resultText: 'Thanks',
    direction: 'gu-en',
  });
  const { services, router } = await renderHistory([item]);

  await press('આભાર');
  await advanceTime(2000);

  expect(router.getPathname()).toBe('/');
  expect(screen.getByTestId('result')).toHaveTextContent('Thanks');
  expect(screen.getByRole('button', { name: 'From ગુજરાતી' })).toBeOnTheScreen();
  expect(services.translatorApi.translate).not.toHaveBeenCalled();
});

test('Undo restores a deleted item', async () => {
  const { services } = await renderHistory();
  fireEvent(screen.getByRole('button', { name: 'Source 2' }), 'accessibilityAction');
  await advanceTime();
  expect(await readSources(services)).toEqual(['Source 1']);

  await press('Undo');

  expect(await readSources(services)).toEqual(['Source 2', 'Source 1']);
});

test('search matches the result text too', async () => {
  await renderHistory();
  await typeText('Search history', 'અનુવાદ 2');
  expect(screen.getByText('Source 2')).toBeOnTheScreen();
  expect(screen.queryByText('Source 1')).toBeNull();
});

test.each([
  ['Cancel', 2],
  ['Clear history', 0],
])('Clear all, then %s, leaves %i items', async (buttonName, expectedCount) => {
  const { services } = await renderHistory();
  await press('Clear all');
  await press(buttonName);
  expect(await readSources(services)).toHaveLength(expectedCount);
});
