import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { dragEdges } from '@/src/lib/scan/crop-drag';
import { CROP_EDGES, type Crop, type CropEdge, type Size } from '@/src/lib/scan/crop-geometry';
import { FrameCorners } from './frame-corners';

const SCRIM_STYLE = { position: 'absolute', backgroundColor: 'rgba(0, 0, 0, 0.6)' } as const;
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

type EdgeProps = CropFrameProps & { edge: CropEdge };

function getRegionLayout(region: Crop, size: Size): Size & { left: number; top: number } {
  'worklet';
  return {
    left: region.left * size.width,
    top: region.top * size.height,
    width: (region.right - region.left) * size.width,
    height: (region.bottom - region.top) * size.height,
  };
}

/** The four regions cover the image outside `crop`, and do not overlap. */
function getOutsideRegion(crop: Crop, edge: CropEdge): Crop {
  'worklet';
  if (edge === 'top') return { left: 0, right: 1, top: 0, bottom: crop.top };
  if (edge === 'bottom') return { left: 0, right: 1, top: crop.bottom, bottom: 1 };
  if (edge === 'left') return { ...crop, left: 0, right: crop.left };
  return { ...crop, left: crop.right, right: 1 };
}

/** A screen reader adjusts each edge as a slider. */
function EdgeHandle({ edge, size, crop, onChange }: EdgeProps): ReactElement {
  const { t } = useTranslation();

  function adjustEdge({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    onChange(dragEdges(crop, [edge], { x: step * size.width, y: step * size.height }, size));
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no trait, so VoiceOver would not offer the adjustment.
      accessibilityRole="adjustable"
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

/** Dims the part of the image beyond `edge`. */
function EdgeScrim({ edge, size, animatedCrop }: EdgeProps): ReactElement {
  const regionStyle = useAnimatedStyle(() =>
    getRegionLayout(getOutsideRegion(animatedCrop.get(), edge), size),
  );
  return <Animated.View style={[SCRIM_STYLE, regionStyle]} />;
}

/** Fills the image: it dims the part outside the crop, and draws the frame with its handles. */
export function CropFrame(props: CropFrameProps): ReactElement {
  const { animatedCrop, size } = props;
  const frameStyle = useAnimatedStyle(() => getRegionLayout(animatedCrop.get(), size));

  return (
    <>
      {CROP_EDGES.map((edge) => (
        <EdgeScrim key={edge} edge={edge} {...props} />
      ))}
      <Animated.View style={[{ position: 'absolute' }, frameStyle]}>
        <View className="absolute inset-0 border border-text" />
        <FrameCorners />
        {CROP_EDGES.map((edge) => (
          <EdgeHandle key={edge} edge={edge} {...props} />
        ))}
      </Animated.View>
    </>
  );
}
