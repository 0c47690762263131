import { PaywallScreen } from '@/screens/paywall/PaywallScreen';

import { Stack } from '../Stack';

export type VipParamList = {
  Paywall: undefined;
};

export const vipScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
