import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getSliderProps } from '@/components/page/sliderAccessibility';
import { Column, Row, Text } from '@/components/ui';
import { clamp } from '@/domain/geometry';
import { MIN_TOUCH_SIZE } from '@/theme';

// Brush sizes are diameters on the screen, in points, so zooming in gives a finer brush.
const MIN_BRUSH_SIZE = 4;
const MAX_BRUSH_SIZE = 52;
export const DEFAULT_BRUSH_SIZE = 22;
const THUMB_SIZE = 26;

interface BrushSizeSliderProps {
  size: number;
  onChange: (size: number) => void;
}

export function BrushSizeSlider({ size, onChange }: BrushSizeSliderProps) {
  const { t } = useTranslation('result');
  const [travel, setTravel] = useState(0);
  const fraction = (size - MIN_BRUSH_SIZE) / (MAX_BRUSH_SIZE - MIN_BRUSH_SIZE);

  function setFraction(value: number): void {
    onChange(Math.round(MIN_BRUSH_SIZE + value * (MAX_BRUSH_SIZE - MIN_BRUSH_SIZE)));
  }

  function moveThumb({ x }: { x: number }): void {
    setFraction(clamp((x - THUMB_SIZE / 2) / travel, 0, 1));
  }

  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);

  return (
    <Row gap={10}>
      <Text variant="label" color="textSecondary">
        {t('touchUp.size')}
      </Text>
      <Column width={6} height={6} radius="round" background="textMuted" />
      <GestureDetector gesture={drag}>
        <Column
          {...getSliderProps(t('touchUp.size'), fraction, setFraction)}
          flex={1}
          height={MIN_TOUCH_SIZE}
          justify="center"
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
        >
          <Column height={6} radius="round" background="border">
            <Column
              width={fraction * travel + THUMB_SIZE / 2}
              height={6}
              radius="round"
              background="primary"
            />
          </Column>
          <Column
            width={THUMB_SIZE}
            height={THUMB_SIZE}
            radius="round"
            background="page"
            borderColor="primary"
            borderWidth={2.5}
            style={{ position: 'absolute', left: fraction * travel }}
          />
        </Column>
      </GestureDetector>
      <Column width={17} height={17} radius="round" background="textMuted" />
    </Row>
  );
}
