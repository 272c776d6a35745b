import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { ImageFile } from '@/src/lib/services/services';

/** Fills its parent with the part of the photo that was read. */
export function CroppedPhoto({ image }: { image: ImageFile }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 px-4 pb-3">
      <Image
        accessible
        accessibilityLabel={t('scan.photo')}
        source={{ uri: image.uri }}
        resizeMode="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}
