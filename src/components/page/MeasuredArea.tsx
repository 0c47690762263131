import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type BoxProps } from '@/components/ui';
import { fitSize, type Size } from '@/domain/geometry';
import type { ViewportFrame } from '@/domain/viewport';
import { spacing } from '@/theme';

interface MeasuredAreaProps extends Omit<BoxProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Fills the remaining space, and renders its children once that size is known. */
export function MeasuredArea({ children, ...props }: MeasuredAreaProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <Column
      clip
      flex={1}
      testID="measured-area"
      {...props}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <Column style={StyleSheet.absoluteFill}>{children(size)}</Column>}
    </Column>
  );
}

/** Fits an image of `imageSize` in `container`, inside the screen margins. */
export function createViewportFrame(
  container: Size,
  imageSize: Size,
  verticalMargin: number = spacing.card,
): ViewportFrame {
  const available = {
    width: Math.max(1, container.width - 2 * spacing.screen),
    height: Math.max(1, container.height - 2 * verticalMargin),
  };
  return { container, page: fitSize(imageSize, available) };
}
