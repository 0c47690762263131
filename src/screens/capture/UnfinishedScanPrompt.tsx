import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomPanel,
  Button,
  ConfirmDialog,
  EmptyState,
  PlainHeader,
  Row,
  ScrollBody,
} from '@/components/ui';
import { countPages } from '@/domain/scan';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { discardDraft, type DraftSheet } from '@/services/scans/draft';

import { SheetThumbnail } from './SheetThumbnail';

const PREVIEW_COUNT = 3;
const PREVIEW_SIZE = { width: 132, height: 186 };
const FAN_ANGLE = 8;

interface UnfinishedScanPromptProps {
  sheets: DraftSheet[];
  onContinue: () => void;
  onClose: () => void;
}

export function UnfinishedScanPrompt({ sheets, onContinue, onClose }: UnfinishedScanPromptProps) {
  const { t } = useTranslation(['scan', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useLocalMutation(discardDraft);
  const count = countPages(sheets);
  const previews = sheets.slice(0, PREVIEW_COUNT);
  const illustration = (
    <Row center paddingY={12}>
      {previews.map((sheet, index) => (
        <SheetThumbnail
          key={sheet.id}
          sheet={sheet}
          size={PREVIEW_SIZE}
          radius="page"
          borderColor="borderStrong"
          style={{
            marginHorizontal: -24,
            transform: [{ rotate: `${(index - (previews.length - 1) / 2) * FAN_ANGLE}deg` }],
          }}
        />
      ))}
    </Row>
  );

  return (
    <>
      <PlainHeader onClose={onClose} />
      <ScrollBody>
        <EmptyState
          illustration={illustration}
          title={t('unfinished.question')}
          message={t('unfinished.message', { count })}
        />
      </ScrollBody>
      <BottomPanel background="transparent" shadow={undefined}>
        <Button
          variant="neutral"
          label={t('unfinished.startNew')}
          onPress={() => setIsConfirming(true)}
        />
        <Button icon="camera" label={t('unfinished.continue')} onPress={onContinue} />
      </BottomPanel>
      <ConfirmDialog
        visible={isConfirming}
        title={t('unfinished.discardTitle')}
        message={t('unfinished.discardMessage', { count })}
        confirmLabel={t('common:discard')}
        busy={discard.isPending}
        error={discard.isError ? t('common:saveFailed') : null}
        onConfirm={() => discard.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
