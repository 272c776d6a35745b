import type { VerbReading } from '@/common/gujarati/morphology/analyze-verb';
import { VERB_AGREEMENTS } from '@/common/gujarati/morphology/features';
import { findVerbSenses } from '../lexicon/verb-index';
import { createPhrase } from '../phrases';
import { COPULA, findAuxiliaryRule, NECESSITY_VERB, VECTOR_VERBS } from '../tables/auxiliaries';
import type { NonFiniteForm, Phrase, VerbGroup, Word } from '../tree';
import { CLAUSE_RESUMERS } from '../tables/pronouns';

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

function findForm(word: Word, ...forms: Form[]): VerbReading | undefined {
  return forms.flatMap((form) => word.forms?.find((reading) => reading.form === form) ?? [])[0];
}

function restrictAgreement(group: VerbGroup, reading: VerbReading | undefined): void {
  const agreements = group.agreements.filter((value) => reading?.agreements.includes(value));
  if (agreements.length > 0) group.agreements = agreements;
}

/** Applies the auxiliary `next` to `group`. Returns false if it does not continue the group. */
function applyAuxiliary(group: VerbGroup, verb: Word, next: Word): boolean {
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
function applyParticiple(group: VerbGroup, verb: Word): boolean {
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
  // The pluperfect is the ordinary narrative past.
  group.isPerfect = false;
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
    if (group.isNegative && /ાં?$/.test(verb.text)) group.isImperative = true;
    else group.tense = 'past';
  } else if (form === 'present' && !isSecondPerson)
    group.isSubjunctive = !group.modality && verb.lemma !== NECESSITY_VERB;
  else if (form !== 'copula') group.isImperative = !group.modality;
}

function endsClause(next: Word | undefined): boolean {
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

interface GroupMatch {
  phrase: Phrase;
  end: number;
}

/** Matches negations and a negative copula before the main verb: નથી કરતો, ન કરો. */
function isPreverbalNegation(word: Word, next: Word | undefined): boolean {
  if (next?.category !== 'verb') return false;
  return word.category === 'negation' || (word.forms?.[0]?.isNegative ?? false);
}

function matchVerbGroup(words: Word[], start: number): GroupMatch | undefined {
  const group: VerbGroup = { tense: 'present', agreements: VERB_AGREEMENTS };
  let head: Word | undefined;
  let verb: Word | undefined;
  let copula: Word | undefined;
  let negativeCopula: Word | undefined;
  let hasFutureNegation = false;
  let end = start;
  for (let word = words[end]; word; word = words[++end]) {
    const next = words[end + 1];
    if (word.category === 'particle' && verb && /^(verb|negation)$/.test(next?.category ?? ''))
      continue;
    if (
      verb &&
      !copula &&
      /^(તેમ|એમ)$/.test(word.text) &&
      next?.lemma === COPULA &&
      findForm(verb, 'present')
    ) {
      // પોસાય તેમ નથી, "cannot afford".
      group.modality = 'ability';
      continue;
    }
    const isFinalNegation = word.category === 'negation' && verb && !verb.marker;
    const isInnerNegation = isPreverbalNegation(word, next) && !copula;
    if (isInnerNegation && verb && next && !continuesGroup(verb, next)) break;
    if (isFinalNegation || isInnerNegation) {
      group.isNegative = true;
      if (word.category === 'verb') negativeCopula = word;
      else hasFutureNegation = /^નહ/.test(word.text);
    } else if (word.category !== 'verb') break;
    else if (!verb) head = verb = word;
    else if (copula) {
      // The generic copula takes another: હોય છે, હોતું નથી, હોવું જોઈએ.
      if (copula.marker || (word.lemma !== COPULA && !applyAuxiliary(group, copula, word))) break;
      copula = word;
    } else if (word.lemma === COPULA && applyParticiple(group, verb)) copula = word;
    else if (applyAuxiliary(group, verb, word)) verb = word;
    else break;
    if (word.forms?.[0]?.isNegative) group.isNegative = true;
  }
  if (!head || !verb) return undefined;
  if (!copula && negativeCopula && applyParticiple(group, verb)) copula = negativeCopula;
  if (
    words[end]?.text === 'કે' &&
    /^(નહીં?|નહિ|કેમ)$/.test(words[end + 1]?.text ?? '') &&
    !isContentWord(words[end + 2])
  ) {
    group.hasAlternative = true;
    end += 2;
  }
  const phrase = finishGroup(group, { head, verb, copula }, words[end]);
  // કરી દે, લઈ લે: at the end of a sentence, the familiar command and not the subjunctive.
  const isFinal = /^[.!]?$/.test(words[end]?.text ?? '');
  if (group.isSubjunctive && isFinal && !group.isNegative && findForm(verb, 'imperative'))
    Object.assign(group, { isImperative: true, isSubjunctive: false });
  // નહીં with the subjunctive negates the future: નહીં આપે.
  if (group.isSubjunctive && hasFutureNegation)
    Object.assign(group, { tense: 'future', isSubjunctive: false });
  return { phrase, end };
}

function isContentWord(word: Word | undefined): boolean {
  return !endsClause(word) && !CLAUSE_RESUMERS.has(word?.lemma ?? '');
}

function continuesGroup(verb: Word, next: Word): boolean {
  return next.lemma === COPULA || applyAuxiliary({ tense: 'present', agreements: [] }, verb, next);
}

function finishGroup(
  group: VerbGroup,
  { head, verb, copula }: { head: Word; verb: Word; copula?: Word },
  next: Word | undefined,
): Phrase {
  const last = copula ?? verb;
  const [form, nonFiniteForm] = findNonFiniteForm(last, next) ?? [];
  if (head.derivation === 'passive') group.isPassive = true;
  if (nonFiniteForm) {
    const isDirect = form === 'infinitive' && !last.marker && !/ાં?$/.test(last.text);
    group.nonFiniteForm = isDirect ? 'gerund' : nonFiniteForm;
  } else if (copula) applyCopula(group, copula, verb);
  else applyFiniteForm(group, verb);
  // પહોંચતાં છ કલાક: the participle in -તાં is adverbial before a quantity.
  const isAdverbial =
    last.text.endsWith('તાં') &&
    (next?.category === 'numeral' || next?.category === 'determiner' || next?.nounClass === 'time');
  const isAttributive = last.marker
    ? last.isAttributive
    : ATTRIBUTIVE_FORMS.test(form ?? '') && !isAdverbial;
  // These auxiliaries keep the subject in the direct case.
  if (
    group.isProgressive ||
    group.modality === 'ability' ||
    /^(જવું|આવવું|ચૂકવું)$/.test(verb === head ? '' : verb.lemma) ||
    /^(start|keep)/.test(group.catenative ?? '')
  )
    group.isPerfective = false;
  return { ...createPhrase(head), verb: group, marker: last.marker, isAttributive };
}

/** Makes each word a phrase, and each verb with its auxiliaries and negation one clause. */
export function groupVerbs(words: Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let index = 0, word = words[0]; word; word = words[index]) {
    const match = matchVerbGroup(words, index);
    phrases.push(match?.phrase ?? createPhrase(word));
    index = match?.end ?? index + 1;
  }
  return phrases;
}
