import { ProcessingScreen } from '@/screens/result/ProcessingScreen';
import { ResultScreen } from '@/screens/result/ResultScreen';
import { TouchUpScreen } from '@/screens/touchUp/TouchUpScreen';

import { Stack } from '../Stack';

export type ResultParamList = {
  Processing: { paperId: string };
  Result: { paperId: string };
  TouchUp: { target: 'page' | 'mistake'; id: string; showSpots?: boolean };
};

export const resultScreens = (
  <Stack.Group>
    <Stack.Screen name="Processing" component={ProcessingScreen} />
    <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
    {/* A stroke that starts at the screen's edge must not swipe back. */}
    <Stack.Screen name="TouchUp" component={TouchUpScreen} options={{ gestureEnabled: false }} />
  </Stack.Group>
);
