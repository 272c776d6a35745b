import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8787;

/** The dev server runs on the machine that serves the bundle. */
export function getDevServerUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
}
