import type { LexiconEntry, PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { loadWordNet, type WordNet } from '@/server/src/definitions/wordnet';
import { describeEntries, type DescribedEntry } from './describe-entries';

let wordNet: WordNet;

beforeAll(async () => {
  wordNet = await loadWordNet();
});

function createRow(headword: string, partOfSpeech: PartOfSpeech, meaning: string): LexiconEntry {
  return { id: 1, headword, partOfSpeech, meanings: [{ text: meaning }] };
}

function describeFirstRow(...rows: LexiconEntry[]): DescribedEntry {
  return describeEntries(rows, wordNet)[0];
}

test("puts a row's own definition and example first, without repeating the sense", () => {
  const ownSense = {
    definition: 'an institution that keeps and lends money',
    example: 'The bank is open.',
  };
  const { senses } = describeFirstRow({ ...createRow('bank', 'noun', 'બૅન્ક'), ...ownSense });
  expect(senses[0]).toEqual(ownSense);
  expect(senses[1].definition).toContain('sloping land');
  expect(JSON.stringify(senses)).not.toContain('financial institution');
});

test.each([
  ['tiger', 'feline'],
  ['mango', 'juicy'],
  ['bush', 'woody'],
  ['turkey', 'bird'],
  ['china', 'porcelain'],
])('defines the noun %s by its everyday sense', (headword, expected) => {
  expect(describeFirstRow(createRow(headword, 'noun', 'શબ્દ')).senses[0].definition).toContain(
    expected,
  );
});

test('defines a name by its capitalised sense', () => {
  expect(describeFirstRow(createRow('Turkey', 'name', 'તુર્કી')).senses[0].definition).toContain(
    'republic',
  );
});

test('keeps only examples that contain the headword', () => {
  const examples = describeFirstRow(createRow('large', 'adjective', 'મોટું')).senses.flatMap(
    ({ example }) => example ?? [],
  );
  expect(examples).not.toHaveLength(0);
  expect(examples.filter((example) => !example.includes('large'))).toEqual([]);
});

test('offers no vulgar word as a synonym', () => {
  const rows = ['urine', 'pee', 'piss'].map((headword) => createRow(headword, 'noun', 'પેશાબ'));
  expect(describeFirstRow(...rows).synonyms).toEqual(['pee']);
});

test('offers no spelling variant as a synonym', () => {
  const rows = ['colour', 'color'].map((headword) => createRow(headword, 'noun', 'રંગ'));
  expect(describeFirstRow(...rows).synonyms).toEqual([]);
});
