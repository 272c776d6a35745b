import type { Language } from '../text/detect-language';
import type { Direction } from './contract';

export function getSourceLanguage(direction: Direction): Language {
  return direction === 'en-gu' ? 'en' : 'gu';
}

export function getTargetLanguage(direction: Direction): Language {
  return direction === 'en-gu' ? 'gu' : 'en';
}

export function getDirectionFrom(sourceLanguage: Language): Direction {
  return sourceLanguage === 'en' ? 'en-gu' : 'gu-en';
}

export function reverseDirection(direction: Direction): Direction {
  return getDirectionFrom(getTargetLanguage(direction));
}
