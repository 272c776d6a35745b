import { NativeModules } from 'react-native';

// The library looks its native module up on import.
const NativeShare = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNShare = NativeShare;
const { deviceTextSharer } = jest.requireActual('./text-sharer');

test('the text is the message of the share sheet', async () => {
  NativeShare.open.mockResolvedValueOnce({ success: true, message: '' });

  await deviceTextSharer.shareText('પાણી');

  expect(NativeShare.open).toHaveBeenLastCalledWith(expect.objectContaining({ message: 'પાણી' }));
});

test('cancelling the share sheet is not an error', async () => {
  NativeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(deviceTextSharer.shareText('water')).resolves.toBeUndefined();
});

test('a native failure rejects', async () => {
  NativeShare.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(deviceTextSharer.shareText('water')).rejects.toThrow('not_available');
});
