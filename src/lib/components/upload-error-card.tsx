import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { Button } from './button';
import { MessageCard } from './message-card';
import { RequestErrorCard } from './translate/request-error-card';

interface UploadErrorCardProps {
  /** The namespace of the messages. */
  feature: 'voice' | 'scan';
  errorKind: ApiErrorKind;
  onRetry(): void;
}

/** Why a recording or photo gave no text. Retry sends the same file again. */
export function UploadErrorCard({
  feature,
  errorKind,
  onRetry,
}: UploadErrorCardProps): ReactElement {
  const { t } = useTranslation();
  if (errorKind === 'busy') return <RequestErrorCard errorKind={errorKind} onRetry={onRetry} />;

  const isOffline = errorKind === 'offline';
  return (
    <MessageCard
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      iconColor={isOffline ? 'warning' : 'danger'}
      message={t(`${feature}.${isOffline ? 'uploadOffline' : 'uploadFailed'}`)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </MessageCard>
  );
}
