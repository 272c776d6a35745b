import type { PermissionName, Permissions, PermissionStatus } from '@/src/lib/services/services';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus;
}

/** Every permission starts at `initialStatus`. A blocked one shows no prompt and stays blocked. */
export function createFakePermissions(initialStatus: PermissionStatus): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { microphone: initialStatus, camera: initialStatus, photos: initialStatus },
    promptResult: 'granted',
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      const { statuses, promptResult } = permissions;
      if (statuses[name] === 'undetermined' || statuses[name] === 'denied') {
        statuses[name] = promptResult;
      }
      return statuses[name];
    },
    openSettings: async () => undefined,
  };
  return permissions;
}
