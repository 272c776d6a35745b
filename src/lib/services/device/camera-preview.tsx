import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../services';

const JPEG_QUALITY = 0.92;

/** Fills its parent with the picture of the back camera. */
export function DeviceCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
