const GUJARATI_DIGITS = '૦૧૨૩૪૫૬૭૮૯';

export function convertToAsciiDigits(text: string): string {
  return text.replace(/[૦-૯]/g, (digit) => String(GUJARATI_DIGITS.indexOf(digit)));
}

function extractNumbers(text: string): string[] {
  return convertToAsciiDigits(text).match(/\d+(?:[.,]\d+)*/g) ?? [];
}

/** Returns the numbers of `sourceText` that `resultText` lacks, ignoring digit script and grouping. */
export function findMissingNumbers(sourceText: string, resultText: string): string[] {
  const removeGrouping = (number: string): string => number.replaceAll(',', '');
  const resultNumbers = new Set(extractNumbers(resultText).map(removeGrouping));
  return [...new Set(extractNumbers(sourceText))].filter(
    (number) => !resultNumbers.has(removeGrouping(number)),
  );
}
