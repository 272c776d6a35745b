import { router, type Href } from 'expo-router';
import { Keyboard } from 'react-native';

/** Pushes `href` from a screen with a text field, whose keyboard would otherwise stay open. */
export function openScreen(href: Href): void {
  Keyboard.dismiss();
  router.push(href);
}
