import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from './parse-table';

/** `noun/condition` applies with that modifier or determiner, or a `label`, `quantity` or `plural`. */
export const NOUN_SENSES = parseTable(`
  time/quantity, time/how many, time/many, time/first, time/second, time/last, time/several, time/a few = વાર:f
  while = વાર:f; person/plural, people = લોકો:mp; person/quantity = વ્યક્તિ:f; man/plural = પુરુષ:m
  class/label, grade/label, standard/label, standard/ordinal = ધોરણ:n; number/label, number/phone = નંબર:m
  left = ડાબી બાજુ:f; right/the, right/your = જમણી બાજુ:f; way/this, way/same, way/that = રીત:f
  glass/quantity, glass/a = ગ્લાસ:m; cold/a = શરદી:f; foot/quantity = ફૂટ:m; second/quantity = સેકન્ડ:f
  percent = ટકા:mp; degree/quantity = ડિગ્રી:f; piece/quantity = નંગ:n; point/quantity = પોઇન્ટ:m
`);

/** Nouns that precede what they measure, without a genitive: એક કપ ચા. */
export const MEASURE_NOUNS = parseWordSet(`
  cup glass bottle kilo kilogram kg gram g litre liter ml mg plate bowl spoon spoonful teaspoon tablespoon
  packet box bag dozen metre meter pair slice drop ton tonne percent bucket`);

/** Nouns whose first sense in WordNet is not the everyday one. An empty class is a thing. */
export const NOUN_CLASS_CORRECTIONS = parseTable(`
  people, police, family, staff, parent, baby, driver, guest, someone, boss, customer, passenger, guide = person
  time, hour, minute, while, weekend = time; water, milk, tea, mango, rice, fruit, egg, fish, onion, potato = food
  table, bank, school, class, head, side, queue, line, place, bottom, top, front, back = `);
