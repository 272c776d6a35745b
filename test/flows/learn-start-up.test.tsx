import { createFakeServices } from '../support/fake-services';
import { createLearnProgress } from '../support/learn-records';
import { press, renderApp } from '../support/render-app';

const mockLoadedFiles: string[] = [];

jest.mock('@/generated/vocabulary/vocabulary.json', () => {
  mockLoadedFiles.push('vocabulary');
  return jest.requireActual('@/generated/vocabulary/vocabulary.json');
});
jest.mock('@/generated/dictionary/english-index.json', () => {
  mockLoadedFiles.push('dictionary');
  return jest.requireActual('@/generated/dictionary/english-index.json');
});

test('the vocabulary loads when Learn opens, and without the dictionary', async () => {
  await renderApp(createFakeServices({ learnProgress: createLearnProgress([{ id: 1001 }]) }));
  expect(mockLoadedFiles).toEqual([]);
  await press('Learn', 'tab');
  expect(mockLoadedFiles).toEqual(['vocabulary']);
});
