import { createElement, useEffect, useImperativeHandle } from 'react';
import { createFakePermissions } from '@/dev/fakes/fake-permissions';

/** Like Android's recorder, it throws if it is started while it is in use. */
function createFakeAudioRecorder(createFile) {
  const recorder = {
    startDelayMs: 0,
    isInUse: false,
    start: jest.fn(async () => {
      if (recorder.isInUse) throw new Error('The recorder is already prepared');
      recorder.isInUse = true;
      if (recorder.startDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, recorder.startDelayMs));
      }
      const startTime = Date.now();
      const uri = createFile('recording');
      return {
        getStatus: () => ({ durationMs: Date.now() - startTime, level: 0.5 }),
        async stop() {
          recorder.isInUse = false;
          return uri;
        },
      };
    }),
  };
  return recorder;
}

/** The services of Voice and Scan. `temporaryFiles.uris` lists the files that have not been deleted. */
export function createFakeMediaServices() {
  const uris = new Set<string>();
  let fileCount = 0;

  function createFile(name: string) {
    const uri = `file:///cache/${name}-${++fileCount}`;
    uris.add(uri);
    return uri;
  }

  const camera = { isAvailable: true, takePhoto: jest.fn(async () => createFile('camera')) };

  function CameraPreview({ ref, isTorchOn, onReady, onError }) {
    useImperativeHandle(ref, () => camera);
    useEffect(() => (camera.isAvailable ? onReady() : onError()), [onReady, onError]);
    return createElement('Camera', { testID: 'camera', isTorchOn });
  }

  const permissions = createFakePermissions('granted');
  jest.spyOn(permissions, 'request');
  jest.spyOn(permissions, 'openSettings');

  return {
    permissions,
    audioRecorder: createFakeAudioRecorder(createFile),
    camera,
    CameraPreview,
    photoPicker: { pickPhoto: jest.fn(async () => createFile('gallery')) },
    imageEditor: {
      renderJpeg: jest.fn(async () => ({ uri: createFile('jpeg'), width: 1200, height: 1600 })),
    },
    temporaryFiles: { uris, deleteFile: (uri: string) => void uris.delete(uri) },
  };
}
