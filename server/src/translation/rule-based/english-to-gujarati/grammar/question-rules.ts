import type { AdjectivePhrase, Adjunct, Clause, Nominal, NounPhrase, Sentence } from '../../clause';
import { defineRule, optional, sequence } from '../../parsing/combinators';
import type { Token } from '../analysis/token';
import {
  addAdjunct,
  createPrepositionalPhrase,
  createPronoun,
  getFirstClause,
  getHead,
  updateAllClauses,
  updateFirstClause,
} from '../sentence-tree';
import { QUESTION_ADVERBS } from '../tables/adverbs';
import { QUESTION_WORDS } from '../tables/pronouns';
import { applyAuxiliary, AUXILIARY, BE_FORMS, getAuxiliaryCost } from './auxiliaries';
import { addSubject, convertToExistential, getSubjectCost } from './clause-rules';
import { fillGap, getGapCost, isStranded } from './gaps';
import {
  EMBEDDED_QUESTION,
  FINITE_PREDICATE,
  INFINITIVE,
  INVERTED_CLAUSE,
  NOMINAL,
  NOUN_GROUP,
  PREPOSITIONAL_PHRASE,
  QUESTION,
  SIMPLE_ADJECTIVE,
  STATEMENT,
  VERB_PHRASE,
  type EnglishParser,
  type GrammarSymbol,
  type Rule,
  type VerbPhrase,
} from './symbols';
import { reading, verbWord, word } from './terminals';
import { createVerbPhrase, NOT, withComplements } from './verb-rules';

const FINITE_BE = verbWord('am', 'is', 'are', 'was', 'were', "'s");

const QUESTION_NOMINAL = defineRule<Token, Nominal>(() => [
  sequence(
    [reading('pronoun', ({ lemma }) => QUESTION_WORDS.has(lemma))],
    ({ lemma }) => createPronoun(lemma),
    0.2,
  ),
  sequence(
    [word('whose')],
    (determiner): NounPhrase => ({ type: 'noun', category: 'common', head: '', determiner }),
    1,
  ),
  sequence(
    [reading('determiner', ({ lemma }) => QUESTION_WORDS.has(lemma)), NOUN_GROUP],
    ({ lemma }, group) => ({ ...group, determiner: lemma }),
  ),
  // "which company's phone"
  sequence(
    [word('which', 'what', 'how many'), NOUN_GROUP, word("'s"), NOUN_GROUP],
    (determiner, possessor, _, group) => ({ ...group, possessor: { ...possessor, determiner } }),
  ),
  sequence(
    [
      reading('determiner', ({ lemma }) => QUESTION_WORDS.has(lemma)),
      NOUN_GROUP,
      PREPOSITIONAL_PHRASE,
    ],
    ({ lemma }, group, phrase) =>
      phrase.preposition === 'of'
        ? { ...group, determiner: lemma, postmodifiers: [phrase] }
        : undefined,
  ),
  sequence(
    [word('how many', 'which'), NOUN_GROUP, word('and', 'or'), NOUN_GROUP],
    (determiner, first, conjunction, second): Nominal => ({
      type: 'nounCoordination',
      conjunction,
      items: [{ ...first, determiner }, second],
    }),
    0.5,
  ),
  sequence([word('which', 'how many', 'how much'), PREPOSITIONAL_PHRASE], (head, phrase) =>
    phrase.preposition === 'of' ? { ...createPronoun(head), postmodifiers: [phrase] } : undefined,
  ),
]);

const QUESTION_ADJUNCT = defineRule<Token, Adjunct>(() => [
  sequence(
    [reading('adverb', ({ lemma }) => QUESTION_ADVERBS.has(lemma))],
    ({ lemma }): Adjunct => ({ type: 'adverb', head: lemma }),
  ),
  sequence(
    [word('how'), reading('adverb', ({ lemma }) => lemma !== 'much')],
    (how, { lemma }): Adjunct => ({ type: 'adverb', head: lemma, intensifiers: [how] }),
    0.5,
  ),
  sequence([reading('preposition'), QUESTION_NOMINAL], ({ lemma }, object): Adjunct => ({
    type: 'preposition',
    preposition: lemma,
    object,
  })),
  sequence(
    [word('where', 'when', 'why', 'how'), word('exactly')],
    (head, exactly): Adjunct => ({ type: 'adverb', head, intensifiers: [exactly] }),
    -0.5,
  ),
  // "how many times", "which day"
  sequence(
    [QUESTION_NOMINAL],
    (object): Adjunct | undefined =>
      /^(time|day|hour|week|month|year|way)$/.test(getHead(object))
        ? { type: 'preposition', preposition: '', object }
        : undefined,
    0.6,
  ),
]);

const QUESTION_ADJECTIVE = sequence(
  [word('how'), SIMPLE_ADJECTIVE],
  (how, adjective): AdjectivePhrase => ({ ...adjective, intensifiers: [how] }),
  -0.3,
);

function convertToQuestion(sentence: Sentence | undefined): Sentence | undefined {
  return sentence && updateAllClauses(sentence, (clause) => ({ ...clause, mood: 'question' }));
}

function convertToYesNoQuestion(sentence: Sentence): Sentence {
  return updateAllClauses(sentence, (clause) => ({
    ...clause,
    mood: 'question',
    isYesNoQuestion: true,
  }));
}

function addQuestionAdjunct(adjunct: Adjunct, sentence: Sentence): Sentence | undefined {
  const { adjuncts } = getFirstClause(sentence);
  // "Where are you from?"
  if (adjunct.type === 'adverb' && adjuncts.some(isStranded)) {
    return fillGap(sentence, { type: 'noun', category: 'common', head: adjunct.head });
  }
  return updateFirstClause(sentence, (clause) => addAdjunct(clause, adjunct));
}

/** The rules for a question word before `body`, which is inverted only in a direct question. */
function defineQuestionWordRules(
  symbol: GrammarSymbol<Sentence>,
  body: EnglishParser<Sentence>,
): Rule[] {
  return [
    symbol.createRule(
      [QUESTION_NOMINAL, body],
      (filler, sentence) => convertToQuestion(fillGap(sentence, filler)),
      (_, sentence) => getGapCost(sentence),
    ),
    symbol.createRule(
      [QUESTION_ADJUNCT, body],
      (adjunct, sentence) => convertToQuestion(addQuestionAdjunct(adjunct, sentence)),
      (_, sentence) => (getFirstClause(sentence).adjuncts.some(isStranded) ? -2.5 : 0),
    ),
    symbol.createRule([QUESTION_ADJECTIVE, body], (predicate, clause) =>
      clause.type === 'clause' && clause.verb === 'be' && !clause.predicate
        ? convertToQuestion({ ...clause, predicate })
        : undefined,
    ),
  ];
}

function createCopulaPhrase(be: string, not: string | undefined): VerbPhrase {
  return { ...createVerbPhrase('be', BE_FORMS[be]), isNegative: not !== undefined };
}

export const QUESTION_RULES: Rule[] = [
  INVERTED_CLAUSE.createRule(
    [AUXILIARY, NOT, NOMINAL, NOT, VERB_PHRASE],
    (auxiliary, not, subject, laterNot, phrase): Clause | undefined => {
      const clause = applyAuxiliary(auxiliary, (not ?? laterNot) !== undefined, phrase);
      // "Shall we go?" asks for a decision, not about the future.
      const proposal =
        auxiliary === 'shall' ? { tense: 'present' as const, modality: 'proposal' as const } : {};
      return clause && { ...clause, subject, ...proposal };
    },
    (auxiliary, _, subject, __, phrase) =>
      getAuxiliaryCost(auxiliary, phrase) -
      0.3 +
      getSubjectCost(subject, applyAuxiliary(auxiliary, true, phrase)?.verbForms ?? []),
  ),
  INVERTED_CLAUSE.createRule(
    [
      withComplements(
        sequence(
          [FINITE_BE, NOT, NOMINAL, NOT],
          (be, not, subject, laterNot): VerbPhrase => ({
            ...createCopulaPhrase(be, not ?? laterNot),
            subject,
          }),
          (be, _, subject) => getSubjectCost(subject, BE_FORMS[be] ?? []),
        ),
      ),
    ],
    (clause) => clause,
  ),
  // "Is there a bank?", "How many rooms are there?"
  INVERTED_CLAUSE.createRule(
    [withComplements(sequence([FINITE_BE, NOT, word('there')], createCopulaPhrase))],
    (clause) =>
      clause.predicate ? convertToExistential(clause) : { ...clause, isExistential: true },
    -0.5,
  ),
  INVERTED_CLAUSE.createRule([AUXILIARY, word('there'), VERB_PHRASE], (auxiliary, _, phrase) => {
    const clause = applyAuxiliary(auxiliary, false, phrase);
    return clause && convertToExistential(clause);
  }),

  QUESTION.createRule(
    [INVERTED_CLAUSE],
    convertToYesNoQuestion,
    ({ verb, subject, predicate, adjuncts, isExistential }) =>
      (subject ? 0.3 : Infinity) +
      (verb === 'be' && !predicate && !isExistential && adjuncts.length === 0 ? 4 : 0),
  ),
  ...defineQuestionWordRules(QUESTION, INVERTED_CLAUSE),
  QUESTION.createRule(
    [QUESTION_NOMINAL, FINITE_PREDICATE],
    (subject, predicate) => convertToQuestion(addSubject(subject, predicate)),
    (_, predicate) => (getFirstClause(predicate).predicate?.type === 'noun' ? 1.2 : 0.2),
  ),

  // "What about you?" → તમારું શું છે?
  QUESTION.createRule([word('what about', 'how about'), NOMINAL], (_, object) =>
    convertToQuestion({
      ...createVerbPhrase('be'),
      predicate: createPronoun('what'),
      adjuncts: [createPrepositionalPhrase('of', object)],
    }),
  ),

  // "How much for the bag?"
  QUESTION.createRule([word('how much for'), NOMINAL], (_, subject) =>
    convertToQuestion({ ...createVerbPhrase('be'), subject, predicate: createPronoun('how much') }),
  ),
  ...defineQuestionWordRules(EMBEDDED_QUESTION, STATEMENT),
  ...defineQuestionWordRules(EMBEDDED_QUESTION, INFINITIVE),
  EMBEDDED_QUESTION.createRule(
    [QUESTION_NOMINAL, FINITE_PREDICATE],
    (subject, predicate) => convertToQuestion(addSubject(subject, predicate)),
    0.5,
  ),
  EMBEDDED_QUESTION.createRule(
    [word('if', 'whether'), STATEMENT, optional(word('or not'))],
    (_, statement) => convertToYesNoQuestion(statement),
    (conjunction) => (conjunction === 'if' ? 0.6 : 0),
  ),
];
