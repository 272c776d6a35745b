import { parseWordSet } from '@/common/english/word-list';
import { hasCategory, isAnimate, isDuration } from '../phrases';
import { GOVERNED_PREPOSITIONS } from '../tables/postpositions';
import { GENITIVE, type Phrase } from '../tree';

/**
 * The English forms of a genitive: "my father's shop", "a day's leave", "card machine",
 * "five-year-old boy", "Surat, Gujarat", "window number 3", "the roof of the house".
 */
export type GenitiveKind =
  'possessive' | 'duration' | 'compound' | 'age' | 'region' | 'number' | 'preposition';

/** Nouns that take their argument with "of", even if it is a bare noun. */
const RELATIONAL_NOUNS = parseWordSet(`
  amount area beginning cause colour copy cost date effect end example form group history kind lack
  level list map meaning middle model name number part piece price quality reason rest result
  shortage side size symptom top type use`);

/** Nouns that a duration measures. */
const MEASURED_NOUNS = parseWordSet('leave holiday experience salary rent notice time');

function takesPossessiveEnding({ head, dependents, coordination, label }: Phrase): boolean {
  if (coordination || label || head.isPlural) return false;
  if (/^(today|tomorrow|yesterday)$/.test(head.english)) return true;
  const isPerson =
    head.nounClass === 'person' ||
    (head.category === 'name' && !head.nounClass && /[a-z]/.test(head.english));
  return (
    isPerson &&
    dependents.every((other) => !other.verb && (!other.marker || hasCategory(other, 'pronoun')))
  );
}

/** Returns whether `genitive` names a kind or a material. */
function formsCompound(genitive: Phrase, noun: Phrase): boolean {
  const { head, dependents, coordination, label } = genitive;
  const isBareNoun =
    head.category === 'noun' &&
    !head.isPlural &&
    dependents.length === 0 &&
    !coordination &&
    !label;
  const takesPreposition =
    RELATIONAL_NOUNS.has(noun.head.english) ||
    GOVERNED_PREPOSITIONS.has(`${noun.head.english} ${GENITIVE}`);
  return (
    isBareNoun && !isAnimate(genitive) && noun.dependents.at(-1) === genitive && !takesPreposition
  );
}

export function classifyGenitive(genitive: Phrase, noun: Phrase): GenitiveKind {
  if (hasCategory(genitive, 'name') && hasCategory(noun, 'name'))
    return noun.marker === 'માં' ? 'region' : 'preposition';
  if (hasCategory(genitive, 'pronoun') || takesPossessiveEnding(genitive)) return 'possessive';
  if (formsCompound(genitive, noun)) return 'compound';
  if (
    genitive.head.english === 'number' &&
    genitive.dependents.length === 1 &&
    hasCategory(genitive.dependents[0], 'numeral')
  )
    return 'number';
  const isInYears =
    genitive.head.english === 'year' && hasCategory(genitive.dependents[0], 'numeral');
  if (isInYears && isAnimate(noun)) return 'age';
  return isDuration(genitive) && MEASURED_NOUNS.has(noun.head.english) ? 'duration' : 'preposition';
}
