import { VERB_AGREEMENTS } from '@/common/gujarati/morphology/features';
import {
  createPhrase,
  createWord,
  hasCategory,
  isNominal,
  isQuestionPhrase,
  isRelativePhrase,
  removePhrases,
} from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { CORRELATIVE_PRONOUNS, RELATIVE_PRONOUNS } from '../tables/pronouns';
import { DATIVE, ERGATIVE, type Phrase, type Segment } from '../tree';

/** A segment with its English conjunctions. */
export interface LinkedSegment {
  phrases: Phrase[];
  conjunction: string;
  punctuation: string;
}

/** A word that starts a main clause, and the conjunction that it gives to the clause before. */
const CORRELATIVES: Record<string, string> = {
  તો: 'if',
  ત્યારે: 'when',
  ત્યાં: 'where',
  'ત્યાં સુધી': 'until',
  'ત્યાં સુધીમાં': 'by the time',
  ત્યારથી: 'since',

  'કે તરત': 'as soon as',
  'કે તરત જ': 'as soon as',
  'તો પણ': 'even if',
  તોપણ: 'even if',
  તોય: 'even if',
  છતાં: 'although',
  'તેમ છતાં': 'although',
};
const SUBORDINATOR_PATTERN = /\b(if|when|whenever|where|as long as|since|although)$/;

export function getClause({ phrases }: { phrases: Phrase[] }): Phrase | undefined {
  const [phrase] = phrases;
  return phrases.length === 1 && phrase?.verb && !phrase.verb.nonFiniteForm && !phrase.marker
    ? phrase
    : undefined;
}

function findResumptivePronoun(clause: Phrase): Phrase | undefined {
  const first = clause.dependents[0];
  const candidates = first ? [first, first.dependents[0]] : [];
  return candidates.find((phrase) => phrase && CORRELATIVE_PRONOUNS.has(phrase.head.lemma));
}

/** Returns the phrase that is, or that directly contains, the relative word of `phrase`. */
function findRelativeNoun(phrase: Phrase): Phrase | undefined {
  const relative = phrase.dependents.find(isRelativePhrase);
  if (!relative || hasCategory(relative, 'determiner')) return relative && phrase;
  return RELATIVE_PRONOUNS.has(relative.head.lemma) ? relative : findRelativeNoun(relative);
}

function replacePhrase(phrase: Phrase, target: Phrase, replacement: Phrase): Phrase {
  if (phrase === target) return replacement;
  return {
    ...phrase,
    dependents: phrase.dependents.map((other) => replacePhrase(other, target, replacement)),
  };
}

/** Makes "જે N ... V" the noun phrase "the N that ...", and "જે ... V" the clause "what ...". */
function convertToNounPhrase(
  clause: Phrase,
  relative: Phrase,
  resumer: Phrase,
): Phrase | undefined {
  const determiner = relative.dependents.find(
    ({ head }) => head.lemma === 'જે' && head.category === 'determiner',
  );
  if (!determiner && !RELATIVE_PRONOUNS.has(relative.head.lemma)) return undefined;
  const { head, marker } = relative;
  const isAgent = marker === ERGATIVE || resumer.marker === ERGATIVE || resumer.head.lemma === 'તેઓ';
  const isPerson = head.nounClass === 'person' || (!determiner && isAgent);
  const boundPronoun = isPerson ? 'who' : marker && marker !== DATIVE ? 'which' : 'that';
  const english = determiner || isPerson ? boundPronoun : 'what';
  const isPlural = head.isPlural || !determiner;
  const nounClass = isPerson ? 'person' : undefined;
  const pronoun = {
    ...relative,
    dependents: [],
    head: createWord('જે', 'pronoun', {
      english,
      marker,
      nounClass,
      isPlural: isPlural && english !== 'what',
    }),
  };
  const relativeClause = replacePhrase(clause, relative, pronoun);
  if (!determiner && !isPerson) return relativeClause;
  if (!determiner)
    return createPhrase(createWord('તેઓ', 'determiner', { english: 'those', nounClass, isPlural }), [
      relativeClause,
    ]);
  return {
    ...relative,
    dependents: [relativeClause, ...removePhrases(relative.dependents, determiner)],
  };
}

/** After "જે ગામમાં ...", ત્યાં resumes the noun like તેમાં. */
function convertLocativeResumer(previous: LinkedSegment, segment: Segment): void {
  const hasRelative = getClause(previous)?.dependents.some(
    (phrase) => isRelativePhrase(phrase) && hasCategory(phrase, 'noun'),
  );
  const clause = getClause(segment);
  if (!hasRelative || !clause || segment.conjunctions[0]?.lemma !== 'ત્યાં') return;
  segment.conjunctions.shift();
  clause.dependents.unshift(
    createPhrase(createWord('તે', 'pronoun', { english: 'he', marker: 'માં' })),
  );
}

/** Puts a preposed relative clause in the place of the pronoun that resumes it. */
function mergeRelativeClause(
  previous: LinkedSegment,
  segment: Segment,
  followsClause: boolean,
): boolean {
  const [relativeClause, mainClause] = [getClause(previous), getClause(segment)];
  const relative = relativeClause && findRelativeNoun(relativeClause);
  const pronoun = mainClause && findResumptivePronoun(mainClause);
  if (
    !relativeClause ||
    !mainClause ||
    !relative ||
    relative.verb ||
    !pronoun ||
    segment.conjunctions.length > 0
  )
    return false;
  // After a complete clause, જે refers back to it.
  if (followsClause && hasCategory(relative, 'pronoun')) return false;
  const nounPhrase = convertToNounPhrase(relativeClause, relative, pronoun);
  if (!nounPhrase) return false;
  const [first] = mainClause.dependents;
  if (first && first !== pronoun && hasCategory(pronoun, 'determiner')) {
    first.dependents.shift();
    mainClause.dependents.unshift({ ...nounPhrase, marker: '' });
  } else
    Object.assign(pronoun, nounPhrase, {
      marker: pronoun.marker,
      isAttributive: pronoun.isAttributive,
    });
  Object.assign(previous, { phrases: [mainClause], punctuation: segment.punctuation });
  return true;
}

/** Gives the conjunction of a correlative to the clauses before it, back to the start of their coordination. */
function applyCorrelative(linked: LinkedSegment[], conjunction: string): void {
  const previous = linked.at(-1);
  if (!previous) return;
  previous.punctuation ||= ',';
  const opening = linked.findLast((segment) => !/^(and|or|that)$/.test(segment.conjunction));
  if (opening && getClause(opening)?.verb?.isNegative)
    opening.conjunction = opening.conjunction.replace('as long as', '');
  if (opening && SUBORDINATOR_PATTERN.test(opening.conjunction)) return;
  const verb = getClause(previous)?.verb;
  // "As long as it does not come" is "until it comes".
  if (conjunction === 'until' && verb) verb.isNegative = false;
  previous.conjunction = `${previous.conjunction} ${conjunction}`.trim();
}

/** Makes a clause of a sentence that leaves out છે: કયા ચોખા સારા? */
function supplyCopula({ phrases, punctuation }: Segment): Phrase[] {
  const [last, previous] = [phrases.at(-1), phrases.at(-2)];
  const isPredicate =
    last &&
    !last.marker &&
    !last.verb &&
    (hasCategory(last, 'adjective') || isQuestionPhrase(last));
  if (
    !/^[.?]/.test(punctuation) ||
    !isPredicate ||
    !previous ||
    previous.marker ||
    !isNominal(previous)
  )
    return phrases;
  const copula = createPhrase(createWord(COPULA, 'verb'), phrases);
  return [{ ...copula, verb: { tense: 'present', agreements: VERB_AGREEMENTS } }];
}

/** Returns the conjunction that `resumer` gives to `previous`. After a subjunctive, એટલે is "when". */
function selectCorrelative(
  resumer: string,
  previous: LinkedSegment | undefined,
): string | undefined {
  const verb = previous && getClause(previous)?.verb;
  const isAwaited = verb?.isSubjunctive && !verb.isNegative && !verb.isPassive && !verb.modality;
  return resumer === 'એટલે' && isAwaited ? 'when' : CORRELATIVES[resumer];
}

/** Resolves correlative pairs such as જો ... તો and જે ... તે, which English expresses with one word. */
export function linkSegments(segments: Segment[]): LinkedSegment[] {
  const linked: LinkedSegment[] = [];
  for (const segment of segments) {
    const previous = linked.at(-1);
    if (previous) convertLocativeResumer(previous, segment);
    if (
      previous &&
      mergeRelativeClause(previous, segment, linked.length > 1 && previous.conjunction === '')
    )
      continue;
    const conjunctions = [...segment.conjunctions];
    const correlative = selectCorrelative(conjunctions[0]?.lemma ?? '', previous);
    if (correlative && previous && getClause(previous) && /^,?$/.test(previous.punctuation)) {
      applyCorrelative(linked, correlative);
      conjunctions.shift();
    }
    if (previous?.conjunction.endsWith('even if') && conjunctions[0]?.english === 'but')
      conjunctions.shift();
    const conjunction = conjunctions.map(({ english }) => english).join(' ');
    linked.push({ phrases: supplyCopula(segment), conjunction, punctuation: segment.punctuation });
  }
  return linked;
}
