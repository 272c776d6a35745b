import { convertToPronoun, createPhrase, createWord, hasCategory } from '../phrases';
import { MONTHS, WEEKDAYS } from '../tables/noun-classes';
import { DIRECTIONS } from '../tables/postpositions';
import { CLAUSE_RESUMERS } from '../tables/pronouns';
import { GENITIVE, type Phrase, type Segment, type Word } from '../tree';
import {
  reduceNonFiniteClause,
  reduceRelativeClause,
  reduceResumedClause,
} from './dependent-clauses';
import {
  attachComplement,
  attachConjuncts,
  attachDegreeWords,
  attachFloatingQuantifier,
  attachModifiers,
  inferNumber,
  isLabel,
  startsCompound,
} from './noun-phrases';
import { groupVerbs } from './verb-groups';

interface ParserState {
  segments: Segment[];
  conjunctions: Word[];
  /** The phrases of the current segment that have no head yet. */
  stack: Phrase[];
  /** A phrase ahead that a rule has already used. */
  consumed?: Phrase;
}

const ATTRIBUTIVE_POSTPOSITIONS = ['જેવું', 'જેટલું', 'વાળું', 'લગતું', 'સંબંધિત', GENITIVE];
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

/** A demonstrative that modifies no noun is a pronoun. */
function convertStrayDeterminers(stack: Phrase[]): void {
  stack.forEach((phrase, index) => {
    if (phrase.head.lemma === 'કેવું')
      phrase.head = { ...phrase.head, category: 'adjective', english: 'how' };
    if (hasCategory(phrase, 'determiner') && /^(તે|એ|આ|કોઈ|કંઈ|જે|શું|બધું|દરેક)$/.test(phrase.head.lemma))
      stack[index] = convertToPronoun(phrase);
  });
}

/** Gives a finite verb the negation that stands apart from it (ન ફોન કર્યો), and its clausal arguments. */
function completeFiniteClause(stack: Phrase[], { verb }: Phrase): void {
  const index = stack.findIndex((phrase) => hasCategory(phrase, 'negation') && !phrase.hasComma);
  if (verb && !verb.isNegative && index >= 0) {
    stack.splice(index, 1);
    verb.isNegative = true;
  }
  // In વરસાદ પડે એવું લાગે છે, the first clause has found no noun to modify.
  for (const phrase of stack)
    if (phrase.verb && !phrase.verb.nonFiniteForm && !phrase.marker) phrase.isAttributive = false;
}

function reduceClause(state: ParserState, verb: Phrase, next: Phrase | undefined): void {
  const { stack, conjunctions } = state;
  convertStrayDeterminers(stack);
  if (!verb.verb?.nonFiniteForm) completeFiniteClause(stack, verb);
  const isResumable = !conjunctions.some(({ lemma }) => /^(જો$|જ્યા|જેમ)/.test(lemma));
  if (verb.verb?.nonFiniteForm) {
    reduceNonFiniteClause(stack, verb);
    // કરવું તે: the pronoun only repeats the gerund.
    if (verb.verb.nonFiniteForm === 'gerund' && /^(તે|એ)$/.test(next?.head.text ?? ''))
      state.consumed = next;
  } else if (reduceRelativeClause(stack, verb)) return;
  else if (isResumable && reduceResumedClause(stack, verb, next)) state.consumed = next;
  else closeSegment(state, [{ ...verb, dependents: stack }]);
}

function attachPostposition({ stack }: ParserState, postposition: Phrase): void {
  const top = stack.pop();
  if (!top) return void stack.push(postposition);
  const { lemma, isAttributive } = postposition.head;
  if (lemma === 'જેટલું' && hasCategory(top, 'numeral')) {
    top.dependents.unshift(createPhrase(createWord(lemma, 'degree', { english: 'about' })));
    return void stack.push(top);
  }
  const isPlural =
    top.head.isPlural && !(/ા$/.test(top.head.text) && top.head.lemma !== top.head.text);
  const marked: Phrase = {
    ...top,
    head: { ...top.head, isPlural },
    // A second suffix adds only its attributive function: માટે ની.
    marker: lemma === GENITIVE && top.marker ? top.marker : lemma,
    isAttributive: isAttributive || ATTRIBUTIVE_POSTPOSITIONS.includes(lemma),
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
  const followsNoun = state.stack.at(-1)?.head.lemma === 'કે';
  if (followsNoun) state.stack.pop();
  const isMobile = /^(જો$|જ્યા|જાણે|ભલે|જોકે|જો કે)/.test(lemma) && !followsNoun;
  if (state.stack.length > 0 && !isMobile) closeFragment(state);
  state.conjunctions.push(phrase.head);
}

/** Reads "500 થી વધુ" and "10 થી 20" as one quantity. Returns false if `phrase` ends neither. */
function attachRange({ stack }: ParserState, phrase: Phrase): boolean {
  const top = stack.at(-1);
  if (!top || !/^(થી|કરતા)/.test(top.marker)) return false;
  const { marker, isAttributive, head } = phrase;
  if (hasCategory(top, 'numeral') && hasCategory(phrase, 'numeral')) {
    stack[stack.length - 1] = { ...phrase, coordination: { conjunction: 'to', items: [top] } };
    return true;
  }
  const numeral = [top, ...top.dependents].find((other) => hasCategory(other, 'numeral'));
  if (!numeral || !COMPARISON_PATTERN.test(head.lemma)) return false;
  const english = head.lemma === 'ઓછું' ? 'less than' : 'more than';
  numeral.dependents.unshift(createPhrase(createWord(head.text, 'degree', { english })));
  Object.assign(top, { marker, isAttributive });
  return true;
}

function shiftModifier(state: ParserState, phrase: Phrase, next: Phrase | undefined): void {
  const { stack } = state;
  const top = stack.at(-1);
  if (top?.relativeClause && !top.marker && /^(તે|એ)$/.test(phrase.head.text)) {
    top.hasComma = false;
  } else if (top && isLabel(top, phrase, next)) {
    top.label = top.label ? `${top.label}, ${phrase.head.english}` : phrase.head.english;
    top.hasComma = false;
  } else if (!attachRange(state, phrase)) {
    const graded = attachDegreeWords(stack, phrase);
    const modifier = hasCategory(next, 'noun', 'name', 'adjective')
      ? attachComplement(stack, graded)
      : graded;
    const isHead = modifier.marker && !hasCategory(modifier, 'adverb');
    stack.push(attachConjuncts(stack, isHead ? attachModifiers(stack, modifier) : modifier));
  }
}

function shiftNoun({ stack }: ParserState, noun: Phrase, next: Phrase | undefined): void {
  // A word of direction can also be an adverb: મારો સામાન ઉપર મૂકો.
  const takesPostposition =
    hasCategory(next, 'postposition') && !DIRECTIONS.has(next?.head.lemma ?? '');
  const phrase = attachModifiers(stack, noun, noun.marker !== '' || takesPostposition);
  const top = stack.at(-1);
  if (
    top?.marker === 'થી' &&
    !phrase.marker &&
    [WEEKDAYS, MONTHS].some(
      (names) => names.has(top.head.english) && names.has(phrase.head.english),
    )
  ) {
    stack[stack.length - 1] = { ...phrase, coordination: { conjunction: 'to', items: [top] } };
    return;
  }
  stack.push(
    attachConjuncts(stack, hasCategory(next, 'postposition') ? phrase : inferNumber(phrase)),
  );
}

function shiftPronoun({ stack }: ParserState, pronoun: Phrase): void {
  const top = stack.at(-1);
  if (top?.relativeClause && !top.marker && CLAUSE_RESUMERS.has(pronoun.head.lemma)) {
    // The pronoun resumes the noun before the relative clause, and carries its case.
    const { marker, isAttributive } = pronoun;
    Object.assign(top, { marker, isAttributive, hasComma: false });
  } else if (
    pronoun.head.lemma === 'પોતે' &&
    top?.marker === GENITIVE &&
    pronoun.marker === GENITIVE
  ) {
    stack.push(
      createPhrase({
        ...pronoun.head,
        category: 'adjective',
        english: 'own',
        marker: '',
        isAttributive: false,
      }),
    );
  } else stack.push(attachConjuncts(stack, pronoun));
}

function shiftPhrase(state: ParserState, phrase: Phrase, next: Phrase | undefined): void {
  const { stack } = state;
  const top = stack.at(-1);
  if (attachFloatingQuantifier(stack, phrase, next)) return;
  switch (phrase.head.category) {
    case 'verb':
      return reduceClause(state, phrase, next);
    case 'noun':
    case 'name':
      if (startsCompound(phrase, next) && top?.head.lemma !== 'જે') return void stack.push(phrase);
      return shiftNoun(state, phrase, next);
    case 'pronoun':
      return shiftPronoun(state, phrase);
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
      // A formula can have a complement: મોડા જવાબ બદલ માફ કરજો.
      if (top?.marker && !top.hasComma) return closeSegment(state, [...stack, phrase]);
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
  phrases.forEach((phrase, index) => {
    if (phrase !== state.consumed) shiftPhrase(state, phrase, phrases[index + 1]);
  });
  closeFragment(state);
  return state.segments;
}
