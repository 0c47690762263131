import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text } from '@/components/ui';
import { FREE_EXPORTS_PER_DAY } from '@/domain/exportQuota';
import { useIsCompactWidth } from '@/theme';

const BENEFITS = [
  { key: 'exports', icon: 'upload', tone: 'geography' },
  { key: 'watermark', icon: 'droplet', tone: 'chemistry' },
  { key: 'hd', icon: 'maximize', tone: 'math' },
  { key: 'mistakes', icon: 'target', tone: 'chinese' },
  { key: 'word', icon: 'file-text', tone: 'english' },
  { key: 'library', icon: 'book-open', tone: 'physics' },
] as const;

export function BenefitGrid() {
  const { t } = useTranslation('vip');
  const isCompact = useIsCompactWidth();
  return (
    <Row wrap align="flex-start" style={{ rowGap: 12 }}>
      {BENEFITS.map(({ key, icon, tone }) => (
        <Row key={key} accessible gap={8} width={isCompact ? '100%' : '50%'}>
          <IconTile icon={icon} tone={tone} size={36} />
          <Column flex={1}>
            <Text variant="label">{t(`benefits.${key}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`benefits.${key}.detail`, { limit: FREE_EXPORTS_PER_DAY })}
            </Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}
