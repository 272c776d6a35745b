import { inflect } from '@/common/english/inflect';
import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet } from '../../parse-table';
import { hasCategory, isAnimate, isNominal, isTime } from '../phrases';
import { OBJECT_PREPOSITIONS } from '../tables/postpositions';
import { NON_ASSERTIVE_FORMS } from '../tables/pronouns';
import type { Roles } from '../transfer/roles';
import { GENITIVE, type Phrase } from '../tree';
import type { Context } from './context';
import { convertToAdverb, renderComparedModifier, renderModifier } from './modifiers';
import { renderNounPhrase, renderPrepositionalPhrase } from './noun-phrases';
import { joinWords } from './orthography';
import { getReflexive } from './pronouns';

const DOUBLE_OBJECT_VERBS = parseWordSet(
  'give tell show send teach ask offer lend pay bring call wish take remind',
);
/** Verbs whose object તેને is "it". */
const INANIMATE_OBJECT_VERBS = parseWordSet(`
  make use keep put call consider take boil forward open close read write cook fry heat mix delete
  repair sell buy fold`);
/** Verbs whose object તે is a person with any postposition. */
const ANIMATE_OBJECT_VERBS = parsePhraseSet(
  'feel sorry for, pity, help, thank, insult, trust, get a call, ask after',
);
/** Verbs after which an adjective describes the subject or the object. */
const LINKING_VERBS = parseWordSet(`
  be have become seem remain look feel keep make get find show consider stay leave prove sound taste turn declare`);
const TIME_ADVERB_PATTERN =
  /^(today|tomorrow|yesterday|the day|tonight|last |this |now|right now|every |soon|later|yet|again|so far|these days|earlier|first|for the first)/;
const MOTION_VERB_PATTERN = /^(go|come|reach|return|take|bring|send|deliver|arrive|walk|drop)\b/;
const PARTICLE_PATTERN = / (up|down|off|on|out|away|back)$/;

export const PREVERBAL_ADVERBS =
  parsePhraseSet(`always, never, ever, often, usually, sometimes, still,
  already, just, really, also, definitely, probably, almost, only, mostly, generally, currently,
  recently, finally, suddenly, actually, certainly, clearly, completely, hardly, rarely, initially, please`);

function isComparison({ marker, head }: Phrase): boolean {
  return marker.startsWith('કરતા') || head.english.startsWith('than ');
}

/** પછી પણ is "even after". */
export function isConcessive({ marker, particle }: Phrase): boolean {
  return particle === 'પણ' && /^(પછી|બાદ|વગર|વિના|છતાં)$/.test(marker);
}

export function renderAdjunct(phrase: Phrase, context: Context): string {
  if (isConcessive(phrase) && phrase.marker !== 'છતાં')
    return `even ${renderAdjunct({ ...phrase, particle: undefined }, context)}`;
  if (phrase.verb) return context.renderEmbeddedClause(phrase, context, false);
  if (phrase.marker) return renderPrepositionalPhrase(phrase, context);
  if (isNominal(phrase)) {
    if (phrase.head.english === 'oneself') return getReflexive(context);
    const isDuration =
      isTime(phrase) &&
      phrase.head.english !== 'time' &&
      phrase.dependents.some((other) => hasCategory(other, 'numeral'));
    if (!isTime(phrase)) context.discourse.isApproximate = true;
    const preposition = /^(old|young)(er)?$/.test(context.governor ?? '') ? 'by' : 'for';
    return joinWords(isDuration && preposition, renderNounPhrase(phrase, 'oblique', context));
  }
  const { english, category } = phrase.head;
  if (category === 'conjunction' || category === 'postposition')
    context.discourse.isApproximate = true;
  if (english === 'oneself') return getReflexive(context);
  if (english === 'up' && /^(put|add|sprinkle|pour|spread)$/.test(context.verb ?? ''))
    return 'on top';
  if (/^(up|down)$/.test(english) && /^(live|stay|sleep|play|wait)$/.test(context.verb ?? ''))
    return `${english}stairs`;
  if (phrase.head.lemma === 'ક્યાં સુધી' && MOTION_VERB_PATTERN.test(context.verb ?? ''))
    return 'how far';
  if (english === 'at all' && !context.isNonAssertive) return 'completely';
  if (phrase.head.lemma === 'પછી' && context.verb) return 'later';
  if (english === 'first' && category === 'adverb' && (context.isPerfect || context.isPast))
    return context.isPerfect ? 'before' : 'earlier';
  if (english === 'home' && !MOTION_VERB_PATTERN.test(context.verb ?? '')) return 'at home';
  const adverb = category === 'adjective' && context.verb ? convertToAdverb(english) : english;
  const text = (context.isNonAssertive && NON_ASSERTIVE_FORMS.get(adverb)) || adverb;
  const complement = phrase.complement && renderPrepositionalPhrase(phrase.complement, context);
  return joinWords(
    renderModifier({ ...phrase, head: { ...phrase.head, english: text } }),
    complement,
  );
}

export function renderPredicate(predicate: Phrase, roles: Roles, context: Context): string {
  if (predicate.verb)
    return context.renderEmbeddedClause(
      predicate,
      context,
      predicate.verb.nonFiniteForm === 'perfective',
    );
  if (predicate.marker === GENITIVE && hasCategory(predicate, 'pronoun'))
    return renderNounPhrase(predicate, 'predicate', context);
  if (
    predicate.marker === GENITIVE &&
    predicate.head.english === 'year' &&
    roles.subject &&
    isAnimate(roles.subject)
  )
    return `${renderNounPhrase(predicate, 'predicate', context)} old`;
  const isPrice =
    predicate.marker === GENITIVE && /^(rupee|how much)$/.test(predicate.head.english);
  if (predicate.marker && !isPrice) return renderPrepositionalPhrase(predicate, context);
  if (hasCategory(predicate, 'adverb')) return renderModifier(predicate);
  if (!hasCategory(predicate, 'adjective'))
    return renderNounPhrase(predicate, 'predicate', context);
  const isCompared = [...roles.adjuncts, predicate.complement].some(
    (phrase) => phrase && isComparison(phrase),
  );
  if (!LINKING_VERBS.has(roles.verb)) {
    const adverb = renderAdjunct(predicate, context);
    return isCompared && !/ |er$/.test(adverb)
      ? inflect(adverb.replace('well', 'good'), 'comparative')
      : adverb;
  }
  const complement =
    predicate.complement && renderPrepositionalPhrase(predicate.complement, context);
  const isEquated = roles.verb === 'be' && roles.adjuncts.some(({ marker }) => marker === 'જેટલું');
  return joinWords(isEquated && 'as', renderComparedModifier(predicate, isCompared), complement);
}

/** Orders adjuncts: the reverse of the source, with times and then clauses last. */
function orderAdjuncts(adjuncts: Phrase[]): Phrase[] {
  const getRank = (phrase: Phrase): number => {
    if (isComparison(phrase)) return -1;
    if (phrase.head.english === 'a lot') return 0.5;
    if (phrase.verb) return phrase === adjuncts.at(-1) && !phrase.marker ? 0 : 2;
    return isTime(phrase) || TIME_ADVERB_PATTERN.test(phrase.head.english) ? 1 : 0;
  };
  return [...adjuncts].reverse().sort((first, second) => getRank(first) - getRank(second));
}

function renderAdjuncts({ adjuncts, predicate }: Roles, context: Context): string[] {
  const governor = predicate?.head.english;
  return orderAdjuncts(adjuncts).map((adjunct) => renderAdjunct(adjunct, { ...context, governor }));
}

function renderObject(object: Phrase, verb: string, context: Context): string {
  const isPerson =
    (object.head.marker === 'ને' && !INANIMATE_OBJECT_VERBS.has(verb)) ||
    ANIMATE_OBJECT_VERBS.has(verb);
  const thirdPersonPronoun = isPerson ? (context.discourse.personPronoun ?? 'he') : 'it';
  const text = renderNounPhrase(object, 'object', { ...context, thirdPersonPronoun });
  const isDestination =
    (/^(go|come)( back)?$/.test(verb) ||
      (/^(return|move)$/.test(verb) &&
        (hasCategory(object, 'name') || object.head.nounClass === 'location'))) &&
    object.head.english !== 'home';
  const preposition = isDestination
    ? 'to'
    : verb === 'stop' && hasCategory(object, 'name')
      ? 'at'
      : OBJECT_PREPOSITIONS.get(verb.replace(/ (very|a little) /, ' '));
  return joinWords(!object.verb && !hasCategory(object, 'determiner') && preposition, text);
}

/** Appends the objects, the predicate and the adjuncts to the conjugated verb `verbText`. */
export function renderComplements(verbText: string, roles: Roles, context: Context): string {
  const { verb, object, indirectObject, predicate } = roles;
  const objectText = object && renderObject(object, verb, context);
  const recipient =
    indirectObject &&
    renderNounPhrase(indirectObject, 'object', {
      ...context,
      verb: undefined,
      thirdPersonPronoun: context.discourse.personPronoun ?? 'he',
    });
  const hasPronounObject = object !== undefined && /^(he|it|they)$/.test(object.head.english);
  const isRecipientFirst =
    !hasPronounObject &&
    DOUBLE_OBJECT_VERBS.has(verb) &&
    !roles.features.isPassive &&
    (hasCategory(indirectObject, 'pronoun') || !/^(give|send|bring|pay)$/.test(verb));
  const isObjectControlled =
    (object?.verb !== undefined && verb !== 'explain') || /^(make|consider|call|name)$/.test(verb);
  const precedes =
    isRecipientFirst ||
    isObjectControlled ||
    (!object && !roles.features.isPassive && !/^(say|speak|explain|suggest|seem)$/.test(verb));

  const particle = hasCategory(object, 'pronoun')
    ? (PARTICLE_PATTERN.exec(verbText)?.[0] ?? '')
    : '';
  return joinWords(
    verbText.slice(0, verbText.length - particle.length),
    precedes && recipient,
    objectText,
    particle.trim(),
    roles.resultVerb,
    predicate && renderPredicate(predicate, roles, context),
    !precedes && recipient && `to ${recipient}`,
    ...renderAdjuncts(roles, context),
  );
}
