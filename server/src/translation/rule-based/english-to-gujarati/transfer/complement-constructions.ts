/** English verbs whose non-finite complement is another kind of clause in Gujarati. */
import { createPrepositionalPhrase, getFirstClause, updateFirstClause } from '../sentence-tree';
import type { Construction } from './clause-plan';
import { isAnimate } from './nouns';
import { convertToCausative, parseVerb, translateVerb } from './verbs';

export const COMPLEMENT_CONSTRUCTIONS: Construction[] = [
  {
    example: 'I want you to come → હું ઇચ્છું છું કે તમે આવો',
    rewrite: (clause) => {
      const { verb, object, complement } = clause;
      if (!/^(want|need|expect)$/.test(verb) || !object || !complement) return undefined;
      const finite = updateFirstClause(complement, (inner) => ({
        ...inner,
        subject: object,
        nonFiniteForm: undefined,
        modality: 'proposal',
      }));
      return {
        ...clause,
        object: undefined,
        complement: finite,
        gujaratiVerb: translateVerb({
          ...clause,
          complement: finite,
          verb: verb === 'need' ? 'want' : verb,
        }),
      };
    },
  },
  {
    example: 'He is said to be rich → કહેવામાં આવે છે કે તે પૈસાદાર છે',
    rewrite: (clause) => {
      const { verb, subject, complement, isPassive } = clause;
      const isRaising = isPassive
        ? /^(say|believe|think|report|know|consider)$/.test(verb)
        : /^(seem|appear)$/.test(verb);
      if (
        !isRaising ||
        !complement ||
        (!isPassive && getFirstClause(complement).predicate) ||
        !getFirstClause(complement).nonFiniteForm
      )
        return undefined;
      return {
        ...clause,
        subject: undefined,
        complement: updateFirstClause(complement, (inner) => ({
          ...inner,
          subject,
          nonFiniteForm: undefined,
        })),
      };
    },
  },
  {
    example: 'The rain caused the wall to fall → વરસાદને કારણે દીવાલ પડી',
    rewrite: (clause) => {
      const {
        verb,
        subject,
        object,
        complement,
        tense,
        modality,
        isPerfect,
        isNegative,
        leadingAdjuncts = [],
      } = clause;
      if (verb !== 'cause' || !subject || !object || clause.isPassive || clause.nonFiniteForm)
        return undefined;
      const cause = { type: 'preposition' as const, preposition: 'because of', object: subject };
      const effect =
        complement?.type === 'clause'
          ? complement
          : { ...clause, verb: 'happen', object: undefined };
      return {
        ...effect,
        subject: object,
        nonFiniteForm: undefined,
        tense,
        modality,
        isPerfect,
        isNegative: isNegative || effect.isNegative,
        leadingAdjuncts,
        adjuncts: [cause, ...effect.adjuncts],
        mood: clause.mood,
        isYesNoQuestion: clause.isYesNoQuestion,
      };
    },
  },
  {
    example: 'It was so long that I left → તે એટલું લાંબું હતું કે હું નીકળ્યો',
    rewrite: (clause) => {
      const { predicate, complement } = clause;
      const isResult =
        complement &&
        predicate?.type === 'adjective' &&
        predicate.intensifiers?.[0] === 'so' &&
        !getFirstClause(complement).nonFiniteForm;
      return isResult
        ? { ...clause, predicate: { ...predicate, intensifiers: ['so that'] } }
        : undefined;
    },
  },
  {
    example: 'Get the shirt washed → શર્ટ ધોવડાવો',
    rewrite: (clause) => {
      const { verb, object, complement: inner } = clause;
      if (
        !/^(get|have)$/.test(verb) ||
        inner?.type !== 'clause' ||
        inner.nonFiniteForm !== 'participle'
      )
        return undefined;
      const gujaratiVerb = convertToCausative(
        translateVerb({ ...inner, isPassive: false, object }),
      );
      return {
        ...clause,
        verb: inner.verb,
        gujaratiVerb,
        complement: undefined,
        predicate: inner.predicate,
        adjuncts: [...inner.adjuncts, ...clause.adjuncts],
      };
    },
  },
  {
    example: 'The tablet made me dizzy → ગોળીને કારણે મને ચક્કર આવ્યાં',
    rewrite: (clause) => {
      const { verb, subject, object, predicate } = clause;
      const isEffect =
        verb === 'make' &&
        predicate?.type === 'adjective' &&
        isAnimate(object) &&
        !clause.nonFiniteForm;
      if (!isEffect || !subject || isAnimate(subject)) return undefined;
      return {
        ...clause,
        verb: 'become',
        subject: object,
        object: undefined,
        adjuncts: [createPrepositionalPhrase('because of', subject), ...clause.adjuncts],
      };
    },
  },
  {
    example: 'They made me wait → તેમણે મને રાહ જોવડાવી',
    rewrite: (clause) => {
      const { verb, object, complement: inner } = clause;
      if (
        !object ||
        inner?.type !== 'clause' ||
        !/^(make infinitive|keep gerund)$/.test(`${verb} ${inner.nonFiniteForm}`) ||
        /^(be|feel|look)$/.test(inner.verb) ||
        inner.isNegative
      )
        return undefined;
      const gujaratiVerb = convertToCausative(translateVerb({ ...inner, subject: object }));
      return {
        ...clause,
        verb: inner.verb,
        gujaratiVerb,
        indirectObject: object,
        object: inner.object,
        complement: inner.complement,
        adjuncts: [...clause.adjuncts, ...inner.adjuncts],
      };
    },
  },
  {
    example: 'I have trouble breathing → મને શ્વાસ લેવામાં મુશ્કેલી પડે છે',
    rewrite: (clause) => {
      const { verb, object, complement } = clause;
      if (
        verb !== 'have' ||
        !object ||
        complement?.type !== 'clause' ||
        complement.nonFiniteForm !== 'gerund'
      )
        return undefined;
      const adjuncts = [...clause.adjuncts, createPrepositionalPhrase('in', complement)];
      return {
        ...clause,
        verb: 'experience',
        complement: undefined,
        isProgressive: false,
        adjuncts,
        gujaratiVerb: parseVerb('પડવું:d'),
      };
    },
  },
  {
    example: 'It turned out to be true → તે સાચું નીકળ્યું',
    rewrite: (clause) => {
      const inner = clause.complement;
      const isLinking =
        /^(turn out|seem|appear|prove)$/.test(clause.verb) &&
        inner?.type === 'clause' &&
        inner.nonFiniteForm &&
        inner.verb === 'be' &&
        inner.predicate &&
        !inner.isNegative;
      return isLinking
        ? {
            ...clause,
            complement: undefined,
            predicate: inner.predicate,
            adjuncts: [...clause.adjuncts, ...inner.adjuncts],
          }
        : undefined;
    },
  },
  {
    example: 'We are allowed to enter → અમને પ્રવેશવાની છૂટ છે',
    rewrite: (clause) =>
      /^(allow|permit)$/.test(clause.verb) && clause.isPassive && clause.complement
        ? { ...clause, isPassive: false, gujaratiVerb: parseVerb('છૂટ હોવી:d') }
        : undefined,
  },
  {
    example: 'I hate waiting → મને રાહ જોવી ગમતી નથી',
    rewrite: (clause) =>
      /^(hate|dislike)$/.test(clause.verb) &&
      !clause.isNegative &&
      !isAnimate(clause.object) &&
      !clause.nonFiniteForm
        ? { ...clause, verb: 'like', isNegative: true }
        : undefined,
  },
];
