import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import type { LayoutDocument } from '@/api/word';
import { ConversionPausedError, WordExportError } from '@/services/word/docxExport';
import { findLayout, listWordPages, type WordPage } from '@/services/word/wordPages';

import { useLocalQuery } from './useLocalQuery';

export function useWordPages(paperId: string): UseQueryResult<WordPage[]> {
  return useLocalQuery(['wordPages', paperId], (workspace) => listWordPages(workspace, paperId));
}

export function useLayout(pageId: string): UseQueryResult<LayoutDocument | null> {
  return useLocalQuery(['layout', pageId], (workspace) => findLayout(workspace, pageId));
}

/** Returns the message for an error of `buildPaperDocx`, or undefined for other errors. */
export function useWordErrorMessage(): (error: unknown) => string | undefined {
  const { t } = useTranslation('word');
  return (error) => {
    if (error instanceof ApiError && error.status === 429) {
      return t('export.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
    }
    if (error instanceof ApiError && error.status === 401) return t('export.paused.unauthorized');
    if (error instanceof ConversionPausedError) return t(`export.paused.${error.reason}`);
    if (!(error instanceof WordExportError)) return undefined;
    if (error.pageNumber === null) return t('export.noText');
    return t('export.pageFailed', { number: error.pageNumber });
  };
}
