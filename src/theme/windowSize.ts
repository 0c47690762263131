import { useWindowDimensions } from 'react-native';

import { spacing } from './metrics';

/** In a wider window, text and controls stay in a centred column of this width. */
const MAX_CONTENT_WIDTH = 600;
/** The smallest window that fits the regular layouts, at the default text size. */
const MIN_REGULAR_SIZE = { width: 345, height: 740 };

/** Returns the side margin of a screen's content, which grows on a tablet. */
export function useScreenMargin(): number {
  const { width } = useWindowDimensions();
  return Math.max(spacing.screen, Math.floor((width - MAX_CONTENT_WIDTH) / 2));
}

/** True on a narrow phone or with large text, where a row fits fewer items. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_SIZE.width;
}

/** True on a short phone or with large text, where a picture would push the actions off screen. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_SIZE.height;
}
