import { useTranslation } from 'react-i18next';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';

interface TextActions {
  copyText(text: string): void;
  shareText(text: string): void;
  /** Resolves to null, after telling the user, if the clipboard holds no text. */
  readClipboardText(): Promise<string | null>;
}

export function useTextActions(): TextActions {
  const { t } = useTranslation();
  const { clipboard, textSharer } = useServices();
  const showSnackbar = useSnackbar();

  return {
    copyText(text) {
      clipboard.writeText(text).then(
        () => showSnackbar(t('common.copied')),
        () => showSnackbar(t('common.copyFailed')),
      );
    },
    shareText(text) {
      textSharer.shareText(text).catch(() => showSnackbar(t('common.shareFailed')));
    },
    async readClipboardText() {
      const text = await clipboard.readText().catch(() => '');
      if (text === '') showSnackbar(t('common.nothingToPaste'));
      return text === '' ? null : text;
    },
  };
}
