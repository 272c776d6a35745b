/** Patterns for spans that translation copies unchanged. Each one matches in linear time. */

const URL_CHARACTER = String.raw`[^\s<>"“”\p{Extended_Pictographic}]`;
/** A URL ends with a parenthesised part, or with a character that is not sentence punctuation. */
const URL_REMAINDER = String.raw`${URL_CHARACTER}*(?:\([^\s()]{1,100}\)|(?![.,;:!?।…)\]'’])${URL_CHARACTER})`;
const PREFIXED_URL = String.raw`\b(?:https?://|www\.)${URL_REMAINDER}`;
const EMAIL_ADDRESS = String.raw`(?<![\w.+%-])[\w.+%-]{1,64}@[\w-]+(?:\.[\w-]+)+`;
const BARE_DOMAIN = String.raw`(?<![\w.-])(?:[\w-]{1,63}\.){1,4}(?:com|org|net|gov|edu|info|app|io|in|uk)\b(?:/(?:${URL_REMAINDER})?)?`;

/** Matches a URL or an e-mail address. */
export const LINK_PATTERN = new RegExp(`${PREFIXED_URL}|${EMAIL_ADDRESS}|${BARE_DOMAIN}`, 'giu');

const KEYCAP = String.raw`[#*\d]\ufe0f?\u20e3`;
const PICTOGRAPH = String.raw`(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]`;
const EMOJI_SUFFIX = String.raw`[\u200d\ufe0e\ufe0f\u{e0020}-\u{e007f}]*`;

/** Matches a run of emoji, with their joiners, skin tones and tags. */
export const EMOJI_PATTERN = new RegExp(`(?:${KEYCAP}|${PICTOGRAPH}${EMOJI_SUFFIX})+`, 'gu');

/** Matches a number, time or date in either digit script. Ordinals (`2nd`) may become words. */
export const NUMBER_PATTERN =
  /(?<![\d૦-૯])[\d૦-૯]+(?:[.,:/-][\d૦-૯]+)*(?![\d૦-૯]|(?:st|nd|rd|th)\b)/g;
