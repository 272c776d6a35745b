import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenSettings, type Permission } from '@/src/lib/hooks/use-permission';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface PermissionStateProps {
  /** The namespace of the messages. */
  feature: 'voice' | 'scan';
  permission: Permission;
}

/** Explains a permission that has not been granted, and offers the ways to grant it. */
export function PermissionState({ feature, permission }: PermissionStateProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const { status, request } = permission;
  const isRefused = status !== 'undetermined';
  const messageKey = `${feature}.permission.${isRefused ? 'denied' : 'undetermined'}` as const;

  return (
    <EmptyState
      pose={isRefused ? 'resting' : 'flying'}
      title={t(`${messageKey}.title`)}
      message={t(`${messageKey}.message`)}
    >
      <View className="mt-2 min-w-52 gap-2.5">
        {status !== 'blocked' && (
          <Button label={t(`${feature}.permission.allow`)} onPress={request} />
        )}
        {isRefused && (
          <Button
            variant={status === 'blocked' ? 'primary' : 'secondary'}
            label={t('common.openSettings')}
            onPress={openSettings}
          />
        )}
      </View>
    </EmptyState>
  );
}
