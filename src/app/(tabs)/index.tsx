import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { IconButton } from '@/src/lib/components/icon-button';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { DirectionBar } from '@/src/lib/components/translate/direction-bar';
import { InputCard } from '@/src/lib/components/translate/input-card';
import { TranslateOutput } from '@/src/lib/components/translate/translate-output';
import { useIsOnline } from '@/src/lib/hooks/use-is-online';
import { useTranslateSession } from '@/src/lib/hooks/use-translate-session';

function TranslateContent(): ReactElement {
  const { t } = useTranslation();
  const session = useTranslateSession();
  const isOnline = useIsOnline();

  function translate(): void {
    Keyboard.dismiss();
    session.translate('button');
  }

  return (
    <>
      <TabHeader title={t('common.appName')}>
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => router.push('/history')}
        />
      </TabHeader>
      <ScrollBody>
        {!isOnline && <Banner icon="wifi-off" message={t('translate.offlineBanner')} />}
        <DirectionBar
          direction={session.direction}
          onChange={session.setDirection}
          onSwap={session.swap}
        />
        <InputCard session={session} />
        <TranslateOutput session={session} />
      </ScrollBody>
      <View className="flex-row items-center gap-2.5 px-3 py-2.5">
        <IconButton
          variant="soft"
          icon="microphone"
          label={t('translate.openVoice')}
          onPress={() => router.push('/voice')}
        />
        <IconButton
          variant="soft"
          icon="camera"
          label={t('translate.openScan')}
          onPress={() => router.push('/scan')}
        />
        <Button
          isPill
          label={t('translate.translate')}
          disabled={!session.canTranslate}
          onPress={translate}
          className="flex-1"
        />
      </View>
    </>
  );
}

export default function TranslateScreen(): ReactElement {
  return (
    <Screen isTab>
      <TranslateContent />
    </Screen>
  );
}
