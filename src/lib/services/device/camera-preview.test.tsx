import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { DeviceCameraPreview } from './camera-preview';

function renderPreview() {
  const props = { ref: createRef(), isTorchOn: true, onReady: jest.fn(), onError: jest.fn() };
  render(<DeviceCameraPreview {...props} />);
  return props;
}

test('it shows the back camera, and passes on the torch and both events', () => {
  const { onReady, onError } = renderPreview();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
});

test('takePhoto resolves to the URI of the picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValueOnce({ uri: 'file:///a' });

  expect(await renderPreview().ref.current.takePhoto()).toBe('file:///a');
});

test('takePhoto rejects if the camera returns no picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValueOnce(undefined);

  await expect(renderPreview().ref.current.takePhoto()).rejects.toThrow('no picture');
});
