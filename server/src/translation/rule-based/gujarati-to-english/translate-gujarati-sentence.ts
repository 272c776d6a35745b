import type { Translation } from '../../translation-engine';
import { selectReadings, type Input } from './analysis/select-readings';
import { selectSenses } from './analysis/select-senses';
import { tokenize, type Token } from './analysis/tokenize';
import type { Discourse } from './generation/context';
import { renderEmbeddedClause } from './generation/embedded-clauses';
import { listOmissions } from './generation/list-omissions';
import { capitalize, tidyPunctuation } from './generation/orthography';
import { renderSegments } from './generation/sentences';
import { parseSegments } from './grammar/parse-segments';
import { createWord } from './phrases';
import { hasDoubtfulWords } from './transfer/assess-reliability';
import { linkSegments } from './transfer/link-segments';

const MINIMUM_NARRATIVE_LENGTH = 14;
const CLOSING_MARKS: Record<string, string> = {
  '(': ')',
  '[': ']',
  '"': '"',
  '“': '”',
  '‘': '’',
  "'": "'",
};

/** Returns the index of the mark that closes the span at `start`, or -1 if it is never closed. */
function findClosingMark(tokens: Token[], start: number, mark: string): number {
  const isSymmetric = tokens[start]?.text === mark;
  if (isSymmetric && tokens[start]?.isAttached) return -1;
  const end = tokens.findIndex(({ text }, index) => index > start && text === mark);
  const opensSpan =
    isSymmetric &&
    !tokens[end]?.isAttached &&
    tokens[end + 1]?.isAttached &&
    tokens[end + 1]?.kind === 'word';
  return opensSpan ? -1 : end;
}

/** Replaces each bracketed or quoted span by one word that holds its translation. */
function translateEnclosedSpans(tokens: Token[], discourse: Discourse): Input[] {
  const inputs: Input[] = [];
  for (let index = 0, token = tokens[0]; token; token = tokens[++index]) {
    const closingMark = CLOSING_MARKS[token.text];
    const end = closingMark ? findClosingMark(tokens, index, closingMark) : -1;
    if (end <= index + 1) {
      inputs.push(token);
      continue;
    }
    const span = tokens.slice(index + 1, end);
    const text = translateTokens(span, discourse);
    const isBracketed = /[([]/.test(token.text);
    const isSpeech = !isBracketed && (span.length > 5 || /[.?!]/.test(span.at(-1)?.text ?? ''));
    const english = token.text + (isSpeech ? capitalize(text) : text) + closingMark;
    inputs.push(
      createWord(english, isBracketed ? 'parenthesis' : isSpeech ? 'interjection' : 'name'),
    );
    index = end;
  }
  return inputs;
}

function translateTokens(tokens: Token[], discourse: Discourse): string {
  const words = selectSenses(selectReadings(translateEnclosedSpans(tokens, discourse)));
  if (hasDoubtfulWords(words)) discourse.isApproximate = true;
  const segments = linkSegments(parseSegments(words));
  const text = renderSegments(segments, { discourse, renderEmbeddedClause });
  const omissions = listOmissions(words, text);
  if (omissions.length === 0) return tidyPunctuation(text);
  discourse.isApproximate = true;
  return tidyPunctuation(
    text.replace(/[.?!]*$/, (ending) => ` [${omissions.join(', ')}]${ending}`),
  );
}

export function translateGujaratiSentence(sentence: string): Translation {
  const tokens = tokenize(sentence);
  const isNarrative = tokens.length >= MINIMUM_NARRATIVE_LENGTH;
  const discourse: Discourse = { isApproximate: false, isNarrative };
  const text = capitalize(translateTokens(tokens, discourse));
  return { text, isApproximate: discourse.isApproximate };
}
