import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from '@/src/lib/hooks/use-back-press';
import { useRequiredContext } from '@/src/lib/hooks/use-required-context';
import { SheetBackground, SheetHandle } from './sheet-parts';

const ANIMATION_CONFIG = { duration: 220 };
const MAX_HEIGHT_RATIO = 0.85;

/** Counts a sheet as open, and returns the function that counts it as closed. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

/** A modal bottom sheet that fits its content. It is open for as long as it is mounted. */
export function Sheet({ onClose, children }: PropsWithChildren<{ onClose(): void }>): ReactElement {
  const registerSheet = useRequiredContext(RegisterSheetContext, 'RegisterSheetContext');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useEffect(registerSheet, [registerSheet]);
  useBackPress(true, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="gap-2.5 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
