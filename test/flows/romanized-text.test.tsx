import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { advanceTime, press, renderApp, translateText, typeText } from '../support/render-app';

const INPUT = 'Text to translate';
const PREVIEW = 'Text in Gujarati script';
const OFFER = 'Convert to ગુજરાતી script';
const MESSAGE = 'mane tav che, 500mg lidhi';

describe('a romanised message', () => {
  async function enterText(text) {
    await renderApp();
    await typeText(INPUT, text);
  }

  test('is not converted until the user accepts the edited preview', async () => {
    await enterText(MESSAGE);
    await advanceTime(1000);
    expect(screen.getByLabelText(INPUT)).toHaveDisplayValue(MESSAGE);

    await press(OFFER);
    await advanceTime();
    expect(screen.getByLabelText(PREVIEW)).toHaveDisplayValue('મને તાવ છે, 500mg લીધી');
    await typeText(PREVIEW, 'મને તાવ છે');
    await press('Use this text');

    expect(screen.getByPlaceholderText('Type or paste Gujarati')).toHaveDisplayValue('મને તાવ છે');
  });

  test('stays as it was after Cancel', async () => {
    await enterText(MESSAGE);
    await press(OFFER);
    await press('Cancel');
    expect(screen.getByLabelText(INPUT)).toHaveDisplayValue(MESSAGE);
  });

  test('is not seen in English text', async () => {
    await enterText('Where is the station?');
    expect(screen.queryByRole('button', { name: OFFER })).toBeNull();
  });
});

describe('a romanised line', () => {
  test('is under a Gujarati result and in the word sheet', async () => {
    const services = createFakeServices();
    services.translatorApi.translate.mockResolvedValue({ text: 'સ્ટેશન ક્યાં છે?' });
    await renderApp(services);
    await translateText('Where is the station?');
    expect(screen.getByText('steshan kyan chhe?')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('સ્ટેશન'));
    expect(await screen.findByText('steshan')).toBeOnTheScreen();
  });

  test.each([
    ['the meanings of an English word', 'happy', /^khush/],
    ['a Gujarati headword', 'પાણી', 'pani'],
  ])('is under %s', async (_, word, expected) => {
    await renderApp(createFakeServices(), `/word?text=${word}`);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Dictionary', () => {
  async function search(query) {
    await renderApp(createFakeServices(), '/dictionary');
    await typeText('Search English or ગુજરાતી', query);
  }

  test.each([
    ['pani', 'પાણી', 'panic'],
    ['man', 'મન', 'man'],
  ])('for "%s" offers %s as well as "%s"', async (query, gujarati, english) => {
    await search(query);
    expect(screen.getByRole('button', { name: gujarati })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: english })[0]).toBeOnTheScreen();
  });

  test('does not read an English word as a loanword', async () => {
    await search('station');
    expect(screen.queryByRole('button', { name: 'સ્ટેશન' })).toBeNull();
  });
});
