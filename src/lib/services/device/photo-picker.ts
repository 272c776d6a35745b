import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../services';

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // At quality 1 the picker copies the file to the cache directory without recompressing it.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri ?? null;
  },
};
