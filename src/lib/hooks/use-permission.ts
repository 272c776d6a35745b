import { useAppState } from '@react-native-community/hooks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName, PermissionStatus } from '@/src/lib/services/services';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';

export interface Permission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  request(): void;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isInBackground = useAppState() === 'background';

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (!isInBackground) permissions.getStatus(name).then(setStatus, () => setStatus('denied'));
  }, [permissions, name, isInBackground]);

  function request(): void {
    permissions.request(name).then(setStatus, () => setStatus('denied'));
  }

  return { status, request };
}

/** Returns a function that opens the app's page of the system settings, and shows a failure. */
export function useOpenSettings(): () => void {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showSnackbar = useSnackbar();
  return () => {
    permissions.openSettings().catch(() => showSnackbar(t('common.openSettingsFailed')));
  };
}
