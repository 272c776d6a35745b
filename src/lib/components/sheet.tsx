import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from '@/src/lib/hooks/use-back-press';
import { usePalette } from '@/src/lib/theme/theme-context';

const ANIMATION_CONFIG = { duration: 220 };
const MAX_HEIGHT_RATIO = 0.85;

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
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackPress(true, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: palette.surface, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: palette.border, width: 36 }}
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
