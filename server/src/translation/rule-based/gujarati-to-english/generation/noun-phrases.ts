import { getIndefiniteArticle } from '@/common/english/indefinite-article';
import { inflect, isUncountableNoun } from '@/common/english/inflect';
import { hasCategory, isNominalWord } from '../phrases';
import {
  INVARIANT_UNITS,
  MEASURE_NOUNS,
  PLURAL_NOUNS,
  RANKED_NOUNS,
  TITLES,
} from '../tables/noun-classes';
import { NON_ASSERTIVE_FORMS } from '../tables/pronouns';
import { classifyGenitive } from '../transfer/classify-genitive';
import { GENITIVE, type Phrase } from '../tree';
import { selectArticle } from './articles';
import type { Context, Role } from './context';
import { renderComparedModifier, renderCoordination, renderModifier } from './modifiers';
import { capitalize, joinWords } from './orthography';
import { selectPreposition } from './prepositions';
import { isPlural, renderPronoun, selectPossessorPronoun } from './pronouns';
import { renderTimeExpression } from './time-expressions';

interface NounPhraseParts {
  determiners: string[];
  premodifiers: string[];
  postmodifiers: string[];
}

type NounPhrasePart = [position: keyof NounPhraseParts, text: string];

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
  const limiters = determiner.dependents.map(renderModifier);
  return joinWords(...limiters, (isIndefinite && NON_ASSERTIVE_FORMS.get(text)) || text);
}

function renderPossessor(possessor: Phrase, noun: Phrase, context: Context): string {
  if (!hasCategory(possessor, 'pronoun'))
    return `${renderNounPhrase(possessor, 'subject', context)}'s`;
  const thirdPersonPronoun = selectPossessorPronoun(noun, context);
  return renderNounPhrase(possessor, 'possessor', { ...context, thirdPersonPronoun });
}

function renderGovernedPhrase(phrase: Phrase, governor: Phrase, context: Context): string {
  return renderPrepositionalPhrase(phrase, {
    ...context,
    verb: undefined,
    governor: governor.head.english,
  });
}

function renderGenitive(genitive: Phrase, noun: Phrase, context: Context): NounPhrasePart {
  switch (classifyGenitive(genitive, noun)) {
    case 'possessive':
      return ['determiners', renderPossessor(genitive, noun, context)];
    case 'duration':
      return [
        'determiners',
        `${renderNounPhrase(genitive, 'oblique', context)}'s`.replace(/s's$/, "s'"),
      ];
    case 'compound':
      return ['premodifiers', genitive.head.english];
    case 'age':
      return ['premodifiers', `${genitive.dependents.map(renderModifier).join(' ')}-year-old`];
    case 'number':
      return ['postmodifiers', joinWords('number', ...genitive.dependents.map(renderModifier))];
    case 'region':
      return ['postmodifiers', `, ${renderNounPhrase(genitive, 'oblique', context)}`];
    case 'preposition':
      return ['postmodifiers', renderGovernedPhrase(genitive, noun, context)];
  }
}

function renderDependent(modifier: Phrase, noun: Phrase, context: Context): NounPhrasePart {
  if (modifier.verb) {
    const text = context.renderEmbeddedClause(modifier, context, true);
    return [text.includes(' ') ? 'postmodifiers' : 'premodifiers', text];
  }
  if (modifier.marker === GENITIVE) return renderGenitive(modifier, noun, context);
  if (modifier.marker) return ['postmodifiers', renderGovernedPhrase(modifier, noun, context)];
  if (modifier.complement) {
    return [
      'postmodifiers',
      `${renderComparedModifier(modifier, modifier.complement.marker === 'કરતાં')} ${renderGovernedPhrase(modifier.complement, modifier, context)}`,
    ];
  }
  if (hasCategory(modifier, 'determiner'))
    return ['determiners', renderDeterminer(modifier, noun, context)];
  if (isNominalWord(modifier.head)) return ['premodifiers', renderCompoundPart(modifier, noun)];
  const isOrdinal =
    modifier.head.lemma === 'બીજું' && !modifier.coordination && RANKED_NOUNS.has(noun.head.english);
  if (isOrdinal) return ['premodifiers', noun.head.english === 'day' ? 'next' : 'second'];
  return ['premodifiers', renderModifier(modifier)];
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

/** Applies the fixed forms of English: "another", "such a big", "two more". */
function reorderDeterminers(text: string): string {
  return text
    .replace(/^an other\b/, 'another')
    .replace(/^a lot of (more|less) /, 'much $1 ')
    .replace(/^such (?:a )?(any|some) /, '$1 such ')
    .replace(
      /^(?:an?|the) (so|how) (\S+)/,
      (_, degree: string, word: string) =>
        `${degree === 'so' ? 'such' : 'what'} ${getIndefiniteArticle(word)} ${word}`,
    )
    .replace(/^(?:more|other) ((?:two|three|four|five|\d+)(?: or \w+)?) /, '$1 more ');
}

function renderSimpleNounPhrase(phrase: Phrase, role: Role, context: Context): string {
  const timeExpression = renderTimeExpression(phrase);
  if (timeExpression) return timeExpression;
  const parts: NounPhraseParts = { determiners: [], premodifiers: [], postmodifiers: [] };
  const modifiers = phrase.dependents.filter((dependent) => !isPartOfHead(phrase)(dependent));
  for (const modifier of modifiers) {
    const [position, text] = renderDependent(modifier, phrase, context);
    parts[position].push(text);
  }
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
  const postmodifiers = [
    ...parts.postmodifiers.reverse(),
    relativeClause && `, ${relativeClause},`,
  ];
  const isTotal = determiners.join() === 'all' && !numeral && phrase.head.nounClass !== 'time';
  return reorderDeterminers(
    joinWords(article, ...determiners, isTotal && 'the', text, phrase.label, ...postmodifiers),
  );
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
