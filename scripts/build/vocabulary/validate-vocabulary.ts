import path from 'node:path';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { VocabCategory } from '@/src/lib/data/vocabulary-format';
import {
  findIdErrors,
  listDataFiles,
  type LockedDataSet,
} from '../../support/ids/locked-data-sets';
import { readVocabulary } from './read-vocabulary';

function findCategoryErrors(category: VocabCategory, categories: VocabCategory[]): string[] {
  const { id, icon, words } = category;
  const errors: string[] = [];
  if (categories.find((other) => other.id === id) !== category)
    errors.push('occurs more than once');
  if (!Object.hasOwn(glyphMap, icon)) errors.push(`has the unknown icon "${icon}"`);
  if (words.length === 0) errors.push('has no words');
  return errors.map((error) => `category ${id} ${error}`);
}

/** Throws an error that lists each fault of `dataSet`. `headwords` are those of the lexicon. */
export function validateVocabulary(dataSet: LockedDataSet, headwords: Set<string>): void {
  const categories = readVocabulary(dataSet.directory);
  const errors = [
    ...findIdErrors(dataSet),
    ...categories.flatMap((category) => findCategoryErrors(category, categories)),
    ...listDataFiles(dataSet)
      .map((filePath) => path.basename(filePath))
      .filter((fileName) => !categories.some(({ id }) => `${id}.tsv` === fileName))
      .map((fileName) => `${fileName} has no row in categories.tsv`),
    ...categories
      .flatMap(({ words }) => words)
      .filter(({ english }) => !headwords.has(english))
      .map(({ english, categoryId }) => `"${english}" in ${categoryId} has no dictionary entry`),
  ];
  if (errors.length > 0) throw new Error(errors.join('\n'));
}
