/** English clauses whose subject, object or adjuncts take other roles in Gujarati. */
import { type Adjunct } from '../../clause';
import { findPhrase, getFirstClause, getHead, isPronoun } from '../sentence-tree';
import { POSSESSIVE_DETERMINERS } from '../tables/determiners';
import { NEGATIVE_WORDS } from '../tables/pronouns';
import { ADDRESSING_VERBS } from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import type { Construction, DraftPlan } from './clause-plan';
import { getNounClass, isAnimate } from './nouns';
import { listObjectKinds } from './postpositions';
import { parseVerb, translateVerb } from './verbs';

function replaceAdverb(clause: DraftPlan, head: string, replacement: string): DraftPlan {
  const adjuncts = clause.adjuncts.map((adjunct) =>
    adjunct.type === 'adverb' && adjunct.head === head
      ? { ...adjunct, head: replacement }
      : adjunct,
  );
  return { ...clause, adjuncts };
}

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
    example: 'It is just a scratch → તે ફક્ત ઉઝરડો છે',
    rewrite: (clause) => {
      const isRecent =
        clause.isPerfect ||
        clause.isProgressive ||
        (clause.tense === 'past' && clause.verb !== 'be');
      return isRecent || clause.tense === 'future'
        ? undefined
        : replaceAdverb(clause, 'just', 'only');
    },
  },
  {
    example: 'She came first in the exam → તે પરીક્ષામાં પ્રથમ આવી',
    rewrite: (clause) => {
      const adjuncts = clause.adjuncts.filter((adjunct) => getHead(adjunct) !== 'first');
      const isRank =
        /^(come|stand)$/.test(clause.verb) &&
        adjuncts.length < clause.adjuncts.length &&
        findPhrase(clause, 'in');
      return isRank ? { ...clause, adjuncts, gujaratiVerb: parseVerb('પ્રથમ આવવું:i') } : undefined;
    },
  },
  {
    example: 'One page is missing → એક પાનું ખૂટે છે',
    rewrite: (clause) =>
      clause.verb === 'miss' && clause.isProgressive && !clause.object
        ? { ...clause, isProgressive: false }
        : undefined,
  },
  {
    example: 'Keep out of reach of children → બાળકોની પહોંચથી દૂર રાખો',
    rewrite: (clause) =>
      clause.verb === 'keep' &&
      !clause.object &&
      (findPhrase(clause, 'out of reach of') ?? findPhrase(clause, 'out of the reach of'))
        ? { ...clause, gujaratiVerb: parseVerb('રાખવું:t') }
        : undefined,
  },
  {
    example: 'You can eat anything → તમે કંઈ પણ ખાઈ શકો છો',
    rewrite: (clause) => {
      if (clause.modality !== 'ability' || clause.mood !== 'statement' || clause.isNegative)
        return undefined;
      const { subject, object } = clause;
      if (subject?.type === 'noun' && /^any(one|body)$/.test(subject.head))
        return { ...clause, subject: { ...subject, head: `${subject.head} at all` } };
      const isFreeChoice =
        object?.type === 'noun' &&
        object.head === 'anything' &&
        !NEGATIVE_WORDS.has(getHead(subject)) &&
        !clause.adjuncts.some((adjunct) => NEGATIVE_WORDS.has(getHead(adjunct)));
      return isFreeChoice
        ? { ...clause, object: { ...object, head: 'anything at all' } }
        : undefined;
    },
  },
  {
    example: 'Where are you now? → તમે અત્યારે ક્યાં છો?',
    rewrite: (clause) =>
      clause.adjuncts.some((adjunct) => getHead(adjunct) === 'where')
        ? replaceAdverb(clause, 'now', 'right now')
        : undefined,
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
