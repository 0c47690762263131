import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';

import { AnimatedEntrance } from './AnimatedEntrance';
import { Column } from './Box';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { PaperIllustration } from './PaperIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** The icon on the default picture of two pages. */
  icon?: IconName;
  /** Replaces the default picture. */
  illustration?: ReactNode;
  /** Draws a smaller picture, for a state under filters or inside a list. */
  compact?: boolean;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

/** Fills its parent, which supplies the margins and the scrolling (see `ScrollBody`). */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  compact = false,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <AnimatedEntrance style={{ flexGrow: 1, justifyContent: 'center', gap: compact ? 16 : 26 }}>
      <Column align="center">
        {illustration ?? <PaperIllustration icon={icon} width={compact ? 190 : 290} />}
      </Column>
      <Column gap={6} paddingX={12}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
      {(action || secondaryAction) && (
        <Column gap={4}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </Column>
      )}
    </AnimatedEntrance>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry: () => void;
}

/** Replaces content that failed to load. It has its own margins. */
export function ErrorState({ title, message, icon = 'alert-circle', onRetry }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <Column padding={spacing.screen} style={{ flexGrow: 1 }}>
      <EmptyState
        compact
        title={title ?? t('loadFailed')}
        message={message ?? t('loadFailedHint')}
        illustration={<IconTile round icon={icon} tone="danger" size={72} />}
        action={{ label: t('retry'), icon: 'refresh-cw', onPress: () => onRetry() }}
      />
    </Column>
  );
}
