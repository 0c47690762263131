export const spacing = {
  /** The smallest side margin of a screen; see `useScreenMargin`. */
  screen: 20,
  card: 16,
  betweenCards: 12,
  betweenButtons: 10,
  /** Padding at the end of a list in a tab, which clears the raised Scan button. */
  listEnd: 32,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const radii = {
  thumbnail: 5,
  page: 8,
  segment: 11,
  field: 14,
  button: 16,
  card: 20,
  panel: 28,
  round: 999,
} as const;

export type RadiusName = keyof typeof radii;

/** Durations are in milliseconds and distances in points. */
export const motion = {
  entranceDuration: 380,
  entranceStagger: 60,
  entranceDistance: 12,
  pressDuration: 100,
  pressScale: 0.97,
  fadeDuration: 150,
  sheetDuration: 280,
  skeletonDelay: 200,
  processingLoopDuration: 1600,
  comparisonSweepDuration: 700,
} as const;
