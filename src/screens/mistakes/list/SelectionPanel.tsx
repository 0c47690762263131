import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionDialog } from '@/components/DeletionDialog';
import { DocumentExportSheet } from '@/components/export/DocumentExportSheet';
import {
  BottomPanel,
  Button,
  Column,
  IconButton,
  Row,
  StatusBanner,
  Switch,
  Text,
  VipBadge,
} from '@/components/ui';
import { MAX_MISTAKES_PER_PDF } from '@/domain/mistake';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useWorkspace } from '@/hooks/useSession';
import { useIsVip, useVipGate } from '@/hooks/useVip';
import { formatDate } from '@/i18n/formatDate';
import { buildMistakePdf, countPendingBlanks } from '@/services/mistakes/mistakePdf';
import { spacing } from '@/theme';

interface SelectionPanelProps {
  mistakeIds: string[];
  /** Reduces the selection to its first `count` mistakes. */
  onTrim: (count: number) => void;
  onDeleted: () => void;
}

export function SelectionPanel({ mistakeIds, onTrim, onDeleted }: SelectionPanelProps) {
  const { t } = useTranslation('mistakes');
  const workspace = useWorkspace();
  const isVip = useIsVip();
  const [hasAnswerKey, setHasAnswerKey] = useState(true);
  const [overlay, setOverlay] = useState<'export' | 'delete' | null>(null);
  const openExport = useVipGate(() => setOverlay('export'));
  const { data: pendingCount = 0 } = useLocalQuery<number>(
    ['pendingBlankCount', mistakeIds],
    (storage) => countPendingBlanks(storage, mistakeIds),
    { placeholderData: keepPreviousData },
  );

  const limit = MAX_MISTAKES_PER_PDF;
  const isOverLimit = mistakeIds.length > limit;
  const printableCount = mistakeIds.length - pendingCount;
  const title = t('pdf.title', { date: formatDate(new Date()) });
  return (
    <BottomPanel>
      {isOverLimit && (
        <StatusBanner
          message={t('selection.tooMany', { limit })}
          action={{ label: t('selection.trim', { limit }), onPress: () => onTrim(limit) }}
        />
      )}
      {!isOverLimit && pendingCount > 0 && (
        <StatusBanner icon="clock" message={t('selection.pending', { count: pendingCount })} />
      )}
      <Row gap={12}>
        <Column flex={1}>
          <Text variant="strong">{t('selection.answerKey')}</Text>
          <Text variant="caption" color="textMuted">
            {t('selection.layout')}
          </Text>
        </Column>
        <Switch label={t('selection.answerKey')} value={hasAnswerKey} onChange={setHasAnswerKey} />
      </Row>
      <Row gap={spacing.betweenButtons}>
        <IconButton
          icon="trash-2"
          variant="destructive"
          size={54}
          radius="button"
          label={t('selection.delete')}
          disabled={mistakeIds.length === 0}
          onPress={() => setOverlay('delete')}
        />
        <Button
          flex={1}
          icon="file-plus"
          label={t('selection.buildPdf')}
          trailing={!isVip && <VipBadge />}
          disabled={printableCount <= 0 || isOverLimit}
          onPress={() => openExport()}
        />
      </Row>
      <DocumentExportSheet
        visible={overlay === 'export'}
        kind="mistakePdf"
        title={title}
        subtitle={t(hasAnswerKey ? 'pdf.contentsWithKey' : 'pdf.contents', {
          count: printableCount,
        })}
        build={(context) =>
          buildMistakePdf(workspace, { mistakeIds, title, hasAnswerKey }, context)
        }
        onClose={() => setOverlay(null)}
      />
      {overlay === 'delete' && (
        <DeletionDialog
          kind="mistakes"
          ids={mistakeIds}
          onDeleted={onDeleted}
          onClose={() => setOverlay(null)}
        />
      )}
    </BottomPanel>
  );
}
