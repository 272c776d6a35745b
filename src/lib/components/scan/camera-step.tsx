import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePermission } from '@/src/lib/hooks/use-permission';
import type { ScanPhoto } from '@/src/lib/hooks/use-scan-photo';
import { useServices } from '@/src/lib/hooks/use-services';
import type { CameraHandle } from '@/src/lib/services/services';
import { usePalette } from '@/src/lib/theme/theme-context';
import { AppText } from '../app-text';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { PermissionState } from '../permission-state';
import { ScrollBody } from '../scroll-body';
import { Touchable } from '../touchable';
import { FrameCorners } from './frame-corners';
import { ToolButton } from './tool-button';

interface CaptureButtonProps {
  isBusy: boolean;
  disabled: boolean;
  onPress(): void;
}

function CaptureButton({ isBusy, disabled, onPress }: CaptureButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      accessibilityLabel={t('scan.capture')}
      disabled={disabled || isBusy}
      onPress={onPress}
      className="h-20 w-20 rounded-full border-4 border-text p-1"
    >
      <View
        className={`flex-1 items-center justify-center rounded-full ${disabled ? 'bg-border' : 'bg-text'}`}
      >
        {isBusy && <ActivityIndicator color={palette.background} />}
      </View>
    </Touchable>
  );
}

function Viewfinder({ photo, onError }: { photo: ScanPhoto; onError(): void }): ReactElement {
  const { t } = useTranslation();
  const { CameraPreview } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      <View className="mx-3 flex-1 overflow-hidden rounded-[20px] bg-surface">
        <CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        <View className="m-6 flex-1 items-center justify-end p-3">
          <FrameCorners />
          <View className="rounded-2xl bg-black/70 px-3.5 py-1.5">
            <AppText variant="small" className="text-center">
              {t('scan.aimHint')}
            </AppText>
          </View>
        </View>
      </View>
      <View className="flex-row items-center px-3 py-4">
        <ToolButton
          icon="image-outline"
          label={t('scan.gallery')}
          onPress={photo.pickFromGallery}
        />
        <CaptureButton
          isBusy={photo.isBusy}
          disabled={!isReady}
          onPress={() => cameraRef.current && photo.capture(cameraRef.current)}
        />
        <ToolButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t('scan.torch')}
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

/** The camera, or why it is off. The gallery is offered in both cases. */
export function CameraStep({ photo }: { photo: ScanPhoto }): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePermission('camera');
  const [hasCameraError, setHasCameraError] = useState(false);

  if (permission.status === null) return null;
  if (permission.status === 'granted' && !hasCameraError) {
    return <Viewfinder photo={photo} onError={() => setHasCameraError(true)} />;
  }
  return (
    <>
      <ScrollBody>
        {hasCameraError ? (
          <EmptyState
            pose="tangled"
            title={t('scan.cameraFailed')}
            message={t('scan.cameraFailedHelp')}
          >
            <Button label={t('common.tryAgain')} onPress={() => setHasCameraError(false)} />
          </EmptyState>
        ) : (
          <PermissionState feature="scan" permission={permission} />
        )}
      </ScrollBody>
      <Button
        isPill
        variant="secondary"
        icon="image-outline"
        label={t('scan.gallery')}
        disabled={photo.isBusy}
        onPress={photo.pickFromGallery}
        className="mx-3 mb-4 mt-2"
      />
    </>
  );
}
