import { openScreen } from '../open-screen';

/** Opens Word Detail for an English or Gujarati word, in any inflected form. */
export function openWord(text: string): void {
  openScreen({ pathname: '/word', params: { text } });
}
