import { fireEvent, screen } from 'expo-router/testing-library';
import { listCategories } from '@/src/lib/data/vocabulary';
import { getWordOfTheDay } from '@/src/lib/practice/word-of-the-day';
import { createFakeServices, createPickedFile } from '../support/fake-services';
import { createActivity, createLearnProgress, createReview } from '../support/learn-records';
import { advanceTime, press, readStored, renderApp, restartApp } from '../support/render-app';
import { createFakeClock } from '../support/zoned-time';

const { words: WORDS } = listCategories().find(({ id }) => id === 'travel');
const CATEGORY_URL = '/category/travel';

function createServices(collections = {}, timestamp = '2026-03-10T09:00:00+05:30') {
  return Object.assign(createFakeServices(collections), { clock: createFakeClock(timestamp) });
}

function createReviewedWord(dueDate) {
  const [word] = WORDS;
  return {
    learnProgress: createLearnProgress([word]),
    reviews: [createReview(word.english, { pos: word.pos, dueDate })],
    dailyActivity: [createActivity('2026-03-08'), createActivity('2026-03-09')],
  };
}

function expectProgress(learnedCount) {
  expect(
    screen.getByLabelText(`Travel, મુસાફરી, ${learnedCount} of ${WORDS.length} learned`),
  ).toBeOnTheScreen();
}

function expectPracticeCard(status) {
  expect(screen.getByLabelText(`Practice, ${status}`)).toBeOnTheScreen();
}

test('progress is learned ÷ total, and survives a restart', async () => {
  const { services } = await renderApp(createServices(), '/learn');
  await press(/^Travel/);
  await press('Mark learned');
  await press('Next word');
  await press('Mark learned');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2, max: WORDS.length });
  await press('Back');
  expectProgress(2);

  await restartApp(services, '/learn');

  expectProgress(2);
});

test('progress, reviews and activity are cleared, and return from a backup', async () => {
  const records = createReviewedWord('2026-03-20');
  const { services } = await renderApp(createServices(records), '/backup');
  await press('Export');
  await press('Clear all data');
  await press('Clear everything');
  for (const name of Object.keys(records)) expect(await readStored(services, name)).toEqual([]);

  const [, content] = services.backupFiles.shareFile.mock.calls[0];
  services.backupFiles.pickFile.mockResolvedValue(createPickedFile(content));
  await press('Import');
  await press('Merge');
  await restartApp(services, '/learn');

  expectProgress(1);
  expectPracticeCard('All caught up, 2-day streak');
});

test('a category resumes at its first unlearned word', async () => {
  const learnProgress = createLearnProgress([WORDS[0], WORDS[1], WORDS[3]]);
  await renderApp(createServices({ learnProgress }), CATEGORY_URL);
  expect(screen.getByText(`3 / ${WORDS.length}`)).toBeOnTheScreen();
  expect(screen.getByText(WORDS[2].example)).toBeOnTheScreen();
});

test('after a swipe, Mark learned applies to the visible word', async () => {
  const { services } = await renderApp(createServices(), CATEGORY_URL);
  fireEvent(screen.getByTestId('word-pager'), 'viewableItemsChanged', {
    viewableItems: [{ index: 1 }],
  });
  await press('Mark learned');
  expect(await readStored(services, 'learnProgress')).toMatchObject([{ vocabWordId: WORDS[1].id }]);
});

test('a second tap unmarks the word and takes back its activity', async () => {
  const services = createFakeServices();
  await renderApp(services, CATEGORY_URL);
  await press('Mark learned');
  await press('Learned');
  expect(await readStored(services, 'learnProgress')).toMatchObject([
    { learned: false, learnedAt: null },
  ]);
  expect(await readStored(services, 'dailyActivity')).toMatchObject([{ learnedCount: 0 }]);
});

test('a star in a category adds a dictionary favourite', async () => {
  const { services } = await renderApp(createServices(), CATEGORY_URL);
  await press('Add to favourites');
  expect(await readStored(services, 'favorites')).toMatchObject([{ headword: WORDS[0].english }]);
});

test('an unknown category offers the others', async () => {
  await renderApp(createServices(), '/category/unknown');
  await press('Browse categories');
  expectProgress(0);
});

test('at midnight, the word of the day changes and a review becomes due', async () => {
  const services = createServices(createReviewedWord('2026-03-10'), '2026-03-09T23:59:58+05:30');
  await renderApp(services, '/learn');
  expect(screen.getByText(getWordOfTheDay('2026-03-09').example)).toBeOnTheScreen();
  expectPracticeCard('All caught up, 2-day streak');

  services.clock.setTime('2026-03-10T00:00:00+05:30');
  await advanceTime(2000);

  expect(screen.getByText(getWordOfTheDay('2026-03-10').example)).toBeOnTheScreen();
  expectPracticeCard('1 word due today, 2-day streak');
});

test('a missed day ends the streak, and the review stays due', async () => {
  await renderApp(
    createServices(createReviewedWord('2026-03-10'), '2026-03-11T00:00:00+05:30'),
    '/learn',
  );
  expectPracticeCard('1 word due today, 0-day streak');
});

test('a change to an earlier time zone follows the local date and keeps the streak', async () => {
  const services = createServices(createReviewedWord('2026-03-09'), '2026-03-09T02:00:00+05:30');
  await renderApp(services, '/learn');

  services.clock.setTime('2026-03-08T12:30:00-08:00');
  await advanceTime(60_000);

  expect(screen.getByText(getWordOfTheDay('2026-03-08').example)).toBeOnTheScreen();
  expectPracticeCard('All caught up, 2-day streak');
});

test('Statistics shows the streak, the counts and each recent day', async () => {
  await renderApp(createServices(createReviewedWord('2026-03-10')), '/statistics');
  for (const label of ['Day streak: 2', 'Words learned: 1', 'Reviews due: 1', 'Answers: 2']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('9 Mar. Words learned: 0. Answers: 1.')).toBeOnTheScreen();
  await press('30 days');
  expect(screen.getAllByLabelText(/\. Words learned/)).toHaveLength(30);
});
