import type { UseQueryResult } from '@tanstack/react-query';

import { Column, ErrorState, PlainHeader, Spinner } from '@/components/ui';

/** Fills a screen while `query` loads, and after it failed or found nothing. */
export function QueryFallback({ query, onClose }: { query: UseQueryResult; onClose: () => void }) {
  return (
    <>
      <PlainHeader onClose={onClose} />
      {query.isError || query.data === null ? (
        <ErrorState onRetry={() => query.refetch()} />
      ) : (
        <Column center flex={1}>
          <Spinner large />
        </Column>
      )}
    </>
  );
}
