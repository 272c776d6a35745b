import type { ReactElement } from 'react';
import { View } from 'react-native';

const CORNER_CLASS_NAMES = [
  '-left-1 -top-1 rounded-tl-md border-l-4 border-t-4',
  '-right-1 -top-1 rounded-tr-md border-r-4 border-t-4',
  '-bottom-1 -left-1 rounded-bl-md border-b-4 border-l-4',
  '-bottom-1 -right-1 rounded-br-md border-b-4 border-r-4',
];

/** Draws a bracket around each corner of the parent. */
export function FrameCorners(): ReactElement {
  return (
    <>
      {CORNER_CLASS_NAMES.map((className) => (
        <View key={className} className={`absolute h-6 w-6 border-text ${className}`} />
      ))}
    </>
  );
}
