import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPEECH_RATE_RANGE } from '@/src/lib/data/settings';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { SpeakButton } from '../speak-button';
import { RowContent } from './row-content';
import { SettingSlider } from './setting-slider';

/** The voice is English in both app languages. */
const SAMPLE_TEXT = 'This is how fast I will read English to you.';

export function SpeechRateRow(): ReactElement {
  const { t } = useTranslation();
  const speechRate = useSetting('speechRate');
  const updateSettings = useUpdateSettings();
  return (
    <View>
      <RowContent
        icon="speedometer"
        label={t('settings.speechRate')}
        value={`${speechRate.toFixed(1)}×`}
      >
        <SpeakButton
          text={SAMPLE_TEXT}
          label={t('settings.playSample')}
          color="accent"
          className="-my-2 -ml-2 -mr-3"
        />
      </RowContent>
      <SettingSlider
        label={t('settings.speechRate')}
        value={speechRate}
        range={SPEECH_RATE_RANGE}
        onChange={(value) => updateSettings({ speechRate: value })}
      />
    </View>
  );
}
