import type { LexiconEntry, Meaning, PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { MAX_LOOKUP_LENGTH } from '@/common/text/lookup-key';

const MAX_MEANINGS = 4;
const HEADWORD_PATTERN = /^[A-Za-z0-9]( ?[A-Za-z0-9',.?!/&-])*$/;
const GUJARATI_PHRASE_PATTERN = /^[\u0a81-\u0aef]+(?:(?:[ -]|, | … )[\u0a81-\u0aef]+)*[?!]?$/;
/** A vowel sign or virama that follows no consonant, or a nasal sign that follows no syllable. */
const MISPLACED_SIGN_PATTERN =
  /(?<![\u0a95-\u0ab9\u0abc])[\u0abe-\u0acd]|(?<![\u0a85-\u0acc])[\u0a81-\u0a83]/;
const INFINITIVE_PATTERN = /(વું|વી|વો|વા|વાં)$/;

const NOMINALS: PartOfSpeech[] = ['noun', 'name'];
const MODIFIERS: PartOfSpeech[] = ['adjective', 'determiner', 'numeral'];

function isWellFormedGujarati(text: string): boolean {
  return GUJARATI_PHRASE_PATTERN.test(text) && !MISPLACED_SIGN_PATTERN.test(text);
}

function findMeaningError(meaning: Meaning, partOfSpeech: PartOfSpeech): string | undefined {
  const { text, gender, transitivity, isVariable = false, objectPostposition } = meaning;
  const isVerb = partOfSpeech === 'verb';
  if (!isWellFormedGujarati(text)) return 'is not well-formed Gujarati';
  if (NOMINALS.includes(partOfSpeech) !== (gender !== undefined)) {
    return 'must have a gender tag if and only if it is a noun or name';
  }
  if (isVerb !== (transitivity !== undefined)) {
    return 'must have a transitivity tag if and only if it is a verb';
  }
  if (isVerb && !INFINITIVE_PATTERN.test(text)) return 'must end in an infinitive';
  if (objectPostposition !== undefined && !isWellFormedGujarati(objectPostposition)) {
    return 'has a malformed postposition';
  }
  if (isVariable && !(MODIFIERS.includes(partOfSpeech) && text.endsWith('ું'))) {
    return 'must be a modifier in the neuter to have the tag "v"';
  }
  return undefined;
}

/** Returns a message for each rule of the lexicon format that `entry` breaks. */
export function validateEntry({ headword, partOfSpeech, meanings }: LexiconEntry): string[] {
  const errors = meanings.flatMap((meaning) => {
    const error = findMeaningError(meaning, partOfSpeech);
    return error === undefined ? [] : [`meaning "${meaning.text}" ${error}`];
  });
  if (!HEADWORD_PATTERN.test(headword) || headword.length > MAX_LOOKUP_LENGTH) {
    errors.push(
      `headword must be at most ${MAX_LOOKUP_LENGTH} ASCII letters, digits and punctuation marks`,
    );
  }
  if (meanings.length > MAX_MEANINGS) {
    errors.push(`expected at most ${MAX_MEANINGS} meanings, received ${meanings.length}`);
  }
  if (new Set(meanings.map((meaning) => JSON.stringify(meaning))).size < meanings.length) {
    errors.push('a meaning occurs more than once');
  }
  return errors.map((error) => `${headword}/${partOfSpeech}: ${error}`);
}
