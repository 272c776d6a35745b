import { fireEvent, screen } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';
import { createFakeServices, createPickedFile } from '../support/fake-services';
import { createBackupJson, createNote, createSettings } from '../support/records';
import { advanceTime, press, readStored, renderApp, restartApp } from '../support/render-app';

function renderSettings() {
  return renderApp(createFakeServices(), '/settings');
}

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

test('every setting is stored', async () => {
  const { services } = await renderSettings();
  await press('Dark', 'radio');
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 22);
  fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 1.5000001);
  await press('Speak voice results', 'switch');
  await press('Save history', 'switch');

  expect(await readStored(services, 'settings')).toEqual(
    createSettings({
      theme: 'dark',
      textSize: 22,
      speechRate: 1.5,
      autoSpeak: false,
      saveHistory: false,
    }),
  );
});

test('the System theme follows a dark device', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await renderApp();
  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#0b0b0e' });
});

test('Gujarati applies at once and survives a restart', async () => {
  const { services } = await renderSettings();
  await press(/ભાષા/);
  await press('ગુજરાતી', 'radio');
  expect(screen.getByText('દેખાવ')).toBeOnTheScreen();

  await restartApp(services, '/settings');

  expect(screen.getByText('દેખાવ')).toBeOnTheScreen();
});

test('About says what leaves the phone', async () => {
  await renderSettings();
  await press('About');
  expect(screen.getByText(/go to Tarjumo's own server/)).toBeOnTheScreen();
});

test('a licence opens with its text', async () => {
  await renderApp(createFakeServices(), '/about/licenses');
  await press('@babel/runtime');
  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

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
