import { router, type Href } from 'expo-router';
import { Keyboard } from 'react-native';

/** Pushes `href` from a screen with a text field, whose keyboard would otherwise stay open. */
export function openScreen(href: Href): void {
  Keyboard.dismiss();
  router.push(href);
}

/** Opens Word Detail for an English or Gujarati word, in any inflected form. */
export function openWord(text: string): void {
  openScreen({ pathname: '/word', params: { text } });
}

/** Goes back, or to the first tab if a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
