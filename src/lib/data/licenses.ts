export interface License {
  packageName: string;
  /** The SPDX expression that the package declares. */
  identifier: string;
  text: string;
}

export interface LicenseTable {
  packages: (Omit<License, 'text'> & { textIndex: number })[];
  /** Many packages share one text. */
  texts: string[];
}

export function loadLicenses(): License[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Start-up must not load it.
  const { packages, texts } = require('@/generated/licenses.json') as LicenseTable;
  return packages.map(({ textIndex, ...fields }) => ({ ...fields, text: texts[textIndex] ?? '' }));
}
