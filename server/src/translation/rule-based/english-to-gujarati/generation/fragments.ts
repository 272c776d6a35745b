import { DEFAULT_AGREEMENT } from '@/common/gujarati/morphology/features';
import type { Phrase } from '../../clause';
import { findEntries } from '../../lexicon/lexicon';
import type { Token } from '../analysis/token';
import type { Fragment } from '../grammar/parse-sentence';
import { getFirstClause } from '../sentence-tree';
import { COORDINATORS } from '../tables/conjunctions';
import { parseTable } from '../../parse-table';
import { NEGATIVE_WORDS } from '../tables/pronouns';
import { translateHead } from '../transfer/nouns';
import { transliterateName } from '../transfer/transliterate-name';
import { generateAdjunct } from './adjuncts';
import { generateSentence } from './clauses';
import { createScope, joinWords, type GenerationContext } from './context';
import { generateAdjective } from './modifiers';
import { generateNominal } from './nominals';

/** The glosses of grammatical words that no rule has used. Most add nothing on their own. */
const GRAMMAR_WORD_GLOSSES = parseTable(`
  the, a, an, to, of, 's, 'd, do, does, did, be, been, being, will, would, has, have, had = ; not = નહીં
  is, are, am = છે; was, were = હતું; that = કે; which, who = જે`);

function glossToken({ kind, text, key, readings }: Token, context: GenerationContext): string {
  if (kind === 'bracket')
    return text.charAt(0) + context.translateText(text.slice(1, -1)) + text.slice(-1);
  if (kind !== 'word') return text;
  const [reading] = readings;
  if (reading?.partOfSpeech === 'name')
    return translateHead({ type: 'noun', category: 'name', head: reading.lemma }).text;
  const [entry] = [key, ...readings.map(({ lemma }) => lemma)].flatMap(findEntries);
  const gloss = GRAMMAR_WORD_GLOSSES.get(key) ?? COORDINATORS.get(key) ?? entry?.meanings[0]?.text;
  if (key !== 'not' && NEGATIVE_WORDS.has(key) && !gloss?.includes('નહીં'))
    context.scope.isNegated = true;
  return gloss ?? transliterateName(text);
}

function generatePhrase(phrase: Phrase, context: GenerationContext): string {
  switch (phrase.type) {
    case 'clause':
    case 'clauseCoordination': {
      const { isPassive } = getFirstClause(phrase);
      return generateSentence(phrase, context, { ending: isPassive ? 'attributive' : 'direct' });
    }
    case 'noun':
    case 'nounCoordination':
      return generateNominal(phrase, '', context);
    case 'adjective':
      return generateAdjective(phrase, { agreement: DEFAULT_AGREEMENT }, context);
    default:
      return generateAdjunct(phrase, { agreement: DEFAULT_AGREEMENT }, context, true);
  }
}

/** Generates one fragment. A negative word that found no verb to negate adds નહીં. */
export function generateFragment(
  fragment: Fragment,
  services: Pick<GenerationContext, 'translateText' | 'markApproximate' | 'isFormal'>,
): string {
  if (fragment.kind === 'setPhrase') return fragment.text;
  const context: GenerationContext = {
    ...services,
    generateSentence,
    generateNominal,
    scope: createScope(),
  };
  const text =
    fragment.kind === 'token'
      ? glossToken(fragment.token, context)
      : generatePhrase(fragment.phrase, context);
  return joinWords(
    text,
    (context.scope.isNegated || (fragment.kind === 'phrase' && fragment.isNegated)) && 'નહીં',
    ...context.scope.trailingClauses,
  );
}
