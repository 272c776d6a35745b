import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from './app-text';
import { ThemeScope } from './theme-scope';

export interface DialogProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message?: string;
  onClose(): void;
}

export function Dialog({ isOpen, title, message, onClose, children }: DialogProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center px-5 py-16">
          <Pressable aria-hidden className="absolute inset-0 bg-black/60" onPress={onClose} />
          <View
            aria-modal
            onAccessibilityEscape={onClose}
            className="max-h-full w-full max-w-96 rounded-[20px] bg-surface"
          >
            <ScrollView contentContainerClassName="gap-2.5 p-5">
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message !== undefined && <AppText color="muted">{message}</AppText>}
              {children}
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
