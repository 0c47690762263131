import type { Subject } from '@/domain/subject';

import type { ColorName } from './colors';

/** Names a text colour and the fill under it. Every pair meets WCAG AA in both schemes. */
export type Tone =
  'neutral' | 'primary' | 'solid' | 'info' | 'warning' | 'danger' | 'vip' | 'overlay' | Subject;

export interface ToneColors {
  foreground: ColorName;
  background: ColorName;
}

export function getToneColors(tone: Tone): ToneColors {
  switch (tone) {
    case 'neutral':
      return { foreground: 'textSecondary', background: 'surfaceMuted' };
    case 'primary':
      return { foreground: 'primaryText', background: 'primarySoft' };
    case 'solid':
      return { foreground: 'onPrimary', background: 'primary' };
    case 'vip':
      return { foreground: 'vipText', background: 'vipFill' };
    case 'overlay':
      return { foreground: 'onOverlay', background: 'overlay' };
    default:
      return { foreground: tone, background: `${tone}Soft` };
  }
}

export const subjectIcons = {
  chinese: 'feather',
  math: 'divide-square',
  english: 'type',
  physics: 'zap',
  chemistry: 'droplet',
  biology: 'activity',
  history: 'clock',
  geography: 'globe',
  politics: 'flag',
  other: 'layers',
} as const satisfies Record<Subject, string>;
