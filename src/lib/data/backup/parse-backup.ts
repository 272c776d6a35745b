import { z } from 'zod';
import type { PickedFile } from '@/src/lib/services/services';
import { timestampSchema } from '../collection-definition';
import { COLLECTIONS, mapCollections, type RecordTypes } from '../collections';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  OPTIONAL_BACKUP_NAMES,
  REQUIRED_BACKUP_NAMES,
  type Backup,
  type BackupName,
} from './backup-file';

export type BackupProblem =
  | 'too-large'
  | 'not-text'
  | 'not-json'
  | 'wrong-format'
  | 'missing-version'
  | 'newer-version'
  | 'invalid-field'
  | 'duplicate-record';

export class UnsupportedBackupError extends Error {
  /** `fieldPath` locates the problem in the file, such as `notes[2].color`. */
  constructor(
    readonly problem: BackupProblem,
    readonly fieldPath = '',
  ) {
    super(`Unsupported backup file: ${problem} ${fieldPath}`.trimEnd());
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnsupportedBackupError('not-text');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnsupportedBackupError('not-json');
  }
}

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });

function parseEnvelope(json: unknown): Record<string, unknown> {
  const file = envelopeSchema.safeParse(json).data;
  if (!file) throw new UnsupportedBackupError('wrong-format');
  const version = z.number().min(1).safeParse(file.version).data;
  if (version === undefined) throw new UnsupportedBackupError('missing-version');
  if (version > BACKUP_VERSION) throw new UnsupportedBackupError('newer-version');
  return file;
}

function parseField<Value>(schema: z.ZodType<Value>, value: unknown, fieldPath: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  throw new UnsupportedBackupError('invalid-field', [fieldPath, ...issuePath].join('.'));
}

function parseRecords<Name extends BackupName>(name: Name, value: unknown): RecordTypes[Name][] {
  if (!Array.isArray(value)) throw new UnsupportedBackupError('invalid-field', name);
  const { schema, getKey } = COLLECTIONS[name];
  const seenKeys = new Set<string | number>();
  return value.map((element, index) => {
    const record = parseField(schema, element, `${name}[${index}]`);
    // Keeping one of two records with the same key would silently drop the other.
    if (seenKeys.has(getKey(record))) {
      throw new UnsupportedBackupError('duplicate-record', `${name}[${index}]`);
    }
    seenKeys.add(getKey(record));
    return record;
  });
}

/** Validates a whole backup file. Throws `UnsupportedBackupError` for any fault in it. */
export function parseBackup(bytes: Uint8Array): Backup {
  const file = parseEnvelope(parseJson(decodeText(bytes)));
  const names = [...REQUIRED_BACKUP_NAMES, ...OPTIONAL_BACKUP_NAMES.filter((name) => name in file)];
  return {
    exportedAt: parseField(timestampSchema, file.exportedAt, 'exportedAt'),
    records: mapCollections(names, (name) => parseRecords(name, file[name])),
  };
}

export async function readBackup(file: PickedFile): Promise<Backup> {
  try {
    if (file.byteLength > MAX_BACKUP_BYTES) throw new UnsupportedBackupError('too-large');
    return parseBackup(await file.readBytes());
  } finally {
    file.dispose();
  }
}
