import { getEntries } from '@/src/lib/dictionary';
import { getExtraSenses } from './get-extra-senses';

async function listDefinitions(word: string): Promise<string[]> {
  return (await getExtraSenses(word)).map(({ definition }) => definition);
}

test.each(['happy', 'run', 'Bank'])(
  'returns senses of %s that the app does not bundle',
  async (word) => {
    const bundledDefinitions = getEntries(word).flatMap(({ definitions }) => definitions);
    const definitions = await listDefinitions(word);
    expect(definitions).not.toHaveLength(0);
    expect(definitions.filter((definition) => bundledDefinitions.includes(definition))).toEqual([]);
  },
);

test('defines a word outside the bundle', async () => {
  expect(await getExtraSenses('zymurgy')).toEqual([
    { partOfSpeech: 'noun', definition: expect.stringContaining('fermentation'), examples: [] },
  ]);
});

test('defines an inflected form by its base', async () => {
  expect(await listDefinitions('Zymurgies,')).toEqual(await listDefinitions('zymurgy'));
});

test('leaves out people named like a common noun', async () => {
  const definitions = await listDefinitions('bush');
  expect(definitions).not.toHaveLength(0);
  expect(definitions.join()).not.toContain('President');
});

test.each(['', '?!', '🙏', '%', '__proto__', 'પાણી', 'zzzzzz', 'a'.repeat(5000)])(
  'returns no senses for bad input %#',
  async (word) => {
    expect(await getExtraSenses(word)).toEqual([]);
  },
);
