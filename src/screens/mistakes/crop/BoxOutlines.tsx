import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Zoom } from '@/components/page/useZoom';
import { Badge, Column, Text } from '@/components/ui';
import type { Rectangle, Size } from '@/domain/geometry';
import type { QuestionBoxAction } from '@/domain/questionBoxes';
import { REGION_STEPS, stepRegion, type RegionBox, type RegionStep } from '@/domain/questionRegion';
import type { Viewport } from '@/domain/viewport';
import { AppThemeProvider } from '@/theme';

import type { DragPreview } from './useBoxGesture';

const HANDLE_SIZE = 16;
const NUMBER_SIZE = 24;
const HANDLE_OFFSET = 1 - HANDLE_SIZE / 2;
const HANDLE_POSITIONS = [
  { left: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
  { left: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
];
const STEPS = Object.keys(REGION_STEPS) as RegionStep[];

/** Outlines are placed in the container, not scaled with the page, so their lines stay thin. */
function getRegionStyle(region: Rectangle, { scale, x, y }: Viewport, page: Size): ViewStyle {
  'worklet';
  return {
    left: x + region.x * page.width * scale,
    top: y + region.y * page.height * scale,
    width: region.width * page.width * scale,
    height: region.height * page.height * scale,
  };
}

function Outline({ isSelected }: { isSelected: boolean }) {
  return (
    <>
      <Column
        background="brand"
        radius="thumbnail"
        style={[StyleSheet.absoluteFill, { opacity: isSelected ? 0.1 : 0.05 }]}
      />
      <Column
        radius="thumbnail"
        borderColor={isSelected ? 'primary' : 'brand'}
        borderWidth={2}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

interface BoxOutlineProps {
  zoom: Zoom;
  preview: SharedValue<DragPreview | null>;
  box: RegionBox;
  number: number;
  isSelected: boolean;
  dispatch: (action: QuestionBoxAction) => void;
}

export function BoxOutline({ zoom, preview, box, number, isSelected, dispatch }: BoxOutlineProps) {
  const { t } = useTranslation('mistakes');
  const {
    viewport,
    frame: { page },
  } = zoom;
  const { id, region } = box;
  const style = useAnimatedStyle(() => {
    const dragged = preview.get();
    return getRegionStyle(dragged?.boxId === id ? dragged.region : region, viewport.get(), page);
  });

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const step = STEPS.find((name) => name === actionName);
    dispatch(
      step ? { type: 'setRegion', id, region: stepRegion(region, step) } : { type: 'select', id },
    );
  }

  const toPercent = (fraction: number) => Math.round(fraction * 100);
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={t('crop.box', { number })}
      aria-selected={isSelected}
      aria-valuetext={t('crop.boxPosition', {
        top: toPercent(region.y),
        bottom: toPercent(region.y + region.height),
        left: toPercent(region.x),
        right: toPercent(region.x + region.width),
      })}
      accessibilityActions={[
        { name: 'activate' },
        ...STEPS.map((name) => ({ name, label: t(`crop.steps.${name}`) })),
      ]}
      onAccessibilityAction={runAction}
      style={[{ position: 'absolute', zIndex: isSelected ? 1 : 0 }, style]}
    >
      {/* The page is white in both schemes, so the marks on it use the light colours. */}
      <AppThemeProvider scheme="light">
        <Outline isSelected={isSelected} />
        <Column
          center
          width={NUMBER_SIZE}
          height={NUMBER_SIZE}
          radius="round"
          background={isSelected ? 'primary' : 'page'}
          borderColor={isSelected ? 'primary' : 'brand'}
          borderWidth={2}
          style={{ position: 'absolute', top: 1 - NUMBER_SIZE / 2, right: '14%' }}
        >
          <Text
            variant="label"
            color={isSelected ? 'onPrimary' : 'primaryText'}
            allowFontScaling={false}
            selectable={false}
          >
            {number}
          </Text>
        </Column>
        {isSelected &&
          HANDLE_POSITIONS.map((position, index) => (
            <Column
              key={index}
              width={HANDLE_SIZE}
              height={HANDLE_SIZE}
              radius="round"
              background="page"
              borderColor="primary"
              borderWidth={3}
              style={{ position: 'absolute', ...position }}
            />
          ))}
      </AppThemeProvider>
    </Animated.View>
  );
}

/** The box that is being drawn. */
export function DrawingOutline({ zoom, preview }: Pick<BoxOutlineProps, 'zoom' | 'preview'>) {
  const {
    viewport,
    frame: { page },
  } = zoom;
  const style = useAnimatedStyle(() => {
    const dragged = preview.get();
    if (!dragged || dragged.boxId !== null) return { opacity: 0 };
    return { opacity: 1, ...getRegionStyle(dragged.region, viewport.get(), page) };
  });
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, style]}>
      <AppThemeProvider scheme="light">
        <Outline isSelected />
      </AppThemeProvider>
    </Animated.View>
  );
}

/** Marks a question that is already in the notebook. */
export function SavedOutline({ zoom, region }: { zoom: Zoom; region: Rectangle }) {
  const { t } = useTranslation('mistakes');
  const {
    viewport,
    frame: { page },
  } = zoom;
  const style = useAnimatedStyle(() => getRegionStyle(region, viewport.get(), page));
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, style]}>
      <AppThemeProvider scheme="light">
        <Column dashed flex={1} radius="thumbnail" borderColor="borderStrong" borderWidth={1.5} />
        <Badge
          icon="check"
          label={t('crop.alreadySaved')}
          borderColor="borderStrong"
          style={{ position: 'absolute', top: 3, right: 3 }}
        />
      </AppThemeProvider>
    </Animated.View>
  );
}
