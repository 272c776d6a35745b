import { isAnimate, isPersonalPronoun } from '../phrases';
import { PLURAL_NOUNS, TIME_UNITS } from '../tables/noun-classes';
import { ENGLISH_PRONOUN_FORMS, NON_ASSERTIVE_FORMS } from '../tables/pronouns';
import { GENITIVE, type Phrase } from '../tree';
import type { Context, Role } from './context';

const FORM_COLUMNS: Partial<Record<Role, number>> = { object: 0, oblique: 0, possessor: 1 };
const POSSESSIVE_PRONOUN_COLUMN = 2;
const REFLEXIVE_COLUMN = 3;

export function isPlural({ head, dependents, coordination }: Phrase): boolean {
  if (coordination?.conjunction === 'and') return true;
  if (head.lemma === 'સમય' || dependents.some(isSingleUnit)) return false;
  if (
    TIME_UNITS.has(head.english) &&
    dependents.some((other) => /^(a lot of|some|so much|how much)$/.test(other.head.english))
  )
    return true;
  if (head.category === 'numeral') return head.english !== 'one' && !/^\d/.test(head.english);
  return (
    head.category !== 'name' &&
    (Boolean(head.isPlural) ||
      PLURAL_NOUNS.has(head.english) ||
      dependents.some((other) => isPluralQuantifier(other, head.marker !== '')))
  );
}

function isSingleUnit({ head, dependents, coordination, marker }: Phrase): boolean {
  return (
    head.english === 'one' &&
    !marker &&
    !coordination &&
    dependents.every((other) => other.head.english === 'only')
  );
}

/** Before a postposition, the ending -ા is the oblique and shows no number. */
function isPluralQuantifier({ head, dependents, marker }: Phrase, isOblique: boolean): boolean {
  if (marker) return false;
  if (head.category === 'numeral') {
    return (
      dependents.some((other) => other.head.category === 'numeral') ||
      !/^(one|1|(1[0-9]|20)\d\d)$/.test(head.english)
    );
  }
  if (head.category !== 'determiner') return /^(various|several|numerous)$/.test(head.english);
  return (
    /^(both|many|.*s of)$/.test(head.english) ||
    /^(ઘણા|બધા|તમામ|કેટલા[કં])/.test(head.text) ||
    (!isOblique && /^(કેટલા|થોડા|આટલા|એટલા)/.test(head.text))
  );
}

/** Returns the subject pronoun that can replace `phrase`. */
export function getPronounFor(phrase: Phrase, context: Context): string {
  const { english, nounClass, gender, category } = phrase.head;
  if (isPersonalPronoun(phrase) && !phrase.coordination) {
    // After a singular person, તેમનું is the honorific.
    const { subjectPronoun, personPronoun } = context.discourse;
    if (
      english === 'they' &&
      phrase.marker === GENITIVE &&
      personPronoun &&
      subjectPronoun === personPronoun
    )
      return personPronoun;
    return english === 'he' ? (context.thirdPersonPronoun ?? 'it') : english;
  }
  if (english === 'they' || (isPlural(phrase) && !phrase.verb)) return 'they';
  const isPerson = nounClass === 'person' || (category === 'name' && nounClass === undefined);
  if (!isPerson) return 'it';
  return gender === 'feminine' && english !== 'person' ? 'she' : 'he';
}

function inflectPronoun(pronoun: string, column: number | undefined): string {
  return (
    (column === undefined ? undefined : ENGLISH_PRONOUN_FORMS.get(pronoun)?.[column]) ?? pronoun
  );
}

export function getReflexive(context: Context): string {
  return inflectPronoun(context.discourse.subjectPronoun ?? 'you', REFLEXIVE_COLUMN);
}

export function renderPronoun(phrase: Phrase, role: Role, context: Context): string {
  const { english } = phrase.head;
  const isReflexive = english === 'oneself';
  if (isReflexive && role !== 'possessor') return getReflexive(context);
  const personalPronoun = isPersonalPronoun(phrase)
    ? getPronounFor({ ...phrase, coordination: undefined }, context)
    : english;
  const pronoun = isReflexive ? (context.discourse.subjectPronoun ?? 'you') : personalPronoun;
  if (ENGLISH_PRONOUN_FORMS.has(pronoun)) {
    const isIndependent = role === 'predicate' && phrase.isAttributive;
    return inflectPronoun(pronoun, isIndependent ? POSSESSIVE_PRONOUN_COLUMN : FORM_COLUMNS[role]);
  }
  const text = (context.isNonAssertive && NON_ASSERTIVE_FORMS.get(pronoun)) || pronoun;
  if (role !== 'possessor') return text;
  return text === 'this' ? 'its' : `${text}'s`;
}

/** Returns the pronoun behind તેનું before `noun`: "he" for "his", "it" for "its". */
export function selectPossessorPronoun(noun: Phrase, { discourse }: Context): string {
  if (discourse.personPronoun) return discourse.personPronoun;
  if (isAnimate(noun) || noun.head.nounClass === 'body') return 'he';
  const followsThirdPerson = !/^(I|we|you|)$/.test(discourse.subjectPronoun ?? '');
  const isProperty = /^(price|cost|colour|use|meaning)$/.test(noun.head.english);
  return discourse.isNarrative || followsThirdPerson || isProperty ? 'it' : 'he';
}
