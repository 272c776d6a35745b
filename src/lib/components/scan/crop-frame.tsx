import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { dragEdges } from '@/src/lib/scan/crop-drag';
import { CROP_EDGES, type Crop, type CropEdge, type Size } from '@/src/lib/scan/crop-geometry';
import { FrameCorners } from './frame-corners';

const SCRIM_COLOR = 'rgba(0, 0, 0, 0.6)';
/** The distance of one screen-reader adjustment, as a fraction of the image. */
const ADJUSTMENT_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const HANDLE_CLASS_NAMES: Record<CropEdge, { target: string; bar: string }> = {
  top: { target: '-top-[26px] left-1/2 -ml-6', bar: 'h-1 w-6' },
  left: { target: '-left-[26px] top-1/2 -mt-6', bar: 'h-6 w-1' },
  right: { target: '-right-[26px] top-1/2 -mt-6', bar: 'h-6 w-1' },
  bottom: { target: '-bottom-[26px] left-1/2 -ml-6', bar: 'h-1 w-6' },
};

interface CropFrameProps {
  size: Size;
  crop: Crop;
  /** Follows the finger; `crop` changes only when it lifts. */
  animatedCrop: SharedValue<Crop>;
  onChange(crop: Crop): void;
}

/** A screen reader adjusts each edge as a slider. */
function EdgeHandle({
  edge,
  size,
  crop,
  onChange,
}: Omit<CropFrameProps, 'animatedCrop'> & { edge: CropEdge }): ReactElement {
  const { t } = useTranslation();

  function adjustEdge({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    onChange(dragEdges(crop, [edge], { x: step * size.width, y: step * size.height }, size));
  }

  return (
    <View
      accessible
      role="slider"
      accessibilityLabel={t(`scan.edges.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(crop[edge] * 100)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustEdge}
      className={`absolute h-12 w-12 items-center justify-center ${HANDLE_CLASS_NAMES[edge].target}`}
    >
      <View className={`rounded-full bg-text ${HANDLE_CLASS_NAMES[edge].bar}`} />
    </View>
  );
}

/** Fills the image: it dims the part outside the crop, and draws the frame with its handles. */
export function CropFrame({ animatedCrop, ...handleProps }: CropFrameProps): ReactElement {
  const { width, height } = handleProps.size;

  const scrimStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = animatedCrop.get();
    return {
      borderLeftWidth: left * width,
      borderTopWidth: top * height,
      borderRightWidth: (1 - right) * width,
      borderBottomWidth: (1 - bottom) * height,
    };
  });
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = animatedCrop.get();
    return {
      left: left * width,
      top: top * height,
      width: (right - left) * width,
      height: (bottom - top) * height,
    };
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { borderColor: SCRIM_COLOR }, scrimStyle]} />
      <Animated.View style={[{ position: 'absolute' }, frameStyle]}>
        <View className="absolute inset-0 border border-text" />
        <FrameCorners />
        {CROP_EDGES.map((edge) => (
          <EdgeHandle key={edge} edge={edge} {...handleProps} />
        ))}
      </Animated.View>
    </>
  );
}
