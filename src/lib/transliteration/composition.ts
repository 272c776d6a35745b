import { listCandidates } from './candidates';
import { splitTokens, type Token } from './tokens';
import { convertTokens, joinTokens, WORDS_PER_BATCH } from './transliterate-text';

/** More than the preview has room for. */
const PREVIEW_TOKEN_COUNT = 16;

/**
 * The Latin line of the panel and its position in the field that it types into. The field always
 * holds the whole conversion, the pending word included, so ending a composition loses nothing.
 */
export interface Composition {
  textBefore: string;
  textAfter: string;
  tokens: Token[];
  /** The spellings of the last token while it is a pending word, or none. */
  candidates: string[];
}

export interface Selection {
  start: number;
  end: number;
}

export function startComposition(text: string, { start, end }: Selection): Composition {
  return {
    textBefore: text.slice(0, start),
    textAfter: text.slice(end),
    tokens: [],
    candidates: [],
  };
}

export function getLatinLine({ tokens }: Composition): string {
  return tokens.map(({ source }) => source).join('');
}

export function getPreview({ tokens }: Composition): string {
  return joinTokens(tokens.slice(-PREVIEW_TOKEN_COUNT)).trim();
}

/** Returns the field's text up to the cursor. Spaces keep new words apart from their neighbours. */
export function getTextBeforeCursor({ textBefore, textAfter, tokens }: Composition): string {
  const conversion = joinTokens(tokens);
  const needsLeadingSpace =
    /[^\s("'“‘-]$/.test(textBefore) && /^[A-Za-z]/.test(tokens[0]?.source ?? '');
  const insertion = /^[\s.,!?]/.test(textAfter) ? conversion.replace(/ $/, '') : conversion;
  return textBefore + (needsLeadingSpace ? ' ' : '') + insertion;
}

export function getFieldText(composition: Composition): string {
  const { tokens, textAfter } = composition;
  const needsTrailingSpace =
    /[A-Za-z]$/.test(tokens.at(-1)?.source ?? '') && /^[A-Za-z\u0a85-\u0ab9]/.test(textAfter);
  return getTextBeforeCursor(composition) + (needsTrailingSpace ? ' ' : '') + textAfter;
}

/** Gives each word that an edit left in place its earlier output, which the user may have chosen. */
function restoreOutputs(tokens: Token[], previousTokens: Token[]): Token[] {
  const shift = previousTokens.length - tokens.length;
  return tokens.map((token, index) => {
    const previousToken = [previousTokens[index], previousTokens[index + shift]].find(
      (other) => other?.source === token.source,
    );
    const isReusable = previousToken?.isChosen || previousToken?.isWord === token.isWord;
    return previousToken && isReusable ? previousToken : token;
  });
}

/** The last word is pending until a space or a punctuation mark follows it. */
export function setLatinLine(composition: Composition, line: string): Composition {
  const tokens = restoreOutputs(splitTokens(line), composition.tokens);
  const lastToken = tokens.at(-1);
  if (!lastToken || !/^[A-Za-z]+$/.test(lastToken.source)) {
    return { ...composition, tokens: convertTokens(tokens, WORDS_PER_BATCH), candidates: [] };
  }
  const candidates = listCandidates(lastToken.source);
  const pendingToken = { ...lastToken, output: lastToken.output ?? candidates[0] };
  const committedTokens = convertTokens(tokens.slice(0, -1), WORDS_PER_BATCH);
  return { ...composition, tokens: [...committedTokens, pendingToken], candidates };
}

/** Commits the pending word as `output`, followed by a space. */
export function chooseCandidate(composition: Composition, output: string): Composition {
  const tokens = composition.tokens.map((token, index, { length }) =>
    index === length - 1 ? { ...token, output, isChosen: true } : token,
  );
  return setLatinLine({ ...composition, tokens }, `${getLatinLine(composition)} `);
}
