import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './groups/accountScreens';
import type { MistakeParamList } from './groups/mistakeScreens';
import type { PaperParamList } from './groups/paperScreens';
import type { ResultParamList } from './groups/resultScreens';
import type { ScanParamList } from './groups/scanScreens';
import type { VipParamList } from './groups/vipScreens';
import type { WordParamList } from './groups/wordScreens';

export type TabParamList = {
  Papers: undefined;
  Mistakes: undefined;
  Library: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  MistakeParamList &
  PaperParamList &
  ResultParamList &
  ScanParamList &
  VipParamList &
  WordParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
