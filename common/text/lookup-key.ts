import { createSearchKey } from './search-key';

/** Longer text cannot be a dictionary word, and is refused before any other work. */
export const MAX_LOOKUP_LENGTH = 100;

const WORD_PATTERN = /[\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*(?:['.&/][\p{L}\p{N}]+)*/gu;

/**
 * Returns the search key of the words in `text`, separated by single spaces, so that "How are you?"
 * and "well-known" match without their punctuation. Returns '' if `text` has no word or is too long.
 */
export function createLookupKey(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_LOOKUP_LENGTH) return '';
  return createSearchKey(trimmedText).match(WORD_PATTERN)?.join(' ') ?? '';
}
