import { router } from 'expo-router';

/** Opens Word Detail for an English or Gujarati word, in any inflected form. */
export function openWord(text: string): void {
  router.push({ pathname: '/word', params: { text } });
}
