import { SUBJECTS } from '@/domain/subject';

import type { ColorName } from './colors';
import { themes } from './themes';
import { getToneColors, type Tone } from './tones';

const TONES: Tone[] = ['neutral', 'primary', 'solid', 'info', 'warning', 'danger', 'vip'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'textMuted', 'primaryText', 'danger'];
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const GRADIENT_STOPS: ColorName[] = ['headerStart', 'headerEnd', 'authStart', 'authEnd'];

const COLOR_PAIRS = [
  ...[...TONES, ...SUBJECTS].map(getToneColors),
  ...TEXT_COLORS.flatMap((foreground) =>
    SURFACES.map((background) => ({ foreground, background })),
  ),
  ...GRADIENT_STOPS.map((background) => ({ foreground: 'onHeader' as const, background })),
];

/** The relative luminance of a `#rrggbb` colour, as WCAG defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

test.each(['light', 'dark'] as const)(
  'all text has a contrast of 4.5 in the %s scheme',
  (scheme) => {
    const { colors } = themes[scheme];
    const failingPairs = COLOR_PAIRS.filter(({ foreground, background }) => {
      const luminances = [foreground, background].map((name) => getLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);
