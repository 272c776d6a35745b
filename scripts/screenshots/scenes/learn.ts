import type { Locator } from 'playwright-core';
import { QUESTION_COUNT } from '@/src/lib/practice/word-selection';
import type { Scene, SceneContext } from '../scene';

const SPEECH_START_MS = 1000;

function getEnabledButtons({ page }: SceneContext, name: RegExp): Locator {
  return page.getByRole('button', { name, disabled: false });
}

function getTiles({ page }: SceneContext, side: string): Locator {
  return page.getByTestId(`${side}-column`).getByRole('button');
}

/** A headless browser has no voice, so playing the word shows a failure that covers the options. */
async function waitForSpeechFailure({ page, t }: SceneContext): Promise<void> {
  await page.waitForTimeout(SPEECH_START_MS);
  await page.getByText(t('common.speechFailed')).waitFor({ state: 'hidden' });
}

async function enterLetters(context: SceneContext): Promise<void> {
  for (let count = 0; count < 3; count += 1)
    await getEnabledButtons(context, /^[a-z]$/)
      .first()
      .click();
}

const scenes: Scene[] = [
  { name: 'learn', path: '/learn' },
  { name: 'learn-empty', path: '/learn', switches: { data: 'empty' } },
  { name: 'learn-category', path: '/category/travel' },
  {
    name: 'learn-category-learned',
    path: '/category/greetings',
    prepare: ({ t, getControl }) => getControl(t('learn.previousWord')).click(),
  },
  { name: 'learn-statistics', path: '/statistics' },
  {
    name: 'learn-statistics-month',
    path: '/statistics',
    prepare: ({ t, getControl }) =>
      getControl(t('learn.statistics.range', { dayCount: 30 })).click(),
  },
  { name: 'learn-statistics-empty', path: '/statistics', switches: { data: 'empty' } },
  { name: 'practice', path: '/practice' },
  { name: 'practice-empty', path: '/practice', switches: { data: 'empty' } },
  {
    name: 'practice-no-voice',
    path: '/practice',
    switches: { voices: 'none' },
    prepare: ({ page, t }) => page.getByText(t('common.noEnglishVoice')).scrollIntoViewIfNeeded(),
  },
  { name: 'practice-review', path: '/practice/review' },
  {
    name: 'practice-review-answer',
    path: '/practice/review',
    prepare: ({ t, getControl }) => getControl(t('practice.review.showAnswer')).click(),
  },
  {
    name: 'practice-match',
    path: '/practice/match',
    async prepare(context) {
      await getTiles(context, 'english').first().click();
      await getTiles(context, 'gujarati').first().click();
    },
  },
  { name: 'practice-listen', path: '/practice/listen', prepare: waitForSpeechFailure },
  {
    name: 'practice-listen-answer',
    path: '/practice/listen',
    async prepare(context) {
      await waitForSpeechFailure(context);
      await getEnabledButtons(context, /[\u0a80-\u0aff]/)
        .last()
        .click();
    },
  },
  { name: 'practice-spell', path: '/practice/spell', prepare: enterLetters },
  {
    name: 'practice-spell-answer',
    path: '/practice/spell',
    async prepare(context) {
      await enterLetters(context);
      await context.getControl(context.t('practice.spell.skip')).click();
    },
  },
  {
    name: 'practice-results',
    path: '/practice/spell',
    async prepare({ t, getControl }) {
      for (let count = 0; count < QUESTION_COUNT; count += 1) {
        await getControl(t('practice.spell.skip')).click();
        await getControl(t('practice.continue')).click();
      }
    },
  },
];

export default scenes;
