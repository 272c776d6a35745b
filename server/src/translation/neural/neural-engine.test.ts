import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { MEMORIZED_PAIRS, writeMarianModel } from '@/test/support/server/marian-model';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '@/test/support/server/temporary-directory';
import { translateText } from '../translate-text';
import { createNeuralEngine } from './neural-engine';

function createModelDirectory() {
  const modelDirectory = createTemporaryDirectory();
  writeMarianModel(modelDirectory);
  return modelDirectory;
}

afterAll(removeTemporaryDirectories);

describe('with the fixture model', () => {
  let engine;
  beforeAll(async () => (engine = await createNeuralEngine(createModelDirectory(), 1)));
  afterAll(() => engine.close());

  test.each([
    ['en-gu', 0, 1],
    ['gu-en', 1, 0],
  ])('translates a long %s text in order', async (direction, sourceIndex, targetIndex) => {
    const pairs = Array(10).fill(MEMORIZED_PAIRS).flat();
    const translations = await engine.translateSentences(
      pairs.map((pair) => pair[sourceIndex]),
      direction,
    );
    expect(translations.map(({ text }) => text)).toEqual(pairs.map((pair) => pair[targetIndex]));
  });

  test('keeps emoji, paragraphs and links', async () => {
    const text = 'આભાર. 🙏 તમે કેમ છો?\n\nhttps://example.org/a?b=1';
    expect(await translateText(engine, text, 'gu-en')).toEqual({
      text: 'Thank you. 🙏 How are you?\n\nhttps://example.org/a?b=1',
      isApproximate: false,
    });
  });

  test('keeps a number that the model drops', async () => {
    expect(await translateText(engine, 'I need 2.5 water.', 'en-gu')).toEqual({
      text: expect.stringContaining(' 2.5 '),
      isApproximate: true,
    });
  });

  test.each(['a\u0000b', 'a\ud800b', '<b>a', `a${'\ufdfa'.repeat(399)}`])(
    'survives unusual characters %#',
    async (sentence) => {
      expect(await engine.translateSentences([sentence], 'en-gu')).toHaveLength(1);
    },
  );
});

describe.each(['model.guen.intgemm.alphas.bin', 'lex.50.50.engu.s2t.bin', 'vocab.guen.spm'])(
  'start-up names %s',
  (fileName) => {
    const rewriteFile = (convert) => (filePath) =>
      fs.writeFileSync(filePath, convert(fs.readFileSync(filePath)));

    test.each([
      ['missing', fs.rmSync],
      ['empty', rewriteFile(() => '')],
      ['compressed', rewriteFile((bytes) => zlib.gzipSync(bytes))],
      ['truncated', rewriteFile((bytes) => bytes.subarray(0, bytes.length / 2))],
    ])('if it is %s', async (_name, damageFile) => {
      const filePath = path.join(createModelDirectory(), fileName);
      damageFile(filePath);
      await expect(createNeuralEngine(path.dirname(filePath), 1)).rejects.toThrow(filePath);
    });
  },
);
