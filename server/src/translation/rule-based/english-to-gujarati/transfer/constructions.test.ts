import { translateEnglishSentence } from '../translate-english-sentence';
import { CONSTRUCTIONS } from './transfer-clause';
import { UNCERTAIN_CLAUSES } from './uncertain-clauses';
import { VERB_CONSTRUCTIONS } from './verb-constructions';

const EXAMPLES = [...CONSTRUCTIONS, ...VERB_CONSTRUCTIONS].map(({ example }) =>
  example.split(' → '),
);

test.each(EXAMPLES)('translates the example "%s"', (english, expected) => {
  const fullStop = english.endsWith('?') ? '' : '.';
  expect(translateEnglishSentence(english + fullStop).text).toBe(expected + fullStop);
});

test.each(UNCERTAIN_CLAUSES)('flags the example "$example"', ({ example }) => {
  expect(translateEnglishSentence(example).isApproximate).toBe(true);
});
