import fs from 'node:fs';
import path from 'node:path';
import { GENERATED_DIRECTORY } from './paths';

/** Writes a file under generated/. An unchanged file is left alone, so that Metro does not reload. */
export function writeGeneratedFile(relativePath: string, content: string | Buffer): void {
  const filePath = path.join(GENERATED_DIRECTORY, relativePath);
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(Buffer.from(content))) return;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

export function writeGeneratedJson(relativePath: string, value: unknown): void {
  writeGeneratedFile(relativePath, JSON.stringify(value));
}
