import type { ConfigContext, ExpoConfig } from 'expo/config';

/** `APP_VARIANT=development` builds an app that installs beside the release. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT === 'development') {
    return {
      ...config,
      name: 'Tarjumo Dev',
      scheme: 'tarjumo-dev',
      ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
      android: { ...config.android, package: `${config.android?.package}.dev` },
    };
  }

  // Release builds of both platforms refuse cleartext HTTP.
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be the server's https:// address, received ${apiUrl ?? 'no value'}`,
    );
  }
  return {
    ...config,
    // Only the development build may answer the exp+tarjumo links of Expo CLI.
    plugins: [...(config.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
  };
}
