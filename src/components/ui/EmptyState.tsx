import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompactHeight } from '@/theme';

import { AnimatedEntrance } from './AnimatedEntrance';
import { Column } from './Box';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { PaperIllustration } from './PaperIllustration';
import { ScrollBody } from './Screen';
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
  const isCompactHeight = useIsCompactHeight();
  const isSmall = compact || isCompactHeight;
  return (
    <AnimatedEntrance style={{ flexGrow: 1, justifyContent: 'center', gap: isSmall ? 16 : 26 }}>
      <Column align="center">
        {illustration ?? <PaperIllustration icon={icon} width={isSmall ? 190 : 290} />}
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

/** Replaces content that failed to load. It has its own margins, and scrolls. */
export function ErrorState({ title, message, icon = 'alert-circle', onRetry }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <ScrollBody>
      <EmptyState
        compact
        title={title ?? t('loadFailed')}
        message={message ?? t('loadFailedHint')}
        illustration={<IconTile round icon={icon} tone="danger" size={72} />}
        action={{ label: t('retry'), icon: 'refresh-cw', onPress: () => onRetry() }}
      />
    </ScrollBody>
  );
}
