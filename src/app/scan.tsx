import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditStep } from '@/src/lib/components/scan/edit-step';
import { PhotoSteps } from '@/src/lib/components/scan/photo-steps';
import { Screen } from '@/src/lib/components/screen';
import { useScanSession } from '@/src/lib/hooks/use-scan-session';

export default function ScanScreen(): ReactElement {
  const session = useScanSession();
  const [isEditing, setIsEditing] = useState(false);
  const { preview, croppedImage } = session.photo;
  const { source } = session.extractedText;

  return (
    <>
      {/* On iOS, the back swipe would take the drag of a crop handle, or discard an edit. */}
      <Stack.Screen options={{ gestureEnabled: preview === null }} />
      {isEditing && croppedImage && source ? (
        <Screen>
          <EditStep
            image={croppedImage}
            initialText={source.sourceText}
            onSubmit={session.replaceText}
            onClose={() => setIsEditing(false)}
          />
        </Screen>
      ) : (
        <PhotoSteps session={session} onEdit={() => setIsEditing(true)} />
      )}
    </>
  );
}
