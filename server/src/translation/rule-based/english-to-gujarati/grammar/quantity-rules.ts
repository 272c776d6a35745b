import type { NounPhrase } from '../../clause';
import { defineRule, optional, sequence } from '../../parsing/combinators';
import type { Token } from '../analysis/token';
import { QUANTITY_BOUNDS } from '../tables/determiners';
import { CURRENCIES, MONTHS } from '../tables/noun-kinds';
import { DATE_OR_TIME, include, QUANTITY, SIMPLE_NOUN_PHRASE, type Rule } from './symbols';
import { COMMA, reading, token, word } from './terminals';

const DIGITS = token(({ kind, text }) => kind === 'number' && !/[a-z]$/.test(text));
const NUMERAL = defineRule<Token, string>(() => [
  sequence([DIGITS], ({ text }) => text),
  sequence(
    [reading('numeral', ({ lemma }) => !/(first|second|third|th)$/.test(lemma))],
    ({ lemma }) => lemma,
  ),
]);
const SCALE = word(
  'hundred',
  'thousand',
  'lakh',
  'crore',
  'million',
  'billion',
  'trillion',
  'dozen',
);
const DAY = token(({ text }) => /^([12]?\d|3[01])(st|nd|rd|th)?$/.test(text));
const MONTH = token(
  ({ key, text }) => MONTHS.has(key) && (text !== key || !/^ma(y|rch)$/.test(key)),
);
const YEAR = sequence(
  [optional(COMMA), token(({ text }) => /^\d{3,4}$/.test(text))],
  (_, { text }) => text,
);

function createDate(day: string | undefined, month: string, year: string | undefined): NounPhrase {
  const quantity = day === undefined ? undefined : [day.replace(/\D+$/, '')];
  return { type: 'noun', category: 'date', head: month, quantity, label: year };
}

/** `head` is "am", "pm", "o'clock", or a fraction such as "half past". */
function createClockTime(hour: string, head: string): NounPhrase {
  return { type: 'noun', category: 'clockTime', head, quantity: [hour] };
}

export const QUANTITY_RULES: Rule[] = [
  QUANTITY.createRule([NUMERAL], (numeral) => [numeral]),
  // "two hundred and fifty", "5 million"
  QUANTITY.createRule([NUMERAL, SCALE], (numeral, scale) => [numeral, scale], -1),
  QUANTITY.createRule([word('a'), SCALE], (_, scale) => ['one', scale], -1),
  QUANTITY.createRule(
    [NUMERAL, SCALE, optional(word('and')), QUANTITY],
    (numeral, scale, _, rest) => [numeral, scale, ...rest],
    -1,
  ),
  QUANTITY.createRule(
    [word('hundreds of', 'thousands of', 'millions of')],
    (scale) => [scale],
    0.2,
  ),
  // "two more"
  QUANTITY.createRule([NUMERAL, word('more')], (numeral, more) => [more, numeral], -0.7),
  // "two or three", "5 to 10"
  QUANTITY.createRule(
    [NUMERAL, word('to', 'or'), QUANTITY],
    (first, link, rest) => [first, link, ...rest],
    0.2,
  ),
  QUANTITY.createRule([NUMERAL, word('and a half')], (numeral, half) => [half, numeral], -1),
  QUANTITY.createRule(
    [word(...QUANTITY_BOUNDS.keys()), QUANTITY],
    (bound, rest) => [bound, ...rest],
    -0.3,
  ),

  DATE_OR_TIME.createRule(
    [MONTH, DAY, optional(YEAR)],
    (month, day, year) => createDate(day.text, month.key, year),
    -2,
  ),
  DATE_OR_TIME.createRule(
    [optional(word('the')), DAY, optional(word('of')), MONTH, optional(YEAR)],
    (_, day, __, month, year) => createDate(day.text, month.key, year),
    -2,
  ),
  DATE_OR_TIME.createRule(
    [MONTH, YEAR],
    (month, year) => createDate(undefined, month.key, year),
    -1,
  ),
  DATE_OR_TIME.createRule([NUMERAL, word('am', 'pm', "o'clock")], createClockTime, -2),
  DATE_OR_TIME.createRule(
    [token(({ text }) => /^\d\d?:\d\d$/.test(text))],
    ({ text }) => createClockTime(text, "o'clock"),
    -1,
  ),
  DATE_OR_TIME.createRule(
    [word('half past', 'quarter past', 'a quarter past', 'quarter to', 'a quarter to'), NUMERAL],
    (fraction, hour) => createClockTime(hour, fraction.replace(/^a /, '')),
    -2,
  ),
  DATE_OR_TIME.createRule(
    [NUMERAL, word('thirty')],
    (hour) => createClockTime(hour, 'half past'),
    -0.5,
  ),
  // "the 20th"
  DATE_OR_TIME.createRule(
    [word('the'), DAY],
    (_, { text }) => (/\D$/.test(text) ? createDate(text, 'date', undefined) : undefined),
    0.5,
  ),
  include(SIMPLE_NOUN_PHRASE, DATE_OR_TIME),

  // "Rs. 500"
  SIMPLE_NOUN_PHRASE.createRule(
    [word(...CURRENCIES.keys()), QUANTITY],
    (sign, quantity) => ({
      type: 'noun',
      category: 'common',
      head: CURRENCIES.get(sign) ?? sign,
      isPlural: true,
      quantity,
    }),
    -1,
  ),
  SIMPLE_NOUN_PHRASE.createRule(
    [QUANTITY],
    (quantity) => ({ type: 'noun', category: 'number', head: '', quantity }),
    (quantity) => (/\d/.test(quantity.join()) ? 0.5 : 1.2),
  ),
  // "the 1990s"
  SIMPLE_NOUN_PHRASE.createRule(
    [optional(word('the')), token(({ text }) => /^\d+s$/.test(text))],
    (_, { text }) => ({
      type: 'noun',
      category: 'common',
      head: 'decade',
      possessor: { type: 'noun', category: 'number', head: text.slice(0, -1) },
    }),
  ),
];
