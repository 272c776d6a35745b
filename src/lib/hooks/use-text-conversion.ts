import { useEffect, useState } from 'react';
import { splitTokens } from '@/src/lib/transliteration/tokens';
import {
  convertTokens,
  hasUnconvertedWords,
  joinTokens,
  WORDS_PER_BATCH,
} from '@/src/lib/transliteration/transliterate-text';

/** Converts `romanizedText` in batches between frames. Returns null until the first result. */
export function useTextConversion(romanizedText: string): string | null {
  const [conversion, setConversion] = useState<string | null>(null);

  useEffect(() => {
    let tokens = splitTokens(romanizedText);
    let timer = setTimeout(convertNextBatch);
    function convertNextBatch(): void {
      tokens = convertTokens(tokens, WORDS_PER_BATCH);
      if (hasUnconvertedWords(tokens)) timer = setTimeout(convertNextBatch);
      else setConversion(joinTokens(tokens));
    }
    return () => clearTimeout(timer);
  }, [romanizedText]);

  return conversion;
}
