import { ImageManipulator } from 'expo-image-manipulator';
import { IDENTITY_EDIT } from '../../scan/crop-geometry';
import { deviceImageEditor } from './image-editor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const TOP_HALF = { left: 0, top: 0, right: 1, bottom: 0.5 };

/** `size` is the upright size: both platforms apply the EXIF orientation while they decode. */
function mockDecodedImage(size) {
  const release = jest.fn();
  const context = {
    release,
    rotate: jest.fn(() => (size = { width: size.height, height: size.width })),
    crop: jest.fn(({ width, height }) => (size = { width, height })),
    resize: jest.fn((nextSize) => (size = nextSize)),
    renderAsync: jest.fn(async () => ({
      ...size,
      release,
      saveAsync: async ({ format }) => ({ uri: `file:///cache/output.${format}`, ...size }),
    })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

test('the top half of a 4000 × 3000 photo with EXIF orientation 6 is 1600 × 1067', async () => {
  const context = mockDecodedImage({ width: 3000, height: 4000 });

  const image = await deviceImageEditor.renderJpeg('photo', { rotation: 0, crop: TOP_HALF });

  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 0, width: 3000, height: 2000 });
  expect(image).toEqual({ uri: 'file:///cache/output.jpeg', width: 1600, height: 1067 });
});

test('the crop applies to the rotated image, and a small result is not enlarged', async () => {
  const context = mockDecodedImage({ width: 800, height: 600 });

  const image = await deviceImageEditor.renderJpeg('photo', { rotation: 90, crop: TOP_HALF });

  expect(image).toMatchObject({ width: 600, height: 400 });
  expect(context.resize).not.toHaveBeenCalled();
});

test('the context and both bitmaps are released', async () => {
  const context = mockDecodedImage({ width: 800, height: 600 });

  await deviceImageEditor.renderJpeg('photo', IDENTITY_EDIT);

  expect(context.release).toHaveBeenCalledTimes(3);
});

test('a decode failure rejects and releases the context', async () => {
  const context = mockDecodedImage({ width: 1, height: 1 });
  context.renderAsync.mockRejectedValueOnce(new Error('decode failed'));

  await expect(deviceImageEditor.renderJpeg('photo', IDENTITY_EDIT)).rejects.toThrow(
    'decode failed',
  );
  expect(context.release).toHaveBeenCalledTimes(1);
});
