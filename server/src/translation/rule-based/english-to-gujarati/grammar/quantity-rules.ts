import type { NounPhrase } from '../../clause';
import { defineRule, optional, sequence } from '../../parsing/combinators';
import type { Token } from '../analysis/token';
import { QUANTITY_BOUNDS } from '../tables/determiners';
import { CURRENCIES, MONTHS } from '../tables/noun-kinds';
import { DATE_OR_TIME, include, QUANTITY, rule, SIMPLE_NOUN_PHRASE, type Rule } from './symbols';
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
  rule(QUANTITY, [NUMERAL], (numeral) => [numeral]),
  // "two hundred and fifty", "5 million"
  rule(QUANTITY, [NUMERAL, SCALE], (numeral, scale) => [numeral, scale], -1),
  rule(QUANTITY, [word('a'), SCALE], (_, scale) => ['one', scale], -1),
  rule(
    QUANTITY,
    [NUMERAL, SCALE, optional(word('and')), QUANTITY],
    (numeral, scale, _, rest) => [numeral, scale, ...rest],
    -1,
  ),
  // "two or three", "5 to 10"
  rule(
    QUANTITY,
    [NUMERAL, word('to', 'or'), QUANTITY],
    (first, link, rest) => [first, link, ...rest],
    0.2,
  ),
  rule(QUANTITY, [NUMERAL, word('and a half')], (numeral, half) => [half, numeral], -1),
  rule(
    QUANTITY,
    [word(...QUANTITY_BOUNDS.keys()), QUANTITY],
    (bound, rest) => [bound, ...rest],
    -0.3,
  ),

  rule(
    DATE_OR_TIME,
    [MONTH, DAY, optional(YEAR)],
    (month, day, year) => createDate(day.text, month.key, year),
    -2,
  ),
  rule(
    DATE_OR_TIME,
    [optional(word('the')), DAY, optional(word('of')), MONTH, optional(YEAR)],
    (_, day, __, month, year) => createDate(day.text, month.key, year),
    -2,
  ),
  rule(DATE_OR_TIME, [MONTH, YEAR], (month, year) => createDate(undefined, month.key, year), -1),
  rule(DATE_OR_TIME, [NUMERAL, word('am', 'pm', "o'clock")], createClockTime, -2),
  rule(
    DATE_OR_TIME,
    [token(({ text }) => /^\d\d?:\d\d$/.test(text))],
    ({ text }) => createClockTime(text, "o'clock"),
    -1,
  ),
  rule(
    DATE_OR_TIME,
    [word('half past', 'quarter past', 'a quarter past', 'quarter to', 'a quarter to'), NUMERAL],
    (fraction, hour) => createClockTime(hour, fraction.replace(/^a /, '')),
    -2,
  ),
  rule(DATE_OR_TIME, [NUMERAL, word('thirty')], (hour) => createClockTime(hour, 'half past'), -0.5),
  include(SIMPLE_NOUN_PHRASE, DATE_OR_TIME),

  // "Rs. 500"
  rule(
    SIMPLE_NOUN_PHRASE,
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
  rule(
    SIMPLE_NOUN_PHRASE,
    [QUANTITY],
    (quantity) => ({ type: 'noun', category: 'number', head: '', quantity }),
    (quantity) => (/\d/.test(quantity.join()) ? 0.5 : 1.2),
  ),
  // "the 1990s"
  rule(
    SIMPLE_NOUN_PHRASE,
    [optional(word('the')), token(({ text }) => /^\d+s$/.test(text))],
    (_, { text }) => ({
      type: 'noun',
      category: 'common',
      head: 'decade',
      possessor: { type: 'noun', category: 'number', head: text.slice(0, -1) },
    }),
  ),
];
