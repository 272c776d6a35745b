import { INFLECTION_KINDS, listSpellings } from '@/common/english/inflect';
import { parseWordSet } from '@/common/english/word-list';
import { POINTER_SYMBOLS, type Synset } from './parse-synset';
import type { WordNetSense } from './wordnet';

/** The usage domains "disparagement", "ethnic slur" and "obscenity". */
const OFFENSIVE_DOMAIN_IDS = new Set(['n06730109', 'n06731706', 'n07139048']);
/** The usage domains "archaism", "colloquialism", "slang" and "street name". */
const MARGINAL_DOMAIN_IDS = new Set(['n07087487', 'n07089193', 'n07171981', 'n06347907']);

const OFFENSIVE_DEFINITION_PATTERN =
  /\b(derogatory|disparaging|insulting|obscene|offensive|pejorative|rude|vulgar)( \w+)? (term|name|word|slang|reference)|\((derogatory|offensive|pejorative|vulgar)|(ethnic|racial) slur|swear word/i;

/** Words that are never offered as a relation or inside an example, in any sense. */
const BLOCKED_WORDS = parseWordSet(`
  arse arsehole ass asshole bastard bitch bollocks boob bugger bullshit chink cock coolie coon crap
  cretin cripple cunt dago dick dyke fag faggot fuck fucker fucking gook gypsy half-breed homo hooker
  harlot imbecile jackass jap kike midget mongoloid moron motherfucker negress negro nigga nigger piss prick pussy
  queer redskin retard retarded shit shitty slut spastic spic squaw tit tranny twat wank
  wanker wetback whore wog wop`);

function hasUsageDomain(synset: Synset, domainIds: Set<string>): boolean {
  return synset.pointers.some(
    ({ symbol, synsetId }) => symbol === POINTER_SYMBOLS.usageDomain && domainIds.has(synsetId),
  );
}

export function isOffensiveDefinition(definition: string): boolean {
  return OFFENSIVE_DEFINITION_PATTERN.test(definition);
}

export function isOffensiveSynset(synset: Synset): boolean {
  return hasUsageDomain(synset, OFFENSIVE_DOMAIN_IDS) || isOffensiveDefinition(synset.definition);
}

export function isMarginalSynset(synset: Synset): boolean {
  return (
    hasUsageDomain(synset, MARGINAL_DOMAIN_IDS) || /\b(slang|archaic)\b/.test(synset.definition)
  );
}

export function containsBlockedWord(text: string): boolean {
  const words = text.toLowerCase().match(/[a-z-]+/g) ?? [];
  return words.some((word) => BLOCKED_WORDS.has(word) || BLOCKED_WORDS.has(word.replace(/s$/, '')));
}

export function isCapitalisedSense({ synset, lemmaIndex }: WordNetSense): boolean {
  return /[A-Z]/.test(synset.lemmas[lemmaIndex] ?? '');
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** Returns whether `sentence` contains every word of `headword`, inflected or not. */
function containsHeadword(sentence: string, headword: string): boolean {
  const sentenceWords = new Set(listWords(sentence));
  return listWords(headword).every(
    (word) =>
      sentenceWords.has(word) ||
      INFLECTION_KINDS.some((kind) =>
        listSpellings(word, kind).some((form) => sentenceWords.has(form)),
      ),
  );
}

/** Returns the synset's inoffensive examples that use `headword` and not only a synonym. */
export function listUsableExamples(synset: Synset, headword: string): string[] {
  return synset.examples.filter(
    (example) => containsHeadword(example, headword) && !containsBlockedWord(example),
  );
}
