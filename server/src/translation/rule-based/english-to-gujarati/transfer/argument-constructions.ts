/** English clauses whose subject, object or adjuncts take other roles in Gujarati. */
import { type Adjunct } from '../../clause';
import { getFirstClause, getHead, isPronoun } from '../sentence-tree';
import { POSSESSIVE_DETERMINERS } from '../tables/determiners';
import { ADDRESSING_VERBS } from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import type { Construction } from './clause-plan';
import { getNounClass, isAnimate } from './nouns';
import { listObjectKinds } from './postpositions';
import { parseVerb, translateVerb } from './verbs';

export const ARGUMENT_CONSTRUCTIONS: Construction[] = [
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
      clause.verb === 'thank' && !clause.subject && !clause.isNegative && !clause.nonFiniteForm
        ? { ...clause, isVerbless: true }
        : undefined,
  },
  {
    example: 'I have lost my key → મારી ચાવી ખોવાઈ ગઈ છે',
    rewrite: (clause) => {
      const { verb, object, tense, isPerfect } = clause;
      const isMislaid =
        verb === 'lose' &&
        isPronoun(clause.subject) &&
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
      clause.verb === 'mean' &&
      isAnimate(clause.subject) &&
      !(clause.complement && getFirstClause(clause.complement).nonFiniteForm)
        ? {
            ...clause,
            isProgressive: clause.tense === 'past',
            gujaratiVerb: parseVerb('કહેવા માગવું:i'),
          }
        : undefined,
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
    example: 'See you at five → ચાલો પાંચ વાગ્યે મળીએ',
    rewrite: (clause) =>
      clause.verb === 'see' && clause.mood === 'imperative' && getHead(clause.object) === 'you'
        ? { ...clause, verb: 'meet', mood: 'hortative', object: undefined }
        : undefined,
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
      if (
        phrase?.type !== 'preposition' ||
        (clause.object && !/^(ask|pay|remind)$/.test(clause.verb))
      )
        return undefined;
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
      const adjuncts = clause.adjuncts
        .map((adjunct): Adjunct =>
          getHead(adjunct) === 'how long' ? { type: 'adverb', head: 'since when' } : adjunct,
        )
        .map((adjunct) =>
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
