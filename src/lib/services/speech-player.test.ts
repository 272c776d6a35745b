import { createFakeServices } from '@/test/support/fake-services';
import { SpeechPlayer, splitUtterances } from './speech-player';

const LONG_TEXT = 'This sentence has 30 letters. '.repeat(150);

function createPlayer() {
  const synthesizer = createFakeServices().speechSynthesizer;
  return { synthesizer, player: new SpeechPlayer(synthesizer) };
}

test.each([
  ['One. Two three four.', ['One. ', 'Two three ', 'four.']],
  ['abcdefghijklmno', ['abcdefghijkl', 'mno']],
  ['Short.', ['Short.']],
])('splits %j for a limit of 12', (text, expected) => {
  expect(splitUtterances(text, 12)).toEqual(expected);
});

test('speaks all of 4,500 characters with a limit of 4,000', async () => {
  const { player, synthesizer } = createPlayer();
  await player.speak(LONG_TEXT, 1);
  expect(synthesizer.speak.mock.calls.map(([text]) => text)).toEqual([
    LONG_TEXT.slice(0, 3990),
    LONG_TEXT.slice(3990),
  ]);
});

test('stop skips the remaining utterances', async () => {
  const { player, synthesizer } = createPlayer();
  synthesizer.speak.mockImplementation(() => player.stop());
  await player.speak(LONG_TEXT, 1);
  expect(synthesizer.speak).toHaveBeenCalledTimes(1);
});

test('prefers an on-board Indian English voice', async () => {
  const { player, synthesizer } = createPlayer();
  synthesizer.listVoices.mockResolvedValue([
    { identifier: 'gu-in-local', language: 'gu-IN' },
    { identifier: 'en-us-local', language: 'en-US' },
    { identifier: 'en-in-network', language: 'en-IN' },
    { identifier: 'en-in-local', language: 'en-IN' },
  ]);
  expect((await player.refreshVoice()).identifier).toBe('en-in-local');
});
