/** Puts recognized lines into reading order, with rows, paragraphs and columns. */
import { getBaselineY, getCenterX, type TextLine } from './detection/text-line';
import { getMedian, getRatio } from './statistics';

export interface RecognizedLine extends TextLine {
  text: string;
}

type Row = RecognizedLine[];

/** A column of prose is at least this wide, in text heights. Narrower ones are table cells. */
const MIN_COLUMN_WIDTH = 18;
const MIN_COLUMN_ROW_COUNT = 3;
/** A row spacing this many times the usual spacing starts a paragraph. */
const PARAGRAPH_SPACING_RATIO = 1.45;
/** A row spacing of this many text heights always starts a paragraph. */
const MAX_ROW_SPACING = 4.6;

/** Returns how far `second` lies below `first`, measured along the slope of the wider line. */
function getVerticalDistance(first: TextLine, second: TextLine): number {
  if (second.right - second.left > first.right - first.left) {
    return -getVerticalDistance(second, first);
  }
  return second.baselineY - getBaselineY(first, getCenterX(second));
}

function groupRows(lines: RecognizedLine[]): Row[] {
  const rows: Row[] = [];
  for (const line of [...lines].sort((first, second) => first.left - second.left)) {
    const getOffset = (row: Row): number => {
      const last = row.at(-1)!;
      const height = Math.max(last.height, line.height);
      return line.left < last.right - height
        ? Infinity
        : Math.abs(getVerticalDistance(last, line)) / height;
    };
    const nearestRow = rows
      .filter((row) => getOffset(row) < 0.9)
      .sort((first, second) => getOffset(first) - getOffset(second))[0];
    if (nearestRow) nearestRow.push(line);
    else rows.push([line]);
  }
  return rows.sort((first, second) => -getVerticalDistance(first[0]!, second[0]!));
}

function isColumnLine({ left, right, height }: TextLine): boolean {
  return right - left >= height * MIN_COLUMN_WIDTH;
}

/** Returns the x coordinate of the first gap between two lines of prose in `row`, if any. */
function findGutter(row: Row): number | undefined {
  const index = row.findIndex(
    (line, position) => position > 0 && isColumnLine(line) && isColumnLine(row[position - 1]!),
  );
  return index < 0 ? undefined : (row[index - 1]!.right + row[index]!.left) / 2;
}

/** Splits `rows` into blocks in reading order: text above the columns, each column, text below. */
function splitColumns(rows: Row[]): Row[][] {
  const gutters = rows.flatMap((row) => findGutter(row) ?? []);
  if (gutters.length < MIN_COLUMN_ROW_COUNT) return [rows];
  const gutterX = getMedian(gutters);
  const spansGutter = (row: Row): boolean =>
    row.some(
      ({ left, right, height }) => left < gutterX - height * 3 && right > gutterX + height * 3,
    );
  const anchorIndex = rows.findIndex((row) => findGutter(row) === gutterX);
  const startIndex =
    rows.findLastIndex((row, index) => index < anchorIndex && spansGutter(row)) + 1;
  const spanIndex = rows.findIndex((row, index) => index > anchorIndex && spansGutter(row));
  const endIndex = spanIndex < 0 ? rows.length : spanIndex;
  const lines = rows.slice(startIndex, endIndex).flat();
  return [
    rows.slice(0, startIndex),
    groupRows(lines.filter((line) => getCenterX(line) < gutterX)),
    groupRows(lines.filter((line) => getCenterX(line) >= gutterX)),
    rows.slice(endIndex),
  ].flatMap((block) => (block.length > 0 ? splitColumns(block) : []));
}

function joinRows(rows: Row[]): string {
  const spacings = rows
    .slice(1)
    .map((row, index) => getVerticalDistance(rows[index]![0]!, row[0]!));
  const usualSpacing = -getMedian(spacings.map((spacing) => -spacing));
  return rows
    .map((row, index) => {
      const text = row.map((line) => line.text).join(' ');
      if (index === 0) return text;
      const spacing = spacings[index - 1]!;
      const heights = [rows[index - 1]![0]!.height, row[0]!.height] as const;
      const startsParagraph =
        spacing > usualSpacing * PARAGRAPH_SPACING_RATIO ||
        spacing > Math.max(...heights) * MAX_ROW_SPACING ||
        getRatio(...heights) > 1.8;
      return `${startsParagraph ? '\n\n' : '\n'}${text}`;
    })
    .join('');
}

/** Returns the text with one line per row on the page, and a blank line between paragraphs. */
export function arrangeLines(lines: RecognizedLine[]): string {
  return splitColumns(groupRows(lines)).map(joinRows).join('\n\n');
}
