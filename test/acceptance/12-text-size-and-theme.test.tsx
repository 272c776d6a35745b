import { fireEvent, screen } from 'expo-router/testing-library';
import { press, renderApp } from '../support/render-app';

test('text size 28 and the dark theme apply to Translate at once', async () => {
  await renderApp();
  expect(screen.getByLabelText('Text to translate')).toHaveStyle({ fontSize: 20 });
  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#eeeef2' });

  await press('Settings', 'tab');
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 28);
  await press('Dark', 'radio');
  await press('Translate', 'tab');

  expect(screen.getByLabelText('Text to translate')).toHaveStyle({ fontSize: 31 });
  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#0b0b0e' });
});
