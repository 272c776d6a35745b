import { execFileSync } from 'node:child_process';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/scripts/support/dev-processes';

const AUTOLINKING_CLI_PATH =
  require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking');

function runJsonCommand(args) {
  const env = {
    ...process.env,
    ...OFFLINE_EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: 'https://tarjumo.example',
  };
  return JSON.parse(execFileSync(process.execPath, [...args, '--json'], { env, encoding: 'utf8' }));
}

const { android, ios } = runJsonCommand([EXPO_CLI_PATH, 'config', '--type', 'introspect'])._internal
  .modResults;
const [application] = android.manifest.manifest.application;

test('expo-camera is built from source with its barcode scanner off, so ML Kit is not linked', () => {
  const { configuration } = runJsonCommand([AUTOLINKING_CLI_PATH, 'resolve', '-p', 'android']);

  expect(configuration.buildFromSource).toContain('expo-camera');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
});

test('the Android manifest removes the request to download ML Kit', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
  });
});

test('a change of the system font does not recreate the Android activity', () => {
  expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['uiMode', 'fontScale', 'fontWeightAdjustment']),
  );
});

test("an iPhone's system backup includes the user's records", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('a release does not register the URL scheme of the development build', () => {
  const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  expect(schemes).toEqual(['tarjumo', 'app.tarjumo']);
});
