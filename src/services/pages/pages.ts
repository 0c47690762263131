import * as pageRepository from '@/database/pageRepository';

import type { Storage } from '../storage';

export type Page = pageRepository.Page;

export function listPages({ database }: Storage, paperId: string): Promise<Page[]> {
  return pageRepository.listPages(database.reader, paperId);
}

export function findPage({ database }: Storage, pageId: string): Promise<Page | null> {
  return pageRepository.findPage(database.reader, pageId);
}
