import { useLayout } from '@react-native-community/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScanSession } from '@/src/lib/hooks/use-scan-session';
import { rotateEdit } from '@/src/lib/scan/crop-geometry';
import type { ImageFile } from '@/src/lib/services/services';
import { AppText } from '../app-text';
import { Button } from '../button';
import { IconButton } from '../icon-button';
import { CropEditor } from './crop-editor';

interface CropStepProps {
  session: ScanSession;
  image: ImageFile;
}

export function CropStep({ session, image }: CropStepProps): ReactElement {
  const { t } = useTranslation();
  const { onLayout, width, height } = useLayout();
  const { edit, setEdit, isBusy } = session.photo;

  return (
    <>
      {/* The margin keeps the side handles out of the zone of Android's back gesture. */}
      <View
        testID="crop-area"
        onLayout={onLayout}
        className="flex-1 items-center justify-center android:mx-4"
      >
        {width > 0 && (
          <CropEditor
            image={image}
            edit={edit}
            bounds={{ width, height }}
            onCropChange={(crop) => setEdit({ ...edit, crop })}
          />
        )}
      </View>
      <AppText variant="small" color="muted" className="px-4 text-center">
        {t('scan.cropHint')}
      </AppText>
      <View className="flex-row items-center gap-2.5 px-3 py-4">
        <IconButton
          variant="soft"
          icon="camera-retake-outline"
          label={t('scan.newPhoto')}
          onPress={session.returnToCamera}
        />
        <IconButton
          variant="soft"
          icon="rotate-right"
          label={t('scan.rotate')}
          disabled={isBusy}
          onPress={() => setEdit(rotateEdit(edit))}
        />
        <Button
          isPill
          label={t('scan.translatePhoto')}
          disabled={isBusy}
          onPress={session.readPhoto}
          className="flex-1"
        />
      </View>
    </>
  );
}
