import { hasCategory, isAnimate, isNominal, isNominalWord, isTime } from '../phrases';
import { MEASURE_NOUNS, MONTHS } from '../tables/noun-classes';
import { CORRELATIVE_PRONOUNS } from '../tables/pronouns';
import { ERGATIVE, GENITIVE, type Phrase } from '../tree';

const COORDINATORS = ['and', 'or', 'as well as'];

/** Returns whether the noun `phrase` is the first part of a compound with the noun `next`. */
export function startsCompound(phrase: Phrase, next: Phrase | undefined): boolean {
  if (!next || phrase.marker || phrase.particle || phrase.hasComma) return false;
  if (!hasCategory(phrase, 'noun', 'name') || !hasCategory(next, 'noun', 'name')) return false;
  if (hasCategory(phrase, 'name')) return true;
  if (hasCategory(next, 'name')) return !phrase.head.isPlural && !isTime(next) && !isTime(phrase);
  if (MEASURE_NOUNS.has(phrase.head.english)) return true;
  if (phrase.head.isPlural || isTime(phrase)) return false;
  return phrase.head.nounClass !== 'person' || isAnimate(next);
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
  return startsCompound(phrase, following);
}

/** Moves the modifiers at the top of `stack` into `noun`. */
export function attachModifiers(stack: Phrase[], noun: Phrase): Phrase {
  const modifiers: Phrase[] = [];
  for (let top = stack.at(-1); top && isModifier(top, noun, modifiers); top = stack.at(-1)) {
    modifiers.unshift(top);
    stack.pop();
  }
  return { ...noun, dependents: [...modifiers, ...noun.dependents] };
}

/** Moves the degree words at the top of `stack` into a modifier, and adds up numerals. */
export function attachDegreeWords(stack: Phrase[], modifier: Phrase): Phrase {
  const dependents: Phrase[] = [];
  const takesNumeral = hasCategory(modifier, 'numeral') && !/^\d/.test(modifier.head.english);
  for (let top = stack.at(-1); top && !top.marker && !top.hasComma; top = stack.at(-1)) {
    if (!hasCategory(top, 'degree') && !(takesNumeral && hasCategory(top, 'numeral'))) break;
    dependents.unshift(top);
    stack.pop();
  }
  return { ...modifier, dependents };
}

/** Returns whether the number `phrase` identifies the noun before it: રૂમ 12, મે 1969. */
export function isLabel(
  noun: Phrase | undefined,
  phrase: Phrase,
  next: Phrase | undefined,
): boolean {
  if (!noun || noun.marker || noun.label || !hasCategory(noun, 'noun', 'name')) return false;
  if (!/^\d/.test(phrase.head.english) || !hasCategory(phrase, 'numeral')) return false;
  if (MONTHS.has(noun.head.english) || noun.head.english === 'number') return true;
  return (
    !noun.hasComma &&
    !noun.head.isPlural &&
    !hasCategory(next, 'noun', 'adjective', 'numeral', 'name')
  );
}

function canCoordinate(first: Phrase, last: Phrase): boolean {
  if (first.marker && first.marker !== last.marker) return false;
  if (first.verb || last.verb) return first.verb?.nonFiniteForm === last.verb?.nonFiniteForm;
  if (!isNominalWord(last.head)) return first.head.category === last.head.category;
  if (last.marker === GENITIVE && !first.marker) {
    const hasPossessor = first.dependents.some(({ marker }) => marker === GENITIVE);
    if (hasPossessor || CORRELATIVE_PRONOUNS.has(last.head.lemma)) return false;
    if (isAnimate(last) !== isAnimate(first)) return false;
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
