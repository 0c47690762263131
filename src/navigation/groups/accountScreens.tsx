import type { Channel } from '@/api/account';
import type { SentCode } from '@/hooks/useSignIn';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Stack } from '../Stack';

export type AccountParamList = {
  Welcome: { channel: Channel } | undefined;
  SignIn: { channel: Channel } | undefined;
  SignInCode: { sentCode: SentCode; origin: 'Welcome' | 'SignIn' };
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Group>
);
