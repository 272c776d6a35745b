import {
  createInput,
  defineExtension,
  defineRule,
  extend,
  findCheapestCover,
  sequence,
  type Parser,
} from './combinators';

const ANY_TOKEN: Parser<string, string> = ({ tokens }, start) =>
  tokens.slice(start, start + 1).map((value) => ({ value, end: start + 1, cost: 1 }));

const CONCATENATION = extend(ANY_TOKEN, [
  defineExtension(
    ANY_TOKEN,
    (text: string, next) => text + next,
    () => 0,
  ),
]);

test('keeps the cheapest of the parses that end at one index', () => {
  const rule = defineRule<string, string>(() => [
    sequence([ANY_TOKEN], () => 'costly', 2),
    sequence([ANY_TOKEN], () => 'cheap', 1),
  ]);

  expect(rule(createInput(['a'], 100), 0)).toEqual([{ value: 'cheap', end: 1, cost: 2 }]);
});

test('extends a parse by any number of phrases', () => {
  const parses = CONCATENATION(createInput(['a', 'b', 'c'], 100), 0);

  expect(parses.map(({ value }) => value)).toEqual(['a', 'ab', 'abc']);
});

test('covers the input with single tokens after the step limit', () => {
  const cover = findCheapestCover(createInput(['a', 'b', 'c'], 0), CONCATENATION);

  expect(cover.map(({ value }) => value)).toEqual(['a', 'b', 'c']);
});
