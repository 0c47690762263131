import { LibraryPaperScreen } from '@/screens/library/LibraryPaperScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';

import { Stack } from '../Stack';

export type VipParamList = {
  LibraryPaper: { libraryPaperId: string };
  Paywall: undefined;
};

export const vipScreens = (
  <Stack.Group>
    <Stack.Screen name="LibraryPaper" component={LibraryPaperScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
