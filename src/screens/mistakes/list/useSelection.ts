import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Subject } from '@/domain/subject';
import type { TabParamList } from '@/navigation/routes';
import type { MistakeReference } from '@/services/mistakes/mistakes';

/** The subject of each selected mistake, by id. */
export type Selection = ReadonlyMap<string, Subject>;

interface SelectionMode {
  /** Null outside selection mode. */
  selection: Selection | null;
  select: (mistakes: MistakeReference[]) => void;
  toggle: (mistake: MistakeReference) => void;
  exit: () => void;
}

/** The tab's selection mode, which hides the tab bar and ends on Android's back button. */
export function useSelection(): SelectionMode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [selection, setSelection] = useState<Selection | null>(null);
  const isActive = selection !== null;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isActive ? 'none' : 'flex' } });
  }, [isActive, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  const toggle = useCallback(({ id, subject }: MistakeReference) => {
    setSelection((current) => {
      const next = new Map(current);
      if (!next.delete(id)) next.set(id, subject);
      return next;
    });
  }, []);

  return {
    selection,
    toggle,
    select: (mistakes) => setSelection(new Map(mistakes.map(({ id, subject }) => [id, subject]))),
    exit: () => setSelection(null),
  };
}
