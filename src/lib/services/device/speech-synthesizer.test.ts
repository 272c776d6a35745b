import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { deviceSpeechSynthesizer } from './speech-synthesizer';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

const VOICE = { identifier: 'en-in-x-ene-local', language: 'en-IN' };

function startSpeaking() {
  const promise = deviceSpeechSynthesizer.speak('water', VOICE, 0.75);
  const [text, options] = Speech.speak.mock.lastCall;
  return { promise, text, options };
}

test('the text is spoken at the given rate', () => {
  expect(startSpeaking()).toMatchObject({ text: 'water', options: { rate: 0.75 } });
});

test('Android is given the voice and a bare language code, and iOS only the language tag', () => {
  const { language, voice } = startSpeaking().options;

  expect({ language, voice }).toEqual(
    Platform.select({
      android: { language: 'en', voice: VOICE.identifier },
      ios: { language: 'en-IN' },
    }),
  );
});

test.each(['onDone', 'onStopped'])('%s resolves the utterance', async (callbackName) => {
  const { promise, options } = startSpeaking();

  options[callbackName]();

  await expect(promise).resolves.toBeUndefined();
});

test('an engine error rejects the utterance', async () => {
  const { promise, options } = startSpeaking();

  options.onError(new Error('synthesis failed'));

  await expect(promise).rejects.toThrow('synthesis failed');
});
