import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { devicePermissions } from './permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

test.each([
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['photos', getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync],
])('%s is read and requested through its own library', async (name, getAsync, requestAsync) => {
  getAsync.mockResolvedValueOnce({ status: 'undetermined', canAskAgain: true });
  requestAsync.mockResolvedValueOnce({ status: 'granted', canAskAgain: true });

  expect(await devicePermissions.getStatus(name)).toBe('undetermined');
  expect(await devicePermissions.request(name)).toBe('granted');
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain %s is %s', async (canAskAgain, expectedStatus) => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain });

  expect(await devicePermissions.getStatus('microphone')).toBe(expectedStatus);
});
