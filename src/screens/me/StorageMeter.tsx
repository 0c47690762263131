import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '@/components/ui';
import { formatByteCount } from '@/domain/byteCount';
import { useSyncProgress } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getStorageUsage, type StorageUsage } from '@/services/storageUsage';
import type { ColorName } from '@/theme';

const CATEGORIES: { name: keyof StorageUsage; color: ColorName }[] = [
  { name: 'papers', color: 'primary' },
  { name: 'mistakes', color: 'chartSecondary' },
  { name: 'other', color: 'borderStrong' },
];

function useStorageUsage(): StorageUsage | undefined {
  // Measuring lists every file, so it waits while the tab is hidden. A download changes no row.
  const isDownloading = useSyncProgress((progress) => progress.downloadCount > 0);
  return useLocalQuery(['storageUsage', isDownloading], getStorageUsage, {
    enabled: useIsFocused(),
    placeholderData: (previous) => previous,
  }).data;
}

export function StorageMeter() {
  const { t } = useTranslation('me');
  const usage = useStorageUsage();
  const segments = CATEGORIES.map((category) => ({
    ...category,
    bytes: usage?.[category.name] ?? 0,
  }));
  const totalBytes = segments.reduce((sum, { bytes }) => sum + bytes, 0);
  const legend = segments.filter(({ name, bytes }) => name !== 'other' || bytes > 0);
  return (
    <Column accessible gap={8}>
      <Row gap={8} justify="space-between">
        <Text variant="label">{t('storageUsed')}</Text>
        <Text variant="label" style={{ flexShrink: 0 }}>
          {usage && formatByteCount(totalBytes)}
        </Text>
      </Row>
      <Row
        clip
        gap={2}
        height={8}
        radius="round"
        background={totalBytes ? 'transparent' : 'border'}
      >
        {segments.map(
          ({ name, color, bytes }) =>
            bytes > 0 && (
              <Column
                key={name}
                flex={(100 * bytes) / totalBytes}
                minWidth={4}
                height={8}
                background={color}
              />
            ),
        )}
      </Row>
      <Row wrap style={{ columnGap: 14 }}>
        {legend.map(({ name, color, bytes }) => (
          <Row key={name} gap={6}>
            <Column width={8} height={8} radius="round" background={color} />
            <Text variant="caption" color="textMuted">
              {t(name)} {usage && formatByteCount(bytes)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
