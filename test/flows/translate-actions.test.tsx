import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../support/fake-services';
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
  translateText,
  typeText,
} from '../support/render-app';

const INPUT = 'Text to translate';

async function renderResult(services = createFakeServices()) {
  await renderApp(services);
  await translateText('Where is the station?');
  return services;
}

test('Copy writes the result to the clipboard', async () => {
  const services = await renderResult();
  await press('Copy');
  expect(services.clipboard.writeText).toHaveBeenCalledWith('સ્ટેશન ક્યાં છે?');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('Share hands the result to the share sheet', async () => {
  const services = await renderResult();
  await press('Share');
  expect(services.textSharer.shareText).toHaveBeenCalledWith('સ્ટેશન ક્યાં છે?');
});

test('Paste adds to the typed text', async () => {
  const { services } = await renderApp();
  services.clipboard.readText.mockResolvedValue('the station?');
  await typeText(INPUT, 'Where is');
  await press('Paste');
  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('Where is the station?');
});

test('Clear removes the input and the result', async () => {
  await renderResult();
  await press('Clear');
  expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('');
  expect(screen.queryByTestId('result')).toBeNull();
});

test('Swap plays haptic feedback', async () => {
  const { services } = await renderApp();
  await press('Swap');
  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('a result that no longer matches the input is dimmed and has no actions', async () => {
  await renderResult();
  await typeText(INPUT, 'Where is the bus?');
  expect(screen.getByTestId('result')).toHaveStyle({ opacity: 0.45 });
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('text in the other script offers a direction switch that keeps it', async () => {
  await renderApp();
  await typeText(INPUT, 'તમે કેમ છો?');
  await press('Translate from Gujarati');
  await advanceTime(800);
  expect(screen.getByTestId('result')).toHaveTextContent('How are you?');
});

test('the direction survives a restart', async () => {
  const { services } = await renderApp();
  await press('From English');
  await restartApp(services);
  expect(screen.getByRole('button', { name: 'From ગુજરાતી' })).toBeOnTheScreen();
});

test('an approximate result has a label that explains itself', async () => {
  await renderResult(Object.assign(createFakeServices(), { apiMode: 'approximate' }));
  await press('Rough translation');
  expect(screen.getByText(/translated phrase by phrase/)).toBeOnTheScreen();
});

test('a number that is missing from the result is named', async () => {
  await renderApp();
  await translateText('Give 2.5 ml.');
  expect(screen.getByText(/Missing from the translation: 2.5/)).toBeOnTheScreen();
});

test('a tapped word of the result shows its dictionary entry', async () => {
  await renderResult();
  fireEvent.press(screen.getByText('સ્ટેશન'));
  expect(await screen.findByText('station')).toBeOnTheScreen();
});

test('Undo restores a long message after Clear', async () => {
  const message = 'Take one tablet after food. '.repeat(5);
  await renderApp();
  await typeText(INPUT, message);
  await press('Clear');
  await press('Undo');
  expect(screen.getByLabelText(INPUT).props.value).toBe(message);
});

test('the number warning of a long result precedes its text', async () => {
  const { services } = await renderApp();
  services.translatorApi.translate.mockResolvedValueOnce({ text: 'ગોળી લો. '.repeat(50) });
  await translateText('Take 2 tablets');
  expect(screen.getAllByText(/^Check the numbers|^ગોળી લો/)[0]).toHaveTextContent(/^Check/);
});

test('a screen reader announces a new result', async () => {
  await renderResult();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('સ્ટેશન ક્યાં છે?');
});

test('the words of a result are not separate links for a screen reader', async () => {
  await renderResult();
  expect(screen.getByText('સ્ટેશન').props.accessibilityRole).toBe('none');
});
