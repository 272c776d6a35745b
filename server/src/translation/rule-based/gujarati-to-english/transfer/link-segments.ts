import { createPhrase, hasCategory, isRelativePhrase } from '../phrases';
import { CORRELATIVE_PRONOUNS, RELATIVE_PRONOUNS } from '../tables/pronouns';
import type { Phrase, Segment } from '../tree';

/** A segment with its English conjunctions. */
export interface LinkedSegment {
  phrases: Phrase[];
  conjunction: string;
  punctuation: string;
  /** The conjunction was only implied by a correlative, and the clause reads best last. */
  isPostposed?: boolean;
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

/** Makes "જે N ... V" the noun phrase "the N that ...", and "જે ... V" the phrase "what ...". */
function convertToNounPhrase(clause: Phrase, relative: Phrase): Phrase | undefined {
  const determiner = relative.dependents.find(
    ({ head }) => head.lemma === 'જે' && head.category === 'determiner',
  );
  if (!determiner && !RELATIVE_PRONOUNS.has(relative.head.lemma)) return undefined;
  const { marker } = relative;
  const isPerson =
    relative.head.lemma === 'જેઓ' || relative.head.nounClass === 'person' || marker === 'એ';
  const english = isPerson ? 'who' : marker && marker !== 'ને' ? 'which' : 'that';
  const pronoun = {
    ...relative,
    dependents: [],
    head: { ...relative.head, category: 'pronoun' as const, lemma: 'જે', english },
  };
  const dependents = clause.dependents.map((phrase) => (phrase === relative ? pronoun : phrase));
  const noun = determiner
    ? { ...relative, dependents: relative.dependents.filter((phrase) => phrase !== determiner) }
    : createPhrase({
        ...relative.head,
        category: 'noun',
        lemma: '',
        english: isPerson ? 'person' : 'thing',
      });
  return { ...noun, dependents: [{ ...clause, dependents }, ...noun.dependents] };
}

/** Puts a preposed relative clause in the place of the pronoun that resumes it. */
function mergeRelativeClause(previous: LinkedSegment, segment: Segment): boolean {
  const [relativeClause, mainClause] = [getClause(previous), getClause(segment)];
  const relative = relativeClause?.dependents.find(isRelativePhrase);
  const pronoun = mainClause && findResumptivePronoun(mainClause);
  if (!relativeClause || !mainClause || !relative || !pronoun || segment.conjunctions.length > 0)
    return false;
  const nounPhrase = convertToNounPhrase(relativeClause, relative);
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
  if (opening && SUBORDINATOR_PATTERN.test(opening.conjunction)) return;
  previous.isPostposed =
    linked.length === 1 && previous.conjunction === '' && conjunction !== 'although';
  previous.conjunction = `${previous.conjunction} ${conjunction}`.trim();
}

/** Resolves correlative pairs such as જો ... તો and જે ... તે, which English expresses with one word. */
export function linkSegments(segments: Segment[]): LinkedSegment[] {
  const linked: LinkedSegment[] = [];
  for (const segment of segments) {
    const previous = linked.at(-1);
    if (previous && mergeRelativeClause(previous, segment)) continue;
    const conjunctions = [...segment.conjunctions];
    const correlative = CORRELATIVES[conjunctions[0]?.lemma ?? ''];
    if (correlative && previous && getClause(previous) && /^,?$/.test(previous.punctuation)) {
      applyCorrelative(linked, correlative);
      conjunctions.shift();
    }
    const conjunction = conjunctions.map(({ english }) => english).join(' ');
    linked.push({ phrases: segment.phrases, conjunction, punctuation: segment.punctuation });
  }
  return linked;
}
