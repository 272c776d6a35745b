/** These replace the library's parts, which a screen reader announces as sliders, in English. */
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-[20px] bg-surface" style={style} />;
}

export function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-border" />;
}
