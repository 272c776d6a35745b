import { useEffect, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragEdges, findDraggedEdges, HANDLE_RADIUS } from '@/src/lib/scan/crop-drag';
import {
  fitSize,
  rotateSize,
  type Crop,
  type CropEdge,
  type ImageEdit,
  type Point,
  type Size,
} from '@/src/lib/scan/crop-geometry';
import type { ImageFile } from '@/src/lib/services/services';
import { CropFrame } from './crop-frame';

interface Drag {
  startCrop: Crop;
  startPoint: Point;
  edges: CropEdge[];
}

interface CropEditorProps {
  image: ImageFile;
  edit: ImageEdit;
  /** The available space, which includes a margin for the handles. */
  bounds: Size;
  onCropChange(crop: Crop): void;
}

export function CropEditor({ image, edit, bounds, onCropChange }: CropEditorProps): ReactElement {
  const { rotation, crop } = edit;
  const animatedCrop = useSharedValue(crop);
  const drag = useSharedValue<Drag | null>(null);
  const size = fitSize(rotateSize(image, rotation), {
    width: bounds.width - 2 * HANDLE_RADIUS,
    height: bounds.height - 2 * HANDLE_RADIUS,
  });

  useEffect(() => animatedCrop.set(crop), [animatedCrop, crop]);

  // One gesture covers the image and its margin, so that handles never compete for a touch.
  const pan = Gesture.Pan()
    .withTestId('crop')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const startCrop = animatedCrop.get();
      const imagePoint = { x: x - HANDLE_RADIUS, y: y - HANDLE_RADIUS };
      const edges = findDraggedEdges(startCrop, imagePoint, size);
      drag.set({ startCrop, startPoint: { x, y }, edges });
    })
    .onUpdate(({ x, y }) => {
      const activeDrag = drag.get();
      if (!activeDrag) return;
      const { startCrop, startPoint, edges } = activeDrag;
      const offset = { x: x - startPoint.x, y: y - startPoint.y };
      animatedCrop.set(dragEdges(startCrop, edges, offset, size));
    })
    .onFinalize(() => scheduleOnRN(onCropChange, animatedCrop.get()));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={{ padding: HANDLE_RADIUS }}>
        <View testID="crop-image" className="items-center justify-center" style={size}>
          <Image
            aria-hidden
            source={{ uri: image.uri }}
            style={{
              position: 'absolute',
              ...rotateSize(size, rotation),
              transform: [{ rotate: `${rotation}deg` }],
            }}
          />
          <CropFrame size={size} crop={crop} animatedCrop={animatedCrop} onChange={onCropChange} />
        </View>
      </View>
    </GestureDetector>
  );
}
