import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { changeAppState, scanGalleryPhoto } from '../support/capture-actions';
import { createFakeServices } from '../support/fake-services';
import { advanceTime, press, renderApp } from '../support/render-app';

async function openScan(statuses = {}, services = createFakeServices()) {
  Object.assign(services.permissions.statuses, statuses);
  await renderApp(services, '/scan');
  return services;
}

/** Shows the photo at 300 × 400 dp, with its top left at (28, 28). */
async function openCropStep() {
  const services = await openScan();
  await press('Gallery');
  const layout = { x: 0, y: 0, width: 356, height: 600 };
  fireEvent(screen.getByTestId('crop-area'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  return services;
}

async function dragCrop(start, end) {
  act(() => fireGestureHandler(getByGestureTestId('crop'), [start, start, end, end]));
  await advanceTime();
}

async function submitEdit(services) {
  await press('Translate photo');
  return services.imageEditor.renderJpeg.mock.lastCall[1];
}

describe('camera', () => {
  test('it starts after the permission is granted', async () => {
    await openScan({ camera: 'undetermined' });
    expect(screen.queryByTestId('camera')).toBeNull();

    await press('Allow camera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('Gallery still works when the camera is denied', async () => {
    await openScan({ camera: 'blocked' });
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await scanGalleryPhoto();

    expect(screen.getByText('Please remove your shoes here')).toBeOnTheScreen();
  });

  test('the permission is checked again on return from the system settings', async () => {
    const services = await openScan({ camera: 'blocked' });

    services.permissions.statuses.camera = 'granted';
    await changeAppState('background', 'active');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('Torch turns the light on', async () => {
    await openScan();

    await press('Torch', 'switch');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  test('a double tap on Capture takes one photo and opens the crop step', async () => {
    const services = await openScan();
    const button = screen.getByRole('button', { name: 'Capture' });

    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await advanceTime();

    expect(services.camera.takePhoto).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Drag the corners to frame the text')).toBeOnTheScreen();
  });

  test('a failed capture is reported', async () => {
    const services = await openScan();
    services.camera.takePhoto.mockRejectedValueOnce(new Error('capture failed'));

    await press('Capture');

    expect(screen.getByText(/Couldn't take the photo/)).toBeOnTheScreen();
  });

  test('a camera that does not start can be tried again', async () => {
    const services = createFakeServices();
    services.camera.isAvailable = false;
    await openScan({}, services);
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();

    services.camera.isAvailable = true;
    await press('Try again');

    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  });
});

describe('gallery', () => {
  test('a denied gallery is explained, with Open settings', async () => {
    const services = await openScan({ photos: 'blocked' });

    await press('Gallery');
    await press('Open settings');

    expect(screen.getByText(/Photo access is off/)).toBeOnTheScreen();
    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });

  test('cancelling the picker returns to the camera', async () => {
    const services = await openScan();
    services.photoPicker.pickPhoto.mockResolvedValueOnce(null);

    await press('Gallery');

    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a file that cannot be decoded is reported', async () => {
    const services = await openScan();
    services.imageEditor.renderJpeg.mockRejectedValueOnce(new Error('decode failed'));

    await press('Gallery');

    expect(screen.getByText(/Couldn't open that photo/)).toBeOnTheScreen();
  });
});

describe('crop', () => {
  test('the upload is cut from the original photo, not from its preview', async () => {
    const services = await openScan();

    await scanGalleryPhoto();

    const { calls, results } = services.imageEditor.renderJpeg.mock;
    expect(calls[1][0]).toMatch(/gallery/);
    expect(services.translatorApi.extractText.mock.lastCall[0]).toBe((await results[1].value).uri);
  });

  test('dragging a corner moves its two edges', async () => {
    const services = await openCropStep();

    await dragCrop({ x: 328, y: 428 }, { x: 253, y: 228 });

    expect((await submitEdit(services)).crop).toEqual({
      left: 0,
      top: 0,
      right: 0.75,
      bottom: 0.5,
    });
  });

  test('Rotate keeps the same part of the photo selected', async () => {
    const services = await openCropStep();
    await dragCrop({ x: 178, y: 428 }, { x: 178, y: 228 });

    await press('Rotate');

    expect(await submitEdit(services)).toEqual({
      rotation: 90,
      crop: { left: 0.5, top: 0, right: 1, bottom: 1 },
    });
  });

  test('a screen reader adjusts an edge as a slider', async () => {
    const services = await openCropStep();
    const handle = screen.getByRole('adjustable', { name: 'Top edge of the crop' });

    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(handle).toHaveAccessibilityValue({ now: 5 });
    expect((await submitEdit(services)).crop.top).toBeCloseTo(0.05);
  });

  test('a failed crop is reported and keeps the photo', async () => {
    const services = await openCropStep();
    services.imageEditor.renderJpeg.mockRejectedValueOnce(new Error('out of memory'));

    await press('Translate photo');

    expect(screen.getByText(/Couldn't crop the photo/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Translate photo' })).toBeEnabled();
  });

  test('going back while the crop renders uploads nothing', async () => {
    const services = await openCropStep();
    const image = { uri: 'file:///cache/late', width: 1, height: 1 };
    services.imageEditor.renderJpeg.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1000, image)),
    );
    await press('Translate photo');

    await press('Back');
    await advanceTime(1000);

    expect(services.translatorApi.extractText).not.toHaveBeenCalled();
  });
});

describe('temporary files', () => {
  test('Back from the result returns to the camera and deletes them', async () => {
    const services = await openScan();
    await scanGalleryPhoto();

    await press('Back');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
    expect(services.temporaryFiles.uris.size).toBe(0);
  });

  test('leaving the screen deletes them', async () => {
    const services = await openScan();
    await scanGalleryPhoto();
    expect(services.temporaryFiles.uris.size).toBe(3);

    await press('Send to Translate');

    expect(services.temporaryFiles.uris.size).toBe(0);
  });
});
