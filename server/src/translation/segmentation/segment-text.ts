import { isAbbreviationStop } from './abbreviations';
import { EMOJI_PATTERN, LINK_PATTERN } from './patterns';

export interface Segment {
  /** A `verbatim` segment is copied to the result; a `sentence` goes to the engine. */
  kind: 'sentence' | 'verbatim';
  text: string;
}

/** Longer sentences are split, which keeps an engine's time linear in the length of the text. */
export const MAX_SENTENCE_LENGTH = 400;
/** Characters on each side of a full stop that decide whether it ends a sentence. */
const CONTEXT_LENGTH = 24;

const LINE_BREAK = String.raw`[\n\r\t\v\f\u0085\u2028\u2029]+`;
const SEPARATOR_PATTERN = new RegExp(`(${LINE_BREAK}|${EMOJI_PATTERN.source})`, 'u');
const LIST_MARKER_PATTERN = /^\s*(?:[-–—•*·>#]+|\(?(?:[\d૦-૯]{1,2}|[a-h])[.)])\s+/;
const TERMINATOR_PATTERN = /[.?!।॥…]+["'”’)\]]*/g;
const LETTER_PATTERN = /\p{L}/u;

/** Splits `text` at the matches of `pattern`, which has one capture group. Matches are verbatim. */
export function splitAtPattern(
  text: string,
  pattern: RegExp,
  segmentPart: (part: string) => Segment[] = trimSentence,
): Segment[] {
  return text
    .split(pattern)
    .flatMap((part, index) => (index % 2 === 0 ? segmentPart(part) : createVerbatim(part)));
}

/** Splits `text` into segments whose concatenation is `text`. */
export function segmentText(text: string): Segment[] {
  return splitAtPattern(text, SEPARATOR_PATTERN, segmentLine);
}

function segmentLine(line: string): Segment[] {
  const listMarker = LIST_MARKER_PATTERN.exec(line)?.[0] ?? '';
  const sentences = splitSentences(line.slice(listMarker.length)).flatMap(splitLongSentence);
  return [...createVerbatim(listMarker), ...sentences.flatMap(trimSentence)];
}

function createVerbatim(text: string): Segment[] {
  return text === '' ? [] : [{ kind: 'verbatim', text }];
}

function trimSentence(text: string): Segment[] {
  const sentence = text.trim();
  const hasWords = LETTER_PATTERN.test(sentence.replace(LINK_PATTERN, ''));
  if (!hasWords || sentence.length > MAX_SENTENCE_LENGTH) return createVerbatim(text);
  const startIndex = text.indexOf(sentence);
  return [
    ...createVerbatim(text.slice(0, startIndex)),
    { kind: 'sentence', text: sentence },
    ...createVerbatim(text.slice(startIndex + sentence.length)),
  ];
}

/** Replaces each link with filler of the same length, so that no split falls inside it. */
function maskLinks(text: string): string {
  return text.replace(LINK_PATTERN, (link) => '_'.repeat(link.length));
}

function splitSentences(line: string): string[] {
  const maskedLine = maskLinks(line);
  const sentences: string[] = [];
  let startIndex = 0;
  for (const { 0: terminator, index } of maskedLine.matchAll(TERMINATOR_PATTERN)) {
    const endIndex = index + terminator.length;
    const textBefore = maskedLine.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const textAfter = maskedLine.slice(endIndex, endIndex + CONTEXT_LENGTH);
    if (!isSentenceEnd(textBefore, terminator, textAfter)) continue;
    sentences.push(line.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...sentences, line.slice(startIndex)];
}

function isSentenceEnd(textBefore: string, terminator: string, textAfter: string): boolean {
  const nextText = textAfter.trimStart();
  if (terminator === '.') {
    // Without a space, a full stop is usually part of a number, file name or abbreviation.
    const isRunTogether =
      (/[a-z]{2}$/.test(textBefore) && /^[A-Z][a-z]/.test(textAfter)) ||
      (/(?:છે|છું|છો|છીએ|નથી|હત[ોીા]|હતું)$/.test(textBefore) && /^[અ-હ]/.test(textAfter));
    return (nextText !== textAfter || isRunTogether) && !isAbbreviationStop(textBefore, nextText);
  }
  // A quotation or an ellipsis can be followed by the rest of its sentence.
  const mayContinue = /\.\.|[…"'”’)\]]/.test(terminator);
  return mayContinue ? /^["“]?[A-Zઅ-હ]/.test(nextText) : /^\s|^\p{L}/u.test(textAfter);
}

/** Splits after the last clause punctuation within the limit, or else after the last space. */
function splitLongSentence(sentence: string): string[] {
  if (sentence.length <= MAX_SENTENCE_LENGTH) return [sentence];
  const maskedSentence = maskLinks(sentence);
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < sentence.length) {
    const remainder = maskedSentence.slice(startIndex);
    const window = remainder.slice(0, MAX_SENTENCE_LENGTH);
    const part =
      remainder.length <= MAX_SENTENCE_LENGTH
        ? remainder
        : (/^.*[,;:](?=\D)/s.exec(window) ?? /^.*\s/s.exec(window) ?? /^\S+/.exec(remainder))?.[0];
    const endIndex = startIndex + (part ?? remainder).length;
    parts.push(sentence.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}
