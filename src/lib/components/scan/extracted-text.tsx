import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSourceLanguage, getTargetLanguage } from '@/common/api/direction';
import type { SourceText } from '@/src/lib/hooks/use-recognized-text';
import { LANGUAGE_NAMES } from '@/src/lib/i18n';
import { AppText, ContentText } from '../app-text';
import { IconButton } from '../icon-button';
import { Touchable } from '../touchable';

/** Text beyond either limit starts collapsed, so that its translation is in view. */
const COLLAPSED_LINE_COUNT = 3;
const MAX_EXPANDED_LENGTH = 140;

interface ExtractedTextProps {
  source: SourceText;
  isDirectionDetected: boolean;
  onSwitchDirection(): void;
  onEdit(): void;
}

export function ExtractedText({
  source: { sourceText, direction },
  isDirectionDetected,
  onSwitchDirection,
  onEdit,
}: ExtractedTextProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const language = LANGUAGE_NAMES[getSourceLanguage(direction)];
  const isLong =
    sourceText.length > MAX_EXPANDED_LENGTH ||
    sourceText.split('\n').length > COLLAPSED_LINE_COUNT + 1;

  return (
    <View>
      <View className="-mr-3 flex-row items-center">
        <AppText variant="label" color="muted" className="flex-1">
          {isDirectionDetected ? t('scan.detected', { language }) : language}
        </AppText>
        <IconButton
          icon="swap-horizontal"
          label={t(`translate.switchTo.${getTargetLanguage(direction)}`)}
          onPress={onSwitchDirection}
        />
        <IconButton icon="pencil-outline" label={t('scan.edit')} onPress={onEdit} />
      </View>
      <ContentText
        scale={1.1}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {sourceText}
      </ContentText>
      {isLong && (
        <Touchable
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2 min-h-12 justify-center self-start pr-4"
        >
          <AppText variant="label" color="accent">
            {t(isExpanded ? 'scan.showLess' : 'scan.showAll')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
