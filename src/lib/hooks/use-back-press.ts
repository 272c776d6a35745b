import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen has focus, Android's back button calls `onBackPress` only. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
