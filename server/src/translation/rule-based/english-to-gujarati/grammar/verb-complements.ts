/** What can follow a verb, and the cost of each complement for that verb. */
import type { AdjectivePhrase, Adjunct, Clause, Nominal, Sentence } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { defineExtension, optional, sequence, type Extension } from '../../parsing/combinators';
import type { Token } from '../analysis/token';
import { addAdjunct, createLiteral, getFirstClause, getHead, isPronoun } from '../sentence-tree';
import { RESULT_ADJECTIVES, STATE_ADJECTIVES } from '../tables/adjective-frames';
import { INTENSIFIERS } from '../tables/adverbs';
import { TIME_UNITS } from '../tables/noun-kinds';
import { PARTICLES } from '../tables/prepositions';
import { PERSONAL_PRONOUNS, SUBJECT_PRONOUNS } from '../tables/pronouns';
import * as frames from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import { listObjectKinds } from '../transfer/postpositions';
import { acceptsObject, isStranded, STRANDING_COST } from './gaps';
import {
  ADJECTIVE_PHRASE,
  ADVERB_PHRASE,
  GERUND,
  INFINITIVE,
  NOMINAL,
  PARTICIPLE_CLAUSE,
  PREPOSITIONAL_PHRASE,
  REPORTED_CLAUSE,
  SUBORDINATE_CLAUSE,
  TIME_ADVERBIAL,
  VERB_PHRASE,
  SENTENCE,
  EMBEDDED_QUESTION,
  type VerbPhrase,
} from './symbols';
import { BOUNDARY, BRACKET, COMMA, word } from './terminals';

const ADJUNCT_COST = 0.5;
const PLACE_PHRASAL_VERB_PATTERN =
  /^(live|stay|sit|stand|go|come|walk|run|sleep|fall|wait|jump|lie|play|move) (in|on|at|by|to|with|into|over|under)$/;

/** After a clause, further phrases belong to that clause. */
function isClosed({ complement, adjuncts }: Clause): boolean {
  return complement !== undefined || adjuncts.at(-1)?.type === 'subordinate';
}

function hasPhraseAdjunct({ adjuncts }: Clause): boolean {
  return adjuncts.some((adjunct) => adjunct.type !== 'adverb');
}

function isLikelyPerson(nominal: Nominal): boolean {
  if (nominal.type !== 'noun') return false;
  return (
    PERSONAL_PRONOUNS.has(nominal.head) ||
    nominal.category === 'name' ||
    findEntry(nominal.head, 'noun')?.nounClass === 'person'
  );
}

function isNounPredicate({ verb, object, isPassive }: Clause): boolean {
  if (frames.NOUN_LINKING_VERBS.has(verb)) return true;
  return frames.NAMING_VERBS.has(verb) && (isPassive || (object !== undefined && verb !== 'make'));
}

function attachNominal(phrase: VerbPhrase, nominal: Nominal): VerbPhrase {
  if (isNounPredicate(phrase)) return { ...phrase, predicate: nominal };
  return { ...phrase, indirectObject: phrase.object, object: nominal };
}

function getNominalCost(phrase: VerbPhrase, nominal: Nominal): number {
  if (isClosed(phrase) || phrase.predicate || phrase.indirectObject || hasPhraseAdjunct(phrase))
    return Infinity;
  if (SUBJECT_PRONOUNS.has(getHead(nominal))) return Infinity;
  // "Wait a minute" and "leave next week" have an adverbial, not an object.
  const isAdverbial =
    TIME_UNITS.has(getHead(nominal)) &&
    !/^(time|second)$/.test(getHead(nominal)) &&
    !frames.TIME_OBJECT_VERBS.has(phrase.verb);
  const orderCost = (phrase.adjuncts.length > 0 && phrase.verb !== 'be') || isAdverbial ? 2 : 0;
  if (nominal.type === 'clause' && nominal.nonFiniteForm) return 2.5 + orderCost;
  if (isNounPredicate(phrase)) return orderCost + (phrase.object ? 1.2 : 0.2);
  // "Live on the farm" has a place, not the phrasal verb "live on" with an object.
  const isTimePhrase =
    / (for|in|on|at|by|after)$/.test(phrase.verb) &&
    listObjectKinds(nominal).some((kind) => /duration|day|date|clockTime/.test(kind));
  if (!phrase.object && (isTimePhrase || PLACE_PHRASAL_VERB_PATTERN.test(phrase.verb)))
    return orderCost + 2;
  if (!phrase.object) return orderCost + (acceptsObject(phrase.verb) ? 0 : 2);
  if (!frames.DITRANSITIVE_VERBS.has(phrase.verb)) return Infinity;
  // In "left her studies", "her" is a determiner.
  if (
    getHead(phrase.object) === 'her' &&
    nominal.type === 'noun' &&
    !nominal.determiner &&
    !/^(give|send|show)$/.test(phrase.verb)
  )
    return 2;
  return (
    orderCost + (isLikelyPerson(phrase.object) ? (isPronoun(phrase.object) ? -0.2 : 0.4) : 3.5)
  );
}

function getAdjectiveCost(phrase: VerbPhrase, { head }: AdjectivePhrase): number {
  if (
    /^(left|right|first|early|late|straight|well|better)$/.test(head) &&
    /^(turn|go|keep|stay|get|make|leave)$/.test(phrase.verb) &&
    !/^get (well|better|late)$/.test(`${phrase.verb} ${head}`)
  )
    return 4;
  if (isClosed(phrase) || phrase.predicate || hasPhraseAdjunct(phrase)) return Infinity;
  if (phrase.object) return frames.RESULTATIVE_VERBS.has(phrase.verb) ? 0.5 : 4;
  // In "is a little tight", the adverb modifies the adjective.
  if (INTENSIFIERS.has(getHead(phrase.adjuncts.at(-1))) && frames.LINKING_VERBS.has(phrase.verb))
    return 1;
  // "Is healing" is a progressive where the adjective only means "that heals".
  if (
    phrase.verb === 'be' &&
    head.endsWith('ing') &&
    findEntry(head, 'adjective')?.meanings[0]?.text.endsWith('નારું')
  )
    return 3;
  // "Is being fried" and "must be renewed" are passives, although the lexicon has the adjectives.
  const isEvent =
    phrase.verb === 'be' &&
    head.endsWith('ed') &&
    /^(base|presentParticiple|pastParticiple)$/.test(phrase.verbForms[0] ?? '');
  if (
    isEvent &&
    !RESULT_ADJECTIVES.has(head) &&
    !STATE_ADJECTIVES.has(head) &&
    !/^(closed|married)$/.test(head)
  )
    return 1.5;
  if (frames.LINKING_VERBS.has(phrase.verb)) return phrase.verb === 'be' ? -0.2 : 0;
  return frames.RESULTATIVE_VERBS.has(phrase.verb) ? 1.5 : 4;
}

function getAdjunctCost(phrase: VerbPhrase, adjunct: Adjunct): number {
  if (phrase.complement || (phrase.adjuncts.some(isStranded) && adjunct.type === 'subordinate'))
    return Infinity;
  if (isClosed(phrase)) return 2;
  // After a linking verb, "well" is the adjective.
  if (getHead(adjunct) === 'well' && /^(be|feel|look)$/.test(phrase.verb)) return 6;
  if (adjunct.type !== 'preposition') return ADJUNCT_COST;
  const isAdjacent =
    !hasPhraseAdjunct(phrase) &&
    !(adjunct.preposition === 'to' && phrase.indirectObject) &&
    !(adjunct.preposition === 'of' && phrase.object && !isPronoun(phrase.object));
  if (isAdjacent && VERB_PREPOSITIONS.has(`${phrase.verb} ${adjunct.preposition}`)) return -0.2;
  const isUnlikely =
    adjunct.preposition === 'of' || (adjunct.preposition === 'as' && phrase.verb === 'be');
  return isUnlikely ? 3 : ADJUNCT_COST;
}

function attachComplement(phrase: VerbPhrase, complement: Sentence): VerbPhrase {
  return { ...phrase, complement };
}

function getInfinitiveCost(phrase: VerbPhrase): number {
  if (isClosed(phrase) || phrase.indirectObject) return Infinity;
  if (phrase.verb === 'be')
    return phrase.predicate?.type === 'adjective' ? 0 : phrase.predicate ? 1.2 : 1;
  if (phrase.predicate) return 0.5;
  if (phrase.object)
    return frames.OBJECT_INFINITIVE_VERBS.has(phrase.verb)
      ? isLikelyPerson(phrase.object) || /^(cause|allow|enable|force)$/.test(phrase.verb)
        ? 0
        : 1.6
      : Infinity;
  const isGoingTo =
    phrase.verb === 'go' &&
    phrase.verbForms.includes('presentParticiple') &&
    phrase.adjuncts.length === 0;
  if (isGoingTo || frames.INFINITIVE_VERBS.has(phrase.verb)) return -0.3;
  return frames.OBJECT_INFINITIVE_VERBS.has(phrase.verb) ? 0.2 : Infinity;
}

function getReportedClauseCost(phrase: VerbPhrase, isMarked: boolean): number {
  if (isClosed(phrase) || phrase.indirectObject) return Infinity;
  const isReporting = phrase.predicate
    ? frames.REPORTING_ADJECTIVES.has(getHead(phrase.predicate))
    : frames.REPORTING_VERBS.has(phrase.verb) &&
      !(phrase.isPassive && !isMarked && !frames.ADDRESSING_VERBS.has(phrase.verb)) &&
      (!phrase.object || frames.ADDRESSING_VERBS.has(phrase.verb));
  if (isReporting) return isMarked ? 0 : 0.8;
  // "so long that I could not finish"
  if (
    isMarked &&
    phrase.predicate?.type === 'adjective' &&
    phrase.predicate.intensifiers?.includes('so')
  )
    return 0;
  return isMarked ? (phrase.object ? 3.5 : 1.5) : Infinity;
}

/** Joins a separated particle to its verb: "turn the light off". */
function getParticleCost(phrase: VerbPhrase, particle: string): number {
  if (isClosed(phrase) || hasPhraseAdjunct(phrase)) return Infinity;
  if (findEntry(`${phrase.verb} ${particle}`, 'verb')) return phrase.object ? -0.3 : Infinity;
  return /^(up|out|down|off)$/.test(particle) && phrase.verb !== 'be' ? 2 : Infinity;
}

function attachParticle(phrase: VerbPhrase, particle: string): VerbPhrase {
  const verb = `${phrase.verb} ${particle}`;
  return findEntry(verb, 'verb') ? { ...phrase, verb } : phrase;
}

const BARE_INFINITIVE = sequence([VERB_PHRASE], (phrase): Clause | undefined =>
  phrase.verbForms.includes('base') ? { ...phrase, nonFiniteForm: 'infinitive' } : undefined,
);

const DETACHED_ADJUNCTS = [
  sequence([optional(COMMA), SUBORDINATE_CLAUSE], (_, clause): Adjunct => clause),
  sequence([COMMA, PREPOSITIONAL_PHRASE, optional(COMMA)], (_, phrase): Adjunct => phrase, 1.2),
  sequence([COMMA, ADVERB_PHRASE, BOUNDARY, optional(COMMA)], (_, phrase): Adjunct => phrase, 0.5),
  sequence(
    [optional(COMMA), PARTICIPLE_CLAUSE],
    (_, clause): Adjunct => ({ type: 'subordinate', conjunction: '', clause }),
    (comma, clause) => (comma ? 1 : 2) + (clause.isPassive ? 1.5 : 0),
  ),
  sequence([BRACKET], ({ text }): Adjunct => ({
    type: 'apposition',
    phrase: createLiteral(text),
    isBracketed: true,
  })),
  sequence(
    [word('to', 'for', 'from', 'with', 'about', 'in', 'on', 'at', 'of', 'like', 'by')],
    (preposition): Adjunct => ({ type: 'preposition', preposition }),
    STRANDING_COST,
  ),
];

export const VERB_COMPLEMENTS: Extension<Token, VerbPhrase>[] = [
  defineExtension(NOMINAL, attachNominal, getNominalCost),
  defineExtension(
    ADJECTIVE_PHRASE,
    (phrase: VerbPhrase, predicate) => ({ ...phrase, predicate }),
    getAdjectiveCost,
  ),
  ...[PREPOSITIONAL_PHRASE, ADVERB_PHRASE, TIME_ADVERBIAL, ...DETACHED_ADJUNCTS].map((parser) =>
    defineExtension<Token, VerbPhrase, Adjunct>(parser, addAdjunct, getAdjunctCost),
  ),
  // "The fan is off"
  defineExtension(
    word('on', 'off'),
    (phrase: VerbPhrase, head): VerbPhrase => ({
      ...phrase,
      predicate: { type: 'adjective', head },
    }),
    (phrase) =>
      /^(be|keep|leave|stay|remain)$/.test(phrase.verb) &&
      !phrase.predicate &&
      !hasPhraseAdjunct(phrase)
        ? 0.8
        : Infinity,
  ),
  defineExtension(word(...PARTICLES), attachParticle, getParticleCost),
  defineExtension(INFINITIVE, attachComplement, getInfinitiveCost),
  defineExtension(GERUND, attachComplement, (phrase) => {
    if (isClosed(phrase)) return Infinity;
    // "It was nice talking to you"
    if (phrase.predicate)
      return /^(nice|good|great|pleasure|fun|hard|difficult)$/.test(getHead(phrase.predicate))
        ? -0.5
        : Infinity;
    if (/^(trouble|difficulty|problem)$/.test(getHead(phrase.object))) return -0.5;
    if (phrase.object) return /^(see|hear|watch|find|keep)$/.test(phrase.verb) ? 0.5 : Infinity;
    return frames.GERUND_VERBS.has(phrase.verb) ? -0.5 : Infinity;
  }),
  // "get the shirt washed"
  defineExtension(PARTICIPLE_CLAUSE, attachComplement, (phrase, clause) =>
    /^(get|have)$/.test(phrase.verb) &&
    phrase.object &&
    clause.isPassive &&
    getHead(phrase.object) !== 'you' &&
    !isClosed(phrase) &&
    !hasPhraseAdjunct(phrase)
      ? phrase.verb === 'get'
        ? -0.5
        : 1.5
      : Infinity,
  ),
  defineExtension(BARE_INFINITIVE, attachComplement, (phrase) =>
    frames.BARE_INFINITIVE_VERBS.has(phrase.verb) &&
    !isClosed(phrase) &&
    !phrase.indirectObject &&
    (phrase.object || phrase.verb === 'help')
      ? phrase.verb === 'let'
        ? -0.5
        : 0.8
      : Infinity,
  ),
  defineExtension(REPORTED_CLAUSE, attachComplement, (phrase) =>
    getReportedClauseCost(phrase, true),
  ),
  defineExtension(EMBEDDED_QUESTION, attachComplement, (phrase, question) => {
    // "Let me know when it is ready" has a clause of time.
    const { adjuncts, tense } = getFirstClause(question);
    if (
      tense === 'present' &&
      getHead(adjuncts.at(-1)) === 'when' &&
      (/^(inform|remind)$/.test(phrase.verb) || phrase.adjuncts.at(-1)?.type === 'adverb')
    )
      return Infinity;

    // "Tell me if it hurts" is usually a condition.
    const isCondition =
      getFirstClause(question).isYesNoQuestion &&
      !/^(ask|know|wonder|check|see|find out|doubt|decide)$/.test(phrase.verb);
    return (
      getReportedClauseCost(phrase, false) + (isCondition || hasPhraseAdjunct(phrase) ? 0.5 : -1)
    );
  }),
  defineExtension(SENTENCE, attachComplement, (phrase, sentence) =>
    getFirstClause(sentence).mood === 'statement' ? getReportedClauseCost(phrase, false) : Infinity,
  ),
];
