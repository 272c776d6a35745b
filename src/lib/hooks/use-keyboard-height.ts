import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';
/** iOS sends the "did" events only after the keyboard's animation. Android sends no others. */
const SHOW_EVENT = IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide';

function getCurrentHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns the distance from the bottom of the window to the top of a docked keyboard, or 0. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [reportedHeight, setReportedHeight] = useState(getCurrentHeight);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => setReportedHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android subtracts the navigation bar, so a floating keyboard reports a height of 0 or less.
  if (reportedHeight <= 0) return 0;
  return IS_IOS ? reportedHeight : reportedHeight + insets.bottom;
}
