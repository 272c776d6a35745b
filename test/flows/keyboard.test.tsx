import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { createFakeServices } from '../support/fake-services';
import { createNote, createSettings } from '../support/records';
import { advanceTime, press, readStored, renderApp, typeText } from '../support/render-app';

const LINE = 'Type in English letters';
const INPUT = 'Text to translate';
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function openPanel() {
  const { services } = await renderApp();
  await press('Gujarati keyboard');
  return services;
}

function expectValue(label, expected) {
  expect(screen.getByLabelText(label).props.value).toBe(expected);
}

describe('in Translate', () => {
  test('the toggle switches to GU→EN and opens a line without autocorrect', async () => {
    await openPanel();
    expect(screen.getByPlaceholderText('Type or paste Gujarati')).toBeOnTheScreen();
    expect(screen.getByLabelText(LINE).props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
    });
  });

  test('a tapped candidate is inserted at the cursor', async () => {
    await openPanel();
    await typeText(INPUT, 'તમે છો');
    fireEvent(screen.getByLabelText(INPUT), 'selectionChange', {
      nativeEvent: { selection: { start: 4, end: 4 } },
    });
    await typeText(LINE, 'pani');
    await press('પાની');
    expectValue(INPUT, 'તમે પાની છો');
  });

  test('a word can stay in Latin letters', async () => {
    await openPanel();
    await typeText(LINE, 'mane email');
    await press('Keep email in English letters');
    expectValue(INPUT, 'મને email ');
  });

  test('Space commits a word and Backspace reopens it', async () => {
    await openPanel();
    await typeText(LINE, 'cho ');
    expect(screen.queryByRole('button', { name: 'છો' })).toBeNull();
    await typeText(LINE, 'cho');
    expect(screen.getByRole('button', { name: 'છો' })).toBeSelected();
  });

  test('Return translates the text with its pending word', async () => {
    const { translatorApi } = await openPanel();
    await typeText(LINE, 'kem cho');
    fireEvent(screen.getByLabelText(LINE), 'submitEditing');
    await advanceTime();
    expect(translatorApi.translate.mock.calls[0][0]).toEqual({ text: 'કેમ છો', direction: 'gu-en' });
  });

  test('closing keeps the pending word, and typing continues after it', async () => {
    await openPanel();
    await typeText(LINE, 'kem');
    await press('Close Gujarati keyboard');
    await press('Gujarati keyboard');
    await typeText(LINE, 'cho');
    expectValue(INPUT, 'કેમ છો');
  });

  test('Clear also empties the Latin line', async () => {
    await openPanel();
    await typeText(LINE, 'kem');
    await press('Clear');
    expectValue(LINE, '');
  });

  test('a message that is pasted into the line is converted whole', async () => {
    await openPanel();
    await typeText(LINE, 'tame kem cho? hu aaje ghare nathi, kale aavjo');
    await advanceTime();
    expectValue(INPUT, 'તમે કેમ છો? હું આજે ઘરે નથી, કાલે આવજો');
  });

  test('a pasted message is converted whole after the panel closes', async () => {
    await openPanel();
    fireEvent.changeText(screen.getByLabelText(LINE), 'tame kem cho? hu aaje ghare nathi');
    fireEvent.press(screen.getByRole('button', { name: 'Close Gujarati keyboard' }));
    await advanceTime();
    await advanceTime();
    expectValue(INPUT, 'તમે કેમ છો? હું આજે ઘરે નથી');
  });

  test('Return does not send a partly converted message', async () => {
    const { translatorApi } = await openPanel();
    fireEvent.changeText(screen.getByLabelText(LINE), 'tame kem cho? hu aaje ghare nathi');
    fireEvent(screen.getByLabelText(LINE), 'submitEditing');
    await advanceTime();
    expect(translatorApi.translate).not.toHaveBeenCalled();
  });

  test('candidates follow the text size', async () => {
    await renderApp(createFakeServices({ settings: createSettings({ textSize: 28 }) }));
    await press('Gujarati keyboard');
    await typeText(LINE, 'pani');
    expect(screen.getByText('પાની')).toHaveStyle({ fontSize: 29 });
  });

  test('Swap closes the panel', async () => {
    await openPanel();
    await press('Swap');
    expect(screen.queryByLabelText(LINE)).toBeNull();
  });

  testOnAndroid('the back button closes the panel and keeps the pending word', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPanel();
    await typeText(LINE, 'kem');
    act(() => void addListener.mock.lastCall[1]());
    expect(screen.queryByLabelText(LINE)).toBeNull();
    expectValue(INPUT, 'કેમ');
  });

  test('the help sheet has the letter chart', async () => {
    await openPanel();
    await press('How to type Gujarati');
    expect(screen.getByText('ળ')).toBeOnTheScreen();
    expect(screen.getByText('L')).toBeOnTheScreen();
  });
});

describe('in the Note Editor', () => {
  async function openNotePanel() {
    const notes = [createNote(1, { title: 'યાદી', body: 'દૂધ' })];
    const { services } = await renderApp(createFakeServices({ notes }), '/notes');
    await press('યાદી');
    await press('Gujarati keyboard');
    return services;
  }

  test('a pending word is saved on back', async () => {
    const services = await openNotePanel();
    await typeText(LINE, 'ane chokha');
    await press('Back');
    expect(await readStored(services, 'notes')).toMatchObject([{ body: 'દૂધ અને ચોખા' }]);
  });

  test('Return starts a new line', async () => {
    await openNotePanel();
    fireEvent(screen.getByLabelText(LINE), 'submitEditing');
    await typeText(LINE, 'chokha');
    expectValue('Note', 'દૂધ\nચોખા');
  });

  test('a selection that is reported before the focus event is kept', async () => {
    await openNotePanel();
    fireEvent(screen.getByLabelText('Title'), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 0 } },
    });
    fireEvent(screen.getByLabelText('Title'), 'focus');
    await typeText(LINE, 'ek');
    expectValue('Title', 'એક યાદી');
  });

  test('the panel types into the field that last had focus', async () => {
    await openNotePanel();
    fireEvent(screen.getByLabelText('Title'), 'focus');
    await typeText(LINE, 'ek');
    expectValue('Title', 'યાદી એક');
    expectValue('Note', 'દૂધ');
  });
});
