import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button. The handler that was enabled last wins. */
export function useAndroidBackButton(onPress: () => void, isEnabled = true): void {
  // A new `onPress` must not subscribe again, which would change the order of the handlers.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
