import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/src/lib/components/card';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SectionHeader } from '@/src/lib/components/section-header';
import { LanguageRow } from '@/src/lib/components/settings/language-row';
import { LinkRow } from '@/src/lib/components/settings/link-row';
import { SpeechRateRow } from '@/src/lib/components/settings/speech-rate-row';
import { SwitchRow } from '@/src/lib/components/settings/switch-row';
import { TextSizeRow } from '@/src/lib/components/settings/text-size-row';
import { ThemeRow } from '@/src/lib/components/settings/theme-row';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.settings')} />
      <ScrollBody>
        <SectionHeader title={t('settings.appearance')} />
        <RowGroup>
          <ThemeRow />
          <TextSizeRow />
          <LanguageRow />
        </RowGroup>
        <SectionHeader title={t('settings.speech')} />
        <RowGroup>
          <SpeechRateRow />
          <SwitchRow icon="volume-high" label={t('settings.autoSpeak')} setting="autoSpeak" />
        </RowGroup>
        <SectionHeader title={t('settings.yourData')} />
        <RowGroup>
          <SwitchRow icon="history" label={t('settings.saveHistory')} setting="saveHistory" />
          <LinkRow
            icon="backup-restore"
            label={t('backup.title')}
            onPress={() => router.push('/backup')}
          />
          <LinkRow
            icon="information-outline"
            label={t('about.title')}
            onPress={() => router.push('/about')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
