import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useBackPress } from '@/src/lib/hooks/use-back-press';
import { useTextConversion } from '@/src/lib/hooks/use-text-conversion';
import { AppText, useContentFontSize } from '../app-text';
import { Button } from '../button';
import { Card } from '../card';
import { Skeleton } from '../skeleton';
import { TextField } from '../text-field';

const MAX_HEIGHT_RATIO = 0.3;

interface ConversionCardProps {
  romanizedText: string;
  onAccept(gujaratiText: string): void;
  onCancel(): void;
}

/** An editable preview of a romanised message in Gujarati script. */
export function ConversionCard({
  romanizedText,
  onAccept,
  onCancel,
}: ConversionCardProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fontSize = useContentFontSize(1.1);
  const conversion = useTextConversion(romanizedText);
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? conversion;
  useBackPress(true, onCancel);

  return (
    <Card className="gap-2.5">
      <AppText color="muted" numberOfLines={2}>
        {romanizedText}
      </AppText>
      <AppText role="heading" variant="label" color="accent">
        {t('keyboard.checkConversion')}
      </AppText>
      <View className="rounded-xl bg-background p-3">
        {text === null ? (
          <Skeleton label={t('keyboard.converting')} />
        ) : (
          <TextField
            multiline
            accessibilityLabel={t('keyboard.conversion')}
            value={text}
            onChangeText={setEditedText}
            fontSize={fontSize}
            style={{ minHeight: fontSize * 5, maxHeight: height * MAX_HEIGHT_RATIO }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('keyboard.useConversion')}
          disabled={text === null || text.trim() === ''}
          onPress={() => onAccept(text ?? '')}
        />
      </View>
    </Card>
  );
}
