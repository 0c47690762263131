import type { InitialState } from '@react-navigation/native';

export function getInitialState(): InitialState {
  return { routes: [{ name: 'Tabs' }] };
}
