import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Zoom } from '@/components/page/useZoom';
import type { Rectangle } from '@/domain/geometry';
import type { QuestionBoxAction } from '@/domain/questionBoxes';
import {
  beginRegionDrag,
  findBoxAt,
  getDraggedRegion,
  isRegionLargeEnough,
  type RegionBox,
  type RegionDrag,
} from '@/domain/questionRegion';
import { convertToPagePoint } from '@/domain/viewport';
import { MIN_TOUCH_SIZE } from '@/theme';

const MIN_DRAG_DISTANCE = 6;

/** The region under the finger. `boxId` is null while a new box is drawn. */
export interface DragPreview {
  boxId: number | null;
  region: Rectangle;
}

export interface BoxGesture {
  gesture: ComposedGesture;
  /** Stays after a drag until React has rendered its result, so that the box does not flicker. */
  preview: SharedValue<DragPreview | null>;
}

/** One finger draws, moves, resizes and selects boxes on the UI thread. A second one cancels. */
export function useBoxGesture(
  { viewport, frame: { page } }: Zoom,
  boxes: RegionBox[],
  selectedId: number | null,
  dispatch: (action: QuestionBoxAction) => void,
): BoxGesture {
  const drag = useSharedValue<RegionDrag | null>(null);
  const preview = useSharedValue<DragPreview | null>(null);

  useEffect(() => {
    if (!drag.get()) preview.set(null);
  }, [boxes, drag, preview]);

  const pan = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      const radius = MIN_TOUCH_SIZE / 2 / viewport.get().scale;
      const hitSlop = { width: radius / page.width, height: radius / page.height };
      const point = convertToPagePoint(event, viewport.get(), page);
      drag.set(beginRegionDrag(boxes, selectedId, point, hitSlop));
    })
    .onUpdate((event) => {
      const activeDrag = drag.get();
      if (!activeDrag) return;
      const point = convertToPagePoint(event, viewport.get(), page);
      preview.set({ boxId: activeDrag.boxId, region: getDraggedRegion(activeDrag, point) });
    })
    .onFinalize((_event, isCompleted) => {
      const result = preview.get();
      drag.set(null);
      if (
        !isCompleted ||
        !result ||
        (result.boxId === null && !isRegionLargeEnough(result.region))
      ) {
        preview.set(null);
        return;
      }
      const { boxId, region } = result;
      const action: QuestionBoxAction =
        boxId === null ? { type: 'add', region } : { type: 'setRegion', id: boxId, region };
      scheduleOnRN(dispatch, action);
    });

  const tap = Gesture.Tap()
    .maxDistance(MIN_DRAG_DISTANCE)
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return;
      const box = findBoxAt(boxes, convertToPagePoint(event, viewport.get(), page));
      scheduleOnRN(dispatch, { type: 'select', id: box?.id ?? null });
    });

  return { gesture: Gesture.Race(pan, tap), preview };
}
