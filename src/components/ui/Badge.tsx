import { useTranslation } from 'react-i18next';

import type { Subject } from '@/domain/subject';
import { getToneColors, subjectIcons, type Tone } from '@/theme';

import { Row, type BoxProps } from './Box';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps extends BoxProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, ...props }: BadgeProps) {
  const { foreground, background } = getToneColors(tone);
  return (
    <Row gap={4} minHeight={22} paddingX={8} radius="round" background={background} {...props}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="micro" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

interface VipBadgeProps extends BoxProps {
  /** A lock marks a gated control; an award marks a member. */
  locked?: boolean;
  label?: string;
}

export function VipBadge({ locked = true, label, ...props }: VipBadgeProps) {
  const { t } = useTranslation('common');
  return <Badge tone="vip" icon={locked ? 'lock' : 'award'} label={label ?? t('vip')} {...props} />;
}

export function SubjectBadge({ subject }: { subject: Subject }) {
  const { t } = useTranslation('common');
  return <Badge tone={subject} icon={subjectIcons[subject]} label={t(`subjects.${subject}`)} />;
}

export function SubjectIcon({ subject, size = 30 }: { subject: Subject; size?: number }) {
  return <IconTile icon={subjectIcons[subject]} tone={subject} size={size} />;
}
