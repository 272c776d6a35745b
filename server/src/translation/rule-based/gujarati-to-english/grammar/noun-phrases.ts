import { getIndefiniteArticle } from '@/common/english/indefinite-article';
import { inflect } from '@/common/english/inflect';
import {
  createPhrase,
  hasCategory,
  isAnimate,
  isNominal,
  isNominalWord,
  isRelativePhrase,
  isTime,
} from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import {
  KINSHIP_NOUNS,
  KINSHIP_TITLES,
  MEASURE_NOUNS,
  MONTHS,
  TIME_UNITS,
} from '../tables/noun-classes';
import { GRADED_ADJECTIVES } from '../tables/postpositions';
import { CORRELATIVE_PRONOUNS } from '../tables/pronouns';
import { ERGATIVE, GENITIVE, type Phrase } from '../tree';

const MEASURED_PATTERN = /^(old|long|far|away|high|tall|deep|wide|late|early|ahead|behind)$/;
const COORDINATORS = ['and', 'or', 'as well as'];

/** Returns whether the noun `phrase` is the first part of a compound with the noun `next`. */
export function startsCompound(phrase: Phrase, next: Phrase | undefined): boolean {
  if (!next || phrase.marker || phrase.particle || phrase.hasComma || phrase.relativeClause)
    return false;
  if (!hasCategory(phrase, 'noun', 'name') || !hasCategory(next, 'noun', 'name')) return false;
  if (isTime(next) && next.marker === ERGATIVE) return false;
  if (hasCategory(phrase, 'name')) return true;
  // મારો ભાઈ | સુરતમાં and સ્વેટર | દાદીએ are two phrases each.
  const isPerson = phrase.head.nounClass === 'person';
  if (isPerson && hasCategory(next, 'name') && next.head.nounClass === 'location') return false;
  const isRelative = KINSHIP_NOUNS.has(next.head.english) || KINSHIP_TITLES.has(next.head.english);
  if (!isPerson && isRelative) return false;
  if (hasCategory(next, 'name') && next.marker === ERGATIVE && !next.head.isGuess)
    return isAnimate(phrase) && !phrase.head.isPlural;
  if (hasCategory(next, 'name')) return !phrase.head.isPlural && !isTime(next) && !isTime(phrase);
  if (MEASURE_NOUNS.has(phrase.head.english)) return true;
  // The first part of a compound has the oblique ending, so a direct form stands alone.
  if (
    /[ોું]$/.test(phrase.head.text) &&
    /(ો|ું)$/.test(phrase.head.lemma) &&
    phrase.head.gender &&
    !phrase.head.isLoanword
  )
    return false;
  if ((phrase.head.isPlural && !/ા$/.test(phrase.head.text)) || isTime(phrase)) return false;
  return !isPerson || isAnimate(next);
}

function isModifier(phrase: Phrase, noun: Phrase, modifiers: Phrase[]): boolean {
  const [following = noun] = modifiers;
  if (phrase.hasComma)
    return hasCategory(phrase, 'adjective') && hasCategory(following, 'adjective');
  if (phrase.particle && phrase.particle !== 'જ') return false;
  if (phrase.isAttributive) return true;
  if (phrase.marker || phrase.verb) return false;
  if (following !== noun && following.isAttributive && !following.verb) return false;
  if (hasCategory(phrase, 'adjective', 'numeral', 'determiner')) {
    return !hasCategory(following, 'determiner') || hasCategory(phrase, 'determiner');
  }
  return phrase.dependents.length === 0 && startsCompound(phrase, following);
}

/** -નો and -નું agree with a noun in the direct case, so they skip a noun with a postposition. */
function isDirectGenitive({ marker, head, hasComma, verb }: Phrase): boolean {
  return (
    marker === GENITIVE && head.marker === GENITIVE && !hasComma && !verb && /(ો|ું)$/.test(head.text)
  );
}

/** In તેની કાચની બંગડી, તેની is feminine and કાચ is not, so both genitives modify the next noun. */
function isParallelGenitive(modifier: Phrase, noun: Phrase): boolean {
  const areFeminine = [modifier, noun].every(
    ({ head }) => head.marker === GENITIVE && head.text.endsWith('ી'),
  );
  return (
    areFeminine &&
    isAnimate(modifier) &&
    noun.head.gender !== undefined &&
    noun.head.gender !== 'feminine' &&
    !isAnimate(noun)
  );
}

/** Moves the modifiers at the top of `stack` into `noun`. */
export function attachModifiers(
  stack: Phrase[],
  noun: Phrase,
  isOblique = noun.marker !== '',
): Phrase {
  const modifiers: Phrase[] = [];
  for (let top = stack.at(-1); top && isModifier(top, noun, modifiers); top = stack.at(-1)) {
    if (isOblique && isDirectGenitive(top) && !modifiers.some(({ head }) => isNominalWord(head)))
      break;
    if (modifiers.length === 0 && isParallelGenitive(top, noun)) break;
    modifiers.unshift(top);
    stack.pop();
  }
  // A genitive can stand apart from its noun: નોટિસનો ગુજરાતીમાં અનુવાદ.
  const index =
    isOblique || modifiers.some(({ marker }) => marker === GENITIVE)
      ? -1
      : stack.findLastIndex(isDirectGenitive);
  const isStranded =
    index >= 0 &&
    stack.slice(index + 1).every((other) => other.marker || hasCategory(other, 'adverb'));
  return {
    ...noun,
    dependents: [...(isStranded ? stack.splice(index, 1) : []), ...modifiers, ...noun.dependents],
  };
}

/** Marks a noun as plural where only its modifier shows the number: મારા પગ, નવાં ઘર. */
export function inferNumber(noun: Phrase): Phrase {
  const { head, dependents, marker } = noun;
  const modifier = dependents.at(-1);
  if (
    marker ||
    !modifier ||
    modifier.verb ||
    head.category !== 'noun' ||
    head.gender === 'feminine' ||
    head.lemma.endsWith('ા')
  )
    return noun;
  const isVariable = modifier.marker === GENITIVE || modifier.head.lemma.endsWith('ું');
  const ending = head.gender === 'masculine' && !isAnimate(noun) ? /ાં?$/ : /ાં$/;
  const isPlural =
    isVariable &&
    head.gender !== undefined &&
    ending.test(modifier.head.text) &&
    !isTime(noun) &&
    head.nounClass !== 'person' &&
    (modifier.marker === '' || modifier.head.marker === GENITIVE);
  return isPlural ? { ...noun, head: { ...head, isPlural } } : noun;
}

/** Turns a measure before an adjective into a degree word: બે વર્ષ જૂનું, "two years old". */
function convertMeasure(phrase: Phrase): Phrase | undefined {
  const [amount, ...others] = phrase.dependents;
  const isUnit =
    TIME_UNITS.has(phrase.head.english) ||
    /met(er|re)$|^(km|inch|foot|mile)$/.test(phrase.head.english);
  if (!isUnit || !amount || others.length > 0 || !hasCategory(amount, 'numeral', 'determiner'))
    return undefined;
  if (amount.head.english === 'half')
    return createPhrase({
      ...phrase.head,
      category: 'degree',
      english: `half ${getIndefiniteArticle(phrase.head.english)} ${phrase.head.english}`,
    });
  const unit =
    /^(one|1)$/.test(amount.head.english) || phrase.head.english === 'km'
      ? phrase.head.english
      : inflect(phrase.head.english, 'plural');
  const english = [
    ...amount.dependents.map(({ head }) => head.english),
    amount.head.english,
    unit,
  ].join(' ');
  return createPhrase({ ...phrase.head, category: 'degree', english });
}

/** Moves the degree words at the top of `stack` into a modifier, and adds up numerals. */
export function attachDegreeWords(stack: Phrase[], modifier: Phrase): Phrase {
  const dependents: Phrase[] = [];
  const measure =
    MEASURED_PATTERN.test(modifier.head.english) &&
    !stack.at(-1)?.marker &&
    stack.slice(-1).map(convertMeasure)[0];
  if (measure) stack[stack.length - 1] = measure;
  const takesNumeral = hasCategory(modifier, 'numeral') && !/^\d/.test(modifier.head.english);
  for (let top = stack.at(-1); top && !top.marker && !top.hasComma; top = stack.at(-1)) {
    if (!hasCategory(top, 'degree') && !(takesNumeral && hasCategory(top, 'numeral'))) break;
    dependents.unshift(top);
    stack.pop();
  }
  return { ...modifier, dependents };
}

/** Moves the phrase that an adjective governs into it: દિલ્હીમાં | આવેલું, "located in Delhi". */
export function attachComplement(stack: Phrase[], adjective: Phrase): Phrase {
  const top = stack.at(-1);
  const isCompared =
    top?.marker.startsWith('કરતા') ||
    (top?.marker === 'થી' && GRADED_ADJECTIVES.has(adjective.head.english) && !isTime(top));
  if (top && isCompared && !top.verb && !top.hasComma && hasCategory(adjective, 'adjective')) {
    stack.pop();
    return { ...adjective, complement: { ...top, marker: 'કરતાં' } };
  }
  const isRelational =
    hasCategory(adjective, 'adjective') &&
    /(ed|present|available|useful|necessary|suitable|made|known|responsible)$/.test(
      adjective.head.english,
    );
  if (
    !isRelational ||
    !top ||
    top.verb ||
    top.isAttributive ||
    top.hasComma ||
    !/^(માં|પર|સાથે|દ્વારા|થી|માટે|ખાતે)$/.test(top.marker)
  )
    return adjective;
  stack.pop();
  return { ...adjective, complement: top };
}

/** Returns whether the number `phrase` identifies the noun before it: રૂમ 12, મે 1969. */
export function isLabel(
  noun: Phrase | undefined,
  phrase: Phrase,
  next: Phrase | undefined,
): boolean {
  const isYear =
    noun &&
    MONTHS.has(noun.head.english) &&
    /^\d\d?$/.test(noun.label ?? '') &&
    /^\d{4}$/.test(phrase.head.english);
  if (!noun || noun.marker || (noun.label && !isYear) || !hasCategory(noun, 'noun', 'name'))
    return false;
  if (!/^\d/.test(phrase.head.english) || !hasCategory(phrase, 'numeral')) return false;
  // A year labels only a month: દુકાન 1985માં is two phrases.
  if (isTime(phrase) && !isTime(noun) && hasCategory(next, 'postposition')) return false;
  if (next?.head.lemma === 'થી' || (next?.head.lemma === COPULA && !MONTHS.has(noun.head.english)))
    return false;
  if (MONTHS.has(noun.head.english) || noun.head.english === 'number') return true;
  return (
    !noun.hasComma &&
    !noun.head.isPlural &&
    !hasCategory(next, 'noun', 'adjective', 'numeral', 'name')
  );
}

function canCoordinate(first: Phrase, last: Phrase): boolean {
  if ((first.marker && first.marker !== last.marker) || isRelativePhrase(last)) return false;
  if (first.verb && last.verb) return first.verb.nonFiniteForm === last.verb.nonFiniteForm;
  if (first.verb || last.verb) return false;
  if (!isNominalWord(last.head)) return first.head.category === last.head.category;
  if (last.marker === GENITIVE && !first.marker) {
    const hasPossessor = first.dependents.some(({ marker }) => marker === GENITIVE);
    if (hasPossessor || CORRELATIVE_PRONOUNS.has(last.head.lemma)) return false;
    const areNames = hasCategory(first, 'name') && hasCategory(last, 'name');
    if (!areNames && isAnimate(last) !== isAnimate(first)) return false;
  }
  return isNominal(first);
}

function getCoordinator(phrase: Phrase | undefined): string | undefined {
  if (phrase?.head.text === '/') return 'or';
  if (phrase?.head.category !== 'conjunction') return undefined;
  const { lemma, english } = phrase.head;
  return lemma === 'કે' ? 'or' : COORDINATORS.find((word) => word === english);
}

/** Moves "A, B and" from the top of `stack` into `last`. */
export function attachConjuncts(stack: Phrase[], last: Phrase): Phrase {
  const conjunction = getCoordinator(stack.at(-1));
  const first = stack.at(-2);
  if (!conjunction || !first || !canCoordinate(first, last)) return last;
  stack.length -= 2;
  const items = [first];
  for (let top = stack.at(-1); top?.hasComma && canCoordinate(top, last); top = stack.at(-1)) {
    if (top.marker !== first.marker || top.marker === ERGATIVE) break;
    items.unshift(top);
    stack.pop();
  }
  return { ...last, coordination: { conjunction, items } };
}

/** Merges બધા or બંને into the plural before it, which takes its case: અમને બધાને, A અને B બંનેએ. */
export function attachFloatingQuantifier(
  stack: Phrase[],
  quantifier: Phrase,
  next: Phrase | undefined,
): boolean {
  const top = stack.at(-1);
  const { english, text } = quantifier.head;
  const { marker, isAttributive } = quantifier;
  if (!top || top.hasComma || !/^(all|everyone|both)$/.test(english) || text === 'બધું') return false;
  const isPluralPronoun = hasCategory(top, 'pronoun') && top.head.isPlural;
  if (!isPluralPronoun && !(top.coordination && english === 'both' && !top.verb)) return false;
  const agrees = marker
    ? [marker, '', GENITIVE].includes(top.marker)
    : !top.marker && !hasCategory(next, 'noun');
  if (!agrees) return false;
  const label = isPluralPronoun && !isAttributive ? english.replace('everyone', 'all') : top.label;
  Object.assign(top, { marker, isAttributive, label });
  return true;
}
