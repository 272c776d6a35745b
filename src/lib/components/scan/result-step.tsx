import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ImageFile } from '@/src/lib/services/services';
import type { ColorScheme } from '@/src/lib/theme/palette';
import { SheetBackground, SheetHandle } from '../sheet-parts';
import { ThemeScope } from '../theme-scope';
import { CroppedPhoto } from './cropped-photo';

const ANIMATION_CONFIG = { duration: 220 };
const MAX_HEIGHT_RATIO = 0.7;
/** The height of the sheet when it is dragged down to show the photo. */
const COLLAPSED_HEIGHT = 80;

interface ResultStepProps extends PropsWithChildren {
  image: ImageFile;
  sheetScheme: ColorScheme;
}

/** The photo, under a sheet that fits `children`. The photo takes the space that the sheet leaves. */
export function ResultStep({ image, sheetScheme, children }: ResultStepProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetTop = useSharedValue(0);
  const photoStyle = useAnimatedStyle(() => ({ height: sheetTop.get() }));

  return (
    // The sheet extends under the home bar, which `Screen` leaves clear.
    <View className="flex-1 overflow-hidden" style={{ marginBottom: -insets.bottom }}>
      <ThemeScope scheme={sheetScheme}>
        <Animated.View style={[{ maxHeight: '100%' }, photoStyle]}>
          <CroppedPhoto image={image} />
        </Animated.View>
        <BottomSheet
          // Index 1 is the snap point that the library adds for the height of the content.
          index={1}
          snapPoints={[COLLAPSED_HEIGHT + insets.bottom]}
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          animatedPosition={sheetTop}
          animationConfigs={ANIMATION_CONFIG}
          // An accessible container would hide the controls inside it from VoiceOver.
          accessible={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView>
            <View
              testID="scan-sheet"
              className="gap-2.5 px-4"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </ThemeScope>
    </View>
  );
}
