import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const RIPPLE = { color: 'rgba(128, 128, 128, 0.25)', foreground: true };

/** A button with pressed feedback. Style it with `className`: NativeWind drops style functions. */
export function Touchable({ className = '', ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      className={`overflow-hidden active:opacity-70 ${className}`}
      {...props}
    />
  );
}
