import fs from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY } from '../paths';
import { listTsvFiles, readTsv, type TsvRow } from '../tsv';
import { createIdAllocator, findDuplicates, findLockViolations, type IdRecord } from './id-lock';

/** A directory of TSV files whose first column is `id`. */
export interface LockedDataSet {
  directory: string;
  identityColumns: string[];
  /** Files of `directory` that hold other kinds of row. */
  excludedFileNames?: string[];
  lockPath: string;
}

function defineDataSet(name: string, identityColumns: string[]): LockedDataSet {
  return {
    directory: path.join(DATA_DIRECTORY, name),
    identityColumns,
    lockPath: path.join(DATA_DIRECTORY, 'id-locks', `${path.basename(name)}.tsv`),
  };
}

export const VOCABULARY_DATA_SET: LockedDataSet = {
  ...defineDataSet('vocabulary', ['english', 'part_of_speech']),
  excludedFileNames: ['categories.tsv'],
};

export const LOCKED_DATA_SETS = [
  defineDataSet('lexicon', ['headword', 'part_of_speech']),
  VOCABULARY_DATA_SET,
];

export function listDataFiles({ directory, excludedFileNames = [] }: LockedDataSet): string[] {
  return listTsvFiles(directory).filter(
    (filePath) => !excludedFileNames.includes(path.basename(filePath)),
  );
}

function getIdentity(row: TsvRow, { identityColumns }: LockedDataSet): string {
  return identityColumns.map((column) => row[column]).join('/');
}

/** Returns the rows that have an id. */
function readRecords(dataSet: LockedDataSet): IdRecord[] {
  return listDataFiles(dataSet)
    .flatMap(readTsv)
    .filter((row) => row.id !== undefined)
    .map((row) => ({ id: Number(row.id), identity: getIdentity(row, dataSet) }));
}

function readLock({ lockPath }: LockedDataSet): IdRecord[] {
  return readTsv(lockPath).map(({ id, identity = '' }) => ({ id: Number(id), identity }));
}

function findRecordErrors(records: IdRecord[], lock: IdRecord[]): string[] {
  return [
    ...records
      .filter(({ id }) => !Number.isInteger(id))
      .map(({ identity }) => `${identity} has a non-integer id`),
    ...findDuplicates(records),
    ...findLockViolations(records, lock),
  ];
}

/** Returns a message for each malformed, duplicated, changed or reused id. */
export function findIdErrors(dataSet: LockedDataSet): string[] {
  return findRecordErrors(readRecords(dataSet), readLock(dataSet));
}

/** Fills every empty `id` field and adds new ids to the lock. Writes nothing if there is an error. */
export function assignIds(dataSet: LockedDataSet): void {
  const lock = readLock(dataSet);
  const records = readRecords(dataSet);
  const allocateId = createIdAllocator(records, lock);
  const updatedFiles = new Map<string, string>();
  for (const filePath of listDataFiles(dataSet)) {
    const newRecords = readTsv(filePath)
      .filter((row) => row.id === undefined)
      .map((row) => getIdentity(row, dataSet))
      .map((identity) => ({ id: allocateId(identity), identity }));
    if (newRecords.length === 0) continue;
    records.push(...newRecords);
    const text = fs.readFileSync(filePath, 'utf8');
    updatedFiles.set(
      filePath,
      text.replace(/^(?=\t)/gm, () => String(newRecords.shift()?.id)),
    );
  }
  const errors = findRecordErrors(records, lock);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  for (const [filePath, text] of updatedFiles) fs.writeFileSync(filePath, text);
  const identitiesById = new Map([...lock, ...records].map(({ id, identity }) => [id, identity]));
  const lines = [...identitiesById]
    .sort(([first], [second]) => first - second)
    .map((fields) => fields.join('\t'));
  fs.writeFileSync(dataSet.lockPath, `${['id\tidentity', ...lines].join('\n')}\n`);
}
