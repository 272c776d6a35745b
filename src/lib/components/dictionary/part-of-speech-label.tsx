import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { ContentText } from '../app-text';

export function PartOfSpeechLabel({ pos }: { pos: PartOfSpeech }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    // Gujarati script has no italics.
    <ContentText scale={0.78} color="muted" isItalic={i18n.language === 'en'}>
      {t(`dictionary.partsOfSpeech.${pos}`)}
    </ContentText>
  );
}
