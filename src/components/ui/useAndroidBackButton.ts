import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Replaces the action of Android's back button while the calling screen is focused. The handler
 * that was enabled last wins.
 */
export function useAndroidBackButton(onPress: () => void, isEnabled = true): void {
  const navigation = use(NavigationContext);
  // Neither a new `onPress` nor a change of focus may subscribe again, which reorders the handlers.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation?.isFocused() === false) return false;
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
