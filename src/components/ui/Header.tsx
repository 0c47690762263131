import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  useScreenMargin,
  useTheme,
  type ColorName,
} from '@/theme';

import { Column, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const OVERLAP_HEIGHT = 44;

const Circle = styled.View<{ $color: ColorName; $size: number; $top: number; $right: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  right: ${({ $right }) => $right}px;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

type Gradient = 'header' | 'auth';

/** Fills its parent with a gradient and its decorative circles. */
export function GradientBackground({ gradient = 'header' }: { gradient?: Gradient }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors[`${gradient}Start`], colors[`${gradient}End`]]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      {gradient === 'header' ? (
        <>
          <Circle $color="headerCircle" $size={220} $top={-86} $right={-104} />
          <Circle $color="headerCircle" $size={140} $top={-62} $right={-64} />
        </>
      ) : (
        <Circle $color="authCircle" $size={260} $top={110} $right={-110} />
      )}
    </LinearGradient>
  );
}

interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** Shows a back button. With a back or close button the title is compact, otherwise large. */
  onBack?: () => void;
  onClose?: () => void;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
}

function HeaderBar({
  title,
  subtitle,
  subtitleIcon,
  onBack,
  onClose,
  actions,
  isOnGradient,
}: HeaderBarProps & { isOnGradient: boolean }) {
  const { t } = useTranslation('common');
  const buttonVariant = isOnGradient ? 'header' : 'neutral';
  const subtitleColor = isOnGradient ? 'onHeader' : 'textSecondary';
  return (
    <Row gap={12} minHeight={MIN_TOUCH_SIZE}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('back')}
          variant={buttonVariant}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon="x" label={t('close')} variant={buttonVariant} onPress={onClose} />
      )}
      <Column flex={1}>
        {title ? (
          <Text
            role="heading"
            variant={onBack || onClose ? 'heading' : 'display'}
            color={isOnGradient ? 'onHeader' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Row gap={5}>
            {subtitleIcon && <Icon name={subtitleIcon} size={13} color={subtitleColor} />}
            <Text
              variant="caption"
              color={subtitleColor}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          </Row>
        ) : null}
      </Column>
      {actions ? <Row gap={8}>{actions}</Row> : null}
    </Row>
  );
}

function useHeaderTopPadding(): number {
  return Math.max(useSafeAreaInsets().top + 6, 16);
}

interface GradientHeaderProps extends HeaderBarProps {
  gradient?: Gradient;
  /** Content under the title, on the gradient. */
  children?: ReactNode;
  /** A card that overlaps the header's lower edge. */
  overlap?: ReactNode;
}

export function GradientHeader({ gradient, children, overlap, ...barProps }: GradientHeaderProps) {
  const screenMargin = useScreenMargin();
  const paddingTop = useHeaderTopPadding();
  const hasBar = Object.values(barProps).some(Boolean);
  const contentPadding = children ? 18 : 14;
  return (
    <Column style={{ zIndex: 1 }}>
      <Column
        clip
        gap={12}
        paddingX={screenMargin}
        paddingTop={paddingTop}
        paddingBottom={contentPadding + (overlap ? OVERLAP_HEIGHT : 0)}
        style={{ borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel }}
      >
        <GradientBackground gradient={gradient} />
        {hasBar && <HeaderBar {...barProps} isOnGradient />}
        {children}
      </Column>
      {overlap ? (
        <Column paddingX={screenMargin} style={{ marginTop: -OVERLAP_HEIGHT }}>
          {overlap}
        </Column>
      ) : null}
    </Column>
  );
}

/** A header without a background, for the dark screens. */
export function PlainHeader(props: HeaderBarProps) {
  const screenMargin = useScreenMargin();
  const paddingTop = useHeaderTopPadding();
  return (
    <Column paddingX={screenMargin} paddingTop={paddingTop} paddingBottom={12}>
      <HeaderBar {...props} isOnGradient={false} />
    </Column>
  );
}
