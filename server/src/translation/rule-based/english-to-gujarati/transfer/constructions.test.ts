import { translateEnglishSentence } from '../translate-english-sentence';
import { CONSTRUCTIONS } from './transfer-clause';
import { VERB_CONSTRUCTIONS } from './verb-constructions';

const EXAMPLES = [...CONSTRUCTIONS, ...VERB_CONSTRUCTIONS].map(({ example }) =>
  example.split(' → '),
);

test.each(EXAMPLES)('translates the example "%s"', (english, expected) => {
  const fullStop = english.endsWith('?') ? '' : '.';
  expect(translateEnglishSentence(english + fullStop).text).toBe(expected + fullStop);
});
