import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { spacing } from '@/theme';

import { Column } from './Box';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { FieldError } from './TextField';

const Scrim = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  opacity: 0.6;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  /** Content under the message. */
  children?: ReactNode;
}

/** Asks before an action that deletes or discards something. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'trash-2',
  destructive = true,
  busy = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => !busy && onCancel()}
    >
      <Scrim />
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 28 }}>
        <Card
          role="alertdialog"
          aria-modal
          aria-label={title}
          alignSelf="center"
          width="100%"
          gap={18}
          padding={22}
          radius="panel"
          style={{ maxWidth: 380 }}
        >
          <Column align="center" gap={8}>
            <IconTile round icon={icon} tone={destructive ? 'danger' : 'primary'} size={52} />
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Column>
          {children}
          {error ? <FieldError message={error} /> : null}
          <Column gap={spacing.betweenButtons}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              busy={busy}
              onPress={() => onConfirm()}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="neutral"
              disabled={busy}
              onPress={() => onCancel()}
            />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}
