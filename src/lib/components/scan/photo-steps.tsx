import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackPress } from '@/src/lib/hooks/use-back-press';
import type { ScanSession } from '@/src/lib/hooks/use-scan-session';
import { ColorSchemeContext } from '@/src/lib/theme/theme-context';
import { IconButton } from '../icon-button';
import { navigateBack } from '../navigation';
import { OfflineBanner } from '../offline-banner';
import { Screen } from '../screen';
import { StackHeader } from '../screen-header';
import { ThemeScope } from '../theme-scope';
import { CameraStep } from './camera-step';
import { CropStep } from './crop-step';
import { PhotoErrorBanner } from './photo-error-banner';
import { ResultStep } from './result-step';
import { ScanOutput } from './scan-output';

interface PhotoStepsProps {
  session: ScanSession;
  onEdit(): void;
}

/** The camera, crop and result steps. They are dark in both themes, apart from the sheet. */
export function PhotoSteps({ session, onEdit }: PhotoStepsProps): ReactElement {
  const { t } = useTranslation();
  const appScheme = use(ColorSchemeContext);
  const isFocused = useIsFocused();
  const { photo, returnToCamera } = session;
  const { preview, croppedImage } = photo;
  useBackPress(preview !== null, returnToCamera);

  function renderStep(): ReactElement {
    if (!preview) return <CameraStep photo={photo} />;
    if (!croppedImage) return <CropStep session={session} image={preview} />;
    return (
      <ResultStep image={croppedImage} sheetScheme={appScheme}>
        <ScanOutput session={session} onEdit={onEdit} />
      </ResultStep>
    );
  }

  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <StackHeader title={t('scan.title')} onBack={preview ? returnToCamera : navigateBack}>
          {croppedImage && (
            <IconButton icon="crop" label={t('scan.adjustCrop')} onPress={session.returnToCrop} />
          )}
        </StackHeader>
        <OfflineBanner message={t('scan.offlineBanner')} />
        {photo.error && <PhotoErrorBanner error={photo.error} />}
        {renderStep()}
      </Screen>
    </ThemeScope>
  );
}
