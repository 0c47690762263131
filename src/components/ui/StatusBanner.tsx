import type { ReactNode } from 'react';

import { getToneColors, MIN_TOUCH_SIZE, useIsCompactWidth, type Tone } from '@/theme';

import { Column, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface StatusBannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Content under the message. */
  children?: ReactNode;
}

export function StatusBanner({
  tone = 'warning',
  icon = 'alert-circle',
  title,
  message,
  action,
  children,
}: StatusBannerProps) {
  const { foreground, background } = getToneColors(tone);
  const isCompact = useIsCompactWidth();
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <Column gap={10} paddingX={16} paddingY={12} radius="button" background={background}>
      <Row gap={12}>
        {!isCompact && <Icon name={icon} size={22} color={foreground} />}
        <Column
          accessible
          flex={1}
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
        >
          {title ? (
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </Column>
        {action && (
          <Touchable
            center
            minHeight={MIN_TOUCH_SIZE}
            minWidth={MIN_TOUCH_SIZE}
            onPress={action.onPress}
          >
            <Text underline variant="control" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}
