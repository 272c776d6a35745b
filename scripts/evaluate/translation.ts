/**
 * `npm run evaluate -- translation <path> [--direction en-gu|gu-en] [--rows 1-500] [--print]`
 * scores the rule-based engine on a TSV file with the columns `english` and `gujarati`.
 */
import { parseArgs } from 'node:util';
import type { Direction } from '@/common/api/contract';
import { glossWords } from '@/server/src/translation/rule-based/gloss-words';
import { IN_PROCESS_ENGINE } from '@/server/src/translation/rule-based/in-process-engine';
import { translateText } from '@/server/src/translation/translate-text';
import type { Translation } from '@/server/src/translation/translation-engine';
import { readTsv, type TsvRow } from '../support/tsv';
import { computeChrf } from './translation/chrf';

const COLUMNS: Record<Direction, [source: string, reference: string]> = {
  'en-gu': ['english', 'gujarati'],
  'gu-en': ['gujarati', 'english'],
};

function selectDirections(option: string | undefined): Direction[] {
  if (option === undefined) return ['en-gu', 'gu-en'];
  if (option === 'en-gu' || option === 'gu-en') return [option];
  throw new RangeError(`--direction must be en-gu or gu-en, received ${option}`);
}

function selectRows(rows: TsvRow[], option: string | undefined): TsvRow[] {
  if (option === undefined) return rows;
  const [, first, last] = /^([1-9]\d*)-(\d+)$/.exec(option) ?? [];
  if (!first) throw new RangeError(`--rows must be a range such as 1-500, received ${option}`);
  return rows.slice(Number(first) - 1, Number(last));
}

async function evaluateDirection(
  rows: TsvRow[],
  direction: Direction,
  printsOutputs: boolean,
): Promise<void> {
  const [sources = [], references = []] = COLUMNS[direction].map((column) =>
    rows.map((row) => row[column] ?? ''),
  );
  const translations: Translation[] = [];
  for (const [index, source] of sources.entries()) {
    const translation = await translateText(IN_PROCESS_ENGINE, source, direction);
    translations.push(translation);
    if (!printsOutputs) continue;
    const reference = references[index] ?? '';
    const score = computeChrf([translation.text], [reference]).toFixed(0);
    const flag = translation.isApproximate ? '~' : '=';
    console.log([score, flag, source, translation.text, reference].join('\t'));
  }
  const score = computeChrf(
    translations.map(({ text }) => text),
    references,
  );
  const baseline = computeChrf(
    sources.map((source) => glossWords(source, direction)),
    references,
  );
  const approximateCount = translations.filter(({ isApproximate }) => isApproximate).length;
  console.log(
    `${direction}: chrF++ ${score.toFixed(1)}, word-by-word gloss ${baseline.toFixed(1)}, ` +
      `flagged approximate ${((100 * approximateCount) / rows.length).toFixed(1)}% (${rows.length} pairs)`,
  );
}

export default async function evaluateTranslation(dataPath: string, args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      direction: { type: 'string' },
      rows: { type: 'string' },
      print: { type: 'boolean' },
    },
  });
  const rows = selectRows(readTsv(dataPath), values.rows);
  if (!rows.some((row) => row.english && row.gujarati)) {
    throw new RangeError(`Expected rows with the columns english and gujarati in ${dataPath}`);
  }
  for (const direction of selectDirections(values.direction)) {
    await evaluateDirection(rows, direction, values.print ?? false);
  }
}
