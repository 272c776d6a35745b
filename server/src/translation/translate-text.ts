import type { Direction } from '@/common/api/contract';
import { findMissingNumbers } from '@/common/text/digits';
import { LINK_PATTERN, NUMBER_PATTERN } from './segmentation/patterns';
import { protectLinks, restoreLinks } from './segmentation/protect-links';
import { type Segment, segmentText, splitAtPattern } from './segmentation/segment-text';
import type { Translation, TranslationEngine } from './translation-engine';

const SOURCE_LETTER_PATTERNS: Record<Direction, RegExp> = { 'en-gu': /[a-z]/i, 'gu-en': /[અ-હ]/ };
const LITERAL_PATTERN = new RegExp(`(${LINK_PATTERN.source}|${NUMBER_PATTERN.source})`, 'giu');

/**
 * Translates `text` sentence by sentence. Line breaks, emoji, links and numbers always survive: a
 * sentence from which the engine loses one is translated again as the fragments around them.
 */
export async function translateText(
  engine: TranslationEngine,
  text: string,
  direction: Direction,
): Promise<Translation> {
  const segments = segmentText(text);
  const translations = await translateSegments(engine, segments, direction);

  const fragmentGroups = segments.map((segment, index) =>
    hasAllLiterals(segment.text, translations[index]?.text ?? '')
      ? []
      : splitAtPattern(segment.text, LITERAL_PATTERN),
  );
  const fragmentTranslations = await translateSegments(engine, fragmentGroups.flat(), direction);
  const results = translations.map((translation, index) => {
    const fragments = fragmentTranslations.splice(0, fragmentGroups[index]?.length ?? 0);
    return fragments.length > 0 ? { text: joinText(fragments), isApproximate: true } : translation;
  });

  const hasOnlyUntranslatableWords =
    /\p{L}/u.test(text.replace(LINK_PATTERN, '')) &&
    !segments.some((segment) => isTranslatable(segment, direction));
  return {
    text: joinText(results),
    isApproximate: hasOnlyUntranslatableWords || results.some((result) => result.isApproximate),
  };
}

function joinText(translations: Translation[]): string {
  return translations.map(({ text }) => text).join('');
}

function isTranslatable({ kind, text }: Segment, direction: Direction): boolean {
  return (
    kind === 'sentence' && SOURCE_LETTER_PATTERNS[direction].test(text.replace(LINK_PATTERN, ''))
  );
}

function hasAllLiterals(source: string, translation: string): boolean {
  if (source === translation) return true;
  const links = source.match(LINK_PATTERN) ?? [];
  const numbers = source.match(NUMBER_PATTERN) ?? [];
  return (
    links.every((link) => translation.includes(link)) &&
    findMissingNumbers(numbers.join(' '), translation).length === 0
  );
}

/** Returns one translation for each segment. A sentence with a blank translation is copied. */
async function translateSegments(
  engine: TranslationEngine,
  segments: Segment[],
  direction: Direction,
): Promise<Translation[]> {
  const sentences = segments.map((segment) =>
    isTranslatable(segment, direction) ? protectLinks(segment.text) : null,
  );
  const inputs = [...new Set(sentences.flatMap((sentence) => sentence?.text ?? []))];
  const outputs = inputs.length > 0 ? await engine.translateSentences(inputs, direction) : [];
  const outputsByInput = new Map(inputs.map((input, index) => [input, outputs[index]]));

  return segments.map(({ text }, index) => {
    const sentence = sentences[index];
    if (!sentence) return { text, isApproximate: false };
    const output = outputsByInput.get(sentence.text);
    if (!output?.text.trim()) return { text, isApproximate: true };
    return { ...output, text: restoreLinks(output.text.trim(), sentence) };
  });
}
