import { createFakeServices } from '../support/fake-services';
import { createFavorite } from '../support/records';
import { renderApp } from '../support/render-app';

const DATA_FILES = [
  'dictionary/english-index.json',
  'dictionary/gujarati-index.json',
  'dictionary/summaries.json',
  'dictionary/shard-loaders.js',
  'keyboard/data.json',
  'keyboard/detection.json',
  'vocabulary/vocabulary.json',
  'licenses.json',
];

test('start-up loads no bundled data', async () => {
  const loadedFiles = [];
  for (const file of DATA_FILES) {
    jest.doMock(`@/generated/${file}`, () => {
      loadedFiles.push(file);
      return jest.requireActual(`@/generated/${file}`);
    });
  }

  await renderApp(createFakeServices({ favorites: [createFavorite('happy')] }));

  expect(loadedFiles).toEqual([]);
});
