import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/src/lib/theme/theme-context';
import { AlertText } from '../alert-text';
import { Card } from '../card';

/** Covers the screen's controls. It is not a modal, because iOS presents the file picker above it. */
export function ProgressOverlay({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-modal className="absolute inset-0 items-center justify-center bg-black/60 px-5">
      <Card className="flex-row items-center gap-4 px-5">
        <ActivityIndicator size="large" color={palette.accent} />
        <AlertText weight="medium" className="shrink">
          {message}
        </AlertText>
      </Card>
    </View>
  );
}
