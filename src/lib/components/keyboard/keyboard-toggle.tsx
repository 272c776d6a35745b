import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhoneticKeyboard } from '@/src/lib/hooks/use-phonetic-keyboard';
import { IconButton } from '../icon-button';

export function KeyboardToggle({ keyboard }: { keyboard: PhoneticKeyboard }): ReactElement {
  const { t } = useTranslation();
  const { isOpen } = keyboard;
  return (
    <IconButton
      icon={isOpen ? 'keyboard' : 'keyboard-outline'}
      color={isOpen ? 'accent' : 'icon'}
      label={t('keyboard.toggle')}
      aria-expanded={isOpen}
      onPress={isOpen ? keyboard.close : keyboard.open}
    />
  );
}
