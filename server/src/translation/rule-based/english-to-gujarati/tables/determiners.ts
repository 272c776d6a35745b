import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet, parseTable } from '../../parse-table';

/** A meaning in -ું agrees with its noun. After a slash is the form for a plural noun. */
export const DETERMINER_MEANINGS = parseTable(`
  the, a, an = ; this, these = આ; that, those = તે
  my = મારું; your = તમારું; his, her, its = તેનું; our = અમારું; their = તેમનું; whose = કોનું
  one's = પોતાનું; inclusive our = આપણું; relative whose = જેનું; relative which = જે
  some = થોડું/કેટલુંક; any, no, neither = કોઈ; either = કોઈ પણ; every, each = દરેક
  all, all the, all of the = બધું; all this, all these = આ બધું; both, both the = બંને
  another = બીજું; one more = વધુ એક; such, such a, such an = આવું; several = ઘણું; various = વિવિધ
  many, much, a lot of, lots of, plenty of, a great deal of = ઘણું; a number of = અનેક
  so many, so much = આટલું બધું; too many, too much = બહુ વધારે; more, no more = વધુ
  some more, a little more, a few more = થોડું વધારે; any more = વધુ
  most, most of the = મોટા ભાગનું; few, little = બહુ ઓછું; less, fewer = ઓછું; enough = પૂરતું
  a few, a little, a bit of, a couple of = થોડું; half, half a, half an, half the = અડધું
  which, what = કયું; how many, how much = કેટલું; whatever, whichever = જે પણ
  what kind of, what type of, what sort of = કયા પ્રકારનું; what a, what an = કેટલું
  hundreds of = સેંકડો; thousands of = હજારો; millions of = લાખો; dozens of = ડઝનબંધ
  very few, very little = બહુ ઓછું; a bit too much = થોડું વધારે; this very = આ જ; that very = તે જ
`);

export const POSSESSIVE_DETERMINERS = parseWordSet("my your his her its our their one's");

export const SINGULAR_DETERMINERS = parsePhraseSet(
  'a, an, this, that, each, every, another, such a, such an, much, a little, little',
);
export const PLURAL_DETERMINERS = parsePhraseSet(
  'these, those, many, several, few, a few, both, how many, a number of',
);

/** After these, a Gujarati noun takes no plural suffix. */
export const COUNTING_DETERMINERS = parsePhraseSet('how many, a few, both, a couple of');

/** Words that limit a noun phrase. `_` stands for the phrase with its postposition. */
export const LIMITERS = parseTable(`
  only, just = ફક્ત _; even, also, too = _ પણ
  about, around, approximately, roughly, nearly, almost = લગભગ _
  at least = ઓછામાં ઓછા _; at most = વધુમાં વધુ _; exactly = બરાબર _; especially = ખાસ કરીને _
`);

/** Words that bound a quantity. `_` stands for the numerals. */
export const QUANTITY_BOUNDS = parseTable(`
  more than, over = _થી વધુ; less than, fewer than, under = _થી ઓછા; up to = વધુમાં વધુ _
`);
