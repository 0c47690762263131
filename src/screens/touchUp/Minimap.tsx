import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PageImage } from '@/components/page/PageImage';
import type { Zoom } from '@/components/page/useZoom';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { fitSize } from '@/domain/geometry';
import { centerViewport, getFittedViewport } from '@/domain/viewport';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

const MAX_MAP_SIZE = { width: 62, height: 84 };

/** Shows which part of the page is in view. Dragging on it pans; its label resets the zoom. */
export function Minimap({ zoom, imageHash }: { zoom: Zoom; imageHash: string }) {
  const { t } = useTranslation('result');
  const { colors } = useTheme();
  const { viewport, frame } = zoom;
  const mapSize = fitSize(frame.page, MAX_MAP_SIZE);
  const [zoomPercent, setZoomPercent] = useState(100);

  useAnimatedReaction(
    () => Math.round(viewport.get().scale * 10) * 10,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setZoomPercent, current);
    },
  );

  const visibleAreaStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    const ratio = mapSize.width / (frame.page.width * scale);
    return {
      left: -x * ratio,
      top: -y * ratio,
      width: frame.container.width * ratio,
      height: frame.container.height * ratio,
    };
  });

  const drag = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ x, y }) => {
      const target = { x: x / mapSize.width, y: y / mapSize.height };
      viewport.set(centerViewport(target, viewport.get().scale, frame));
    });

  return (
    <Column
      align="center"
      paddingX={6}
      paddingTop={6}
      radius="field"
      background="surface"
      borderColor="border"
      shadow="card"
    >
      <GestureDetector gesture={drag}>
        <Column aria-hidden collapsable={false}>
          <PageImage {...mapSize} radius="thumbnail" source={imageHash} label="">
            <Animated.View
              style={[
                {
                  position: 'absolute',
                  borderWidth: 1.5,
                  borderRadius: 3,
                  borderColor: colors.brand,
                  backgroundColor: `${colors.brand}26`,
                },
                visibleAreaStyle,
              ]}
            />
          </PageImage>
        </Column>
      </GestureDetector>
      <Touchable
        center
        aria-label={t('touchUp.showWholePage')}
        direction="row"
        gap={4}
        minWidth={MAX_MAP_SIZE.width}
        minHeight={MIN_TOUCH_SIZE}
        onPress={() => zoom.animateTo(getFittedViewport(frame))}
      >
        <Text variant="tool" color="textSecondary">
          {zoomPercent}%
        </Text>
        <Icon name="minimize-2" size={12} color="textSecondary" />
      </Touchable>
    </Column>
  );
}
