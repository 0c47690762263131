import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';

import { useAndroidBackButton } from '@/components/ui';
import type { MistakeFilter } from '@/domain/mistake';
import type { Subject } from '@/domain/subject';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { TabParamList } from '@/navigation/routes';
import { listMistakeReferences } from '@/services/mistakes/mistakes';

/** The mistakes of one subject, or all of them, that match the filter, whether loaded or not. */
export interface SelectionGroup {
  selectedCount: number;
  isComplete: boolean;
  isEmpty: boolean;
  /** Deselects a complete group, and completes any other. */
  toggle: () => void;
}

export interface Selection {
  isActive: boolean;
  /** In the order of selection. */
  ids: ReadonlySet<string>;
  /** Enters selection mode if necessary, as `toggle` does. */
  replace: (ids: string[]) => void;
  toggle: (id: string) => void;
  getGroup: (subject?: Subject) => SelectionGroup;
  exit: () => void;
}

/** While `isActive`, hides the tab bar and calls `exit` on Android's back button. */
function useSelectionNavigation(isActive: boolean, exit: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isActive ? 'none' : 'flex' } });
  }, [isActive, navigation]);

  useAndroidBackButton(exit, isActive);
}

export function useSelection(filter: MistakeFilter): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const ids = selectedIds ?? new Set<string>();
  const { data: matches = [] } = useLocalQuery(
    ['mistakeReferences', filter],
    (storage) => listMistakeReferences(storage, filter),
    { enabled: isActive },
  );

  const exit = useCallback(() => setSelectedIds(null), []);
  const toggle = useCallback((id: string) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  useSelectionNavigation(isActive, exit);

  function getGroup(subject?: Subject): SelectionGroup {
    const members = matches.filter((match) => !subject || match.subject === subject);
    const selectedCount = members.filter(({ id }) => ids.has(id)).length;
    const isEmpty = members.length === 0;
    const isComplete = !isEmpty && selectedCount === members.length;
    function toggleGroup(): void {
      const next = new Set(ids);
      members.forEach(({ id }) => (isComplete ? next.delete(id) : next.add(id)));
      setSelectedIds(next);
    }
    return { selectedCount, isComplete, isEmpty, toggle: toggleGroup };
  }

  return {
    isActive,
    ids,
    replace: (nextIds) => setSelectedIds(new Set(nextIds)),
    toggle,
    getGroup,
    exit,
  };
}
