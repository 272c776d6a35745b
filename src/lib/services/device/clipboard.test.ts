import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { deviceClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('it reads the text on the clipboard', async () => {
  getStringAsync.mockResolvedValueOnce('પાણી');

  expect(await deviceClipboard.readText()).toBe('પાણી');
});

test('it writes the text unchanged', async () => {
  setStringAsync.mockResolvedValueOnce(true);

  await deviceClipboard.writeText(' પાણી\n');

  expect(setStringAsync).toHaveBeenLastCalledWith(' પાણી\n');
});

test('a write that the system refuses rejects', async () => {
  setStringAsync.mockResolvedValueOnce(false);

  await expect(deviceClipboard.writeText('water')).rejects.toThrow('setStringAsync');
});
