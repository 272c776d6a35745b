import { screen } from 'expo-router/testing-library';
import { createFakeServices, createPickedFile } from '../support/fake-services';
import { createBackupJson, createNote } from '../support/records';
import { advanceTime, press, readStored, renderApp } from '../support/render-app';

test('the exported file is named with the local date', async () => {
  const { services } = await renderApp(createFakeServices(), '/backup');
  services.clock.getCurrentTime = () => new Date(2026, 10, 8, 0, 30);
  await press('Export');
  expect(services.backupFiles.shareFile.mock.calls[0][0]).toBe('tarjumo-backup-2026-11-08.json');
});

test('Merge adds the records of a file', async () => {
  const { services } = await renderApp(createFakeServices({ notes: [createNote(1)] }), '/backup');
  services.backupFiles.pickFile.mockResolvedValue(
    createPickedFile(createBackupJson({ notes: [createNote(2)] })),
  );
  await press('Import');
  await press('Merge');
  expect(await readStored(services, 'notes')).toEqual([createNote(2), createNote(1)]);
});

test('a failed import says that the data is unchanged', async () => {
  const { services } = await renderApp(createFakeServices({ notes: [createNote(1)] }), '/backup');
  services.backupFiles.pickFile.mockResolvedValue(createPickedFile(createBackupJson()));
  services.keyValueStore.isFull = true;
  await press('Import');
  await press('Replace');
  await press('Replace my data');
  await advanceTime();

  expect(screen.getByText("Couldn't import. Your data is unchanged.")).toBeOnTheScreen();
  expect(screen.getByText('1 note')).toBeOnTheScreen();
});

test('the progress overlay hides the backup controls from a screen reader', async () => {
  const { services } = await renderApp(createFakeServices(), '/backup');
  services.backupFiles.pickFile.mockReturnValue(new Promise(() => {}));

  await press('Import');

  // Queries treat the siblings of an `aria-modal` view as hidden, but Android ignores that prop.
  let ancestor = screen.getByText('Clear all data', { includeHiddenElements: true });
  while (ancestor && !ancestor.props['aria-hidden']) ancestor = ancestor.parent;
  expect(ancestor).not.toBeNull();
});
