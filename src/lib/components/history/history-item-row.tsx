import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getSourceLanguage, getTargetLanguage } from '@/common/api/direction';
import { truncateText } from '@/common/text/truncate-text';
import type { HistoryItem } from '@/src/lib/data/history';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { AppText, ContentText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

const SNIPPET_LENGTH = 160;
const INPUT_MODE_ICONS = { text: null, voice: 'microphone', scan: 'camera' } as const;

function createSnippet(text: string): string {
  return truncateText(text, SNIPPET_LENGTH).replace(/\s+/g, ' ');
}

function renderDeleteAction(): ReactElement {
  return (
    <View className="w-24 items-center justify-center bg-danger">
      <Icon name="trash-can-outline" color="surface" />
    </View>
  );
}

interface HistoryItemRowProps {
  item: HistoryItem;
  onOpen(): void;
  onDelete(): void;
}

export function HistoryItemRow({ item, onOpen, onDelete }: HistoryItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const inputModeIcon = INPUT_MODE_ICONS[item.inputMode];

  return (
    <ReanimatedSwipeable
      // The list recycles rows; without the key the next item would inherit an open swipe.
      key={item.id}
      testID="history-item"
      overshootRight={false}
      rightThreshold={72}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={onDelete}
    >
      <View className="bg-surface">
        <Touchable
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
          onPress={onOpen}
          className="flex-row gap-3 px-4 py-2.5"
        >
          <View className="flex-1">
            <ContentText scale={0.9} numberOfLines={2}>
              {createSnippet(item.sourceText)}
            </ContentText>
            <ContentText scale={0.85} color="muted" numberOfLines={1}>
              {createSnippet(item.resultText)}
            </ContentText>
            {item.isApproximate && (
              <AppText variant="caption" color="warning">
                {t('translate.rough')}
              </AppText>
            )}
          </View>
          <View className="items-end gap-0.5 pt-0.5">
            <View className="flex-row items-center gap-0.5">
              <AppText variant="caption" color="muted">
                {getSourceLanguage(item.direction).toUpperCase()}
              </AppText>
              <Icon name="arrow-right" size={13} color="muted" />
              <AppText variant="caption" color="muted">
                {getTargetLanguage(item.direction).toUpperCase()}
              </AppText>
            </View>
            <View className="flex-row items-center gap-1">
              {inputModeIcon && <Icon name={inputModeIcon} size={14} color="muted" />}
              <AppText variant="caption" color="muted">
                {formatTime(new Date(item.createdAt))}
              </AppText>
            </View>
          </View>
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
}
