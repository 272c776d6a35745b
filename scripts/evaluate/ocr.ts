/**
 * `npm run evaluate -- ocr <directory> [--verbose]` scores each image against the .txt file of the
 * same name, beside stock tesseract.js. Images are grouped by the first two words of their names.
 */
import fs from 'node:fs';
import path from 'node:path';
import { createTesseract } from '@/server/src/ocr/create-tesseract';
import { createOcrEngine } from '@/server/src/ocr/ocr-engine';
import { getPercentile } from '../support/timing';
import { getCharacterErrorRate } from './ocr/character-error-rate';

interface Sample {
  name: string;
  image: Buffer;
  reference: string;
}

interface Result extends Sample {
  text: string;
  duration: number;
}

function readSamples(directory: string): Sample[] {
  const names = fs.readdirSync(directory).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  if (names.length === 0) throw new RangeError(`${directory} has no JPEG, PNG or WebP image`);
  return names.map((name) => ({
    name,
    image: fs.readFileSync(path.join(directory, name)),
    reference: fs.readFileSync(path.join(directory, `${path.parse(name).name}.txt`), 'utf8').trim(),
  }));
}

async function runSample(
  sample: Sample,
  read: (image: Buffer) => Promise<string>,
): Promise<Result> {
  const startTime = performance.now();
  const text = (await read(sample.image)).trim();
  return { ...sample, text, duration: performance.now() - startTime };
}

function getMedianDuration(results: Result[]): number {
  return getPercentile(
    results.map(({ duration }) => duration),
    50,
  );
}

function summarizeResults(results: Result[]): Record<string, string> {
  const ratesByGroup = new Map<string, number[]>();
  for (const { name, reference, text } of results.filter((result) => result.reference !== '')) {
    const words = name.split('-').slice(0, -1);
    for (const group of new Set([words[0] ?? 'all', words.slice(0, 2).join('-') || 'all'])) {
      const rate = getCharacterErrorRate(reference, text);
      ratesByGroup.set(group, [...(ratesByGroup.get(group) ?? []), rate]);
    }
  }
  const summary: Record<string, string> = {};
  for (const [group, rates] of ratesByGroup) {
    const meanRate = rates.reduce((sum, rate) => sum + rate, 0) / rates.length;
    summary[`error rate, ${group} (${rates.length})`] = `${(meanRate * 100).toFixed(1)}%`;
  }
  const blankResults = results.filter(({ reference }) => reference === '');
  const emptyCount = blankResults.filter(({ text }) => text === '').length;
  summary['empty on no text'] = `${emptyCount} of ${blankResults.length}`;
  summary['median time'] = `${getMedianDuration(results).toFixed(0)} ms`;
  return summary;
}

export default async function evaluateOcr(directory: string, options: string[]): Promise<void> {
  const samples = readSamples(directory);
  const [engine, tesseract] = await Promise.all([createOcrEngine(1), createTesseract()]);
  await tesseract.setParameters({ debug_file: '/dev/null' });
  const serverResults: Result[] = [];
  const stockResults: Result[] = [];
  for (const sample of samples) {
    const result = await runSample(sample, (image) => engine.extractText(image));
    serverResults.push(result);
    stockResults.push(
      await runSample(sample, async (image) => (await tesseract.recognize(image)).data.text),
    );
    if (options.includes('--verbose')) {
      const rate = getCharacterErrorRate(sample.reference, result.text);
      console.log(sample.name, rate.toFixed(3), JSON.stringify(result.text));
    }
  }
  await Promise.all([engine.close(), tesseract.terminate()]);

  const stockSummary = summarizeResults(stockResults);
  const rows = Object.entries(summarizeResults(serverResults)).map(([label, value]) => [
    label,
    { server: value, 'stock tesseract.js': stockSummary[label] },
  ]);
  console.table(Object.fromEntries(rows));
  const ratio = getMedianDuration(serverResults) / getMedianDuration(stockResults);
  console.log(`Median time is ${ratio.toFixed(2)} times that of stock tesseract.js`);
}
