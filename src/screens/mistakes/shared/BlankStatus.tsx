import { useTranslation } from 'react-i18next';

import { JobStatusBadge, useJobStatusMessage } from '@/components/page/JobStatus';
import { Button, Column, FieldError, Row, Text } from '@/components/ui';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { requestBlank, type Mistake } from '@/services/mistakes/mistakes';

/** Explains why a mistake has no blank yet, and offers to request it where the user can help. */
export function BlankStatus({ mistake }: { mistake: Mistake }) {
  const { t } = useTranslation(['mistakes', 'common', 'result']);
  const jobMessage = useJobStatusMessage(mistake);
  const request = useLocalMutation(requestBlank);
  const { hasLocalJob, status } = mistake;
  return (
    <Column gap={6}>
      <Row gap={8} justify="space-between">
        <Text variant="strong">{t('blank.notReady')}</Text>
        <JobStatusBadge status={status} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {hasLocalJob ? jobMessage : t('blank.otherDevice')}
      </Text>
      {(status === 'failed' || !hasLocalJob) && (
        <Button
          size="small"
          variant="tonal"
          icon={hasLocalJob ? 'refresh-cw' : 'eraser'}
          label={t(hasLocalJob ? 'common:retry' : 'result:eraseHere')}
          busy={request.isPending}
          onPress={() => request.mutate(mistake)}
          style={{ marginTop: 4 }}
        />
      )}
      {request.isError && <FieldError message={t('common:saveFailed')} />}
    </Column>
  );
}
