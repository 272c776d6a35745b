import {
  createPhrase,
  hasCategory,
  isAnimate,
  isNominal,
  isRelativePhrase,
  isTime,
} from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type Segment, type Word } from '../tree';
import {
  attachConjuncts,
  attachDegreeWords,
  attachModifiers,
  isLabel,
  startsCompound,
} from './noun-phrases';
import { groupVerbs } from './verb-groups';

interface ParserState {
  segments: Segment[];
  conjunctions: Word[];
  /** The phrases of the current segment that have no head yet. */
  stack: Phrase[];
}

const ATTRIBUTIVE_POSTPOSITIONS = ['જેવું', 'જેટલું', 'વાળું', GENITIVE];
const COMPARISON_PATTERN = /^(વધુ|વધારે|ઓછું)$/;
const PHRASE_LEVEL_CONJUNCTIONS = ['and', 'or', 'as well as'];

function closeSegment(state: ParserState, phrases: Phrase[]): void {
  state.segments.push({ conjunctions: state.conjunctions, phrases, punctuation: '' });
  state.conjunctions = [];
  state.stack = [];
}

function closeFragment(state: ParserState): void {
  const hasComma = state.stack.at(-1)?.hasComma;
  if (state.stack.length > 0 || state.conjunctions.length > 0) closeSegment(state, state.stack);
  const segment = state.segments.at(-1);
  if (segment && hasComma) segment.punctuation = ',';
}

/** Returns whether `phrase` belongs to the main clause, not to the non-finite `clause` after it. */
function belongsToMainClause(phrase: Phrase, clause: Phrase, stack: Phrase[]): boolean {
  if (phrase.hasComma || hasCategory(phrase, 'conjunction', 'interjection')) return true;
  if (/^(please|come on)$/.test(phrase.head.english) || isRelativePhrase(phrase)) return true;
  if (phrase.verb) return phrase.verb.nonFiniteForm === 'conjunctive' && stack.length === 1;
  if (clause.head.lemma === COPULA) return false;
  const isFirstNominal = !stack.slice(0, -1).some((other) => isNominal(other) && isAnimate(other));
  if (phrase.marker === ERGATIVE) {
    const isAgent = clause.verb?.nonFiniteForm === 'perfective' && clause.isAttributive;
    return isAnimate(phrase) && !(isAgent && clause.dependents.length === 0);
  }
  if (phrase.marker === DATIVE) return isFirstNominal && hasCategory(phrase, 'pronoun');
  if (phrase.marker) return false;
  if (hasCategory(phrase, 'adverb')) return stack.length === 1 && clause.dependents.length > 0;
  if (!isNominal(phrase) || isTime(phrase)) return false;
  const objectCount = clause.dependents.filter((other) => isNominal(other) && !other.marker).length;
  if (hasCategory(phrase, 'pronoun')) return isAnimate(phrase) || phrase.head.lemma === 'શું';
  return (isFirstNominal && isAnimate(phrase)) || objectCount > 1;
}

function reduceNonFiniteClause({ stack }: ParserState, verb: Phrase): void {
  const clause: Phrase = { ...verb, dependents: [] };
  for (
    let top = stack.at(-1);
    top && !belongsToMainClause(top, clause, stack);
    top = stack.at(-1)
  ) {
    clause.dependents.unshift(top);
    stack.pop();
  }
  stack.push(attachConjuncts(stack, clause));
}

function reduceFiniteClause(state: ParserState, verb: Phrase): void {
  // A relative pronoun after a noun starts a clause inside the main clause.
  const relativeIndex = state.stack.findIndex(isRelativePhrase);
  const antecedentIndex =
    relativeIndex - (state.stack[relativeIndex - 1]?.head.lemma === 'કે' ? 2 : 1);
  const antecedent = state.stack[antecedentIndex];
  const isEmbedded =
    antecedent &&
    hasCategory(antecedent, 'noun', 'name') &&
    (antecedent.hasComma ||
      (!antecedent.marker && hasCategory(state.stack[relativeIndex], 'pronoun')));
  if (!isEmbedded) return closeSegment(state, [{ ...verb, dependents: state.stack }]);
  antecedent.relativeClause = { ...verb, dependents: state.stack.slice(relativeIndex) };
  state.stack.length = antecedentIndex + 1;
}

function attachPostposition({ stack }: ParserState, postposition: Phrase): void {
  const top = stack.pop();
  if (!top) return void stack.push(postposition);
  const { lemma, text, isAttributive } = postposition.head;
  const isPlural =
    top.head.isPlural && !(/ા$/.test(top.head.text) && top.head.lemma !== top.head.text);
  const marked: Phrase = {
    ...top,
    head: { ...top.head, isPlural },
    // A second suffix adds only its attributive function: માટે ની.
    marker: lemma === GENITIVE && top.marker ? top.marker : lemma,
    isAttributive: isAttributive || (ATTRIBUTIVE_POSTPOSITIONS.includes(lemma) && text !== ''),
    particle: top.particle ?? postposition.particle,
  };
  stack.push(marked.coordination ? marked : attachConjuncts(stack, marked));
}

function shiftPunctuation(state: ParserState, { text }: Word): void {
  const top = state.stack.at(-1);
  if (text === ',' && top) return void (top.hasComma = true);
  if (text === ',' && state.conjunctions.length > 0) return;
  closeFragment(state);
  if (state.segments.length === 0) closeSegment(state, []);
  const segment = state.segments.at(-1);
  if (segment) segment.punctuation += text;
}

function shiftConjunction(state: ParserState, phrase: Phrase): void {
  const { english, lemma } = phrase.head;
  const isPhraseLevel = PHRASE_LEVEL_CONJUNCTIONS.includes(english) || lemma === 'કે';
  if (state.stack.length > 0 && (isPhraseLevel || english === 'such as')) {
    return void state.stack.push(phrase);
  }
  const isMobile = /^(જો$|જ્યા|જાણે|ભલે|જોકે|જો કે)/.test(lemma);
  if (state.stack.length > 0 && !isMobile) closeFragment(state);
  state.conjunctions.push(phrase.head);
}

/** Reads "500 થી વધુ" and "10 થી 20" as one numeral. Returns false if `phrase` ends neither. */
function attachRange({ stack }: ParserState, phrase: Phrase): boolean {
  const top = stack.at(-1);
  if (!top || !hasCategory(top, 'numeral') || !/^(થી|કરતા)/.test(top.marker)) return false;
  const isComparison = COMPARISON_PATTERN.test(phrase.head.lemma);
  if (!isComparison && !hasCategory(phrase, 'numeral')) return false;
  const word = phrase.head.lemma === 'ઓછું' ? 'less than' : 'more than';
  const limiter = createPhrase({ ...phrase.head, category: 'degree', english: word });
  stack[stack.length - 1] = isComparison
    ? {
        ...top,
        marker: phrase.marker,
        isAttributive: phrase.isAttributive,
        dependents: [limiter, ...top.dependents],
      }
    : { ...phrase, coordination: { conjunction: 'to', items: [top] } };
  return true;
}

function shiftModifier(state: ParserState, phrase: Phrase, next: Phrase | undefined): void {
  const { stack } = state;
  const top = stack.at(-1);
  if (top && isLabel(top, phrase, next)) {
    Object.assign(top, { label: phrase.head.english, hasComma: false });
  } else if (!attachRange(state, phrase)) {
    const modifier = attachDegreeWords(stack, phrase);
    const isHead = modifier.marker && !hasCategory(modifier, 'adverb');
    stack.push(attachConjuncts(stack, isHead ? attachModifiers(stack, modifier) : modifier));
  }
}

function shiftPhrase(state: ParserState, phrase: Phrase, next: Phrase | undefined): void {
  const { stack } = state;
  const top = stack.at(-1);
  switch (phrase.head.category) {
    case 'verb':
      if (phrase.verb?.nonFiniteForm) return reduceNonFiniteClause(state, phrase);
      return reduceFiniteClause(state, phrase);
    case 'noun':
    case 'name':
      if (startsCompound(phrase, next)) return void stack.push(phrase);
      return void stack.push(attachConjuncts(stack, attachModifiers(stack, phrase)));
    case 'pronoun':
      return void stack.push(attachConjuncts(stack, phrase));
    case 'postposition':
      return attachPostposition(state, phrase);
    case 'particle':
      if (top) top.particle = phrase.head.lemma;
      return;
    case 'parenthesis':
      if (!top) return shiftPunctuation(state, { ...phrase.head, text: ` ${phrase.head.english}` });
      top.label = [top.label, phrase.head.english].filter(Boolean).join(' ');
      return;
    case 'punctuation':
      if (phrase.head.text === '/' && top) return void stack.push(phrase);
      return shiftPunctuation(state, phrase.head);
    case 'conjunction':
      return shiftConjunction(state, phrase);
    case 'interjection':
      closeFragment(state);
      return closeSegment(state, [phrase]);
    default:
      return shiftModifier(state, phrase, next);
  }
}

/**
 * Parses a sentence in one pass. Gujarati is head-final, so each head takes its dependents from the
 * top of a stack, and a finite verb takes all that remain.
 */
export function parseSegments(words: Word[]): Segment[] {
  const state: ParserState = { segments: [], conjunctions: [], stack: [] };
  const phrases = groupVerbs(words);
  phrases.forEach((phrase, index) => shiftPhrase(state, phrase, phrases[index + 1]));
  closeFragment(state);
  return state.segments;
}
