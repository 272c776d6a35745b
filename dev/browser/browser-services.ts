import { AudioModule } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { createDeviceAudioRecorder } from '@/src/lib/services/device/audio-recorder';
import type { LocalFile } from '@/src/lib/services/http-translator-api';
import type { BackupFiles, Services, TemporaryFiles } from '@/src/lib/services/services';

const backupFiles: BackupFiles = {
  async shareFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      byteLength: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      dispose: () => undefined,
    };
  },
};

const temporaryFiles: TemporaryFiles = { deleteFile: (uri) => URL.revokeObjectURL(uri) };

/** In the browser, expo-audio exports its recorder under another name. It records WebM. */
const audioRecorder = createDeviceAudioRecorder(temporaryFiles, (options) => {
  const { AudioRecorderWeb } = AudioModule as unknown as {
    AudioRecorderWeb: typeof AudioModule.AudioRecorder;
  };
  return new AudioRecorderWeb(options);
});

/** Stand-ins for the native APIs that the browser preview lacks. */
export const browserServices: Partial<Services> = { backupFiles, temporaryFiles, audioRecorder };

/** A browser's FormData takes the bytes, where React Native's takes a URI. */
export async function createBrowserFilePart({ uri, name }: LocalFile): Promise<Blob> {
  const blob = await (await fetch(uri)).blob();
  return new File([blob], name, { type: blob.type });
}
