import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSourceLanguage } from '@/common/api/direction';
import { listWordMeanings } from '@/src/lib/dictionary/word-meanings';
import type { TranslateSession } from '@/src/lib/hooks/use-translate-session';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { AppText, ContentText } from '../app-text';
import { RowGroup } from '../card';
import { Icon } from '../icon';
import { openWord } from '../navigation';
import { SectionHeader } from '../section-header';
import { Touchable } from '../touchable';
import { RequestErrorCard } from './request-error-card';
import { ResultCard } from './result-card';

function OfflineBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-surface px-3 py-0.5">
      <Icon name="book-open-variant" size={16} color="text" />
      <AppText variant="caption">{t('translate.offlineResult')}</AppText>
    </View>
  );
}

function WordMeaningList({ session }: { session: TranslateSession }): ReactElement | null {
  const { t } = useTranslation();
  const { input, direction } = session;
  const rows = useMemo(
    () => listWordMeanings(input, getSourceLanguage(direction)),
    [input, direction],
  );
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('translate.wordMeanings')} />
      <RowGroup>
        {rows.map(({ word, meanings }) => (
          <Touchable
            key={word}
            onPress={() => openWord(word)}
            className="min-h-12 flex-row flex-wrap items-center gap-x-3 px-4 py-2.5"
          >
            <ContentText scale={0.9} weight="semibold">
              {word}
            </ContentText>
            <ContentText scale={0.9} color="muted" className="shrink">
              {meanings.join(', ')}
            </ContentText>
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}

interface DictionaryFallbackProps {
  session: TranslateSession;
  errorKind: ApiErrorKind;
}

/** What the bundled dictionary can still offer when a request gave no result. */
export function DictionaryFallback({ session, errorKind }: DictionaryFallbackProps): ReactElement {
  const { input, direction, dictionaryMeanings } = session;
  const isOffline = errorKind === 'offline';
  const errorCard = (
    <RequestErrorCard errorKind={errorKind} onRetry={() => session.translate('retry')} />
  );

  if (dictionaryMeanings.length === 0) {
    return (
      <>
        {errorCard}
        <WordMeaningList session={session} />
      </>
    );
  }
  const translation = {
    sourceText: input.trim(),
    resultText: dictionaryMeanings.join(', '),
    direction,
  };
  return (
    <>
      <ResultCard translation={translation} badge={<OfflineBadge />} />
      {!isOffline && errorCard}
    </>
  );
}
