import { useEffect, useEffectEvent } from 'react';
import { usePhoneticKeyboard, type PhoneticKeyboard } from './use-phonetic-keyboard';
import type { TranslateSession } from './use-translate-session';

/** The phonetic keyboard of Translate, which is open only while the direction is GU→EN. */
export function useTranslateKeyboard(session: TranslateSession): PhoneticKeyboard {
  const keyboard = usePhoneticKeyboard(session.input, session.setInput);
  const closeKeyboard = useEffectEvent(keyboard.close);
  useEffect(() => {
    if (session.direction === 'en-gu') closeKeyboard();
  }, [session.direction]);

  function open(): void {
    session.setDirection('gu-en');
    keyboard.open();
  }

  return { ...keyboard, open };
}
