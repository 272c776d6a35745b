import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Dialog, type DialogProps } from './dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before a destructive action. Either button closes the dialog. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function confirm(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      {children}
      <View className="mt-2 flex-row flex-wrap justify-end gap-2.5">
        <Button variant="text" label={t('common.cancel')} onPress={dialogProps.onClose} />
        <Button variant="danger" label={confirmLabel} onPress={confirm} />
      </View>
    </Dialog>
  );
}
