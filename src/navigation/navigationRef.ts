import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates from outside the component tree. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
