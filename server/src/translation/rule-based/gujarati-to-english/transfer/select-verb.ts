import { findDerivationSources } from '@/common/gujarati/morphology/verb-derivation';
import { findEntry } from '../../lexicon/lexicon';
import { TABLE_SCORE } from '../lexicon/score-meaning';
import { findVerbSenses, type VerbSense } from '../lexicon/verb-index';
import {
  convertToPronoun,
  hasCategory,
  isNominal,
  isNominalWord,
  isTime,
  removeMarker,
  removePhrases,
} from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { OBJECT_PREPOSITIONS } from '../tables/postpositions';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase } from '../tree';
import { matchesFrame, selectSense, type FrameEvidence } from './verb-frames';

export interface VerbChoice {
  sense: VerbSense;
  /** The dependents that are not part of the verb. */
  phrases: Phrase[];
  /** The possessor of the noun of a conjunct verb: પાણી in પાણીનો ઉપયોગ કરવો. */
  possessor?: Phrase;
  /** The verb is the intransitive counterpart of `sense`: જાહેર થવું for "announce". */
  isPassive?: boolean;
  isCausative?: boolean;
  /** No dependent has joined the verb. */
  isSimple?: boolean;
  /** The Gujarati verb of a conjunct verb. */
  lightVerb?: string;
  /** No noun has joined the verb, so the object position is free. */
  lacksNoun?: boolean;
}

type Candidates = Pick<VerbChoice, 'isPassive' | 'isCausative'> & { senses: VerbSense[] };

const ACTIVE_VERB = 'કરવું';
const LIGHT_VERB_PATTERN = /^(કરવું|થવું|આપવું|લેવું|લાગવું|પડવું|આવવું|પામવું|રાખવું|પાડવું)$/;
/** Below these scores, an expression is the description of a rare English verb. */
const MINIMUM_SCORES = { fullVerb: 2.5, lightVerb: 1.3, boundWord: -Infinity };
/** An intransitive sense yields to the passive of a transitive one that scores this much more. */
const PASSIVE_MARGIN = 1.5;
const SEARCH_DISTANCE = 3;
const UNKNOWN_SENSE: VerbSense = { english: 'do', frame: 't', score: -Infinity };

function getBestScore(senses: VerbSense[]): number {
  return Math.max(-Infinity, ...senses.map(({ score }) => score));
}

function getMinimumScore(word: Phrase, verb: string): number {
  if (word.head.isBound) return MINIMUM_SCORES.boundWord;

  return LIGHT_VERB_PATTERN.test(verb) ? MINIMUM_SCORES.lightVerb : MINIMUM_SCORES.fullVerb;
}

/** Makes a verb of a word before કરવું that English can use as one: ડિલીટ કરવું. */
function convertToVerb({ head, dependents }: Phrase): VerbSense[] {
  const entry = findEntry(head.english.toLowerCase(), 'verb');
  if (
    !entry ||
    head.isPlural ||
    head.marker ||
    dependents.some((other) => hasCategory(other, 'adjective'))
  )
    return [];
  const isVerb = head.category !== 'noun' || entry.taggedCount > 1 || head.isLoanword;
  return isVerb ? [{ english: entry.headword, frame: 't', score: 1 }] : [];
}

function listCandidates(word: Phrase, verb: string, isAdjacent: boolean): Candidates {
  const { head, marker } = word;
  const text = marker && !head.marker ? `${head.text} ${marker}` : head.text;
  const findSenses = (lightVerb: string): VerbSense[] => {
    const senses = findVerbSenses(`${text} ${lightVerb}`);
    const isUsable =
      lightVerb !== COPULA ||
      senses.some(
        ({ frame, score }) =>
          (frame === 'd' && hasCategory(word, 'noun')) || score > TABLE_SCORE - 1,
      );
    if (isUsable && senses.length > 0 && getBestScore(senses) >= getMinimumScore(word, lightVerb))
      return senses;
    const canConvert =
      isAdjacent && !word.verb && lightVerb === ACTIVE_VERB && (verb !== 'થવું' || head.isLoanword);
    return canConvert ? convertToVerb(word) : [];
  };
  const senses = findSenses(verb);
  if (verb === 'કરાવવું' && senses.length === 0)
    return { senses: findSenses(ACTIVE_VERB), isCausative: true };
  const counterpart = verb === 'થવું' ? ACTIVE_VERB : findDerivationSources(verb, 'passive')[0];
  const isPlainAdjective =
    hasCategory(word, 'adjective') && !head.isBound && /[ોીાું]$/.test(head.text);
  const activeSenses =
    counterpart && !isPlainAdjective
      ? findSenses(counterpart).filter(({ frame }) => frame === 't')
      : [];
  const hasOwnSense =
    getBestScore(senses) >= Math.min(getBestScore(activeSenses), TABLE_SCORE / 4) - PASSIVE_MARGIN;
  return hasOwnSense ? { senses } : { senses: activeSenses, isPassive: true };
}

/** Turns the modifiers of a noun that joins the verb into dependents of the clause. */
function releaseModifiers(noun: Phrase): Pick<VerbChoice, 'phrases' | 'possessor'> {
  if (!isNominalWord(noun.head) || noun.verb) {
    const phrases = noun.dependents.map((phrase) =>
      hasCategory(phrase, 'degree') ? convertToAdverb(phrase) : phrase,
    );
    return { phrases: noun.complement ? [noun.complement, ...phrases] : phrases };
  }
  const possessor = noun.dependents.findLast(({ isAttributive, verb, marker }) =>
    verb
      ? verb.nonFiniteForm === 'infinitive' || !verb.nonFiniteForm
      : isAttributive && marker === GENITIVE,
  );
  const phrases = removePhrases(noun.dependents, possessor).flatMap((phrase): Phrase[] => {
    if (/^(એક|કોઈ.*|એવું)$/.test(phrase.head.lemma)) return [];
    const isQuantity =
      hasCategory(phrase, 'determiner') &&
      phrase.head.lemma !== 'કંઈ' &&
      !/^(this|that|all|what|which)$/.test(phrase.head.english);
    if (isQuantity) return [convertToAdverb(phrase)];
    if (hasCategory(phrase, 'determiner')) return [convertToPronoun(phrase)];
    if (!isNominalWord(phrase.head) || phrase.marker) return [{ ...phrase, isAttributive: false }];
    return [phrase];
  });
  return { phrases: regroupNouns(phrases), possessor: possessor && removeMarker(possessor) };
}

/** Gives the modifiers before the last released noun back to that noun: આ કવિતા | યાદ કરો. */
function regroupNouns(phrases: Phrase[]): Phrase[] {
  const index = phrases.findLastIndex((phrase) => isNominalWord(phrase.head) && !phrase.marker);
  const noun = phrases[index];
  if (!noun || index === 0) return phrases;
  return [
    { ...noun, dependents: [...phrases.slice(0, index), ...noun.dependents] },
    ...phrases.slice(index + 1),
  ];
}

function convertToAdverb(phrase: Phrase): Phrase {
  const english = phrase.head.english
    .replace(/^very$/, 'a lot')
    .replace(/ of$/, '')
    .replace(/^some$/, 'a little');
  return { ...phrase, head: { ...phrase.head, category: 'adverb', english } };
}

function canBeAdverb(phrase: Phrase): boolean {
  return (
    !hasCategory(phrase, 'adjective') ||
    /^(straight|constant|quick|fast|late|early|free|regular|immediate|complete|direct|alone)$/.test(
      phrase.head.english,
    )
  );
}

function canJoinVerb(phrase: Phrase, isAdjacent: boolean): boolean {
  if (!isAdjacent && (phrase.marker || !(hasCategory(phrase, 'noun') || phrase.head.isBound)))
    return false;
  if (phrase.verb)
    return /^(infinitive|conjunctive|imperfective)$/.test(phrase.verb.nonFiniteForm ?? '');
  const isCounted = phrase.dependents.some(
    (other) => hasCategory(other, 'numeral') && (other.head.english !== 'one' || other.particle),
  );
  const hasNoun = phrase.dependents.some((other) => isNominalWord(other.head) && !other.marker);
  const isDetermined = phrase.dependents.some(
    ({ head, marker }) => !marker && /^(જે|આ|શું|કયું)$/.test(head.lemma),
  );
  return !phrase.coordination && (!(isCounted || isDetermined) || hasNoun) && !phrase.label;
}

/** Rejects a conjunct verb of the lexicon whose noun has a role of its own: ઘંટ વાગ્યો is no "toll". */
function fitsClause(
  choice: VerbChoice,
  word: Phrase,
  verb: string,
  evidence: FrameEvidence,
): boolean {
  const { sense, phrases, possessor } = choice;
  if (sense.frame === 'd') return matchesFrame(sense, { ...evidence, phrases });
  if (hasCategory(word, 'adverb') && sense.frame === 't')
    return phrases.filter(isNominal).length > (evidence.features.isImperative ? 0 : 1);
  if (!hasCategory(word, 'noun')) return true;
  const isPlainVerb = verb === ACTIVE_VERB || verb === 'થવું' || choice.isPassive;
  if (possessor) return Boolean(isPlainVerb || possessor.verb) || sense.objectMarker === GENITIVE;
  const hasSubject = phrases.some(
    (phrase) =>
      isNominal(phrase) && !isTime(phrase) && ['', ERGATIVE, DATIVE].includes(phrase.marker),
  );
  const { isImperative, nonFiniteForm, agreements } = evidence.features;
  const isPersonal = isImperative || nonFiniteForm || agreements.every(({ person }) => person < 3);
  return (
    hasSubject ||
    Boolean(isPersonal) ||
    (verb === ACTIVE_VERB && !evidence.features.isPassive) ||
    evidence.hasComplement
  );
}

function joinVerb(word: Phrase, verb: string, evidence: FrameEvidence): VerbChoice | undefined {
  const isAdjacent = word === evidence.phrases.at(-1);
  if (!canJoinVerb(word, isAdjacent)) return undefined;
  const { senses, ...voice } = listCandidates(word, verb, isAdjacent);
  if (senses.length === 0) return undefined;
  // In "X નો Y Z", where Z joins the verb, the genitive belongs to Y.
  const nounIndex = word.dependents.findLastIndex(
    (other) => isNominalWord(other.head) && !other.marker,
  );
  const released = releaseModifiers({ ...word, dependents: word.dependents.slice(nounIndex + 1) });
  const ownPhrases = [
    ...regroupNouns(word.dependents.slice(0, nounIndex + 1)),
    ...released.phrases,
  ];
  const phrases = evidence.phrases.flatMap((phrase) => (phrase === word ? ownPhrases : [phrase]));
  const sense = selectSense(senses, { ...evidence, phrases });
  const hasAdjective =
    hasCategory(word, 'noun') && released.phrases.some((other) => hasCategory(other, 'adjective'));
  if (
    !sense ||
    (hasAdjective &&
      !released.possessor &&
      sense.score < TABLE_SCORE - 1 &&
      !released.phrases.every(canBeAdverb))
  )
    return undefined;
  if (
    sense.frame === 'd' &&
    hasCategory(word, 'adjective') &&
    !word.head.isBound &&
    !matchesFrame(sense, { ...evidence, phrases })
  )
    return undefined;
  const takesNoObject =
    verb === ACTIVE_VERB && sense.frame === 'i' && !OBJECT_PREPOSITIONS.has(sense.english);
  if (
    takesNoObject &&
    released.possessor &&
    !released.possessor.verb &&
    !evidence.features.isPassive &&
    sense.score > TABLE_SCORE - 1
  )
    return undefined;
  const choice = {
    ...voice,
    sense,
    phrases,
    lightVerb: verb,
    lacksNoun: !hasCategory(word, 'noun', 'verb'),
    possessor: released.possessor,
  };
  return sense.score > TABLE_SCORE - 1 || fitsClause(choice, word, verb, evidence)
    ? choice
    : undefined;
}

/** Chooses the English verb of a clause: a conjunct verb, a compound verb, or the simple verb. */
export function selectVerb({ head }: Phrase, evidence: FrameEvidence): VerbChoice {
  const { phrases, features } = evidence;
  const isCausative = head.derivation === 'causative';
  // The nearest word joins the verb, but an adverb only if no other word does.
  const words = phrases.slice(-SEARCH_DISTANCE).reverse();
  const adverbs = words.filter((word) => /^(ફરી|ફરીથી|સાથે)$/.test(word.head.lemma));
  for (const word of [...removePhrases(words, ...adverbs), ...adverbs]) {
    // The lexicon can list the causative itself: યાદ અપાવવું.
    const listedChoice = isCausative
      ? joinVerb(word, head.forms?.[0]?.infinitive ?? '', evidence)
      : undefined;
    if (listedChoice) return listedChoice;
    const choice = joinVerb(word, head.lemma, evidence);
    if (choice) return { isCausative, ...choice };
  }
  // જીભ બહાર કાઢો: the postposition of a bare noun can be the first part of the verb.
  const last = phrases.at(-1);
  const particleSenses =
    last?.marker && !last.head.marker && !last.verb
      ? findVerbSenses(`${last.marker} ${head.lemma}`)
      : [];
  if (last && getBestScore(particleSenses) > TABLE_SCORE - 1 && particleSenses[0]) {
    return {
      sense: particleSenses[0],
      phrases: [...phrases.slice(0, -1), removeMarker(last)],
      isCausative,
    };
  }
  const simpleSenses = findVerbSenses(head.lemma);
  const compoundSenses = features.vector ? findVerbSenses(`${head.text} ${features.vector}`) : [];
  const prefersCompound = getBestScore(compoundSenses) > getBestScore(simpleSenses) - 1;
  const sense = selectSense(prefersCompound ? compoundSenses : simpleSenses, evidence);
  return { sense: sense ?? UNKNOWN_SENSE, phrases, isCausative, isSimple: true, lacksNoun: true };
}
