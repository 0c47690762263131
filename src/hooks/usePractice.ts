import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  getDueSummary,
  getProgress,
  type DueSummary,
  type Progress,
} from '@/services/mistakes/practice';

import { useLocalQuery } from './useLocalQuery';

/** Returns the start of the local day, and updates at midnight and on return to the foreground. */
export function useToday(): Date {
  const [todayTime, setTodayTime] = useState(() => startOfToday().getTime());
  useEffect(() => {
    const updateToday = () => setTodayTime(startOfToday().getTime());
    const timer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now() + 1000);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [todayTime]);
  return new Date(todayTime);
}

export function useDueSummary(): UseQueryResult<DueSummary> {
  const today = useToday();
  return useLocalQuery(['dueSummary', today], (workspace) => getDueSummary(workspace, today));
}

export function useProgress(dayCount: number): UseQueryResult<Progress> {
  const today = useToday();
  return useLocalQuery<Progress>(
    ['progress', dayCount, today],
    (workspace) => getProgress(workspace, dayCount, today),
    { placeholderData: keepPreviousData },
  );
}
