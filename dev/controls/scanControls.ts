import type { ScanMode } from '@/domain/page';
import type { Sheet } from '@/domain/scan';
import { decodeImage, getImageSize } from '@/imaging/canvas';
import { withDisposal } from '@/imaging/drawing';
import { FULL_FRAME } from '@/imaging/quad';
import { appendDraftSheet, listDraftSheets, type DraftSheet } from '@/services/scans/draft';

import type { ControlContext } from './context';

/** Adds JPEG `photos` to the unfinished scan, without edge detection. */
export async function seedDraft(
  { workspace }: Pick<ControlContext, 'workspace'>,
  photos: Uint8Array[],
  { mode = 'erase', ...overrides }: Partial<Sheet> & { mode?: ScanMode } = {},
): Promise<void> {
  for (const photo of photos) {
    const sheet: Sheet = {
      ...withDisposal((track) => getImageSize(track(decodeImage(photo)))),
      sourceHash: await workspace.images.put(photo),
      focalLength: null,
      detectedCorners: null,
      defect: null,
      corners: FULL_FRAME,
      rotation: 0,
      dividers: [],
      ...overrides,
    };
    await appendDraftSheet(workspace, sheet, mode);
  }
}

export function getDraftSheets({ workspace }: ControlContext): Promise<DraftSheet[]> {
  return listDraftSheets(workspace);
}

export function readStoredImage({ workspace }: ControlContext, hash: string): Promise<Uint8Array> {
  return workspace.images.read(hash);
}

export function getOpenSettingsCallCount({ platform }: ControlContext): number {
  return platform.openSettingsCallCount;
}
