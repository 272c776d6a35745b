import { screen } from 'expo-router/testing-library';
import { createFakeServices, createPickedFile } from '../support/fake-services';
import { createBackupJson, createNote } from '../support/records';
import { press, renderApp } from '../support/render-app';

test('a file with format "other" is refused and changes nothing', async () => {
  const { services } = await renderApp(createFakeServices({ notes: [createNote(1)] }), '/backup');
  const storedValues = new Map(services.keyValueStore.values);
  services.backupFiles.pickFile.mockResolvedValue(
    createPickedFile(createBackupJson({ format: 'other' })),
  );

  await press('Import');

  expect(screen.getByText('Unsupported backup file')).toBeOnTheScreen();
  expect(screen.getByText('This file is not a Tarjumo backup.')).toBeOnTheScreen();
  expect(services.keyValueStore.values).toEqual(storedValues);
});
