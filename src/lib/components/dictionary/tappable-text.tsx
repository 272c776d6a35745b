import { useMemo, useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { WORD_PATTERN } from '@/src/lib/dictionary/word-meanings';
import { usePalette } from '@/src/lib/theme/theme-context';
import { ContentText } from '../app-text';
import { WordSheet } from './word-sheet';

interface TappableTextProps {
  text: string;
  disabled: boolean;
}

/** A result in which a tap on any word shows its dictionary entry. */
export function TappableText({ text, disabled }: TappableTextProps): ReactElement {
  const palette = usePalette();
  const [selection, setSelection] = useState<{ index: number; word: string } | null>(null);
  const selectedIndex = selection?.index;

  // A long result has a thousand words, which must not render again on every keystroke.
  const parts = useMemo(() => {
    if (disabled) return text;
    const selectedStyle = { backgroundColor: palette.accent, color: palette['on-accent'] };
    return text.split(WORD_PATTERN).map((word, index) =>
      index % 2 === 0 ? (
        word
      ) : (
        <Text
          key={index}
          // The default role is link, which makes each word a stop for a screen reader.
          accessibilityRole="none"
          style={index === selectedIndex ? selectedStyle : undefined}
          onPress={() => setSelection({ index, word })}
        >
          {word}
        </Text>
      ),
    );
  }, [text, disabled, selectedIndex, palette]);

  return (
    <>
      <ContentText scale={1.25} weight="medium">
        {parts}
      </ContentText>
      {selection && <WordSheet word={selection.word} onClose={() => setSelection(null)} />}
    </>
  );
}
