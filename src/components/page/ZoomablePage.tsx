import { useEffect, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Column } from '@/components/ui';
import type { Size } from '@/domain/geometry';
import type { ImageSource } from '@/hooks/useImageUri';

import { createViewportFrame } from './MeasuredArea';
import { PageImage } from './PageImage';
import { useZoom, type Zoom } from './useZoom';

/** A box of the page's size that follows the viewport. */
export function ZoomLayer({ zoom, children }: { zoom: Zoom; children: ReactNode }) {
  const { viewport } = zoom;
  const { width, height } = zoom.frame.page;
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    // A view scales around its centre, while the viewport locates its top left corner.
    const translateX = x + (width * (scale - 1)) / 2;
    const translateY = y + (height * (scale - 1)) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: 0, top: 0, width, height, pointerEvents: 'box-none' },
        transformStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface ZoomAreaProps {
  zoom: Zoom;
  onZoomChange?: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** The container of a viewer: pinch, pan and double tap. */
export function ZoomArea({ zoom, onZoomChange, children }: ZoomAreaProps) {
  useEffect(() => {
    onZoomChange?.(zoom.isZoomed);
    // The pager's next page may have no `ZoomArea` to reset the state.
    return () => onZoomChange?.(false);
  }, [onZoomChange, zoom.isZoomed]);
  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(zoom.gesture, zoom.doubleTapGesture)}
      touchAction={zoom.isZoomed ? 'none' : 'pan-x'}
    >
      <Column clip collapsable={false} {...zoom.frame.container}>
        {children}
      </Column>
    </GestureDetector>
  );
}

export function PageSheet({ source, label }: { source: ImageSource; label: string }) {
  return (
    <Column flex={1} radius="page" shadow="card" background="page">
      <PageImage fullResolution flex={1} source={source} label={label} />
    </Column>
  );
}

interface ZoomablePageProps {
  container: Size;
  imageSize: Size;
  source: ImageSource;
  label: string;
  onZoomChange?: (isZoomed: boolean) => void;
}

export function ZoomablePage({
  container,
  imageSize,
  source,
  label,
  onZoomChange,
}: ZoomablePageProps) {
  const zoom = useZoom(createViewportFrame(container, imageSize));
  return (
    <ZoomArea zoom={zoom} onZoomChange={onZoomChange}>
      <ZoomLayer zoom={zoom}>
        <PageSheet source={source} label={label} />
      </ZoomLayer>
    </ZoomArea>
  );
}
