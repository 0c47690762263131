import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { i18n } from '.';

const DATE_PATTERNS = {
  en: { thisYear: 'd MMM', otherYear: 'd MMM yyyy' },
  zh: { thisYear: 'M月d日', otherYear: 'yyyy年M月d日' },
};

function getPatterns(): { thisYear: string; otherYear: string } {
  return DATE_PATTERNS[i18n.language === 'zh' ? 'zh' : 'en'];
}

/** Formats a date in the app's language: "5 Jan", with the year unless it is the current one. */
export function formatDate(date: Date | string): string {
  const patterns = getPatterns();
  return format(date, isThisYear(date) ? patterns.thisYear : patterns.otherYear);
}

/** Formats a date without its year, where space is short. */
export function formatMonthDay(date: Date | string): string {
  return format(date, getPatterns().thisYear);
}

export function formatTime(date: Date | string): string {
  return format(date, 'H:mm');
}
