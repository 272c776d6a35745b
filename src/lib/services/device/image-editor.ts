import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { MAX_IMAGE_EDGE } from '@/common/api/contract';
import { convertCropToPixels, limitSize } from '../../scan/crop-geometry';
import type { ImageEditor } from '../services';

const JPEG_QUALITY = 0.9;

export const deviceImageEditor: ImageEditor = {
  async renderJpeg(uri, { rotation, crop }) {
    const context = ImageManipulator.manipulate(uri);
    let rotatedImage: ImageRef | undefined;
    let outputImage: ImageRef | undefined;
    try {
      if (rotation !== 0) context.rotate(rotation);
      // The decoded image is upright, while the size that a picker reports may ignore EXIF.
      rotatedImage = await context.renderAsync();
      const rect = convertCropToPixels(crop, rotatedImage);
      context.crop(rect);
      if (Math.max(rect.width, rect.height) > MAX_IMAGE_EDGE) {
        context.resize(limitSize(rect, MAX_IMAGE_EDGE));
      }
      outputImage = await context.renderAsync();
      return await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A decoded photo takes tens of megabytes, which the garbage collector frees late.
      for (const sharedObject of [context, rotatedImage, outputImage]) sharedObject?.release();
    }
  },
};
