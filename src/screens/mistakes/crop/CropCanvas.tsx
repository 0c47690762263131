import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createViewportFrame } from '@/components/page/MeasuredArea';
import { useZoom } from '@/components/page/useZoom';
import { PageSheet, ZoomLayer } from '@/components/page/ZoomablePage';
import { clamp, type Size } from '@/domain/geometry';
import type { QuestionBoxAction, QuestionBoxState } from '@/domain/questionBoxes';
import type { CropPage } from '@/services/mistakes/capture';
import { motion } from '@/theme';

import { BoxOutline, DrawingOutline, SavedOutline } from './BoxOutlines';
import { useBoxGesture } from './useBoxGesture';

/** The space that stays visible above and below the selected box, for its handles. */
const BOX_MARGIN = 40;

interface CropCanvasProps {
  visibleSize: Size;
  page: CropPage;
  state: QuestionBoxState;
  dispatch: (action: QuestionBoxAction) => void;
}

/**
 * The page with its boxes. When the form or the keyboard takes space, the page keeps its size and
 * zoom, and slides so that the selected box stays in view.
 */
export function CropCanvas({ visibleSize, page, state, dispatch }: CropCanvasProps) {
  const { t } = useTranslation('common');
  const { boxes, pageIndex, selectedId } = state;
  const [fullHeight, setFullHeight] = useState(visibleSize.height);
  if (visibleSize.height > fullHeight) setFullHeight(visibleSize.height);

  const container = { width: visibleSize.width, height: fullHeight };
  const zoom = useZoom(createViewportFrame(container, page), 2);
  const pageBoxes = useMemo(
    () => boxes.filter((box) => box.pageIndex === pageIndex),
    [boxes, pageIndex],
  );
  const { gesture, preview } = useBoxGesture(zoom, pageBoxes, selectedId, dispatch);

  const { viewport } = zoom;
  const pageHeight = zoom.frame.page.height;
  const selectedRegion = pageBoxes.find(({ id }) => id === selectedId)?.region;
  const scrollOffset = useSharedValue(0);
  useEffect(() => {
    let offset = scrollOffset.get();
    if (selectedRegion) {
      const { y, scale } = viewport.get();
      const top = y + selectedRegion.y * pageHeight * scale;
      const bottom = top + selectedRegion.height * pageHeight * scale;
      offset = clamp(offset, bottom + BOX_MARGIN - visibleSize.height, top - BOX_MARGIN);
    }
    offset = clamp(offset, 0, fullHeight - visibleSize.height);
    scrollOffset.set(withTiming(offset, { duration: motion.sheetDuration }));
  }, [fullHeight, pageHeight, scrollOffset, selectedRegion, viewport, visibleSize.height]);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollOffset.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, gesture)}>
      <Animated.View testID="crop-canvas" collapsable={false} style={[container, scrollStyle]}>
        <ZoomLayer zoom={zoom}>
          <PageSheet
            source={page.originalHash}
            label={t('pageNumber', { number: pageIndex + 1 })}
          />
        </ZoomLayer>
        {page.savedRegions.map((region, index) => (
          <SavedOutline key={index} zoom={zoom} region={region} />
        ))}
        {pageBoxes.map((box) => (
          <BoxOutline
            key={box.id}
            zoom={zoom}
            preview={preview}
            box={box}
            number={boxes.indexOf(box) + 1}
            isSelected={box.id === selectedId}
            dispatch={dispatch}
          />
        ))}
        <DrawingOutline zoom={zoom} preview={preview} />
      </Animated.View>
    </GestureDetector>
  );
}
