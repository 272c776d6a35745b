import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { assignIds, findIdErrors, LOCKED_DATA_SETS, type LockedDataSet } from './locked-data-sets';

test.each(LOCKED_DATA_SETS)(
  'the ids in $directory are unique and agree with the lock',
  (dataSet) => {
    expect(findIdErrors(dataSet)).toEqual([]);
  },
);

describe('a data set with locked ids', () => {
  let dataSet: LockedDataSet;
  let filePath: string;

  function writeRows(...rows: string[]): void {
    fs.writeFileSync(filePath, `id\tword\n${rows.join('\n')}\n`);
  }

  function readRows(): string[] {
    return fs.readFileSync(filePath, 'utf8').trimEnd().split('\n').slice(1);
  }

  beforeEach(() => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarjumo-ids-'));
    dataSet = { directory, identityColumns: ['word'], lockPath: path.join(directory, 'lock') };
    filePath = path.join(directory, 'words.tsv');
    fs.writeFileSync(dataSet.lockPath, 'id\tidentity\n');
    writeRows('\tapple', '\tbanana');
    assignIds(dataSet);
  });

  afterEach(() => fs.rmSync(dataSet.directory, { recursive: true }));

  test('numbers new rows in order', () => {
    expect(readRows()).toEqual(['1\tapple', '2\tbanana']);
  });

  test('does not reuse the id of a removed row', () => {
    writeRows('1\tapple', '\tcherry');
    assignIds(dataSet);
    expect(readRows()).toEqual(['1\tapple', '3\tcherry']);
  });

  test('gives a restored row its former id', () => {
    writeRows('1\tapple');
    assignIds(dataSet);
    writeRows('\tbanana');
    assignIds(dataSet);
    expect(readRows()).toEqual(['2\tbanana']);
  });

  test.each([
    ['a changed id', ['7\tapple'], ['apple has id 7, but its locked id is 1']],
    ['a reused id', ['2\tcherry'], ['cherry has id 2, which is locked to banana']],
    ['a duplicated id', ['5\tcherry', '5\tdate'], ['id 5 occurs more than once']],
    ['a row that is not yet locked', ['9\tcherry'], []],
  ])('checks %s', (_, rows, expected) => {
    writeRows(...rows);
    expect(findIdErrors(dataSet)).toEqual(expected);
  });

  test('writes nothing when a new row is a duplicate', () => {
    writeRows('\tcherry', '\tcherry');
    expect(() => assignIds(dataSet)).toThrow('cherry occurs more than once');
    expect(readRows()).toEqual(['\tcherry', '\tcherry']);
  });
});
