import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/src/lib/components/app-text';
import { Card, RowGroup } from '@/src/lib/components/card';
import { Kite } from '@/src/lib/components/kite';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SectionHeader } from '@/src/lib/components/section-header';
import { LinkRow } from '@/src/lib/components/settings/link-row';

const PRIVACY_TOPICS = ['device', 'server', 'systemBackup'] as const;
const CREDITS = [
  'meanings',
  'wordnet',
  'pronunciation',
  'frequency',
  'wordList',
  'design',
] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScrollBody>
        <View className="items-center pb-2">
          <Kite pose="flying" size={112} />
          <AppText variant="title">Tarjumo · તરજુમો</AppText>
          <AppText variant="small" color="muted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <SectionHeader title={t('about.privacyTitle')} />
        <Card className="gap-2.5">
          {PRIVACY_TOPICS.map((topic) => (
            <AppText key={topic}>{t(`about.privacy.${topic}`)}</AppText>
          ))}
        </Card>
        <SectionHeader title={t('about.creditsTitle')} />
        <RowGroup>
          {CREDITS.map((credit) => (
            <View key={credit} className="px-4 py-3">
              <AppText weight="medium">{t(`about.credits.${credit}.title`)}</AppText>
              <AppText variant="small" color="muted">
                {t(`about.credits.${credit}.source`)}
              </AppText>
            </View>
          ))}
          <LinkRow
            icon="license"
            label={t('about.licenses')}
            onPress={() => router.push('/about/licenses')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
