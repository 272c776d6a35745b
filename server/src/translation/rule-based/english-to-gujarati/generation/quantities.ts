import type { NounPhrase } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { DETERMINER_MEANINGS, QUANTITY_BOUNDS } from '../tables/determiners';
import { parseTable } from '../../parse-table';
import { joinWords } from './context';

const QUANTITY_WORDS = parseTable(
  'more = વધુ; or = કે; to = થી; and a half = સાડા; million = મિલિયન; billion = અબજ; dozen = ડઝન',
);
const CLOCK_FRACTIONS = parseTable('half past = સાડા; quarter past = સવા; quarter to = પોણા');
/** Fractions that have a word of their own. */
const FUSED_FRACTIONS = parseTable('સાડા એક = દોઢ; સાડા બે = અઢી');
const ORDINAL_ENDINGS = parseTable('1 = લું; 2, 3 = જું; 4 = થું; 6 = ઠ્ઠું');

function fuseNumerals(text: string): string {
  return FUSED_FRACTIONS.get(text) ?? text.replace('બે સો', 'બસો').replace(/ સો(?= |$)/, 'સો');
}

export function translateNumeral(numeral: string): string {
  return (
    QUANTITY_WORDS.get(numeral) ??
    (numeral.endsWith(' of') ? DETERMINER_MEANINGS.get(numeral) : undefined) ??
    findEntry(numeral, 'numeral')?.meanings[0]?.text ??
    numeral
  );
}

export function generateQuantity(quantity: string[]): string {
  const [first = '', ...rest] = quantity;
  const bound = QUANTITY_BOUNDS.get(first);
  if (bound !== undefined) return bound.replace('_', generateQuantity(rest));
  return fuseNumerals(quantity.map(translateNumeral).join(' '));
}

/** Returns the variable adjective for an ordinal in digits: 21st → 21મું. */
export function translateOrdinal(ordinal: string): string {
  const digits = ordinal.slice(0, -2);
  return digits + (ORDINAL_ENDINGS.get(digits) ?? 'મું');
}

function getDayPart(hour: number, meridiem: string): string | undefined {
  if (meridiem === 'am') return hour % 12 < 4 ? 'રાત્રે' : 'સવારે';
  if (meridiem !== 'pm') return undefined;
  return hour % 12 < 4 ? 'બપોરે' : hour % 12 < 8 ? 'સાંજે' : 'રાત્રે';
}

const HOUR_WORDS = 'twelve one two three four five six seven eight nine ten eleven'.split(' ');

/** Returns a time without its last word, વાગ્યા: "5 pm" → સાંજે 5. */
export function generateClockTime({ head, quantity = [] }: NounPhrase): string {
  const [hour = ''] = quantity;
  const hourValue = /^\d/.test(hour) ? parseInt(hour, 10) : HOUR_WORDS.indexOf(hour);
  const time = fuseNumerals(joinWords(CLOCK_FRACTIONS.get(head), translateNumeral(hour)));
  return joinWords(getDayPart(hourValue, head), time);
}
