import { VERB_AGREEMENTS } from '@/common/gujarati/morphology/features';
import { createPhrase } from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { CLAUSE_RESUMERS } from '../tables/pronouns';
import type { Phrase, VerbGroup, Word } from '../tree';
import {
  applyAuxiliary,
  applyParticiple,
  createClause,
  endsClause,
  findForm,
  type VerbChain,
} from './verb-features';

interface GroupState extends Partial<VerbChain> {
  group: VerbGroup;
  /** નથી or નહોતું before the main verb. */
  negativeCopula?: Word;
}

function isNegativeCopula(word: Word): boolean {
  return word.forms?.[0]?.isNegative ?? false;
}

function continuesGroup(verb: Word, next: Word): boolean {
  return next.lemma === COPULA || applyAuxiliary({ tense: 'present', agreements: [] }, verb, next);
}

/** Matches a word between two verbs that is no verb: જ in કરવું જ પડે, તેમ in પોસાય તેમ નથી. */
function matchLink(
  { group, verb, copula }: GroupState,
  word: Word,
  next: Word | undefined,
): boolean {
  if (!verb) return false;
  if (word.category === 'particle')
    return next?.category === 'verb' || next?.category === 'negation';
  const isAbility =
    !copula && /^(તેમ|એમ)$/.test(word.text) && next?.lemma === COPULA && findForm(verb, 'present');
  if (isAbility) group.modality = 'ability';
  return Boolean(isAbility);
}

function matchVerb(state: GroupState, word: Word): boolean {
  const { group, verb, copula } = state;
  if (!verb) state.head = state.verb = word;
  else if (copula) {
    // The generic copula takes another verb: હોય છે, હોતું નથી, હોવું જોઈએ.
    if (copula.marker || (word.lemma !== COPULA && !applyAuxiliary(group, copula, word)))
      return false;
    state.copula = word;
  } else if (word.lemma === COPULA && applyParticiple(group, verb)) state.copula = word;
  else if (applyAuxiliary(group, verb, word)) state.verb = word;
  else return false;
  if (isNegativeCopula(word)) group.isNegative = true;
  return true;
}

/** Adds `word` to the group. Returns false if the group ends before it. */
function matchWord(state: GroupState, word: Word, next: Word | undefined): boolean {
  if (matchLink(state, word, next)) return true;
  const { group, verb, copula } = state;
  const isNegation = word.category === 'negation';
  const negatesNext =
    (isNegation || isNegativeCopula(word)) && next?.category === 'verb' && !copula;
  if (negatesNext && verb && !continuesGroup(verb, next)) return false;
  if (!negatesNext && !(isNegation && verb && !verb.marker))
    return word.category === 'verb' && matchVerb(state, word);
  group.isNegative = true;
  if (isNegation) state.hasFutureNegation = word.text.startsWith('નહ');
  else state.negativeCopula = word;
  return true;
}

/** Returns whether `words` start with the tag of a yes-no question: કે નહીં, કે કેમ. */
function startsWithAlternative([first, second, third]: Word[]): boolean {
  const isTag = first?.text === 'કે' && /^(નહીં?|નહિ|કેમ)$/.test(second?.text ?? '');
  return isTag && (endsClause(third) || CLAUSE_RESUMERS.has(third?.lemma ?? ''));
}

function matchVerbGroup(words: Word[], start: number): { phrase: Phrase; end: number } | undefined {
  const state: GroupState = { group: { tense: 'present', agreements: VERB_AGREEMENTS } };
  let end = start;
  for (let word = words[end]; word && matchWord(state, word, words[end + 1]); word = words[end])
    end++;
  const { group, head, verb, negativeCopula } = state;
  if (!head || !verb) return undefined;
  if (!state.copula && negativeCopula && applyParticiple(group, verb))
    state.copula = negativeCopula;
  if (startsWithAlternative(words.slice(end, end + 3))) {
    group.hasAlternative = true;
    end += 2;
  }
  return { phrase: createClause(group, { ...state, head, verb }, words[end]), end };
}

/** Returns whether `word` is the first half of a repeated conjunctive: દોડી દોડીને. */
function isReduplicated(word: Word, next: Word | undefined): boolean {
  return word.category === 'verb' && next?.text === `${word.text}ને`;
}

/** Makes each word a phrase, and each verb with its auxiliaries and negation one clause. */
export function groupVerbs(sourceWords: Word[]): Phrase[] {
  const words = sourceWords.filter((word, index) => !isReduplicated(word, sourceWords[index + 1]));
  const phrases: Phrase[] = [];
  for (let index = 0, word = words[0]; word; word = words[index]) {
    const match = matchVerbGroup(words, index);
    phrases.push(match?.phrase ?? createPhrase(word));
    index = match?.end ?? index + 1;
  }
  return phrases;
}
