import type { ExportRecord } from '@/domain/exportQuota';
import type { Subject } from '@/domain/subject';
import type { OutputChannel } from '@/platform/output';
import { addExportRecords, listExportRecords } from '@/services/export/exportRecords';
import { saveFolder } from '@/services/papers/folders';

import type { Delivery, FakeOutputBehavior } from '../fakes/fakeOutput';
import type { ControlContext } from './context';

export async function seedFolder(
  { workspace }: Pick<ControlContext, 'workspace'>,
  name: string,
  subject: Subject | null = null,
): Promise<string> {
  return (await saveFolder(workspace, { name, subject })).id;
}

/** Records `exportCount` free exports made now. */
export function seedExportRecords(_context: unknown, exportCount: number): Promise<void> {
  return addExportRecords({ kind: 'pdf', hd: false, watermark: true }, exportCount);
}

export function readExportRecords(): Promise<ExportRecord[]> {
  return listExportRecords();
}

export function listDeliveries({ platform }: ControlContext): Delivery[] {
  return platform.output.deliveries;
}

export function setOutputBehavior(
  { platform }: ControlContext,
  channel: OutputChannel,
  behavior: FakeOutputBehavior,
): void {
  platform.output.behaviors[channel] = behavior;
}
