import type { ViewProps } from 'react-native';

import { clamp } from '@/domain/geometry';

const STEP = 0.1;

/** Lets a screen reader announce and step a slider whose `value` ranges from 0 to 1. */
export function getSliderProps(
  label: string,
  value: number,
  onChange: (value: number) => void,
): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(value * 100),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onChange(clamp(value + (nativeEvent.actionName === 'increment' ? STEP : -STEP), 0, 1)),
  };
}
