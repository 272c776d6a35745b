import { useSegments } from 'expo-router';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/src/lib/hooks/use-keyboard-height';
import {
  SnackbarContext,
  type ShowSnackbar,
  type SnackbarAction,
} from '@/src/lib/hooks/use-snackbar';
import { AppText } from '../app-text';
import { Touchable } from '../touchable';

const MIN_DURATION_MS = 2500;
const ACTION_DURATION_MS = 7000;
const READING_MS_PER_CHARACTER = 70;
/** The snackbar floats above a screen's bottom controls and the tab bar. */
const BOTTOM_CONTROLS_HEIGHT = 80;
const TAB_BAR_HEIGHT = 58;

interface SnackbarContent {
  message: string;
  action?: SnackbarAction;
}

/** Stays mounted without content, so that it knows of a keyboard that is already open. */
function Snackbar({
  content,
  onClose,
}: {
  content: SnackbarContent | null;
  onClose(): void;
}): ReactElement | null {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const tabBarHeight = useSegments()[0] === '(tabs)' ? TAB_BAR_HEIGHT : 0;
  const coveredHeight = keyboardHeight > 0 ? keyboardHeight : insets.bottom + tabBarHeight;
  if (!content) return null;
  const { message, action } = content;

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View
      testID="snackbar"
      className="absolute inset-x-3 min-h-12 flex-row items-center rounded-xl bg-text"
      style={{ bottom: coveredHeight + BOTTOM_CONTROLS_HEIGHT }}
    >
      <AppText variant="small" color="background" className="flex-1 px-4 py-2.5">
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} className="min-h-12 justify-center rounded-xl px-4">
          <AppText variant="label" color="accent-soft">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setContent({ message, action });
  }, []);

  useEffect(() => {
    if (!content) return;
    const minDurationMs = content.action ? ACTION_DURATION_MS : MIN_DURATION_MS;
    const durationMs = Math.max(minDurationMs, content.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar content={content} onClose={() => setContent(null)} />
    </SnackbarContext>
  );
}
