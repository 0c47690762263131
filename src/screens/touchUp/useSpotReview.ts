import { useState } from 'react';

import type { Rectangle } from '@/domain/geometry';

export interface SpotReview {
  spots: Rectangle[];
  /** The spot being checked, or null. */
  index: number | null;
  uncheckedSpots: Rectangle[];
  show(index: number | null): void;
}

/** Steps through a page's spots. A spot counts as checked once it has been shown. */
export function useSpotReview(pageSpots: Rectangle[], startsAtFirstSpot: boolean): SpotReview {
  const [spots] = useState(pageSpots);
  const [index, setIndex] = useState(startsAtFirstSpot && spots.length > 0 ? 0 : null);
  const [checkedCount, setCheckedCount] = useState(index === null ? 0 : 1);
  return {
    spots,
    index,
    uncheckedSpots: spots.slice(checkedCount),
    show(nextIndex) {
      setIndex(nextIndex);
      if (nextIndex !== null) setCheckedCount(Math.max(checkedCount, nextIndex + 1));
    },
  };
}
