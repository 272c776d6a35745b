import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { press, renderApp, translateText } from '../support/render-app';

const mockInsets = { top: 24, bottom: 48, left: 0, right: 0 };
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => mockInsets,
}));

const IS_IOS = Platform.OS === 'ios';
const KEYBOARD_HEIGHT = 300;

/** Emits the first event of each platform. Android's height excludes the navigation bar. */
async function showKeyboard(height = KEYBOARD_HEIGHT) {
  const endCoordinates = {
    screenY: 844 - height,
    height: height - (IS_IOS ? 0 : mockInsets.bottom),
  };
  await act(async () =>
    DeviceEventEmitter.emit(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates }),
  );
}

async function hideKeyboard() {
  await act(async () => DeviceEventEmitter.emit(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide'));
}

async function openSheet() {
  await renderApp();
  await translateText('Where is the station?');
  await press('Save to note');
  await screen.findByRole('button', { name: 'Done' });
}

describe('the system keyboard', () => {
  afterEach(hideKeyboard);

  test('replaces the tab bar as soon as the platform reports it', async () => {
    await renderApp();

    await showKeyboard();
    expect(screen.queryByRole('tab', { name: 'Notes' })).toBeNull();

    await hideKeyboard();
    expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('leaves the tab bar in place if it covers nothing', async () => {
    await renderApp();

    await showKeyboard(0);

    expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('has the snackbar at the same distance above it on both platforms', async () => {
    await renderApp();
    await showKeyboard();

    await press('Paste');

    expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: KEYBOARD_HEIGHT + 80 });
  });
});

describe('a sheet', () => {
  test('hides the screen behind it from a screen reader until it closes', async () => {
    await openSheet();
    expect(screen.queryByRole('tab', { name: 'Notes' })).toBeNull();

    await press('Done');

    expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('offers a screen reader no slider for its handle or background', async () => {
    await openSheet();

    expect(screen.queryAllByRole('adjustable', { includeHiddenElements: true })).toEqual([]);
  });
});

test('an error message is announced to a screen reader', async () => {
  const { services } = await renderApp();
  services.apiMode = 'busy';

  await translateText('Where is the station?');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Busy, try again shortly',
  );
});
