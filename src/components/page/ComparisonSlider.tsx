import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Badge, Column, Icon, Row } from '@/components/ui';
import { clamp, type Size } from '@/domain/geometry';
import type { ImageLayers } from '@/domain/touchUp';
import { getFittedViewport } from '@/domain/viewport';
import { MIN_TOUCH_SIZE, motion } from '@/theme';

import { createViewportFrame } from './MeasuredArea';
import { PageImage } from './PageImage';
import type { PagerSlot } from './PagePager';
import { getSliderProps } from './sliderAccessibility';
import { useZoom } from './useZoom';
import { PageSheet, ZoomArea, ZoomLayer } from './ZoomablePage';

const INITIAL_POSITION = 0.5;
const LINE_OVERHANG = 5;

interface ComparisonSliderProps extends PagerSlot {
  imageSize: Size;
  layers: ImageLayers;
  pageNumber: number;
}

/** Shows the original left of a draggable divider and the blank right of it, at any zoom. */
export function ComparisonSlider({
  container,
  imageSize,
  layers,
  pageNumber,
  onZoomChange,
}: ComparisonSliderProps) {
  const { t } = useTranslation('result');
  const zoom = useZoom(createViewportFrame(container, imageSize));
  const { page } = zoom.frame;
  const { x: pageLeft, y: pageTop } = getFittedViewport(zoom.frame);
  const containerWidth = container.width;
  const trackLeft = zoom.isZoomed ? MIN_TOUCH_SIZE / 2 : pageLeft;
  const trackWidth = containerWidth - 2 * trackLeft;
  const overlayTop = zoom.isZoomed ? 0 : pageTop;

  // The divider's position on its track. React holds a copy for screen readers.
  const position = useSharedValue(1);
  const [settledPosition, setSettledPosition] = useState(INITIAL_POSITION);
  useEffect(() => {
    position.set(withTiming(settledPosition, { duration: motion.comparisonSweepDuration }));
  }, [position, settledPosition]);

  const drag = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onChange(({ changeX }) => position.set(clamp(position.get() + changeX / trackWidth, 0, 1)))
    .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));

  // The clipping box slides left while its content slides back, so a drag needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: trackLeft + position.get() * trackWidth - containerWidth }],
  }));
  const clippedContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: containerWidth - trackLeft - position.get() * trackWidth }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: trackLeft + position.get() * trackWidth - MIN_TOUCH_SIZE / 2 }],
  }));

  return (
    <ZoomArea zoom={zoom} onZoomChange={onZoomChange}>
      <ZoomLayer zoom={zoom}>
        <PageSheet source={layers} label={t('result.blankPage', { number: pageNumber })} />
      </ZoomLayer>
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, clippedContentStyle]}>
          <ZoomLayer zoom={zoom}>
            <PageImage
              fullResolution
              flex={1}
              source={layers.originalHash}
              label={t('result.originalPage', { number: pageNumber })}
            />
          </ZoomLayer>
        </Animated.View>
      </Animated.View>
      <Row
        aria-hidden
        justify="space-between"
        padding={8}
        style={[styles.overlay, { left: pageLeft, width: page.width, bottom: overlayTop }]}
      >
        <Badge tone="overlay" label={t('result.before')} />
        <Badge tone="solid" label={t('result.after')} />
      </Row>
      <GestureDetector gesture={drag}>
        <Animated.View
          {...getSliderProps(t('result.comparison'), settledPosition, setSettledPosition)}
          style={[
            styles.divider,
            { top: overlayTop - LINE_OVERHANG, bottom: overlayTop - LINE_OVERHANG },
            dividerStyle,
          ]}
        >
          <Column width={3} height="100%" radius="round" background="brand" style={styles.line} />
          <Row
            center
            width={MIN_TOUCH_SIZE}
            height={MIN_TOUCH_SIZE}
            radius="round"
            background="page"
            borderColor="brand"
            borderWidth={2.5}
          >
            <Icon name="code" size={19} color="authStart" />
          </Row>
        </Animated.View>
      </GestureDetector>
    </ZoomArea>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  divider: {
    position: 'absolute',
    left: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute' },
});
