import { computeChrf } from './chrf';

test('gives the score of sacreBLEU with word order 2', () => {
  const hypotheses = ['The cat sat on the mat.', 'Hi!'];
  const references = ['The cat is on a mat.', 'Hello there!'];

  expect(computeChrf(hypotheses, references)).toBeCloseTo(32.2354, 3);
});

test('gives 0 for an empty hypothesis', () => {
  expect(computeChrf([''], ['The cat'])).toBe(0);
});
