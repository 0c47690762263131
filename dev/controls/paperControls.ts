import type { Subject } from '@/domain/subject';
import { saveFolder } from '@/services/papers/folders';

import type { ControlContext } from './context';

export async function seedFolder(
  { workspace }: Pick<ControlContext, 'workspace'>,
  name: string,
  subject: Subject | null = null,
): Promise<string> {
  return (await saveFolder(workspace, { name, subject })).id;
}
