import { isToday } from 'date-fns/isToday';

import { formatDate, formatTime } from './formatDate';

/** Returns the time for today, and the date for an earlier day. */
export function formatSyncTime(timestamp: string): string {
  return isToday(timestamp) ? formatTime(timestamp) : formatDate(timestamp);
}
