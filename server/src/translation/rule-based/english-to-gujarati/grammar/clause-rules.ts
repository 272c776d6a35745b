import type { Clause, Nominal, Sentence } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { defineExtension, extend, optional, sequence } from '../../parsing/combinators';
import {
  addAdjunct,
  addLeadingAdjunct,
  getFirstClause,
  getHead,
  updateAllClauses,
  updateFirstClause,
} from '../sentence-tree';
import { COORDINATORS } from '../tables/conjunctions';
import { OBJECT_PRONOUNS } from '../tables/pronouns';
import { ADDRESSING_VERBS, REPORTING_VERBS } from '../tables/verb-frames';
import { applyAuxiliary } from './auxiliaries';
import { getIncompletenessCost } from './gaps';
import {
  FINITE_PREDICATE,
  IMPERATIVE,
  include,
  LEADING_ADJUNCT,
  MAIN_CLAUSE,
  NOMINAL,
  NOUN_PHRASE,
  QUESTION,
  REPORTED_CLAUSE,
  SENTENCE,
  SENTENCE_WITH_SPEAKER,
  STATEMENT,
  VERB_PHRASE,
  type Rule,
  type VerbPhrase,
} from './symbols';
import { COMMA, lookahead, quotable, reading, word } from './terminals';
import { coordinateClauses, createVerbPhrase, NOT } from './verb-rules';

export function addSubject(subject: Nominal, predicate: Sentence): Sentence {
  return updateFirstClause(predicate, (clause) => ({ ...clause, subject }));
}

/** Returns undefined where English allows either verb form. */
function isThirdPersonSingular(subject: Nominal): boolean | undefined {
  if (subject.type === 'clause') return true;
  if (subject.type === 'nounCoordination') return subject.conjunction === 'and' ? false : undefined;
  if (subject.category === 'pronoun') {
    if (/^(i|you|we|they|these|those|many)$/.test(subject.head)) return false;
    return /^(he|she|it|this|that)$|one$|body$|thing$/.test(subject.head) || undefined;
  }
  if (
    subject.category === 'number' ||
    subject.quantity ||
    /^(people|police|staff|number|)$/.test(subject.head)
  )
    return undefined;
  return subject.category === 'name' && subject.head.endsWith('s') ? undefined : !subject.isPlural;
}

export function getSubjectCost(subject: Nominal, verbForms: VerbPhrase['verbForms']): number {
  if (OBJECT_PRONOUNS.has(getHead(subject))) return Infinity;
  // In "50% discount", the percentage is not a subject.
  if (
    subject.type === 'noun' &&
    subject.head === '' &&
    !subject.postmodifiers &&
    subject.quantity?.at(-1)?.endsWith('%')
  )
    return 3;
  const isSingular = isThirdPersonSingular(subject);
  if (isSingular === undefined || verbForms.includes('past')) return 0;
  return verbForms.includes(isSingular ? 'thirdPerson' : 'present') ? 0 : 3;
}

/** "Drink boiled water" starts with a verb, although "drink" could be the subject. */
export function isBareVerbHomograph(subject: Nominal): boolean {
  if (subject.type !== 'noun' || subject.category !== 'common' || subject.isPlural) return false;
  const isBare = !subject.determiner && !subject.possessor && !subject.modifiers;
  return isBare && findEntry(subject.head, 'verb') !== undefined;
}

function getVerbForms(predicate: Sentence): VerbPhrase['verbForms'] {
  return (getFirstClause(predicate) as VerbPhrase).verbForms;
}

/** "She put it down" is in the past, because the present would be "puts". */
function resolveTense(subject: Nominal, predicate: Sentence): Sentence {
  const forms = getVerbForms(predicate);
  const isPast =
    forms.includes('base') &&
    forms.includes('past') &&
    (isThirdPersonSingular(subject) ||
      !/^(read|let|cost|hurt|fit)$/.test(getFirstClause(predicate).verb));
  return isPast
    ? updateFirstClause(predicate, (clause) => ({ ...clause, tense: 'past' }))
    : predicate;
}

export function convertToExistential(clause: Clause): Clause | undefined {
  const { verb, predicate } = clause;
  if (verb !== 'be' || !predicate || predicate.type === 'adjective') return undefined;
  return { ...clause, subject: predicate, predicate: undefined, isExistential: true };
}

function convertToImperative(phrase: VerbPhrase, isNegative = false): Clause | undefined {
  if (!phrase.verbForms.includes('base') || phrase.isPerfect) return undefined;
  return {
    ...phrase,
    mood: 'imperative',
    tense: 'present',
    isNegative: isNegative || phrase.isNegative,
  };
}

function attributeSpeech(
  speech: Sentence,
  speaker: Nominal,
  phrase: VerbPhrase,
): Clause | undefined {
  const isReporting =
    REPORTING_VERBS.has(phrase.verb) &&
    !phrase.complement &&
    !phrase.predicate &&
    !phrase.isProgressive &&
    (!phrase.object || ADDRESSING_VERBS.has(phrase.verb)) &&
    (speech.quotationMark !== undefined ||
      (getFirstClause(speech).mood === 'statement' && !phrase.isNegative)) &&
    !phrase.verbForms.includes('presentParticiple');
  return isReporting ? { ...phrase, subject: speaker, complement: speech } : undefined;
}

const CLAUSE_LINK = sequence(
  [
    optional(word(',', ';', '-', '–', '—')),
    optional(
      reading('conjunction', ({ lemma }) => COORDINATORS.has(lemma) && lemma !== 'as well as'),
    ),
  ],
  (mark, conjunction) => (conjunction ? `${mark === ',' ? ', ' : ''}${conjunction.lemma}` : mark),
  (mark, conjunction) => (conjunction ? 0.6 : mark === ',' ? 2.5 : 1),
);

const COORDINATED_CLAUSE = defineExtension(
  sequence([CLAUSE_LINK, MAIN_CLAUSE], (conjunction, second) => ({ conjunction, second })),
  (first: Sentence, link): Sentence => ({ type: 'clauseCoordination', first, ...link }),
  (first, { second }) =>
    getFirstClause(first).mood !== 'imperative' && getFirstClause(second).mood === 'imperative'
      ? 1.2
      : 0,
);

export const CLAUSE_RULES: Rule[] = [
  STATEMENT.createRule(
    [NOMINAL, FINITE_PREDICATE],
    (subject, predicate) => addSubject(subject, resolveTense(subject, predicate)),
    (subject, predicate) =>
      getSubjectCost(subject, getVerbForms(predicate)) + (isBareVerbHomograph(subject) ? 2.2 : 0),
  ),
  // "The plan, however, failed"
  STATEMENT.createRule(
    [NOMINAL, COMMA, LEADING_ADJUNCT, COMMA, FINITE_PREDICATE],
    (subject, _, adjunct, __, predicate) =>
      addLeadingAdjunct(addSubject(subject, predicate), adjunct),
    1,
  ),
  STATEMENT.createRule(
    [word('there'), FINITE_PREDICATE],
    (_, predicate) => (predicate.type === 'clause' ? convertToExistential(predicate) : undefined),
    -0.5,
  ),
  STATEMENT.createRule([word('here'), FINITE_PREDICATE], (_, predicate) =>
    predicate.type === 'clause'
      ? convertToExistential({
          ...predicate,
          adjuncts: [{ type: 'adverb', head: 'here is' }, ...predicate.adjuncts],
        })
      : undefined,
  ),

  IMPERATIVE.createRule([VERB_PHRASE], (phrase) => convertToImperative(phrase), 0.8),
  IMPERATIVE.createRule(
    [word('do not'), VERB_PHRASE],
    (_, phrase) => convertToImperative(phrase, true),
    -0.5,
  ),
  // "Everyone stand up"
  IMPERATIVE.createRule(
    [word('everyone', 'everybody'), VERB_PHRASE],
    (_, phrase) =>
      convertToImperative({ ...phrase, leadingAdjuncts: [{ type: 'adverb', head: 'all' }] }),
    1.5,
  ),
  // "Sorry for the delay"
  IMPERATIVE.createRule(
    [word('sorry for', 'sorry about', 'i am sorry for'), NOMINAL],
    (_, object) =>
      convertToImperative(
        addAdjunct(createVerbPhrase('forgive', ['base']), {
          type: 'preposition',
          preposition: 'for',
          object,
        }),
      ),
    -1,
  ),
  IMPERATIVE.createRule(
    [word('do'), VERB_PHRASE],
    (_, phrase) => convertToImperative(addAdjunct(phrase, { type: 'adverb', head: 'definitely' })),
    1.5,
  ),
  // "Do not drink and drive" forbids the combination: પીને ગાડી ચલાવશો નહીં.
  IMPERATIVE.createRule(
    [word('do not'), VERB_PHRASE, word('and'), VERB_PHRASE],
    (_, first, __, second) => {
      const clause: Clause = { ...first, nonFiniteForm: 'participle' };
      const isBare =
        first.verbForms.includes('base') &&
        !first.object &&
        !first.predicate &&
        first.adjuncts.length === 0;
      return isBare
        ? convertToImperative(
            addAdjunct(second, { type: 'subordinate', conjunction: '', clause }),
            true,
          )
        : undefined;
    },
    -1,
  ),
  IMPERATIVE.createRule(
    [word('do not'), VERB_PHRASE, word('or', 'and'), VERB_PHRASE],
    (_, first, conjunction, second) => {
      const firstClause = convertToImperative(first, true);
      return (
        firstClause &&
        coordinateClauses(firstClause, conjunction, convertToImperative(second, true))
      );
    },
    (_, __, conjunction) => (conjunction === 'or' ? -0.5 : 1),
  ),
  IMPERATIVE.createRule(
    [word("let's", 'let us'), optional(word('not')), IMPERATIVE],
    (_, not, sentence) =>
      updateAllClauses(sentence, (clause) => ({
        ...clause,
        mood: 'hortative',
        isNegative: not !== undefined,
      })),
    -2,
  ),

  MAIN_CLAUSE.createRule([STATEMENT], (statement) => statement, getIncompletenessCost),
  include(MAIN_CLAUSE, IMPERATIVE),
  include(MAIN_CLAUSE, QUESTION),
  // "Had I known, I would have come"
  LEADING_ADJUNCT.createRule(
    [word('had'), NOMINAL, NOT, VERB_PHRASE, lookahead((next) => next?.key === ',')],
    (had, subject, not, phrase) => {
      const clause = applyAuxiliary(had, not !== undefined, phrase);
      return clause && { type: 'subordinate', conjunction: 'if', clause: { ...clause, subject } };
    },
  ),
  MAIN_CLAUSE.createRule(
    [LEADING_ADJUNCT, optional(word(',', ', then', 'then')), MAIN_CLAUSE],
    (adjunct, comma, sentence) =>
      addLeadingAdjunct(sentence, { ...adjunct, isDetached: comma !== undefined }),
    (adjunct, comma) => (comma || adjunct.type === 'adverb' ? 0 : 0.7),
  ),
  include(SENTENCE, quotable(extend(MAIN_CLAUSE, [COORDINATED_CLAUSE]))),

  // '"It is late," she said', '"It is late," said Mina'
  SENTENCE_WITH_SPEAKER.createRule(
    [SENTENCE, COMMA, NOUN_PHRASE, VERB_PHRASE],
    (speech, _, speaker, phrase) => attributeSpeech(speech, speaker, phrase),
  ),
  SENTENCE_WITH_SPEAKER.createRule(
    [SENTENCE, COMMA, word('said', 'says'), NOUN_PHRASE],
    (speech, _, said, speaker) =>
      attributeSpeech(
        speech,
        speaker,
        createVerbPhrase('say', [said === 'said' ? 'past' : 'thirdPerson']),
      ),
  ),

  REPORTED_CLAUSE.createRule([word('that'), SENTENCE], (_, sentence) =>
    getFirstClause(sentence).mood === 'statement' ? sentence : undefined,
  ),
  REPORTED_CLAUSE.createRule([word(',', ':'), SENTENCE], (_, sentence) =>
    sentence.quotationMark ? sentence : undefined,
  ),
];
