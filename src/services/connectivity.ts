import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Points NetInfo's reachability probe at our server. Its default host is blocked in China. */
export function configureConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
}

/**
 * Calls `listener` when the app returns to the foreground or the connection returns.
 * Returns the unsubscriber.
 */
export function subscribeToResume(listener: () => void): () => void {
  let wasOffline = false;
  const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
    const isOffline = state.isConnected === false || state.isInternetReachable === false;
    if (wasOffline && !isOffline) listener();
    wasOffline = isOffline;
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
