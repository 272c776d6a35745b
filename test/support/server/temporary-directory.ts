import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarjumo-test-'));
  directories.push(directory);
  return directory;
}

export function removeTemporaryDirectories(): void {
  for (const directory of directories.splice(0))
    fs.rmSync(directory, { recursive: true, force: true });
}
