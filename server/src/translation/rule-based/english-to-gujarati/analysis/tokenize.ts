import { findEntries } from '../../lexicon/lexicon';
import { parseTable } from '../../parse-table';
import type { Token } from './token';

const TOKEN_PATTERN = new RegExp(
  [
    /\([^()]*\)|\[[^[\]]*\]/,
    /(?:[A-Za-z]\.){2,}|\b(?:Mrs?|Ms|Dr|Prof|St|Jr|Rs|etc|vs|Ltd|Inc)\.|\bNo\.(?= ?\d)|\b[A-Z]\.(?= [A-Z])/,
    /km\/h|US\$/,
    /\d+(?:st|nd|rd|th|s)\b/,
    /[+#]?\d+(?:[.,:/–-]\d+)*(?:%|°[CFNSEW]?|[A-Z]\b)?/,
    /[\p{L}\p{M}][\p{L}\p{M}\d]*(?:['&-][\p{L}\p{M}\d]+)*(?:(?<=\d)(?:[.,:]\d+)+)?/u,
    /\.{2,}|--|\S/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gu',
);

/** Contractions that are not a word and a suffix, and the spellings of chat messages. */
const EXPANSIONS = parseTable(`
  can't, cannot, cant = can not; won't, wont = will not; shan't = shall not; ain't = is not; let's, lets = let's
  dont = do not; doesnt = does not; didnt = did not; isnt = is not; im = I am; ive = I have; whats = what is
  gonna = going to; wanna = want to; pls, plz = please; u = you; ur = your; thx = thanks; & = and; ok = OK
  e.g. = for example; i.e. = that is; vs, vs. = versus; no. = number
`);
const CONTRACTED_SUFFIXES = parseTable("n't = not; 'm = am; 're = are; 'll = will; 've = have");

function splitWord(word: string): string[] {
  const expansion = word === 'U' ? undefined : EXPANSIONS.get(word.toLowerCase());
  if (expansion !== undefined) return expansion.split(' ');
  const [, host, suffix = ''] = /^(.+)(n't|'(?:m|re|ll|ve|d|s))$/i.exec(word) ?? [];
  if (host !== undefined) {
    return [...splitWord(host), CONTRACTED_SUFFIXES.get(suffix.toLowerCase()) ?? suffix];
  }
  const isCompound = /^[a-z]+(-[a-z]+)+$/i.test(word);
  if (!isCompound || findEntries(word.replace(/s$/, '')).length + findEntries(word).length > 0) {
    return [word];
  }
  const joinedWord = word.replaceAll('-', '');
  return findEntries(joinedWord).length > 0 ? [joinedWord] : word.split('-');
}

function classifyText(text: string): Token['kind'] {
  if (/^[([].*[)\]]$/s.test(text)) return 'bracket';
  if (/^[+#]?\d/.test(text)) return 'number';
  if (/^'?[a-zÀ-ÿ][a-zÀ-ÿ'.&/$-]*$/i.test(text)) return 'word';
  return /[\p{L}\p{N}]/u.test(text) ? 'literal' : 'punctuation';
}

function createToken(text: string): Token {
  const kind = classifyText(text);
  const key = kind === 'word' ? text.toLowerCase().replaceAll('.', '') : text;
  return { kind, text, key, readings: [] };
}

/** A quotation can continue into the next sentence. Within this one, it ends at the last word. */
function closeQuotation(tokens: Token[]): Token[] {
  const lastWord = tokens.findLast(({ kind }) => kind !== 'punctuation');
  const isOpen =
    tokens.findLastIndex((token) => token.openingQuote) >
    tokens.findLastIndex((token) => token.closesQuote);
  if (lastWord && isOpen) lastWord.closesQuote = true;
  return tokens;
}

/** Splits a sentence into tokens, with contractions expanded and quotation marks as token flags. */
export function tokenize(sentence: string): Token[] {
  const text = sentence
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/(?<=\d)-(?=[a-z])/g, ' ');
  const tokens: Token[] = [];
  let openingQuote: string | undefined;
  let isInSingleQuotes = false;
  for (const { 0: match, index } of text.matchAll(TOKEN_PATTERN)) {
    const previousToken = tokens.at(-1);
    if (match !== '"' && match !== "'") {
      const [first, ...others] = splitWord(match).map(createToken);
      if (first) tokens.push({ ...first, openingQuote }, ...others);
      openingQuote = undefined;
    } else if (!previousToken || /[\s—:]/.test(text.charAt(index - 1))) {
      openingQuote = match;
      isInSingleQuotes = match === "'";
    } else if (match === "'" && !isInSingleQuotes && previousToken.key.endsWith('s')) {
      tokens.push(createToken("'s"));
    } else {
      isInSingleQuotes = false;
      // A comma inside the closing mark belongs to the outer sentence.
      const lastQuotedToken = /^[,.?!]$/.test(previousToken.key) ? tokens.at(-2) : previousToken;
      if (lastQuotedToken) lastQuotedToken.closesQuote = true;
    }
  }
  return closeQuotation(tokens);
}
