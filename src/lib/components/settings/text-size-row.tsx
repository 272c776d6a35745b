import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_SIZE_RANGE } from '@/src/lib/data/settings';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { ContentText } from '../app-text';
import { RowContent } from './row-content';
import { SettingSlider } from './setting-slider';

export function TextSizeRow(): ReactElement {
  const { t } = useTranslation();
  const textSize = useSetting('textSize');
  const updateSettings = useUpdateSettings();
  return (
    <View className="pb-2.5">
      <RowContent icon="format-size" label={t('settings.textSize')} value={`${textSize} pt`} />
      <SettingSlider
        label={t('settings.textSize')}
        value={textSize}
        range={TEXT_SIZE_RANGE}
        onChange={(value) => updateSettings({ textSize: Math.round(value) })}
      />
      <ContentText className="px-4 text-center">Hello · નમસ્તે</ContentText>
    </View>
  );
}
