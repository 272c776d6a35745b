import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { PermissionName, Permissions, PermissionStatus } from '../services';

type PermissionMethods = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const METHODS_BY_NAME: Record<PermissionName, PermissionMethods> = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  photos: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
};

function convertResponse({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const devicePermissions: Permissions = {
  getStatus: async (name) => convertResponse(await METHODS_BY_NAME[name].get()),
  request: async (name) => convertResponse(await METHODS_BY_NAME[name].request()),
  openSettings,
};
