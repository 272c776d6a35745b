import type { VerbReading } from '@/common/gujarati/morphology/analyze-verb';
import { findVerbSenses } from '../lexicon/verb-index';
import { createPhrase } from '../phrases';
import { COPULA, findAuxiliaryRule, NECESSITY_VERB, VECTOR_VERBS } from '../tables/auxiliaries';
import { CLAUSE_RESUMERS } from '../tables/pronouns';
import type { NonFiniteForm, Phrase, VerbGroup, Word } from '../tree';

type Form = VerbReading['form'];

const NON_FINITE_FORMS: [Form, NonFiniteForm][] = [
  ['conjunctive', 'conjunctive'],
  ['infinitive', 'infinitive'],
  ['prospective', 'infinitive'],
  ['imperfective', 'imperfective'],
  ['resultative', 'perfective'],
  ['shortResultative', 'perfective'],
  ['agentive', 'agentive'],
  ['shortAgentive', 'agentive'],
];

const ATTRIBUTIVE_FORMS = /prospective|imperfective|esultative|gentive/;

export function findForm(word: Word, ...forms: Form[]): VerbReading | undefined {
  return forms.flatMap((form) => word.forms?.find((reading) => reading.form === form) ?? [])[0];
}

function restrictAgreement(group: VerbGroup, reading: VerbReading | undefined): void {
  const agreements = group.agreements.filter((value) => reading?.agreements.includes(value));
  if (agreements.length > 0) group.agreements = agreements;
}

/** Applies the auxiliary `next` to `group`. Returns false if it does not continue the group. */
export function applyAuxiliary(group: VerbGroup, verb: Word, next: Word): boolean {
  const rule = findAuxiliaryRule(verb, next);
  const isListedCompound =
    findForm(verb, 'connective') && findVerbSenses(`${verb.text} ${next.lemma}`).length > 0;
  if (!rule && !isListedCompound) return false;
  Object.assign(group, rule?.features);
  if (!rule || rule.auxiliaries === VECTOR_VERBS) group.vector ??= next.lemma;
  if (next.derivation === 'passive') group.isPassive = true;
  return true;
}

/** Sets the aspect of a participle that a copula follows. Returns false for other forms. */
export function applyParticiple(group: VerbGroup, verb: Word): boolean {
  const reading = findForm(
    verb,
    ...(['perfective', 'resultative', 'shortResultative', 'imperfective', 'present'] as const),
    ...(['prospective', 'infinitive', 'shortAgentive'] as const),
  );
  if (!reading || verb.marker) return false;
  // હતી છે is two clauses.
  if (verb.lemma === COPULA && reading.form === 'perfective') return false;
  restrictAgreement(group, reading);
  if (/^perfective|esultative/.test(reading.form)) {
    group.isPerfective = true;
    group.isPerfect = !group.isProgressive;
    group.isResultative = reading.form !== 'perfective' || /^(બેઠ|સૂત)/.test(verb.text);
  }
  if (reading.form === 'infinitive') group.modality = 'desire';
  if (/prospective|gentive/.test(reading.form)) group.modality = 'intention';
  return true;
}

function applyCopula(group: VerbGroup, copula: Word, verb: Word): void {
  restrictAgreement(group, copula.forms?.[0]);
  if (findForm(copula, 'future')) group.tense = 'future';
  if (findForm(copula, 'counterfactual')) group.modality = 'conditional';
  if (!findForm(copula, 'perfective')) return;
  group.tense = 'past';
  // The pluperfect is the ordinary narrative past, unless a vector verb marks completion.
  group.isPerfect = group.isPerfect && group.vector === 'જવું';
  const isHabitual = findForm(verb, 'imperfective') && verb.lemma !== NECESSITY_VERB;
  group.isHabitual = Boolean(isHabitual);
}

/** Sets the tense and mood of a group whose last verb is finite. */
function applyFiniteForm(group: VerbGroup, verb: Word): void {
  const reading = findForm(
    verb,
    ...(['copula', 'future', 'futureImperative', 'perfective', 'present', 'imperative'] as const),
    ...(['resultative', 'shortResultative', 'imperfective', 'counterfactual'] as const),
  );
  restrictAgreement(group, reading);
  const form = reading?.form ?? 'infinitive';
  const isSecondPerson = reading?.agreements.every(({ person }) => person === 2);
  if (form === 'future') group.tense = 'future';
  else if (form === 'counterfactual') group.modality = 'conditional';
  else if (/^perfective|esultative/.test(form)) {
    group.isPerfective = true;
    group.tense = 'past';
  } else if (form === 'imperfective') {
    if (group.isNegative) group.isImperative = true;
    else group.tense = 'past';
  } else if (form === 'present' && !isSecondPerson)
    group.isSubjunctive = !group.modality && verb.lemma !== NECESSITY_VERB;
  else if (form !== 'copula') group.isImperative = !group.modality;
}

export function endsClause(next: Word | undefined): boolean {
  return !next || ['punctuation', 'conjunction', 'particle', 'parenthesis'].includes(next.category);
}

/** Returns the non-finite reading of the last verb of a group, if its context calls for one. */
function findNonFiniteForm(verb: Word, next: Word | undefined): [Form, NonFiniteForm] | undefined {
  const row = NON_FINITE_FORMS.find(([form]) => findForm(verb, form));
  if (verb.marker || next?.category === 'postposition') return row ?? ['perfective', 'perfective'];
  const isImmediate = row?.[1] === 'imperfective' && next?.text === 'જ' && /તાં?$/.test(verb.text);
  if (isImmediate || row?.[0] === 'conjunctive' || row?.[1] === 'agentive') return row;
  const isCoordinated = row?.[1] === 'infinitive' && /^(,|અને|અથવા|કે|પણ|જ)$/.test(next?.text ?? '');
  const isResumed =
    next?.category === 'pronoun' && CLAUSE_RESUMERS.has(next.lemma) && row?.[1] !== 'infinitive';
  if ((endsClause(next) && !isCoordinated) || isResumed) return undefined;
  if (row) return row;
  const isConnective = findForm(verb, 'connective') && verb.lemma !== COPULA;
  return isConnective && !CLAUSE_RESUMERS.has(next?.lemma ?? '')
    ? ['connective', 'conjunctive']
    : undefined;
}

/** The verbs of a group that decide its features. */
export interface VerbChain {
  /** The main verb. */
  head: Word;
  /** The last verb before the copula: the main verb or an auxiliary. */
  verb: Word;
  copula?: Word;
  /** The group is negated by નહીં. */
  hasFutureNegation?: boolean;
}

/** The subjunctive is also the negative future (નહીં આપે) and, last in a sentence, a command (લઈ લે). */
function resolveSubjunctive(group: VerbGroup, chain: VerbChain, next: Word | undefined): void {
  const isCommand =
    /^[.!]?$/.test(next?.text ?? '') && !group.isNegative && findForm(chain.verb, 'imperative');
  if (isCommand) group.isImperative = true;
  else if (chain.hasFutureNegation) group.tense = 'future';
  else return;
  group.isSubjunctive = false;
}

/** Returns whether an auxiliary keeps the subject of a perfective in the direct case. */
function blocksErgative(group: VerbGroup, { head, verb }: VerbChain): boolean {
  const hasIntransitiveVector = verb !== head && /^(જવું|આવવું|ચૂકવું)$/.test(verb.lemma);
  const isAspectual = group.isProgressive || /^(start|keep)/.test(group.catenative ?? '');
  return hasIntransitiveVector || isAspectual || group.modality === 'ability';
}

/** Returns whether a non-finite verb in `form` modifies a noun that starts at `next`. */
function modifiesNoun(verb: Word, form: Form | undefined, next: Word | undefined): boolean {
  if (verb.marker) return verb.isAttributive ?? false;
  // પહોંચતાં છ કલાક: the participle in -તાં is adverbial before a quantity.
  const isQuantity =
    next?.category === 'numeral' || next?.category === 'determiner' || next?.nounClass === 'time';
  return ATTRIBUTIVE_FORMS.test(form ?? '') && !(isQuantity && verb.text.endsWith('તાં'));
}

/** Completes the features of `group` from its last verb and the word after it. */
export function createClause(group: VerbGroup, chain: VerbChain, next: Word | undefined): Phrase {
  const { head, verb, copula } = chain;
  const last = copula ?? verb;
  const [form, nonFiniteForm] = findNonFiniteForm(last, next) ?? [];
  if (nonFiniteForm) {
    const isDirect = form === 'infinitive' && !last.marker && !/ાં?$/.test(last.text);
    group.nonFiniteForm = isDirect ? 'gerund' : nonFiniteForm;
  } else if (copula) applyCopula(group, copula, verb);
  else applyFiniteForm(group, verb);
  if (head.derivation === 'passive') group.isPassive = true;
  if (group.isSubjunctive) resolveSubjunctive(group, chain, next);
  if (blocksErgative(group, chain)) group.isPerfective = false;
  return {
    ...createPhrase(head),
    verb: group,
    marker: last.marker,
    isAttributive: modifiesNoun(last, form, next),
  };
}
