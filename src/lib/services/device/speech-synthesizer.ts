import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer, Voice } from '../services';

function getVoiceOptions(voice: Voice): Speech.SpeechOptions {
  // Android parses `language` as a bare language code, and may otherwise choose a network voice.
  if (Platform.OS === 'android') return { language: 'en', voice: voice.identifier };
  // iOS lists novelty voices too, so the system chooses its default voice for the language.
  return { language: voice.language, useApplicationAudioSession: false };
}

export const deviceSpeechSynthesizer: SpeechSynthesizer = {
  maxInputLength: Speech.maxSpeechInputLength,
  listVoices: () => Speech.getAvailableVoicesAsync(),
  speak: (text, voice, rate) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        ...getVoiceOptions(voice),
        rate,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stop: () => Speech.stop(),
};
