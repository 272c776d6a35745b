import {
  CONTINUATION_START_PATTERN,
  GUJARATI_PREDICATE_END_PATTERN,
  HYPHENATED_PREFIX_PATTERN,
  INCOMPLETE_END_PATTERN,
  LABELED_START_PATTERN,
  LIST_MARKER_PATTERN,
  PRICE_END_PATTERN,
  TERMINATOR_END_PATTERN,
} from './line-patterns';

/** A line that wrapped is nearly as long as the longest line of its paragraph. */
const MIN_WRAPPED_LENGTH_RATIO = 0.6;
const MIN_PROSE_WORD_COUNT = 5;
const SPLIT_WORD_PATTERN = /\p{L}\p{M}*[-‐\u00ad]$/u;

interface Paragraph {
  lines: string[];
  maxLineLength: number;
  /** No line has a capital or ends a sentence, so a lower-case initial is no evidence. */
  isLowerCaseList: boolean;
}

function countWords(line: string): number {
  return line.split(/\s+/).length;
}

function isSentenceEnd(line: string): boolean {
  return TERMINATOR_END_PATTERN.test(line) || GUJARATI_PREDICATE_END_PATTERN.test(line);
}

function isWideLine(line: string, paragraph: Paragraph): boolean {
  return countWords(line) > 1 && line.length >= paragraph.maxLineLength * MIN_WRAPPED_LENGTH_RATIO;
}

/** Returns true if the lines from `startIndex` fill their width until one ends a sentence. */
function hasSentenceEndAhead(paragraph: Paragraph, startIndex: number): boolean {
  for (const line of paragraph.lines.slice(startIndex)) {
    if (LIST_MARKER_PATTERN.test(line) || PRICE_END_PATTERN.test(line)) return false;
    if (isSentenceEnd(line) || /[\p{L}\p{M}]{2}[.?!।] /u.test(line)) return true;
    if (!isWideLine(line, paragraph)) return false;
  }
  return false;
}

/** Returns true if the line at `index` continues the sentence of the line before it. */
function isContinuation(paragraph: Paragraph, index: number): boolean {
  const [previousLine = '', line = ''] = paragraph.lines.slice(index - 1, index + 1);
  if (LIST_MARKER_PATTERN.test(line) || LABELED_START_PATTERN.test(line)) return false;
  if (INCOMPLETE_END_PATTERN.test(previousLine)) return true;
  if (TERMINATOR_END_PATTERN.test(previousLine) || previousLine.endsWith(':')) return false;
  if (SPLIT_WORD_PATTERN.test(previousLine) || CONTINUATION_START_PATTERN.test(line)) return true;
  if (/^[a-z]/.test(line)) return !paragraph.isLowerCaseList;
  if (PRICE_END_PATTERN.test(previousLine) || !isWideLine(previousLine, paragraph)) return false;

  // On a short line, a predicate or a capitalised next line marks a separate notice or item.
  const isShortLine = countWords(previousLine) < MIN_PROSE_WORD_COUNT;
  if (isShortLine && (isSentenceEnd(previousLine) || /^[A-Z][a-z]/.test(line))) return false;
  return hasSentenceEndAhead(paragraph, index);
}

function appendLine(text: string, line: string): string {
  if (!SPLIT_WORD_PATTERN.test(text)) return `${text} ${line}`;
  const isCompound = HYPHENATED_PREFIX_PATTERN.test(text) || /^(?:[A-Z][a-z]|\d)/.test(line);
  return (isCompound ? text : text.slice(0, -1)) + line;
}

function joinParagraph(text: string): string {
  const lines = text.split('\n').map((line) => line.trim());
  const paragraph = {
    lines,
    maxLineLength: Math.max(...lines.map((line) => line.length)),
    isLowerCaseList:
      !/[A-Z]/.test(text) &&
      lines.every((line) => !isSentenceEnd(line) && countWords(line) < MIN_PROSE_WORD_COUNT),
  };
  return lines.reduce((joinedText, line, index) =>
    isContinuation(paragraph, index) ? appendLine(joinedText, line) : `${joinedText}\n${line}`,
  );
}

/** Removes the line breaks inside the sentences of OCR `text`. Menu and list lines stay apart. */
export function joinWrappedLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(joinParagraph)
    .join('\n\n');
}
