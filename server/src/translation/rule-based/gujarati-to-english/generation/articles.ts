import { getIndefiniteArticle } from '@/common/english/indefinite-article';
import { isUncountableNoun } from '@/common/english/inflect';
import { parseWordSet } from '@/common/english/word-list';
import { hasCategory } from '../phrases';
import {
  BODY_PARTS,
  KINSHIP_NOUNS,
  RANKED_NOUNS,
  ZERO_ARTICLE_NOUNS,
} from '../tables/noun-classes';
import { BARE_LOCATIONS, INSTRUMENTS } from '../tables/postpositions';
import { ENGLISH_PRONOUN_FORMS } from '../tables/pronouns';
import { GENITIVE, type Phrase } from '../tree';
import type { Context, Role } from './context';
import { selectPreposition } from './prepositions';

/** Verbs whose object is usually new to the hearer. */
const INTRODUCING_VERBS = parseWordSet(`
  have need want get buy make give take bring write build create find send book order become
  provide wear show cause call hire rent look play develop form`);
const DEFINITE_MODIFIER_PATTERN =
  /^(first|second|third|(four|fif|six|seven|eigh|nin|ten|eleven|twelf|\w+teen|\w+tie)th|last|next|same|whole|entire|main|only|previous|following|right|left|wrong|best|\d+(st|nd|rd|th))$/;
const DEFINITE_NAME_PATTERN =
  /^(United|US$|USA$|UK$|UN$|U\.S|Soviet|Netherlands|Philippines|Himalayas)|(Ocean|Sea|River|Empire|Union|Islands|Republic)$/;

function hasDefiniteModifier({ head, dependents }: Phrase): boolean {
  return dependents.some(
    (modifier) =>
      DEFINITE_MODIFIER_PATTERN.test(modifier.head.english) ||
      (modifier.head.lemma === 'બીજું' && RANKED_NOUNS.has(head.english)) ||
      modifier.dependents.some((degree) => degree.head.english === 'most'),
  );
}

function isDefinite(phrase: Phrase, role: Role, isMass: boolean, { verb = '' }: Context): boolean {
  if (hasDefiniteModifier(phrase)) return true;
  const { dependents, head, marker } = phrase;
  const hasAdjective = dependents.some((modifier) => hasCategory(modifier, 'adjective'));
  const isRestricted = dependents.some((modifier) => modifier.marker === GENITIVE || modifier.verb);
  if (role === 'existential' || marker === 'તરીકે' || marker === 'વગર') return false;
  if (role === 'object' && dependents.some(({ head: modifier }) => modifier.nounClass === 'food'))
    return false;
  if (role === 'predicate') return isRestricted && !hasAdjective;
  if (role === 'object' && INTRODUCING_VERBS.has(verb)) {
    return isRestricted && !/^(have|need|want)$/.test(verb);
  }
  if (isRestricted) return true;
  const isSetting = /^(માં|પર)$/.test(marker) && dependents.length === 0;
  if (isSetting && (/^(food|substance)$/.test(head.nounClass ?? '') || head.english === 'rain'))
    return true;
  if (head.isPlural)
    return (
      (role !== 'oblique' || /^(પર|ને|માંથી)$/.test(marker)) &&
      !hasAdjective &&
      head.english !== 'people'
    );
  if (role === 'subject') return true;
  return (
    !isMass &&
    !dependents.some((modifier) => /^(new|other|big|small|good)$/.test(modifier.head.english))
  );
}

/** Returns the article of a noun phrase that has no determiner. `text` starts at its first adjective. */
export function selectArticle(phrase: Phrase, text: string, role: Role, context: Context): string {
  const { english, category, isPlural, nounClass } = phrase.head;
  if (category === 'name') return DEFINITE_NAME_PATTERN.test(text) ? 'the' : '';
  if (category !== 'noun' || role === 'fragment' || /^\d/.test(phrase.label ?? '')) return '';
  const isBare = phrase.dependents.length === 0;
  if (isBare && /^[A-Z][a-z]+$/.test(english)) return '';
  if (
    role !== 'subject' &&
    BODY_PARTS.has(english) &&
    !phrase.dependents.some(({ marker }) => marker)
  ) {
    const possessive = ENGLISH_PRONOUN_FORMS.get(context.discourse.subjectPronoun ?? '')?.[1];
    if (possessive && possessive !== 'its') return possessive;
  }
  if (
    isBare &&
    KINSHIP_NOUNS.has(english) &&
    role !== 'predicate' &&
    !context.discourse.isNarrative
  )
    return 'my';
  if (isBare && role === 'oblique' && BARE_LOCATIONS.has(english)) return '';
  if (isBare && ZERO_ARTICLE_NOUNS.has(english)) return '';
  const isMeans =
    isBare &&
    /^(થી|માં)$/.test(phrase.marker) &&
    INSTRUMENTS.has(english) &&
    selectPreposition(phrase, context) === 'by';
  if (isMeans || phrase.marker === 'દીઠ') return '';

  if (
    nounClass === 'time' &&
    /^(last|next) \w+$/.test(text) &&
    !/date$/.test(text) &&
    phrase.dependents.length === 1
  )
    return '';
  const isMass =
    isUncountableNoun(english) ||
    (role === 'object' && isBare && (nounClass === 'food' || nounClass === 'substance')) ||
    ZERO_ARTICLE_NOUNS.has(english);
  if (isDefinite(phrase, role, isMass, context)) return 'the';
  return isPlural || isMass || /[^sui]s$/.test(english) ? '' : getIndefiniteArticle(text);
}
