import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/src/lib/components/offline-banner';
import { PermissionState } from '@/src/lib/components/permission-state';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { VoiceRecorder } from '@/src/lib/components/voice/voice-recorder';
import { usePermission } from '@/src/lib/hooks/use-permission';

function VoiceContent(): ReactElement | null {
  const permission = usePermission('microphone');
  if (permission.status === null) return null;
  if (permission.status === 'granted') return <VoiceRecorder />;
  return (
    <ScrollBody>
      <PermissionState feature="voice" permission={permission} />
    </ScrollBody>
  );
}

export default function VoiceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {/* On iOS 26, a thumb that drifts off the record button would start the back swipe. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <StackHeader title={t('voice.title')} />
      <OfflineBanner message={t('voice.offlineBanner')} />
      <VoiceContent />
    </Screen>
  );
}
