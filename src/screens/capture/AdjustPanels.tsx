import { useTranslation } from 'react-i18next';

import { Button, Column, ProgressBar, Row, SegmentedControl, Text } from '@/components/ui';
import { MAX_PAGES_PER_SCAN } from '@/domain/page';
import type { Sheet } from '@/domain/scan';
import { createDividers } from '@/imaging/splitSheet';
import type { EditSheet } from '@/services/scans/draft';
import { spacing } from '@/theme';

const PART_COUNTS = [1, 2, 3];
/** The height of the row of tools, which these panels replace without moving the photo. */
const PANEL_HEIGHT = 52;

interface SplitPanelProps {
  sheet: Sheet;
  remainingPageCount: number;
  onEdit: (edit: EditSheet) => void;
}

export function SplitPanel({ sheet, remainingPageCount, onEdit }: SplitPanelProps) {
  const { t } = useTranslation(['scan', 'common']);
  const partCount = sheet.dividers.length + 1;
  const options = PART_COUNTS.map((count) => ({
    value: count,
    label: t('common:pageCount', { count }),
    disabled: count > partCount + remainingPageCount,
  }));
  return (
    <Column gap={8} minHeight={PANEL_HEIGHT} justify="center">
      <SegmentedControl
        label={t('split')}
        options={options}
        value={partCount}
        onChange={(count) => onEdit(() => ({ dividers: createDividers(count) }))}
      />
      {options.some((option) => option.disabled) && (
        <Text variant="caption" color="textMuted" align="center">
          {t('splitLimit', { maxPages: MAX_PAGES_PER_SCAN })}
        </Text>
      )}
    </Column>
  );
}

interface ReorderPanelProps {
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: -1 | 1) => void;
}

export function ReorderPanel({ isFirst, isLast, onMove }: ReorderPanelProps) {
  const { t } = useTranslation('scan');
  return (
    <Row gap={spacing.betweenButtons} minHeight={PANEL_HEIGHT}>
      <Button
        flex={1}
        size="small"
        variant="neutral"
        icon="arrow-left"
        label={t('moveEarlier')}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <Button
        flex={1}
        size="small"
        variant="neutral"
        icon="arrow-right"
        label={t('moveLater')}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

export function ProgressPanel({
  finishedCount,
  pageCount,
}: {
  finishedCount: number;
  pageCount: number;
}) {
  const { t } = useTranslation('scan');
  const label = t('straightening', { number: Math.min(finishedCount + 1, pageCount), pageCount });
  return (
    <Column gap={10} minHeight={PANEL_HEIGHT} justify="center">
      <Text variant="control" align="center">
        {label}
      </Text>
      <ProgressBar label={label} value={finishedCount / pageCount} />
    </Column>
  );
}
