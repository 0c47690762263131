import type { LayoutDocument } from '@/api/word';
import { saveRecognizedLayout } from '@/database/layoutRepository';
import { findPage } from '@/services/pages/pages';

import type { ControlContext } from './context';

export async function seedLayout(
  { workspace }: Pick<ControlContext, 'workspace'>,
  pageId: string,
  layout: LayoutDocument,
): Promise<void> {
  const page = await findPage(workspace, pageId);
  if (!page) throw new Error(`Page ${pageId} does not exist`);
  await workspace.database.write((transaction) =>
    saveRecognizedLayout(transaction, pageId, page.originalHash, layout),
  );
}
