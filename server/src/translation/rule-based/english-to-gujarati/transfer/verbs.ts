import type { Agreement } from '@/common/gujarati/morphology/features';
import { AGREEMENTS } from '@/common/gujarati/morphology/features';
import { getAgreementEnding } from '@/common/gujarati/morphology/nominal-inflection';
import { deriveVerb } from '@/common/gujarati/morphology/verb-derivation';
import { getVerbStem, INFINITIVE_ENDING } from '@/common/gujarati/morphology/verb-inflection';
import type { Meaning, Transitivity } from '@/common/lexicon/lexicon-entry';
import { parseMeanings } from '@/common/lexicon/parse-meanings';
import type { Adjunct, Clause, Nominal } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { getFirstClause, getHead } from '../sentence-tree';
import { AMBIGUOUS_PHRASAL_VERBS, AMBIGUOUS_VERBS } from '../tables/ambiguous-words';
import { LANGUAGES } from '../tables/noun-kinds';
import { VERB_SENSES } from '../tables/verb-senses';
import { getNounClass, isAnimate } from './nouns';
import { listObjectKinds } from './postpositions';
import { transliterateName } from './transliterate-name';

export interface GujaratiVerb {
  /** The words before the inflected one: મદદ in મદદ કરવી. */
  prefix: string;
  /** The inflected word, in -વું. */
  infinitive: string;
  transitivity: Transitivity;
  /** The agreement of a noun in `prefix`, where the cited infinitive shows it: કરવી, કરવો. */
  nounAgreement?: Agreement;
  objectPostposition?: string;
  subjectPostposition?: string;
  /** The verb is ambiguous, or the lexicon lacks it. */
  isGuess?: boolean;
}

/** Light verbs that make a conjunct verb transitive, whatever the English verb is. */
const TRANSITIVE_LIGHT_VERBS = /^(કરવું|આપવું|લેવું|મારવું|પાડવું|રાખવું|મૂકવું|ખાવું|કાઢવું|નાખવું)$/;

function createVerb(meaning: Meaning, subjectPostposition?: string): GujaratiVerb {
  const words = meaning.text.split(' ');
  const citedForm = words.pop() ?? '';
  const stem = getVerbStem(citedForm);
  const infinitive = stem + INFINITIVE_ENDING;
  const nounAgreement =
    citedForm === infinitive
      ? undefined
      : AGREEMENTS.find((agreement) => citedForm === `${stem}વ${getAgreementEnding(agreement)}`);
  const isTransitive =
    meaning.transitivity === 'intransitive' && TRANSITIVE_LIGHT_VERBS.test(infinitive);
  const transitivity = isTransitive ? 'transitive' : (meaning.transitivity ?? 'transitive');
  return {
    prefix: words.join(' '),
    infinitive,
    transitivity,
    nounAgreement,
    objectPostposition: meaning.objectPostposition,
    subjectPostposition,
  };
}

/** Parses a meaning in the notation of `VERB_SENSES`. */
export function parseVerb(notation: string): GujaratiVerb {
  const [meaning = '', subjectPostposition] = notation.split('@');
  return createVerb(parseMeanings(meaning)[0] ?? { text: meaning }, subjectPostposition);
}

function listNominalConditions(nominal: Nominal | undefined): string[] {
  if (!nominal) return [];
  if (nominal.type === 'nounCoordination') return listNominalConditions(nominal.items[0]);
  const head = getHead(nominal);
  const nounClass = getNounClass(nominal);
  return [
    head,
    head.split(' ').at(-1) ?? '',
    LANGUAGES.has(head) ? 'language' : '',
    ...listObjectKinds(nominal),
    nounClass ?? '',
  ];
}

function describeComplement({ complement }: Clause): string {
  if (!complement) return '';
  const { nonFiniteForm, mood, adjuncts } = getFirstClause(complement);
  if (!nonFiniteForm) return 'clause';
  return mood === 'question' && adjuncts.some((adjunct) => getHead(adjunct) === 'how')
    ? 'howTo'
    : nonFiniteForm;
}

function listAdjunctConditions(adjunct: Adjunct, hasObject: boolean | undefined): string[] {
  if (adjunct.type === 'adverb') return hasObject ? [`object+${adjunct.head}`] : [];
  if (adjunct.type !== 'preposition') return [];
  const { preposition } = adjunct;
  return [`${hasObject ? 'object' : ''}+${preposition}`, `+${preposition}`];
}

/** Returns what can select a sense of the clause's verb, in order of precedence. */
function listSenseConditions(clause: Clause): string[] {
  const { subject, object, predicate, adjuncts } = clause;
  const hasObject = object !== undefined || clause.complement !== undefined || clause.isPassive;
  const subjectConditions =
    subject && !hasObject
      ? [...listNominalConditions(subject), isAnimate(subject) ? '' : 'thing']
      : [];
  return [
    describeComplement(clause),
    predicate && (object || clause.isPassive) ? 'resultative' : getHead(predicate),
    predicate?.type === 'adjective' && !object ? 'adjective' : '',
    clause.isPassive ? 'passive' : '',
    ...adjuncts.map((adjunct) =>
      adjunct.type === 'preposition' ? `+${adjunct.preposition} ${getHead(adjunct.object)}` : '',
    ),
    getHead(object),
    ...adjuncts.flatMap((adjunct) => listAdjunctConditions(adjunct, hasObject)),
    adjuncts.some((adjunct) => getHead(adjunct) === 'how long') ? 'time' : '',
    clause.indirectObject ? 'indirectObject' : '',
    ...listNominalConditions(object ?? (clause.isPassive ? subject : undefined)),
    ...subjectConditions.map((condition) => `subject:${condition}`),
    hasObject ? '' : 'intransitive',
    clause.mood === 'hortative' ? 'imperative' : clause.mood,
    clause.modality ?? '',
    clause.nonFiniteForm ? 'nonFinite' : clause.tense,
    hasObject ? 'transitive' : '',
  ];
}

/** Prefers the first meaning whose transitivity fits the clause. */
function selectMeaning(clause: Clause, meanings: Meaning[]): Meaning | undefined {
  const [first] = meanings;
  const needsAgent = clause.mood === 'imperative' || clause.isPassive || clause.nonFiniteForm;
  const candidates = needsAgent
    ? meanings.filter(({ transitivity }) => transitivity !== 'dative')
    : meanings;
  if (clause.object || clause.isPassive) {
    const takesObject = ({ text, transitivity, objectPostposition }: Meaning): boolean =>
      transitivity !== 'intransitive' ||
      objectPostposition !== undefined ||
      /(લાવવું|લઈ જવું|ભૂલી જવું|બોલવું|રમવું|શીખવું|ભણવું|સમજવું|જીતવું|જમવું)$/.test(text);
    return candidates.find(takesObject) ?? first;
  }
  const isAgentive = clause.complement || isAnimate(clause.subject) || !clause.subject;
  const intransitive = candidates
    .slice(0, isAgentive ? 1 : 3)
    .find(({ transitivity }) => transitivity === 'intransitive');
  return intransitive ?? candidates[0] ?? first;
}

/** Returns the Gujarati verb for the clause. A verb that the lexicon lacks is borrowed with કરવું. */
export function translateVerb(clause: Clause): GujaratiVerb {
  const key = listSenseConditions(clause)
    .map((condition) => `${clause.verb}/${condition}`)
    .find((value) => VERB_SENSES.has(value));
  const notation = VERB_SENSES.get(key ?? clause.verb);
  if (notation !== undefined) return parseVerb(notation);
  const meanings = findEntry(clause.verb, 'verb')?.meanings ?? [];
  const meaning = selectMeaning(clause, meanings);
  const isAmbiguous =
    AMBIGUOUS_VERBS.has(clause.verb) ||
    AMBIGUOUS_PHRASAL_VERBS.has(clause.verb) ||
    (clause.verb.includes(' ') && meanings.length > 3);
  if (meaning) return { ...createVerb(meaning), isGuess: isAmbiguous };
  return { ...parseVerb(`${transliterateName(clause.verb)} કરવું:t`), isGuess: true };
}

export function convertToCausative(verb: GujaratiVerb): GujaratiVerb {
  return {
    ...verb,
    infinitive: deriveVerb(verb.infinitive, 'causative'),
    transitivity: 'transitive',
  };
}
