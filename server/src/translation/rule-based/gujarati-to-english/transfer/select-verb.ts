import { findDerivationSources } from '@/common/gujarati/morphology/verb-derivation';
import { findEntry } from '../../lexicon/lexicon';
import { findVerbSenses, type VerbSense } from '../lexicon/verb-index';
import { hasCategory, isAnimate, isNominal, isTime, removeMarker, removePhrases } from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';

export interface VerbChoice {
  sense: VerbSense;
  /** The dependents that are not part of the verb. */
  phrases: Phrase[];
  /** The possessor of the noun of a conjunct verb: પાણી in પાણીનો ઉપયોગ કરવો. */
  possessor?: Phrase;
  /** The verb is the intransitive counterpart of `sense`: જાહેર થવું for "announce". */
  isPassive?: boolean;
  isCausative?: boolean;
}

const ACTIVE_VERB = 'કરવું';
/** The transitive light verb that each intransitive one is the counterpart of. */
const TRANSITIVE_COUNTERPARTS: Record<string, string> = { થવું: ACTIVE_VERB, મળવું: 'આપવું' };
const LIGHT_VERB_PATTERN = /^(કરવું|થવું|હોવું|આપવું|લેવું|લાગવું|પડવું|આવવું|પામવું|રાખવું|પાડવું)$/;
/** Below this score, a noun and a full verb are a description of a rare English verb. */
const MINIMUM_PHRASE_SCORE = 2;
const MINIMUM_LIGHT_VERB_SCORE = -1.5;
const MISMATCH_PENALTY = 3;

function isExperiencer(phrase: Phrase): boolean {
  const isMarked = phrase.marker === DATIVE || (phrase.marker === ERGATIVE && isAnimate(phrase));
  return isMarked && !phrase.verb;
}

function matchesFrame(
  sense: VerbSense,
  phrases: Phrase[],
  clause: Phrase,
  hasComplement: boolean,
): boolean {
  if (sense.objectMarker && sense.frame === '') {
    const isMutual = clause.head.lemma === 'મળવું';
    const directPhrases = phrases.filter((phrase) => !phrase.marker && isNominal(phrase));
    const hasObject = phrases.some(({ marker }) => marker === sense.objectMarker);
    return hasObject && (!isMutual || directPhrases.every(isAnimate));
  }
  const nominals = phrases.filter((phrase) => isNominal(phrase) && !isTime(phrase));
  const directCount = nominals.filter(({ marker }) => !marker).length;
  const hasAgent = nominals.some((phrase) => phrase.marker === ERGATIVE && isAnimate(phrase));
  return [...sense.frame].every((letter) => {
    if (letter === 'd') return phrases.some(isExperiencer);
    if (letter === 'c') return hasComplement;
    if (letter === 'a') return phrases.some((phrase) => hasCategory(phrase, 'adjective'));
    if (letter === 't') return clause.head.lemma !== 'બનવું' || directCount > 1 || hasAgent;
    return true;
  });
}

function selectSense(
  senses: VerbSense[],
  phrases: Phrase[],
  clause: Phrase,
  hasComplement: boolean,
): VerbSense | undefined {
  const getScore = (sense: VerbSense): number =>
    sense.score - (matchesFrame(sense, phrases, clause, hasComplement) ? 0 : MISMATCH_PENALTY);
  return senses.reduce<VerbSense | undefined>(
    (best, sense) => (best && getScore(best) >= getScore(sense) ? best : sense),
    undefined,
  );
}

/** Turns the modifiers of a noun that joins the verb into dependents of the clause. */
function releaseModifiers(noun: Phrase): Pick<VerbChoice, 'phrases' | 'possessor'> {
  const possessor = noun.dependents.findLast(({ isAttributive, verb, marker }) =>
    verb ? verb.nonFiniteForm === 'infinitive' : isAttributive && marker === GENITIVE,
  );
  const phrases = removePhrases(noun.dependents, possessor).flatMap((phrase): Phrase[] => {
    const { english, category, lemma } = phrase.head;
    if (/^(એક|કોઈ)/.test(lemma) && category !== 'noun') return [];
    const isQuantity = category === 'determiner' && !/^(this|that|all|what|which)$/.test(english);
    if (category !== 'adjective' && !isQuantity) return [{ ...phrase, isAttributive: false }];
    const head = {
      ...phrase.head,
      english: english.replace(/ of$/, '').replace('some', 'a little'),
    };
    return [isQuantity ? { ...phrase, head: { ...head, category: 'adverb' } } : phrase];
  });
  return { phrases, possessor: possessor && removeMarker(possessor) };
}

function listExpressionSenses(
  words: string,
  verb: string,
): Pick<VerbChoice, 'isPassive' | 'isCausative'> & { senses: VerbSense[] } {
  const senses = findVerbSenses(`${words} ${verb}`);
  const minimumScore = LIGHT_VERB_PATTERN.test(verb)
    ? MINIMUM_LIGHT_VERB_SCORE
    : MINIMUM_PHRASE_SCORE;
  if (senses.some(({ score }) => score >= minimumScore)) return { senses };
  const counterpart = TRANSITIVE_COUNTERPARTS[verb] ?? findDerivationSources(verb, 'passive')[0];
  const activeSenses = counterpart ? findVerbSenses(`${words} ${counterpart}`) : [];
  if (activeSenses.some(({ score }) => score >= minimumScore) && verb !== 'મળવું') {
    return { senses: activeSenses, isPassive: true };
  }
  if (verb !== 'કરાવવું') return { senses: [] };
  return { senses: findVerbSenses(`${words} ${ACTIVE_VERB}`), isCausative: true };
}

/** Makes a verb of a noun or an adjective before કરવું that English can use as one: ડિલીટ કરવું. */
function convertToVerb({ head }: Phrase, verb: string): VerbSense[] {
  if (verb !== ACTIVE_VERB || head.isPlural || head.marker) return [];
  const entry = findEntry(head.english, 'verb');
  const isVerb = entry && (head.category !== 'noun' || entry.taggedCount > 1 || head.cost > 2.6);
  return isVerb ? [{ english: entry.headword, frame: 't', score: 0 }] : [];
}

function canJoinVerb(phrase: Phrase): boolean {
  if (phrase.verb) return phrase.dependents.length === 0 || phrase.verb.nonFiniteForm !== 'gerund';
  const isCounted = phrase.dependents.some(
    (other) => hasCategory(other, 'numeral') && other.head.english !== 'one',
  );
  return !phrase.coordination && !isCounted && !phrase.label;
}

function findConjunctVerb(clause: Phrase, hasComplement: boolean): VerbChoice | undefined {
  const { dependents, head } = clause;
  for (let index = dependents.length - 1; index >= Math.max(0, dependents.length - 3); index--) {
    const noun = dependents[index];
    if (!noun || !canJoinVerb(noun)) continue;
    const isAdjacent = index === dependents.length - 1;
    if (!isAdjacent && (noun.marker || !hasCategory(noun, 'noun'))) continue;
    const words =
      noun.marker && !noun.head.marker ? `${noun.head.text} ${noun.marker}` : noun.head.text;
    const { senses, ...voice } = listExpressionSenses(words, head.lemma);
    const hasAdjective = noun.dependents.some((other) => hasCategory(other, 'adjective'));
    const isConvertible = isAdjacent && !hasAdjective && !noun.verb;
    const candidates =
      senses.length > 0 || !isConvertible ? senses : convertToVerb(noun, head.lemma);
    const released = noun.verb ? { phrases: noun.dependents } : releaseModifiers(noun);
    const phrases = dependents.flatMap((phrase) => (phrase === noun ? released.phrases : [phrase]));
    const sense = selectSense(candidates, phrases, clause, hasComplement);
    if (!sense || (head.lemma === COPULA && sense.score < 4 && sense.frame !== 'd')) continue;
    if (hasAdjective && hasCategory(noun, 'noun') && sense.score < 19 && !released.possessor)
      continue;
    return { ...released, ...voice, sense, phrases };
  }
  return undefined;
}

/** Chooses the English verb of a clause: a conjunct verb, a compound verb, or the simple verb. */
export function selectVerb(clause: Phrase, group: VerbGroup, hasComplement: boolean): VerbChoice {
  const { head, dependents: phrases } = clause;
  const isCausative = head.derivation === 'causative';
  const conjunctVerb = findConjunctVerb(clause, hasComplement);
  if (conjunctVerb) return { isCausative, ...conjunctVerb };
  const simpleSenses = findVerbSenses(head.lemma);
  const compoundSenses = group.vector ? findVerbSenses(`${head.text} ${group.vector}`) : [];
  const getBestScore = (senses: VerbSense[]): number =>
    Math.max(-Infinity, ...senses.map(({ score }) => score));
  const prefersCompound = getBestScore(compoundSenses) > getBestScore(simpleSenses) - 1;
  const senses = prefersCompound ? compoundSenses : simpleSenses;
  const sense = selectSense(senses, phrases, clause, hasComplement);
  return { sense: sense ?? { english: 'do', frame: 't', score: -Infinity }, phrases, isCausative };
}
