/** Kinds of clause whose translation is often fluent but wrong, and so is flagged approximate. */
import { findEntry } from '../../lexicon/lexicon';
import { getFirstClause, getHead } from '../sentence-tree';
import type { ClausePlan } from './clause-plan';
import { getNounClass, isAnimate } from './nouns';

interface UncertainClause {
  /** An English sentence of this kind. A test checks that it is flagged. */
  example: string;
  matches: (plan: ClausePlan) => boolean | undefined;
}

export const UNCERTAIN_CLAUSES: UncertainClause[] = [
  {
    // A verb of experience cannot be commanded.
    example: 'Love this song.',
    matches: ({ mood, gujaratiVerb }) =>
      mood === 'imperative' && gujaratiVerb.transitivity === 'dative',
  },
  {
    // The non-finite verb is a predicate, not a tense of the subject.
    example: 'My hobby is collecting coins.',
    matches: ({ subject, isProgressive, modality }) =>
      /^(hobby|dream|goal|aim|plan|job|duty|wish|task)$/.test(getHead(subject)) &&
      (isProgressive || modality === 'intention'),
  },
  {
    // "It" stands for the infinitive.
    example: 'I find it hard to breathe.',
    matches: ({ object, indirectObject, predicate, complement }) =>
      getHead(object ?? indirectObject) === 'it' &&
      predicate !== undefined &&
      (complement !== undefined || !object),
  },
  {
    // The Gujarati adjective is a participle, which cannot follow "become".
    example: 'The rope got twisted.',
    matches: ({ predicate, gujaratiVerb }) =>
      gujaratiVerb.prefix === 'થઈ' &&
      findEntry(getHead(predicate), 'adjective')?.meanings[0]?.text.endsWith('ેલું'),
  },
  {
    // "May not" is a prohibition as often as a possibility.
    example: 'Visitors may not enter.',
    matches: ({ subject, modality, isNegative }) =>
      modality === 'permission' && isNegative && isAnimate(subject),
  },
  {
    // The present passive of one particular thing is a state as often as a habit.
    example: 'This seat is taken.',
    matches: ({
      subject,
      predicate,
      isPassive,
      tense,
      modality,
      isPerfect,
      isProgressive,
      nonFiniteForm,
    }) =>
      isPassive &&
      !predicate &&
      tense === 'present' &&
      !modality &&
      !isPerfect &&
      !isProgressive &&
      !nonFiniteForm &&
      subject?.type === 'noun' &&
      !subject.isPlural &&
      (/^(this|that|my|your|his|her)$/.test(subject.determiner ?? '') ||
        /^(i|he|she)$/.test(subject.head)),
  },
  {
    // "Make it" also means to arrive or to succeed.
    example: 'I could not make it.',
    matches: ({ verb, object, predicate }) =>
      verb === 'make' && getHead(object) === 'it' && !predicate,
  },
  {
    // "Wish" with a past tense is counterfactual.
    example: 'I wish you were here.',
    matches: ({ verb, complement }) =>
      verb === 'wish' && complement !== undefined && getFirstClause(complement).tense === 'past',
  },
  {
    // A dative verb has no form for a recipient besides its subject.
    example: 'I owe you 40 rupees.',
    matches: ({ subject, object, indirectObject, gujaratiVerb }) =>
      gujaratiVerb.transitivity === 'dative' &&
      gujaratiVerb.infinitive === 'હોવું' &&
      !!subject &&
      !!object &&
      !!indirectObject,
  },
  {
    // A thing does not act, so a light verb after one is part of an idiom.
    example: 'This dust gives me a cough.',
    matches: ({ subject, object, isPassive, gujaratiVerb }) =>
      subject !== undefined &&
      object !== undefined &&
      !isPassive &&
      !isAnimate(subject) &&
      !/^(group|location)$/.test(getNounClass(subject) ?? '') &&
      !/^(shop|store|bank|school|hotel)$/.test(getHead(subject)) &&
      gujaratiVerb.prefix === '' &&
      /^(લેવું|બનાવવું|આપવું|મૂકવું)$/.test(gujaratiVerb.infinitive),
  },
];

export function isUncertainClause(plan: ClausePlan): boolean {
  return UNCERTAIN_CLAUSES.some(({ matches }) => matches(plan));
}
