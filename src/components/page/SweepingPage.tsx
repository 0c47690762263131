import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Column } from '@/components/ui';
import type { Size } from '@/domain/geometry';
import type { Page } from '@/services/pages/pages';
import { motion, useTheme } from '@/theme';

import { createViewportFrame, MeasuredArea } from './MeasuredArea';
import { PageImage } from './PageImage';

const GLOW_HEIGHT = 64;
const LINE_OVERHANG = 14;
/** Where the line rests under Reduce Motion, as a fraction of the page's height. */
const RESTING_POSITION = 0.4;

function SweepLine({ pageSize }: { pageSize: Size }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? RESTING_POSITION : 0);
  const { height } = pageSize;

  useEffect(() => {
    if (isMotionReduced) return;
    position.set(withRepeat(withTiming(1, { duration: motion.processingLoopDuration }), -1));
  }, [isMotionReduced, position]);

  const glowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * height - GLOW_HEIGHT }],
  }));
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * height }],
  }));

  return (
    <>
      <Column clip radius="page" style={StyleSheet.absoluteFill}>
        <Animated.View style={glowStyle}>
          <LinearGradient
            colors={[`${colors.brand}00`, `${colors.brand}55`]}
            style={{ height: GLOW_HEIGHT }}
          />
        </Animated.View>
      </Column>
      <Animated.View
        style={[
          { position: 'absolute', top: -2, left: -LINE_OVERHANG, right: -LINE_OVERHANG },
          lineStyle,
        ]}
      >
        <Column height={4} radius="round" background="brand" />
      </Animated.View>
    </>
  );
}

/** The page that is being erased or read, under a moving line. */
export function SweepingPage({ page }: { page: Page }) {
  const { t } = useTranslation('result');
  return (
    <MeasuredArea>
      {(container) => {
        const pageSize = createViewportFrame(container, page).page;
        return (
          <Column center flex={1}>
            <Column {...pageSize} radius="page" shadow="card" background="page">
              <PageImage
                flex={1}
                source={page.originalHash}
                label={t('result.originalPage', { number: page.index + 1 })}
              />
              <SweepLine pageSize={pageSize} />
            </Column>
          </Column>
        );
      }}
    </MeasuredArea>
  );
}
