import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Direction } from '@/common/api/contract';
import { getTargetLanguage } from '@/common/api/direction';
import { findMissingNumbers } from '@/common/text/digits';
import type { Translation } from '@/src/lib/data/history';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { LANGUAGE_NAMES } from '@/src/lib/i18n';
import { usePalette } from '@/src/lib/theme/theme-context';
import { AppText } from '../app-text';
import { Banner } from '../banner';
import { TappableText } from '../dictionary/tappable-text';
import { RomanizedText } from '../romanized-text';
import { Skeleton } from '../skeleton';
import { ResultActions } from './result-actions';
import { RoughLabel } from './rough-label';

/** The end of a longer result is off screen, so its warning and actions go above it. */
const MAX_SHORT_RESULT_LENGTH = 200;

interface ResultFrameProps extends PropsWithChildren {
  direction: Direction;
  badge?: ReactNode;
}

function ResultFrame({ direction, badge, children }: ResultFrameProps): ReactElement {
  return (
    <View className="gap-1 rounded-xl bg-accent-soft p-4 pt-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label" color="accent">
          {LANGUAGE_NAMES[getTargetLanguage(direction)]}
        </AppText>
        {badge}
      </View>
      {children}
    </View>
  );
}

export function ResultSkeleton({ direction }: { direction: Direction }): ReactElement {
  const { t } = useTranslation();
  return (
    <ResultFrame direction={direction}>
      <Skeleton label={t('translate.translating')} />
      <View className="h-9" />
    </ResultFrame>
  );
}

interface ResultCardProps {
  translation: Translation;
  /** The input has changed since: the result is dimmed and its actions are disabled. */
  isStale?: boolean;
  isUpdating?: boolean;
  /** The app reads the result aloud, so a screen reader must not announce it too. */
  isAutoSpoken?: boolean;
  /** Replaces the "Rough translation" label. */
  badge?: ReactNode;
  /** Called before Speak, Copy, Share and Save to note. */
  onAction?(): void;
}

/** A translation with its warnings and actions, as Translate, Voice and Scan show it. */
export function ResultCard({
  translation,
  isStale = false,
  isUpdating = false,
  isAutoSpoken = false,
  badge = translation.isApproximate && <RoughLabel />,
  onAction,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { sourceText, resultText, direction } = translation;
  const missingNumbers = useMemo(
    () => findMissingNumbers(sourceText, resultText),
    [sourceText, resultText],
  );
  useAnnouncement(isStale || isAutoSpoken ? undefined : resultText);
  const opacity = isStale ? 0.45 : 1;
  const spinner = (
    <ActivityIndicator aria-label={t('translate.translating')} color={palette.accent} />
  );
  const isLong = resultText.length > MAX_SHORT_RESULT_LENGTH;
  const warning = missingNumbers.length > 0 && (
    <Banner
      icon="alert-outline"
      message={t('translate.missingNumbers', { numbers: missingNumbers.join(', ') })}
    />
  );
  const actions = (
    <ResultActions translation={translation} disabled={isStale} onAction={onAction} />
  );

  return (
    <ResultFrame direction={direction} badge={isUpdating ? spinner : badge}>
      {isLong && <View className="mb-2">{actions}</View>}
      {isLong && warning}
      <View testID="result" style={{ opacity }}>
        <TappableText text={resultText} disabled={isStale} />
      </View>
      {direction === 'en-gu' && <RomanizedText text={resultText} style={{ opacity }} />}
      {!isLong && warning}
      {!isLong && actions}
    </ResultFrame>
  );
}
