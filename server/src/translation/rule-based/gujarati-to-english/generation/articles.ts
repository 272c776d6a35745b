import { getIndefiniteArticle } from '@/common/english/indefinite-article';
import { isUncountableNoun } from '@/common/english/inflect';
import { parseWordSet } from '@/common/english/word-list';
import { hasCategory } from '../phrases';
import { ENGLISH_PRONOUN_FORMS } from '../tables/pronouns';
import {
  BODY_PARTS,
  KINSHIP_NOUNS,
  RANKED_NOUNS,
  ZERO_ARTICLE_NOUNS,
} from '../tables/noun-classes';
import { BARE_LOCATIONS } from '../tables/postpositions';
import { GENITIVE, type Phrase } from '../tree';
import type { Context, Role } from './context';

/** Verbs whose object is usually new to the hearer. */
const INTRODUCING_VERBS = parseWordSet(`
  have need want get buy make give take bring write build create find send book order become
  provide keep wear call hire rent look play develop form`);
const DEFINITE_MODIFIER_PATTERN =
  /^(first|second|third|fourth|fifth|last|next|same|whole|entire|main|only|previous|following|right|left|wrong|best|\d+(st|nd|rd|th))$/;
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

function isDefinite(phrase: Phrase, role: Role, isMass: boolean, { verb }: Context): boolean {
  if (hasDefiniteModifier(phrase)) return true;
  const hasAdjective = phrase.dependents.some((modifier) => hasCategory(modifier, 'adjective'));
  const isRestricted = phrase.dependents.some(({ marker, verb }) => marker === GENITIVE || verb);
  if (role === 'existential') return false;
  if (role === 'predicate') return isRestricted && !hasAdjective;
  if (role === 'object' && INTRODUCING_VERBS.has(verb ?? ''))
    return isRestricted && !/^(have|need|want)$/.test(verb ?? '');
  if (isRestricted) return true;
  if (role === 'subject')
    return !(phrase.head.isPlural && (hasAdjective || phrase.head.english === 'people'));
  if (phrase.head.isPlural) return role === 'object' && !hasAdjective;
  return !isMass && !hasAdjective && phrase.marker !== 'તરીકે' && phrase.marker !== 'વગર';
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
  if (isBare && KINSHIP_NOUNS.has(english) && role !== 'predicate') return 'my';
  if (isBare && role === 'oblique' && BARE_LOCATIONS.has(english)) return '';
  if (isBare && ZERO_ARTICLE_NOUNS.has(english)) return '';
  if (nounClass === 'time' && /^(last|next) /.test(text)) return '';
  const isMass = isUncountableNoun(english) || ZERO_ARTICLE_NOUNS.has(english);
  if (isDefinite(phrase, role, isMass, context)) return 'the';
  return isPlural || isMass ? '' : getIndefiniteArticle(text);
}
