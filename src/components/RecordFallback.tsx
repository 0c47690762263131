import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, ScrollBody, SkeletonList } from '@/components/ui';

const SKELETON_HEIGHTS = { paper: 440, mistake: 260 };

interface RecordFallbackProps {
  kind: 'paper' | 'mistake';
  /** The queries that load the record and its parts. */
  queries: UseQueryResult[];
  /** Adds a Back button to the deleted state. */
  onBack?: () => void;
}

/** Replaces a record's content while it loads, after it failed to load, and once it is deleted. */
export function RecordFallback({ kind, queries, onBack }: RecordFallbackProps) {
  const { t } = useTranslation('common');
  // A screen that deletes its own record stays mounted during its closing animation.
  const isFocused = useIsFocused();

  if (queries.some((query) => query.isError)) {
    return <ErrorState onRetry={() => queries.forEach((query) => query.refetch())} />;
  }
  return (
    <ScrollBody>
      {queries.some((query) => query.isPending) || !isFocused ? (
        <SkeletonList rowCount={1} rowHeight={SKELETON_HEIGHTS[kind]} />
      ) : (
        <EmptyState
          compact
          icon="trash-2"
          title={t(`deleted.${kind}`)}
          message={t('deleted.message')}
          action={onBack && { label: t('back'), variant: 'tonal', onPress: onBack }}
        />
      )}
    </ScrollBody>
  );
}
