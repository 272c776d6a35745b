import { listSpellingVariants } from '@/common/english/spelling-variants';
import type { HomophoneFile } from '@/src/lib/data/vocabulary-format';
import { listPhones } from '../../support/cmu-dictionary';
import { groupBy } from '../../support/group-by';

/** Returns every pronunciation of a lower-case word, without stress digits. */
function listWordSounds(word: string): string[] {
  return [word, ...listSpellingVariants(word)]
    .flatMap(listPhones)
    .map((phones) => phones.replace(/\d/g, ''));
}

/** A phrase sounds like its words in sequence, so that "all ready" matches "already". */
function listSounds(headword: string): string[] {
  const words = headword.match(/[a-z0-9']+/g) ?? [];
  if (words.length === 1) return listWordSounds(words[0]);
  const sounds = words.map((word) => listWordSounds(word)[0]);
  return sounds.includes(undefined) ? [] : [sounds.join(' ')];
}

export function findHomophones(headwords: string[]): HomophoneFile {
  const pronunciations = [...new Set(headwords.map((headword) => headword.toLowerCase()))].flatMap(
    (headword) => listSounds(headword).map((sound) => ({ headword, sound })),
  );
  const homophones = new Map<string, string[]>();
  for (const group of groupBy(pronunciations, ({ sound }) => sound).values()) {
    for (const { headword } of group) {
      const others = group.map((other) => other.headword).filter((other) => other !== headword);
      if (others.length === 0) continue;
      homophones.set(headword, [...new Set([...(homophones.get(headword) ?? []), ...others])]);
    }
  }
  return Object.fromEntries(homophones);
}
