import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/src/lib/hooks/use-keyboard-height';
import { ErrorBoundary } from './error-boundary';
import { StorageBanner } from './storage-banner';

interface ScreenProps extends PropsWithChildren {
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  backgroundClassName?: string;
}

/** Wraps every route: safe areas, keyboard avoidance, storage failures and an error boundary. */
export function Screen({
  isTab = false,
  backgroundClassName = 'bg-background',
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab || isKeyboardOpen ? 0 : insets.bottom,
  };
  return (
    <View testID="screen" className={`flex-1 ${backgroundClassName}`}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1" style={padding}>
          <StorageBanner />
          <ErrorBoundary>{children}</ErrorBoundary>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
