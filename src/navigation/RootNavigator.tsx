import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsSignedIn, useSyncEngine } from '@/hooks/useAccount';
import { useSessionNotices } from '@/hooks/useSessionNotices';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { MistakesScreen } from '@/screens/mistakes/MistakesScreen';
import { PapersScreen } from '@/screens/papers/PapersScreen';

import { accountScreens } from './groups/accountScreens';
import { mistakeScreens } from './groups/mistakeScreens';
import { paperScreens } from './groups/paperScreens';
import { resultScreens } from './groups/resultScreens';
import { scanScreens } from './groups/scanScreens';
import { vipScreens } from './groups/vipScreens';
import { wordScreens } from './groups/wordScreens';
import type { ScreenProps, TabParamList } from './routes';
import { Stack } from './Stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  useSessionNotices();
  const isSignedIn = useIsSignedIn();
  const { syncNow } = useSyncEngine();
  // Nothing notifies a device of another's changes, so opening a synced list asks for them.
  const syncListeners = isSignedIn ? { tabPress: () => void syncNow() } : undefined;

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onScanPress={() => navigation.navigate('Capture')} />}
    >
      <Tab.Screen name="Papers" component={PapersScreen} listeners={syncListeners} />
      <Tab.Screen name="Mistakes" component={MistakesScreen} listeners={syncListeners} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {accountScreens}
      {scanScreens}
      {resultScreens}
      {paperScreens}
      {mistakeScreens}
      {wordScreens}
      {vipScreens}
    </Stack.Navigator>
  );
}
