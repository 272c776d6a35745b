import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '@/src/lib/components/banner';
import { IconButton } from '@/src/lib/components/icon-button';
import { ConversionCard } from '@/src/lib/components/keyboard/conversion-card';
import { KeyboardPanel } from '@/src/lib/components/keyboard/keyboard-panel';
import { openScreen } from '@/src/lib/components/navigation';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { ActionBar } from '@/src/lib/components/translate/action-bar';
import { DirectionBar } from '@/src/lib/components/translate/direction-bar';
import { InputCard } from '@/src/lib/components/translate/input-card';
import { TranslateOutput } from '@/src/lib/components/translate/translate-output';
import { useIsOnline } from '@/src/lib/hooks/use-is-online';
import { useTranslateKeyboard } from '@/src/lib/hooks/use-translate-keyboard';
import { useTranslateSession } from '@/src/lib/hooks/use-translate-session';

function TranslateContent(): ReactElement {
  const { t } = useTranslation();
  const session = useTranslateSession();
  const isOnline = useIsOnline();
  const keyboard = useTranslateKeyboard(session);
  const [textToConvert, setTextToConvert] = useState<string | null>(null);
  if (textToConvert !== null && textToConvert !== session.input) setTextToConvert(null);

  function translate(): void {
    Keyboard.dismiss();
    keyboard.close();
    session.translate('button');
  }

  function startConversion(): void {
    Keyboard.dismiss();
    keyboard.close();
    setTextToConvert(session.input);
  }

  function acceptConversion(text: string): void {
    Keyboard.dismiss();
    setTextToConvert(null);
    session.setDirection('gu-en');
    session.setInput(text);
  }

  return (
    <>
      <TabHeader title={t('common.appName')}>
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => openScreen('/history')}
        />
      </TabHeader>
      <ScrollBody>
        {!isOnline && <Banner icon="wifi-off" message={t('translate.offlineBanner')} />}
        <DirectionBar
          direction={session.direction}
          onChange={session.setDirection}
          onSwap={session.swap}
        />
        {textToConvert === null ? (
          <>
            <InputCard session={session} keyboard={keyboard} onConvert={startConversion} />
            <TranslateOutput session={session} />
          </>
        ) : (
          <ConversionCard
            romanizedText={textToConvert}
            onAccept={acceptConversion}
            onCancel={() => setTextToConvert(null)}
          />
        )}
      </ScrollBody>
      {keyboard.isOpen ? (
        <KeyboardPanel keyboard={keyboard} onSubmit={translate} />
      ) : (
        <ActionBar
          canTranslate={session.canTranslate && textToConvert === null}
          onTranslate={translate}
        />
      )}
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
