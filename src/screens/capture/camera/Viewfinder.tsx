import { CameraView } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import {
  BottomPanel,
  Column,
  Icon,
  IconButton,
  IconTile,
  Row,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

import { LiveOutline } from './LiveOutline';
import { useCamera } from './useCamera';
import type { PhotoIntake } from './usePhotoIntake';

const SHUTTER_SIZE = 80;

function Pill({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <Row
      shrink
      gap={6}
      minHeight={34}
      paddingX={14}
      paddingY={4}
      radius="round"
      background="overlay"
    >
      {icon && <Icon name={icon} size={16} color="primary" />}
      <Text aria-live="polite" variant="label" color="onOverlay" align="center">
        {label}
      </Text>
    </Row>
  );
}

function Shutter({ disabled, onPress }: { disabled: boolean; onPress: () => void }) {
  const { t } = useTranslation('scan');
  return (
    <Touchable
      aria-label={t('takePhoto')}
      disabled={disabled}
      width={SHUTTER_SIZE}
      height={SHUTTER_SIZE}
      padding={5}
      radius="round"
      borderColor="primary"
      borderWidth={4}
      onPress={onPress}
    >
      <Column flex={1} radius="round" background="onOverlay" />
    </Touchable>
  );
}

interface ViewfinderProps {
  intake: PhotoIntake;
  /** False before the permission is granted, and while another screen or app is in front. */
  isCameraOn: boolean;
  canCapture: boolean;
  hint: string;
  /** Replaces the hint. */
  notice?: ReactNode;
  modePicker?: ReactNode;
  pageStack?: ReactNode;
  onClose: () => void;
  /** Omitted if the photo library is denied. */
  onImport?: () => void;
  onCameraError: () => void;
}

export function Viewfinder(props: ViewfinderProps) {
  const { intake, isCameraOn, canCapture, hint, notice, modePicker, pageStack } = props;
  const { t } = useTranslation(['scan', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isReady && !isCameraOn) setIsReady(false);
  const { sample, takePhoto } = useCamera(
    cameraRef,
    isReady && canCapture && intake.pendingCount === 0,
  );
  const blinkOpacity = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }));

  function capturePhoto(): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    blinkOpacity.set(withSequence(withTiming(0.7, { duration: 50 }), withTiming(0)));
    void intake.addCameraPhoto(takePhoto);
  }

  // A phone that is held sideways turns its pictures but not its preview, so they do not align.
  const outline = sample && sample.size.height >= sample.size.width ? sample.corners : null;

  return (
    <>
      <Column flex={1} style={{ marginBottom: -radii.panel }}>
        {isCameraOn && (
          <CameraView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            animateShutter={false}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={props.onCameraError}
          />
        )}
        <MeasuredArea>
          {(view) =>
            sample && outline && <LiveOutline corners={outline} frame={sample.size} view={view} />
          }
        </MeasuredArea>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, blinkStyle]}
        />
        <Column
          justify="space-between"
          paddingX={spacing.screen}
          paddingTop={insets.top + 8}
          paddingBottom={radii.panel + spacing.card}
          style={StyleSheet.absoluteFill}
        >
          <Row justify="space-between" gap={8}>
            <IconButton
              variant="overlay"
              icon="x"
              label={t('common:close')}
              onPress={props.onClose}
            />
            {sample?.corners ? (
              <Pill icon="check-circle" label={t('pageFound')} />
            ) : (
              <Pill icon="maximize" label={t('fitPage')} />
            )}
            <IconButton
              variant="overlay"
              icon="zap"
              label={t('torch')}
              selected={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Row>
          {notice ?? (
            <Row center>
              <Pill label={hint} />
            </Row>
          )}
        </Column>
      </Column>
      <BottomPanel background="background" shadow={undefined} gap={16}>
        {modePicker}
        <Row>
          <Column center flex={1}>
            {props.onImport && (
              <Touchable
                center
                gap={6}
                minWidth={64}
                aria-label={t('importFromPhotos')}
                disabled={!canCapture}
                onPress={props.onImport}
              >
                <IconTile round icon="image" tone="neutral" size={50} />
                <Text variant="tool" color="textSecondary">
                  {t('import')}
                </Text>
              </Touchable>
            )}
          </Column>
          <Column paddingX={24}>
            <Shutter disabled={!isReady || !canCapture} onPress={capturePhoto} />
          </Column>
          <Column center flex={1}>
            {pageStack}
          </Column>
        </Row>
      </BottomPanel>
    </>
  );
}
