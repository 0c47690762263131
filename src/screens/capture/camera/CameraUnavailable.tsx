import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  BottomPanel,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  PlainHeader,
  Row,
  SamplePaper,
  ScrollBody,
  Text,
  type IconName,
} from '@/components/ui';
import { useWorkspace } from '@/hooks/useSession';
import { spacing, useTheme } from '@/theme';

const PICTURE_SIZE = { width: 180, height: 232 };
const BRACKET_PATH =
  'M2 36V18A16 16 0 0 1 18 2H36M144 2H162A16 16 0 0 1 178 18V36M178 196V214A16 16 0 0 1 162 230H144M36 230H18A16 16 0 0 1 2 214V196';

function BlockedCameraPicture() {
  const { colors } = useTheme();
  return (
    <Column center aria-hidden alignSelf="center" {...PICTURE_SIZE}>
      <SamplePaper width={148} style={{ opacity: 0.18 }} />
      <Svg {...PICTURE_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={BRACKET_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <Column
        center
        width={80}
        height={80}
        radius="round"
        background="background"
        style={{ position: 'absolute' }}
      >
        <Icon name="camera-off" size={34} />
      </Column>
    </Column>
  );
}

function Step({ number, label, icon }: { number: number; label: string; icon: IconName }) {
  return (
    <Row gap={12} minHeight={54}>
      <Column center minWidth={26} minHeight={26} radius="round" background="primarySoft">
        <Text variant="label" color="primaryText">
          {number}
        </Text>
      </Column>
      <Text variant="row" flex={1}>
        {label}
      </Text>
      <Icon name={icon} color="textSecondary" />
    </Row>
  );
}

interface CameraUnavailableProps {
  reason: 'denied' | 'failed';
  isImporting: boolean;
  onClose: () => void;
  /** Omitted if no photo can be imported. */
  onImport?: () => void;
  onRetry: () => void;
  modePicker?: ReactNode;
  /** The outcome of earlier imports, which takes the picture's space. */
  importStatus?: ReactNode;
}

export function CameraUnavailable(props: CameraUnavailableProps) {
  const { reason, isImporting, onClose, onImport, onRetry, modePicker, importStatus } = props;
  const { t } = useTranslation(['scan', 'common']);
  const { platform } = useWorkspace();
  return (
    <>
      <PlainHeader onClose={onClose} />
      <ScrollBody
        gap={22}
        contentContainerStyle={{ justifyContent: 'center', paddingTop: 0, paddingBottom: 0 }}
      >
        {importStatus ? (
          <Column gap={spacing.betweenButtons}>{importStatus}</Column>
        ) : (
          <BlockedCameraPicture />
        )}
        <Column gap={8} paddingX={16}>
          <Text role="heading" variant="title" align="center">
            {t(`camera.${reason}.title`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`camera.${reason}.message`)}
          </Text>
        </Column>
        {reason === 'denied' && (
          <Card paddingY={0} gap={0}>
            <Step number={1} label={t('camera.openSettings')} icon="settings" />
            <Divider />
            <Step number={2} label={t('camera.turnOn')} icon="toggle-right" />
          </Card>
        )}
      </ScrollBody>
      <BottomPanel background="transparent" shadow={undefined}>
        {onImport && modePicker}
        {onImport && (
          <Button
            variant="neutral"
            icon="image"
            label={t('importFromPhotos')}
            busy={isImporting}
            onPress={onImport}
          />
        )}
        {reason === 'denied' ? (
          <Button
            icon="settings"
            label={t('camera.openSettings')}
            onPress={() => platform.openSettings()}
          />
        ) : (
          <Button icon="refresh-cw" label={t('common:retry')} onPress={onRetry} />
        )}
      </BottomPanel>
    </>
  );
}
