import { inflect, isUncountableNoun } from '@/common/english/inflect';
import { getIndefiniteArticle } from '@/common/english/indefinite-article';
import { hasCategory, isAnimate, isDuration, isNominalWord } from '../phrases';
import {
  INVARIANT_UNITS,
  MEASURE_NOUNS,
  PLURAL_NOUNS,
  RANKED_NOUNS,
  TITLES,
} from '../tables/noun-classes';
import { NON_ASSERTIVE_FORMS } from '../tables/pronouns';
import { GENITIVE, type Phrase } from '../tree';
import { selectArticle } from './articles';
import type { Context, Role } from './context';
import { renderCoordination, renderModifier } from './modifiers';
import { capitalize, joinWords } from './orthography';
import { selectPreposition } from './prepositions';
import { isPlural, renderPronoun } from './pronouns';
import { GOVERNED_PREPOSITIONS } from '../tables/postpositions';
import { renderTimeExpression } from './time-expressions';

interface NounPhraseParts {
  determiners: string[];
  premodifiers: string[];
  postmodifiers: string[];
}

const PLURAL_DETERMINERS: Record<string, string> = {
  this: 'these',
  that: 'those',
  'how much': 'how many',
  'so much': 'so many',
  'too much': 'too many',
  'a lot of': 'many',
  less: 'fewer',
};

function renderDeterminer(determiner: Phrase, noun: Phrase, context: Context): string {
  const { english } = determiner.head;
  const isCounted = isPlural(noun) && !isUncountableNoun(noun.head.english);
  const text = (isCounted && PLURAL_DETERMINERS[english]) || english;
  if (text === 'such' && !isCounted && !isUncountableNoun(noun.head.english)) return 'such a';
  const isIndefinite = context.isNonAssertive && /^(કોઈ|કંઈ)/.test(determiner.head.lemma);
  return (isIndefinite && NON_ASSERTIVE_FORMS.get(text)) || text;
}

/** Returns whether English puts `possessor` first, with 's. */
function takesPossessiveEnding(possessor: Phrase): boolean {
  if (hasCategory(possessor, 'pronoun')) return true;
  if (possessor.coordination || possessor.label) return false;
  if (/^(today|tomorrow|yesterday)$/.test(possessor.head.english)) return true;
  const isShort = possessor.dependents.every(
    (other) => !other.verb && (!other.marker || hasCategory(other, 'pronoun')),
  );
  const isPerson =
    possessor.head.nounClass === 'person' ||
    (isAnimate(possessor) &&
      hasCategory(possessor, 'name') &&
      possessor.head.nounClass === undefined);
  return isShort && isPerson && !possessor.head.isPlural;
}

function renderPossessor(possessor: Phrase, noun: Phrase, context: Context): string {
  if (hasCategory(possessor, 'pronoun')) {
    const { personPronoun, subjectPronoun } = context.discourse;
    const belongsToPerson =
      isAnimate(noun) ||
      noun.head.nounClass === 'body' ||
      !subjectPronoun ||
      /^(I|we|you)$/.test(subjectPronoun);
    const thirdPersonPronoun = personPronoun ?? (belongsToPerson ? 'he' : 'it');
    return renderNounPhrase(possessor, 'possessor', { ...context, thirdPersonPronoun });
  }
  return `${renderNounPhrase(possessor, 'subject', context)}'s`;
}

/** Returns whether a genitive names a kind or a material, as in "card machine". */
function formsCompound(possessor: Phrase, noun: Phrase): boolean {
  const isBare = possessor.dependents.length === 0 && !possessor.coordination && !possessor.label;
  if (!isBare || !hasCategory(possessor, 'noun') || possessor.head.isPlural) return false;
  if (noun.dependents.at(-1) !== possessor || isAnimate(possessor)) return false;
  return (
    !GOVERNED_PREPOSITIONS.has(`${noun.head.english} ${GENITIVE}`) &&
    !/^(shortage|reason|example|copy|map|model|meaning|effect|symptom|kind|type|part|number|amount|end|use|lack|size|top|beginning|form|group|piece|cause|level|history|result|side|middle|area|rest|cost|price|date|name|quality|colou?r|list)$/.test(
      noun.head.english,
    )
  );
}

function addModifier(
  parts: NounPhraseParts,
  modifier: Phrase,
  noun: Phrase,
  context: Context,
): void {
  if (modifier.verb) {
    const text = context.renderEmbeddedClause(modifier, context, true);
    if (/ |^$/.test(text)) parts.postmodifiers.unshift(text);
    else parts.premodifiers.push(text);
  } else if (modifier.marker === GENITIVE && takesPossessiveEnding(modifier)) {
    parts.determiners.push(renderPossessor(modifier, noun, context));
  } else if (modifier.marker === GENITIVE && formsCompound(modifier, noun)) {
    parts.premodifiers.push(modifier.head.english);
  } else if (
    modifier.marker === GENITIVE &&
    modifier.head.english === 'year' &&
    isAnimate(noun) &&
    hasCategory(modifier.dependents[0], 'numeral')
  ) {
    parts.premodifiers.push(`${modifier.dependents.map(renderModifier).join(' ')}-year-old`);
  } else if (
    modifier.marker === GENITIVE &&
    isDuration(modifier) &&
    /^(leave|holiday|experience|salary|rent|notice|time)$/.test(noun.head.english)
  ) {
    const span = renderNounPhrase(modifier, 'oblique', context);
    parts.determiners.push(span.endsWith('s') ? `${span}'` : `${span}'s`);
  } else if (modifier.marker) {
    parts.postmodifiers.unshift(
      renderPrepositionalPhrase(modifier, {
        ...context,
        verb: undefined,
        governor: noun.head.english,
      }),
    );
  } else if (modifier.complement) {
    const complement = renderPrepositionalPhrase(modifier.complement, {
      ...context,
      verb: undefined,
      governor: modifier.head.english,
    });
    parts.postmodifiers.unshift(`${renderModifier(modifier)} ${complement}`);
  } else if (hasCategory(modifier, 'determiner')) {
    parts.determiners.push(renderDeterminer(modifier, noun, context));
  } else if (isNominalWord(modifier.head)) {
    parts.premodifiers.push(renderCompoundPart(modifier, noun));
  } else if (modifier.head.lemma === 'બીજું' && RANKED_NOUNS.has(noun.head.english)) {
    parts.premodifiers.push(noun.head.english === 'day' ? 'next' : 'second');
  } else parts.premodifiers.push(renderModifier(modifier));
}

function renderCompoundPart({ head, label }: Phrase, noun: Phrase): string {
  if (
    MEASURE_NOUNS.has(head.english) &&
    noun.dependents.some((other) => hasCategory(other, 'numeral', 'determiner'))
  ) {
    if (head.english === 'percent' && !noun.head.isPlural) return head.english;
    if (noun.dependents.some((other) => other.head.english === 'half'))
      return `a ${head.english} of`;
    const isCounted =
      isPlural({ ...noun, head: { ...head, isPlural: false } }) &&
      !INVARIANT_UNITS.has(head.english);
    return `${isCounted ? inflect(head.english, 'plural') : head.english} of`;
  }
  if (/^(rupee|dollar|euro)$/.test(head.english)) return inflect(head.english, 'plural');
  const isTitle = hasCategory(noun, 'name') && TITLES.has(head.english.split(' ').at(-1) ?? '');
  return joinWords(
    isTitle ? head.english.split(' ').map(capitalize).join(' ') : head.english,
    label,
  );
}

function renderHead(phrase: Phrase, role: Role, context: Context): string {
  const { english, category } = phrase.head;
  if (category === 'pronoun') return renderPronoun(phrase, role, context);
  if (category === 'determiner') return english.replace(/ of$/, '').replace(/^that$/, 'that one');
  if (category !== 'noun' && category !== 'name') {
    return renderModifier({
      ...phrase,
      label: undefined,
      coordination: undefined,
      dependents: phrase.dependents.filter(isPartOfHead(phrase)),
    });
  }
  const isInvariant =
    PLURAL_NOUNS.has(english) || INVARIANT_UNITS.has(english) || /[^su]s$/.test(english);

  const isMeasured = phrase.dependents.some(
    ({ head, marker }) => !marker && (MEASURE_NOUNS.has(head.english) || head.english === 'rupee'),
  );
  const isInflected = isMeasured
    ? phrase.head.isPlural
    : isPlural({ ...phrase, coordination: undefined });
  return isInflected && !isInvariant ? inflect(english, 'plural') : english;
}

function isPartOfHead({ head }: Phrase): (dependent: Phrase) => boolean {
  return (dependent) =>
    !isNominalWord(head) && !dependent.marker && hasCategory(dependent, 'degree', 'numeral');
}

function renderSimpleNounPhrase(phrase: Phrase, role: Role, context: Context): string {
  const timeExpression = renderTimeExpression(phrase);
  if (timeExpression) return timeExpression;
  const parts: NounPhraseParts = { determiners: [], premodifiers: [], postmodifiers: [] };
  const modifiers = phrase.dependents.filter((dependent) => !isPartOfHead(phrase)(dependent));
  for (const modifier of modifiers) addModifier(parts, modifier, phrase, context);
  const numeral = modifiers.find(
    (modifier) => hasCategory(modifier, 'numeral') && !modifier.marker,
  );
  const isIndefinite =
    numeral?.head.english === 'one' &&
    parts.premodifiers[0] === 'one' &&
    !numeral.particle &&
    phrase.head.english !== "o'clock";
  const text = joinWords(
    ...parts.premodifiers.slice(isIndefinite ? 1 : 0),
    renderHead(phrase, role, context),
  );
  const isDetermined =
    parts.determiners.length > 0 || (numeral && !/^(first|last|next)/.test(text));
  const article =
    isIndefinite && parts.determiners.length === 0
      ? getIndefiniteArticle(text)
      : !isDetermined && selectArticle(phrase, text, role, context);
  const determiners = parts.determiners.sort(
    (first, second) => Number(/^(all|both)$/.test(second)) - Number(/^(all|both)$/.test(first)),
  );
  const relativeClause =
    phrase.relativeClause && context.renderEmbeddedClause(phrase.relativeClause, context, true);
  return joinWords(
    article,
    ...determiners,
    text,
    phrase.label,
    ...parts.postmodifiers,
    relativeClause && `, ${relativeClause},`,
  )
    .replace(/^an other\b/, 'another')
    .replace(
      /^(?:an?|the) so (\S+)/,
      (_, adjective: string) => `such ${getIndefiniteArticle(adjective)} ${adjective}`,
    )
    .replace(/^(?:more|other) (two|three|four|five|\d+) /, '$1 more ');
}

export function renderNounPhrase(phrase: Phrase, role: Role, context: Context): string {
  if (phrase.verb) return context.renderEmbeddedClause(phrase, context, false);
  const text = renderCoordination(phrase, (item) => renderSimpleNounPhrase(item, role, context));
  const isRestricted = phrase.particle === 'જ' && !hasCategory(phrase, 'pronoun') && !phrase.marker;
  return isRestricted ? `only ${text}` : text;
}

export function renderPrepositionalPhrase(phrase: Phrase, context: Context): string {
  const preposition = selectPreposition(phrase, context);
  const thirdPersonPronoun = /^(સાથે|પાસે|પાસેથી|ને|સામે)$/.test(phrase.marker)
    ? (context.discourse.personPronoun ?? 'he')
    : 'it';
  const text = renderNounPhrase(phrase, 'oblique', { ...context, thirdPersonPronoun });
  return preposition === 'ago' ? `${text} ago` : joinWords(preposition, text);
}
