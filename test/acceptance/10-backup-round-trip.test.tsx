import { screen } from 'expo-router/testing-library';
import { createFakeServices, createPickedFile } from '../support/fake-services';
import { createFavorite, createHistoryItem, createList, createNote } from '../support/records';
import { press, readStored, renderApp } from '../support/render-app';

test('export, Clear all data and Replace bring back all 6 records', async () => {
  const records = {
    notes: createList(2, createNote),
    favorites: [createFavorite('happy')],
    history: createList(3, createHistoryItem),
  };
  const { services } = await renderApp(createFakeServices(records), '/backup');

  await press('Export');
  const [, content] = services.backupFiles.shareFile.mock.calls[0];
  await press('Clear all data');
  await press('Clear everything');
  expect(screen.getByText('0 notes')).toBeOnTheScreen();

  services.backupFiles.pickFile.mockResolvedValue(createPickedFile(content));
  await press('Import');
  expect(await screen.findByText('3 history items')).toBeOnTheScreen();
  await press('Replace');
  await press('Replace my data');

  for (const [name, expected] of Object.entries(records)) {
    expect(await readStored(services, name)).toEqual(expected);
  }
});
