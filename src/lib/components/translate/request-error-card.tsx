import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { Button } from '../button';
import { MessageCard } from '../message-card';

const PRESENTATIONS = {
  offline: { icon: 'wifi-off', iconColor: 'warning', messageKey: 'translate.needsInternet' },
  busy: { icon: 'timer-sand', iconColor: 'warning', messageKey: 'common.busy' },
  failed: { icon: 'alert-circle-outline', iconColor: 'danger', messageKey: 'translate.failed' },
} as const;

interface RequestErrorCardProps {
  errorKind: ApiErrorKind;
  onRetry(): void;
}

/** Why a translation request gave no result. */
export function RequestErrorCard({ errorKind, onRetry }: RequestErrorCardProps): ReactElement {
  const { t } = useTranslation();
  const { messageKey, ...iconProps } =
    PRESENTATIONS[errorKind === 'speech-model-missing' ? 'failed' : errorKind];
  return (
    <MessageCard {...iconProps} message={t(messageKey)}>
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </MessageCard>
  );
}
