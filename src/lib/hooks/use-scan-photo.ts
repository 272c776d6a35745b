import { useRef, useState } from 'react';
import { IDENTITY_EDIT, type ImageEdit } from '@/src/lib/scan/crop-geometry';
import type { CameraHandle, ImageFile } from '@/src/lib/services/services';
import { useServices } from './use-services';
import { useTemporaryFile } from './use-temporary-file';

export type PhotoError = 'gallery-denied' | 'gallery-failed' | 'capture-failed' | 'crop-failed';

export interface ScanPhoto {
  /** A small upright copy of the photo, for the crop step. */
  preview: ImageFile | null;
  edit: ImageEdit;
  /** The JPEG to upload. It is cut from the full-size photo. */
  croppedImage: ImageFile | null;
  isBusy: boolean;
  error: PhotoError | null;
  capture(camera: CameraHandle): void;
  pickFromGallery(): void;
  setEdit(edit: ImageEdit): void;
  applyCrop(onCropped: (image: ImageFile) => void): void;
  discardCrop(): void;
  discardPhoto(): void;
}

/** The photo of the Scan screen, from the camera or the gallery to the cropped JPEG. */
export function useScanPhoto(): ScanPhoto {
  const { permissions, photoPicker, imageEditor, haptics } = useServices();
  const originalFile = useTemporaryFile();
  const previewFile = useTemporaryFile();
  const croppedFile = useTemporaryFile();
  const [preview, setPreview] = useState<ImageFile | null>(null);
  const [croppedImage, setCroppedImage] = useState<ImageFile | null>(null);
  const [edit, setEdit] = useState(IDENTITY_EDIT);
  const [error, setError] = useState<PhotoError | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A double tap arrives before `isBusy` has disabled the button.
  const isBusyRef = useRef(false);

  function runTask(errorOnFailure: PhotoError, task: () => Promise<void>): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setError(null);
    task()
      .catch(() => setError(errorOnFailure))
      .finally(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      });
  }

  async function loadPhoto(uri: string): Promise<void> {
    originalFile.setUri(uri);
    const image = await imageEditor.renderJpeg(uri, IDENTITY_EDIT);
    previewFile.setUri(image.uri);
    setEdit(IDENTITY_EDIT);
    setPreview(image);
  }

  async function capture(camera: CameraHandle): Promise<void> {
    haptics.playImpact();
    await loadPhoto(await camera.takePhoto());
  }

  async function pickFromGallery(): Promise<void> {
    if ((await permissions.request('photos')) !== 'granted') return setError('gallery-denied');
    const uri = await photoPicker.pickPhoto();
    if (uri !== null) await loadPhoto(uri);
  }

  async function applyCrop(onCropped: (image: ImageFile) => void): Promise<void> {
    const uri = originalFile.getUri();
    if (uri === null) return;
    const image = await imageEditor.renderJpeg(uri, edit);
    croppedFile.setUri(image.uri);
    // The user went back while the image was being cropped.
    if (originalFile.getUri() !== uri) return croppedFile.setUri(null);
    setCroppedImage(image);
    onCropped(image);
  }

  function discardCrop(): void {
    croppedFile.setUri(null);
    setCroppedImage(null);
  }

  function discardPhoto(): void {
    discardCrop();
    originalFile.setUri(null);
    previewFile.setUri(null);
    setPreview(null);
    setError(null);
  }

  return {
    preview,
    edit,
    croppedImage,
    isBusy,
    error,
    capture: (camera) => runTask('capture-failed', () => capture(camera)),
    pickFromGallery: () => runTask('gallery-failed', pickFromGallery),
    setEdit,
    applyCrop: (onCropped) => runTask('crop-failed', () => applyCrop(onCropped)),
    discardCrop,
    discardPhoto,
  };
}
