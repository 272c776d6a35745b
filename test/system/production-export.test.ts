import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/scripts/support/dev-processes';

const API_URL = 'https://tarjumo.example';
const HERMES_MAGIC = 'c61fbc03c103191f';
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarjumo-export-'));

function runExpo(args, apiUrl) {
  return spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    encoding: 'utf8',
  });
}

function readOutput(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const name = fs.readdirSync(directory).find((candidate) => candidate.endsWith(extension));
  return fs.readFileSync(path.join(directory, name));
}

beforeAll(() => {
  const result = runExpo(
    ['export', '--clear', '--source-maps', '--output-dir', outputDirectory],
    API_URL,
  );
  if (result.status !== 0) throw new Error(result.stderr);
}, 1_200_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readOutput(platform, '.hbc').toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('is at most 20 MB', () => {
    expect(readOutput(platform, '.hbc').length).toBeLessThanOrEqual(20_000_000);
  });

  test('has the configured server address', () => {
    expect(readOutput(platform, '.hbc').includes(API_URL)).toBe(true);
  });

  test('has no module from dev/, test/, scripts/ or server/', () => {
    const { sources } = JSON.parse(readOutput(platform, '.map').toString());
    const directories = new Set(sources.map((source) => source.split('/').find(Boolean)));
    expect(directories).toContain('src');
    expect(['dev', 'test', 'scripts', 'server'].filter((name) => directories.has(name))).toEqual(
      [],
    );
  });
});

test('a release build fails without EXPO_PUBLIC_API_URL', () => {
  const result = runExpo(['export', '--output-dir', outputDirectory], undefined);
  expect(result.status).not.toBe(0);
  expect(result.stderr).toContain('EXPO_PUBLIC_API_URL');
});

test('the Android manifest asks only for the permissions that the app uses', () => {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], API_URL).stdout);
  const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
