import { screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { FAKE_DEFINITION } from '@/dev/fakes/fake-translator-api';
import { createFakeServices } from '../support/fake-services';
import { createFavorite, createSettings } from '../support/records';
import { press, readStored, renderApp, typeText } from '../support/render-app';

async function search(query) {
  await renderApp(createFakeServices(), '/dictionary');
  await typeText('Search English or ગુજરાતી', query);
}

function openWord(word, services = createFakeServices()) {
  return renderApp(services, `/word?text=${word}`);
}

test('without recent lookups it says what to search', async () => {
  await search('');
  expect(screen.getByText('Search any English word')).toBeOnTheScreen();
});

test('a misspelling offers near matches', async () => {
  await search('recieve');
  expect(screen.getByText('Did you mean')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'receive' })).toBeOnTheScreen();
});

test.each(['?!', '🙏', 'q'.repeat(5000)])('query %# has no entry', async (query) => {
  await search(query);
  expect(screen.getByText('No entry found')).toBeOnTheScreen();
});

test('romanised matches count toward the limit of 20 rows', async () => {
  await search('man');
  expect(screen.getAllByRole('button', { name: /^(man|મ)\S*( \S+)*$/i })).toHaveLength(20);
});

test('a new query scrolls the list to its best match', async () => {
  await search('pa');
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await typeText('Search English or ગુજરાતી', 'pan');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('a submitted sentence can go on to Translate', async () => {
  await openWord('Where is the station');
  await press('Translate it');
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Where is the station');
});

test('the query follows the text size', async () => {
  await renderApp(
    createFakeServices({ settings: createSettings({ textSize: 28 }) }),
    '/dictionary',
  );
  await typeText('Search English or ગુજરાતી', 'પાણી');
  expect(screen.getByLabelText('Search English or ગુજરાતી')).toHaveStyle({ fontSize: 25 });
});

test('an inflected Gujarati word leads to its English headwords', async () => {
  await search('ઘરમાં');
  await press('ઘર');
  expect(screen.getByRole('button', { name: 'house' })).toBeOnTheScreen();
});

test('"saw" shows its own entry and links to "see"', async () => {
  await openWord('saw');
  expect(screen.getByRole('heading', { name: 'saw' })).toBeOnTheScreen();
  await press('see');
  expect(screen.getByRole('heading', { name: 'see' })).toBeOnTheScreen();
});

test('More definitions shows the senses of the server', async () => {
  await openWord('happy');
  await press('More definitions');
  expect(screen.getByText(FAKE_DEFINITION)).toBeOnTheScreen();
});

test('More definitions is hidden after a failure', async () => {
  await openWord('happy', Object.assign(createFakeServices(), { apiMode: 'server-error' }));
  expect(screen.getByText('adjective')).toBeOnTheScreen();
  expect(screen.queryByText('More definitions')).toBeNull();
});

test.each([
  [true, ['happy']],
  [false, []],
])('with saveHistory %s, the recent lookups are %j', async (saveHistory, expected) => {
  const { services } = await openWord(
    'happy',
    createFakeServices({ settings: createSettings({ saveHistory }) }),
  );
  expect((await readStored(services, 'recentLookups')).map(({ headword }) => headword)).toEqual(
    expected,
  );
});

test('unstarring removes a word from Favourites', async () => {
  await renderApp(createFakeServices({ favorites: [createFavorite('happy')] }), '/favorites');
  await press('Remove from favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('Favourites is A–Z and keeps a word that left the dictionary', async () => {
  await renderApp(
    createFakeServices({ favorites: ['zzyzx', 'Monday', 'apple'].map(createFavorite) }),
    '/favorites',
  );
  const rows = screen.getAllByRole('button', { name: /^(apple|Monday|zzyzx)$/ });
  expect(rows).toHaveLength(3);
  ['apple', 'Monday', 'zzyzx'].forEach((word, index) =>
    expect(rows[index]).toHaveTextContent(new RegExp(`^${word}`)),
  );
});
