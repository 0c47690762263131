import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, Column, FieldError, ProgressBar, Row, Text, VipBadge } from '@/components/ui';
import { FREE_EXPORTS_PER_DAY } from '@/domain/exportQuota';
import { getRemainingExportCount } from '@/services/export/exportRecords';

export function UnlimitedExportNote() {
  const { t } = useTranslation('exporting');
  return (
    <Row gap={8}>
      <VipBadge locked={false} />
      <Text variant="caption" color="textSecondary">
        {t('quota.unlimited')}
      </Text>
    </Row>
  );
}

/** The free allowance, and what an export of `paperCount` papers takes from it. */
export function ExportQuotaMeter({ paperCount }: { paperCount: number }) {
  const { t } = useTranslation(['exporting', 'common']);
  const navigation = useNavigation();
  const { data: remaining, isError } = useQuery({
    queryKey: ['remainingExports'],
    queryFn: getRemainingExportCount,
    gcTime: 0,
  });
  if (isError) return <FieldError message={t('common:loadFailed')} />;
  if (remaining === undefined) return <Column height={80} />;

  const total = FREE_EXPORTS_PER_DAY;
  const label = t('quota.remaining', { remaining, total });
  const notes = [
    remaining === 0 ? t('quota.usedUp', { total }) : t('quota.watermark'),
    ...(paperCount > 1 ? [t('quota.severalPapers', { number: paperCount })] : []),
  ];
  return (
    <Row gap={14} padding={12} radius="button" background="background" borderColor="border">
      <Column flex={1} gap={6}>
        <Text variant="label" color={paperCount > remaining ? 'warning' : 'text'}>
          {label}
        </Text>
        <ProgressBar label={label} value={remaining / total} segmentCount={total} />
        <Text variant="caption" color="textMuted">
          {notes.join('\n')}
        </Text>
      </Column>
      <Button
        variant="vip"
        size="small"
        label={t('quota.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Row>
  );
}
