import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` whenever it changes. `aria-live` does that only on Android. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || message === '') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
