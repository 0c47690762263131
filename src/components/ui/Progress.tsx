import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clamp } from '@/domain/geometry';
import { useTheme, type ColorName } from '@/theme';

import { Column, Row } from './Box';

const BAR_HEIGHT = 6;

interface ProgressProps {
  /** The accessible name. */
  label: string;
  /** The completed fraction, from 0 to 1. */
  value: number;
}

function getAccessibilityProps(label: string, value: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clamp(value, 0, 1) * 100),
  };
}

interface ProgressBarProps extends ProgressProps {
  /** Divides the bar into equal segments, which fill from the left. */
  segmentCount?: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  value,
  color = 'primary',
  segmentCount = 1,
}: ProgressBarProps) {
  return (
    <Row gap={4} {...getAccessibilityProps(label, value)}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <Column key={index} clip flex={1} height={BAR_HEIGHT} radius="round" background="border">
          <Column
            width={`${clamp(value * segmentCount - index, 0, 1) * 100}%`}
            height={BAR_HEIGHT}
            radius="round"
            background={color}
          />
        </Column>
      ))}
    </Row>
  );
}

interface ProgressRingProps extends ProgressProps {
  size?: number;
  strokeWidth?: number;
  /** Content in the centre of the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  value,
  size = 56,
  strokeWidth = 6,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column center width={size} height={size} {...getAccessibilityProps(label, value)}>
      <Column style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.primarySoft} />
          {value > 0 && (
            <Circle
              {...ring}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={[circumference * clamp(value, 0, 1), circumference]}
            />
          )}
        </Svg>
      </Column>
      {children}
    </Column>
  );
}
