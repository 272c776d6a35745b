import { launchImageLibraryAsync } from 'expo-image-picker';
import { devicePhotoPicker } from './photo-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('it picks one image at full quality, without the system crop', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///a' }],
  });

  expect(await devicePhotoPicker.pickPhoto()).toBe('file:///a');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
});

test('cancelling gives null', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto()).toBeNull();
});
