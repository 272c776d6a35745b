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
  // A static import would load the table at start-up.
  const { packages, texts } = require('@/generated/licenses.json') as LicenseTable;
  return packages.map(({ textIndex, ...fields }) => ({ ...fields, text: texts[textIndex] ?? '' }));
}
