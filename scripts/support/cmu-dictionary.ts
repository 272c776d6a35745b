import { dictionary as phonesByKey } from 'cmu-pronouncing-dictionary';

/** The CMU dictionary stores further pronunciations under keys such as `record(2)`. */
const VARIANT_SUFFIXES = ['', '(2)', '(3)', '(4)'];

/** Returns the words of the CMU dictionary that have only the letters a to z. */
export function listCmuWords(): string[] {
  return Object.keys(phonesByKey).filter((key) => /^[a-z]+$/.test(key));
}

/** Returns each pronunciation of a lower-case `word` in ARPAbet, without its trailing comment. */
export function listPhones(word: string): string[] {
  return VARIANT_SUFFIXES.map((suffix) => word + suffix)
    .filter((key) => Object.hasOwn(phonesByKey, key))
    .map((key) => (phonesByKey[key] ?? '').replace(/ #.*/, ''));
}
