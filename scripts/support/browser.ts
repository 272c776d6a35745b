import fs from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((file) => fs.existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

/** Launches headless Chromium with a synthetic camera and microphone. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
  });
}
