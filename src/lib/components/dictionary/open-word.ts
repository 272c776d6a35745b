import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens Word Detail for an English or Gujarati word, in any inflected form. */
export function openWord(text: string): void {
  Keyboard.dismiss();
  router.push({ pathname: '/word', params: { text } });
}
