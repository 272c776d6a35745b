import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { findVocabWordsByHeadword } from '@/src/lib/data/vocabulary';
import { createFakeServices } from '../support/fake-services';
import { createLearnProgress, createReview } from '../support/learn-records';
import { createFavorite } from '../support/records';
import { advanceTime, press, readStored, renderApp } from '../support/render-app';
import { createFakeClock } from '../support/zoned-time';

const WORDS = ['ticket', 'airport', 'seat', 'flight'].map(
  (headword) => findVocabWordsByHeadword(headword)[0],
);

function createServices(words = WORDS, collections = {}) {
  const services = createFakeServices({
    learnProgress: createLearnProgress(words),
    ...collections,
  });
  return Object.assign(services, { clock: createFakeClock('2026-03-10T09:00:00+05:30') });
}

function getSpokenWord(services) {
  const [text] = services.speechSynthesizer.speak.mock.lastCall;
  return WORDS.find(({ english }) => english === text);
}

function getOtherWord(word) {
  return WORDS.find((other) => other !== word);
}

function getPromptedWord() {
  return WORDS.find(({ gujarati }) => screen.queryByText(gujarati));
}

async function gradeFlashcard(grade) {
  await press('Show answer');
  await press(grade);
}

async function enterLetters(text) {
  for (const letter of text)
    fireEvent.press(screen.getAllByRole('button', { name: letter, disabled: false })[0]);
  await advanceTime();
}

test('with no words, Practice says how to get started', async () => {
  await renderApp(createServices([]), '/practice');
  expect(screen.getByText(/Open a category and tap/)).toBeOnTheScreen();
});

test('with too few words, games are locked and say how many are missing', async () => {
  await renderApp(createServices(WORDS.slice(0, 2)), '/practice');
  expect(
    screen.getAllByRole('button', { name: /2 more words to play/, disabled: true }),
  ).toHaveLength(3);
});

test('a link to a game with too few words says how many are missing', async () => {
  await renderApp(createServices(WORDS.slice(0, 3)), '/practice/match');
  expect(screen.getByText('Learn or star 1 more word to play.')).toBeOnTheScreen();
});

test('with no English voice, listening is unavailable and says why', async () => {
  const services = createServices();
  services.speechSynthesizer.listVoices.mockResolvedValue([]);
  await renderApp(services, '/practice');
  await advanceTime(6000);
  expect(
    screen.getByRole('button', { name: /^Listen and choose, No English voice is installed/ }),
  ).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Match pairs/ })).toBeEnabled();
});

test('with no English voice, a link to listening says why', async () => {
  const services = createServices();
  services.speechSynthesizer.listVoices.mockResolvedValue([]);
  await renderApp(services, '/practice/listen');
  await advanceTime(6000);
  expect(screen.getByText('Listening needs an English voice')).toBeOnTheScreen();
});

test('a review schedules a favourite, and Practice is then caught up', async () => {
  await renderApp(createServices([], { favorites: [createFavorite('hypothesis')] }), '/practice');
  await press('Start review');
  await gradeFlashcard('Knew it, 2 days');
  expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByText('Your next review is in 2 days.')).toBeOnTheScreen();
});

test('a flashcard hides its answer until asked', async () => {
  const [word] = WORDS;
  await renderApp(
    createServices([word], { reviews: [createReview(word.english)] }),
    '/practice/review',
  );
  expect(screen.queryByText(word.english)).toBeNull();
  await press('Show answer');
  expect(screen.getByText(word.english)).toBeOnTheScreen();
});

test('a forgotten word repeats, and only its first grade counts', async () => {
  const { services } = await renderApp(createServices(WORDS.slice(0, 1)), '/practice/review');
  await gradeFlashcard(/^Forgot/);
  await gradeFlashcard('Knew it, 1 day');
  expect(screen.getByText('0 of 1 correct')).toBeOnTheScreen();
  expect(await readStored(services, 'reviews')).toMatchObject([{ dueDate: '2026-03-11' }]);
  expect(await readStored(services, 'dailyActivity')).toMatchObject([
    { answerCount: 1, correctCount: 0 },
  ]);
});

test('a session that crosses midnight counts each answer on its own date', async () => {
  const { services } = await renderApp(createServices(), '/practice/review');
  await gradeFlashcard(/^Easy/);
  services.clock.setTime('2026-03-11T00:00:01+05:30');
  await gradeFlashcard(/^Easy/);
  expect(await readStored(services, 'dailyActivity')).toMatchObject([
    { date: '2026-03-10' },
    { date: '2026-03-11' },
  ]);
});

test('a word missed in listening is in the results and due today', async () => {
  const reviews = WORDS.map(({ english }) => createReview(english, { dueDate: '2026-04-01' }));
  const { services } = await renderApp(createServices(WORDS, { reviews }), '/practice/listen');
  const missedWord = getSpokenWord(services);
  await press(getOtherWord(missedWord).gujarati);
  await press('Continue');
  for (let count = 1; count < WORDS.length; count += 1) {
    await press(getSpokenWord(services).gujarati);
    await press('Continue');
  }

  expect(screen.getByText('3 of 4 correct')).toBeOnTheScreen();
  expect(WORDS.filter(({ english }) => screen.queryByText(english))).toEqual([missedWord]);
  const dueReviews = (await readStored(services, 'reviews')).filter(
    ({ dueDate }) => dueDate === '2026-03-10',
  );
  expect(dueReviews).toMatchObject([{ headword: missedWord.english }]);
});

test('feedback is given in words, to a screen reader and by touch', async () => {
  const { services } = await renderApp(createServices(), '/practice/listen');
  const { english, gujarati } = getSpokenWord(services);
  await press(getOtherWord(getSpokenWord(services)).gujarati);
  expect(screen.getByLabelText(`${gujarati}, Correct`)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Not quite. ${english}: ${gujarati}`,
  );
  expect(services.haptics.playNotification.mock.calls).toEqual([['error']]);
});

test('a correct answer plays the success haptic', async () => {
  const { services } = await renderApp(createServices(), '/practice/listen');
  await press(getSpokenWord(services).gujarati);
  expect(services.haptics.playNotification.mock.calls).toEqual([['success']]);
});

test('a wrong pair counts once against its word, and a pair can start on either side', async () => {
  await renderApp(createServices(), '/practice/match');
  await press(WORDS[0].english);
  await press(WORDS[1].gujarati);
  expect(
    within(screen.getByTestId('english-column')).getByLabelText(/Not quite/),
  ).toBeOnTheScreen();
  for (const { english, gujarati } of WORDS) {
    await press(gujarati);
    await press(english);
  }
  await press('Continue');
  expect(screen.getByText('3 of 4 correct')).toBeOnTheScreen();
});

test('a spelling can be corrected before it is checked', async () => {
  await renderApp(createServices(), '/practice/spell');
  const { english } = getPromptedWord();
  await enterLetters(english[1]);
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  await press('Remove last letter');
  await enterLetters(english);
  await press('Check');
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a wrong spelling shows the right one', async () => {
  await renderApp(createServices(), '/practice/spell');
  const { english } = getPromptedWord();
  await enterLetters([...english].reverse());
  await press('Check');
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText(english)).toBeOnTheScreen();
});

test('Play again starts a new game', async () => {
  await renderApp(createServices(), '/practice/spell');
  for (let count = 0; count < WORDS.length; count += 1) {
    await press('Skip');
    await press('Continue');
  }
  await press('Play again');
  expect(screen.getByLabelText('0 of 4 done')).toBeOnTheScreen();
});
