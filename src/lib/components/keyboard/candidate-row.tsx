import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Token } from '@/src/lib/transliteration/tokens';
import { ContentText } from '../app-text';
import { Touchable } from '../touchable';

interface CandidateKeyProps {
  text: string;
  label?: string;
  isSelected: boolean;
  onChoose(text: string): void;
}

function CandidateKey({
  text,
  label = text,
  isSelected,
  onChoose,
}: CandidateKeyProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => onChoose(text)}
      className={`min-h-12 min-w-12 grow items-center justify-center rounded-2xl px-3 ${isSelected ? 'bg-accent' : 'bg-background'}`}
    >
      <ContentText scale={1.05} color={isSelected ? 'on-accent' : 'text'}>
        {text}
      </ContentText>
    </Touchable>
  );
}

interface CandidateRowProps {
  candidates: string[];
  pendingToken: Token;
  onChoose(text: string): void;
}

/** The spellings of the pending word, then the word as typed. Space commits the highlighted one. */
export function CandidateRow({
  candidates,
  pendingToken,
  onChoose,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const { source, output } = pendingToken;
  return (
    // The key scrolls the row back to its best candidate when the word changes.
    <ScrollView
      key={source}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow gap-2 px-3"
    >
      {candidates.map((text) => (
        <CandidateKey key={text} text={text} isSelected={text === output} onChoose={onChoose} />
      ))}
      <CandidateKey
        text={source}
        label={t('keyboard.keepLatin', { word: source })}
        isSelected={source === output}
        onChoose={onChoose}
      />
    </ScrollView>
  );
}
