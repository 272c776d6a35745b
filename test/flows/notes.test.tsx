import { act, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Keyboard } from 'react-native';
import { createFakeServices } from '../support/fake-services';
import { createNote } from '../support/records';
import {
  advanceTime,
  press,
  readStored,
  renderApp,
  translateText,
  typeText,
} from '../support/render-app';

const NOTES = [createNote(2, { color: 'blue' }), createNote(1)];

function renderNotes(notes = NOTES) {
  return renderApp(createFakeServices({ notes }), '/notes');
}

async function openEditor() {
  const { services } = await renderNotes([createNote(1)]);
  await press('Title 1');
  return services;
}

test('a new note is saved on back', async () => {
  const { services } = await renderNotes([]);
  await press('New note');
  await typeText('Title', 'Market');
  await press('Back');
  expect(await readStored(services, 'notes')).toMatchObject([{ title: 'Market', body: '' }]);
});

test('an edit is saved while typing', async () => {
  const services = await openEditor();
  await typeText('Note', 'બટાકા');
  await advanceTime(500);
  expect(await readStored(services, 'notes')).toMatchObject([{ body: 'બટાકા' }]);
});

test('an edit is saved when the app goes to the background', async () => {
  const services = await openEditor();
  await typeText('Note', 'બટાકા');

  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() =>
    subscriptions.forEach(([event, listener]) => event === 'change' && listener('background')),
  );
  await advanceTime(0);

  expect(await readStored(services, 'notes')).toMatchObject([{ body: 'બટાકા' }]);
});

test('a new note that stays empty is discarded', async () => {
  const { services } = await renderNotes([]);
  await press('New note');
  await press('Red', 'radio');
  await press('Back');
  expect(await readStored(services, 'notes')).toEqual([]);
});

test('an emptied note is discarded on back', async () => {
  const services = await openEditor();
  await typeText('Title', '');
  await typeText('Note', ' ');
  await press('Back');
  expect(await readStored(services, 'notes')).toEqual([]);
});

test('opening a note without editing leaves updatedAt alone', async () => {
  const services = await openEditor();
  await press('Back');
  expect(await readStored(services, 'notes')).toEqual([createNote(1)]);
});

test.each([
  ['Title', 101, 'Title 1', /100 characters/],
  ['Note', 20_001, 'નોંધ 1', /20,000 characters/],
])('%s refuses %i characters and keeps its text', async (label, length, expected, message) => {
  await openEditor();
  await typeText(label, 'ક'.repeat(length));
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Delete', 0],
])('Delete note, then %s, leaves %i notes', async (buttonName, expectedCount) => {
  const services = await openEditor();
  await typeText('Note', 'An unsaved edit');
  await press('Delete note');
  await press(buttonName);
  await advanceTime(1000);
  expect(await readStored(services, 'notes')).toHaveLength(expectedCount);
});

test('Undo restores a deleted note with its dates', async () => {
  const services = await openEditor();
  await press('Delete note');
  await press('Delete');
  await press('Undo');
  expect(await readStored(services, 'notes')).toEqual([createNote(1)]);
});

test('a new note is ready for typing', async () => {
  await renderNotes([]);
  await press('New note');
  expect(screen.getByLabelText('Note').props.autoFocus).toBe(true);
});

test('opening a note from a search dismisses the keyboard', async () => {
  await renderNotes();
  await press('Search notes');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Title 1');
  expect(dismiss).toHaveBeenCalled();
});

test('the editor has a button that dismisses the keyboard', async () => {
  await openEditor();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
  act(() =>
    ['keyboardWillShow', 'keyboardDidShow'].forEach((name) => DeviceEventEmitter.emit(name, event)),
  );
  await press('Hide keyboard');
  act(() =>
    ['keyboardWillHide', 'keyboardDidHide'].forEach((name) => DeviceEventEmitter.emit(name, event)),
  );
  expect(dismiss).toHaveBeenCalled();
});

test('the colour filter shows only its notes', async () => {
  await renderNotes();
  await press('Blue', 'radio');
  expect(screen.getByTestId('note-card')).toHaveTextContent(/Title 2/);
});

test('search shows only matching notes', async () => {
  await renderNotes();
  await press('Search notes');
  await typeText('Search notes', 'નોંધ 1');
  expect(screen.getByTestId('note-card')).toHaveTextContent(/Title 1/);
});

test('a saved rough translation keeps its label', async () => {
  const { services } = await renderApp(
    Object.assign(createFakeServices(), { apiMode: 'approximate' }),
  );
  await translateText('Where is the station?');
  await press('Save to note');
  expect(await readStored(services, 'notes')).toMatchObject([{ isApproximate: true }]);
});

test('a failed save is shown, and Retry stores the note', async () => {
  const services = await openEditor();
  services.keyValueStore.isFull = true;
  await typeText('Note', 'બટાકા');
  await press('Back');
  expect(screen.getByText(/Couldn't save your latest changes/)).toBeOnTheScreen();

  services.keyValueStore.isFull = false;
  await press('Retry');

  expect(await readStored(services, 'notes')).toMatchObject([{ body: 'બટાકા' }]);
});

test('unreadable notes are reported', async () => {
  const services = createFakeServices();
  services.keyValueStore.values.set('tarjumo/notes', '{');
  await renderApp(services, '/notes');
  expect(screen.getByText(/Couldn't open your saved notes/)).toBeOnTheScreen();
});
