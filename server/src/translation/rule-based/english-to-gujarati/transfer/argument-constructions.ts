/** English clauses whose subject, object or adjuncts take other roles in Gujarati. */
import { deriveVerb } from '@/common/gujarati/morphology/verb-derivation';
import {
  createPrepositionalPhrase,
  getFirstClause,
  getHead,
  updateFirstClause,
} from '../sentence-tree';
import { POSSESSIVE_DETERMINERS } from '../tables/determiners';
import { ADDRESSING_VERBS } from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import type { Construction } from './clause-plan';
import { getNounClass, isAnimate } from './nouns';
import { listObjectKinds } from './postpositions';
import { parseVerb, translateVerb } from './verbs';

export const ARGUMENT_CONSTRUCTIONS: Construction[] = [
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
    example: 'He is said to be rich → કહેવાય છે કે તે ધનવાન છે',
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
    example: 'Rain caused the match to stop → વરસાદને કારણે મેચ અટકી',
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
    example: 'Welcome to Surat → સુરતમાં આપનું સ્વાગત છે',
    rewrite: (clause) =>
      clause.verb === 'welcome' && clause.mood === 'imperative' && !clause.object
        ? {
            ...clause,
            mood: 'statement',
            gujaratiVerb: parseVerb('આપનું સ્વાગત હોવું:d'),
            adjuncts: clause.adjuncts.map((adjunct) =>
              adjunct.type === 'preposition' ? { ...adjunct, preposition: 'in' } : adjunct,
            ),
          }
        : undefined,
  },
  {
    example: 'Thank you for the tea → ચા બદલ તમારો આભાર',
    rewrite: (clause) =>
      clause.verb === 'thank' && !clause.subject && !clause.nonFiniteForm
        ? { ...clause, isVerbless: true }
        : undefined,
  },
  {
    example: 'I have lost my key → મારી ચાવી ખોવાઈ ગઈ છે',
    rewrite: (clause) => {
      const { verb, object, tense, isPerfect } = clause;
      const isMislaid =
        verb === 'lose' &&
        object?.type === 'noun' &&
        POSSESSIVE_DETERMINERS.has(object.determiner ?? '') &&
        getNounClass(object) === undefined &&
        !/^(way|mind|voice|temper|memory|balance)$/.test(object.head);
      return isMislaid && (tense === 'past' || isPerfect)
        ? { ...clause, subject: object, object: undefined, gujaratiVerb: parseVerb('ખોવાઈ જવું:i') }
        : undefined;
    },
  },
  {
    example: 'What do you mean? → તમે શું કહેવા માગો છો?',
    rewrite: (clause) =>
      clause.verb === 'mean' && isAnimate(clause.subject)
        ? {
            ...clause,
            isProgressive: clause.tense === 'past',
            gujaratiVerb: parseVerb('કહેવા માગવું:i'),
          }
        : undefined,
  },
  {
    example: 'I have trouble breathing → મને શ્વાસ લેવામાં તકલીફ પડે છે',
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
    example: 'Buy milk too → દૂધ પણ ખરીદો',
    rewrite: (clause) => {
      const adverb = clause.adjuncts.find((adjunct) =>
        /^(too|also|as well|either)$/.test(getHead(adjunct)),
      );
      const { object } = clause;
      if (!adverb || object?.type !== 'noun') return undefined;
      return {
        ...clause,
        object: { ...object, limiter: 'also' },
        adjuncts: clause.adjuncts.filter((adjunct) => adjunct !== adverb),
      };
    },
  },
  {
    example: 'Wash your hands → હાથ ધુઓ',
    rewrite: (clause) => {
      const { mood, object } = clause;
      const isOwnBodyPart =
        mood === 'imperative' &&
        object?.type === 'noun' &&
        object.determiner === 'your' &&
        getNounClass(object) === 'body';
      return isOwnBodyPart
        ? { ...clause, object: { ...object, determiner: undefined } }
        : undefined;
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
      const { verb, object } = clause;
      if (!/^(get|have)$/.test(verb) || object?.type !== 'noun' || clause.isPassive)
        return undefined;
      const [modifier, ...others] = object.postmodifiers ?? [];
      const inner = modifier?.type === 'relative' ? getFirstClause(modifier.clause) : undefined;
      if (
        inner?.nonFiniteForm !== 'participle' ||
        !inner.isPassive ||
        (verb === 'have' && inner.adjuncts.length > 0)
      )
        return undefined;
      const causedVerb = translateVerb({ ...inner, isPassive: false, object });
      const gujaratiVerb = {
        ...causedVerb,
        infinitive: deriveVerb(causedVerb.infinitive, 'causative'),
      };
      return {
        ...clause,
        verb: inner.verb,
        gujaratiVerb,
        object: { ...object, postmodifiers: others },
        adjuncts: [...inner.adjuncts, ...clause.adjuncts],
      };
    },
  },
  {
    example: 'We reached Surat → અમે સુરત પહોંચ્યા',
    rewrite: (clause) =>
      clause.verb === 'reach' && clause.object
        ? {
            ...clause,
            object: undefined,
            adjuncts: [
              { type: 'preposition', preposition: 'to', object: clause.object },
              ...clause.adjuncts,
            ],
          }
        : undefined,
  },
  {
    example: 'Wait for me → મારી રાહ જુઓ',
    rewrite: (clause) => {
      const phrase = clause.adjuncts.find(
        (adjunct) =>
          adjunct.type === 'preposition' &&
          VERB_PREPOSITIONS.get(`${clause.verb} ${adjunct.preposition}`) === 'object' &&
          !(adjunct.object && listObjectKinds(adjunct.object).includes('duration')),
      );
      if (phrase?.type !== 'preposition') return undefined;
      const withObject = { ...clause, indirectObject: clause.object, object: phrase.object };
      return {
        ...withObject,
        gujaratiVerb: translateVerb({ ...withObject, indirectObject: undefined }),
        adjuncts: clause.adjuncts.filter((adjunct) => adjunct !== phrase),
      };
    },
  },
  {
    example: 'She told me → તેણે મને કહ્યું',
    rewrite: (clause) => {
      const { verb, object, complement } = clause;
      const isAddressee =
        (ADDRESSING_VERBS.has(verb) && isAnimate(object)) ||
        (complement && object && !/^(see|hear|watch|find|keep|take)$/.test(verb));
      if (!isAddressee || clause.indirectObject) return undefined;
      return {
        ...clause,
        gujaratiVerb: clause.gujaratiVerb ?? translateVerb(clause),
        indirectObject: object,
        object: undefined,
      };
    },
  },
  {
    example: 'I have been waiting for an hour → હું એક કલાકથી રાહ જોઈ રહ્યો છું',
    rewrite: (clause) => {
      if (!clause.isPerfect || clause.modality) return undefined;
      const adjuncts = clause.adjuncts.map((adjunct) =>
        adjunct.type === 'preposition' &&
        adjunct.preposition === 'for' &&
        adjunct.object &&
        listObjectKinds(adjunct.object).includes('duration')
          ? { ...adjunct, preposition: 'since' }
          : adjunct,
      );
      const continues = adjuncts.some(
        (adjunct) =>
          (adjunct.type === 'preposition' && adjunct.preposition === 'since') ||
          /^(how long|since when)$/.test(getHead(adjunct)),
      );
      const isState = /^(be|have|live|know|work|stay)$/.test(clause.verb) && !clause.isPassive;
      return { ...clause, adjuncts, isPerfect: !(clause.isProgressive || (continues && isState)) };
    },
  },
];
