import type { ExportKind } from '@/domain/exportQuota';
import type { OutputChannel, OutputOutcome } from '@/platform/output';

import type { Storage } from '../storage';
import { reportProgress, type BuildContext } from './buildContext';
import type { ExportFile } from './exportFile';
import { addExportRecords, getRemainingExportCount } from './exportRecords';

// A receiving app may read the file long after the share sheet has closed.
const FILE_RETENTION_MS = 60 * 60 * 1000;

export interface ExportJob {
  kind: ExportKind;
  hd: boolean;
  isVip: boolean;
  /** How many exports the job counts as: one for each paper. */
  exportCount: number;
  buildFile(context: BuildContext): Promise<ExportFile>;
}

export async function isExportAllowed(job: ExportJob): Promise<boolean> {
  if (job.isVip) return true;
  const isFreeFormat = !job.hd && (job.kind === 'pdf' || job.kind === 'image');
  return isFreeFormat && job.exportCount <= (await getRemainingExportCount());
}

async function writeToCache(storage: Storage, { name, bytes }: ExportFile): Promise<string> {
  const { cache } = storage.platform;
  const directory = `${storage.cacheDirectory}/exports`;
  for (const earlierName of await cache.list(directory)) {
    const path = `${directory}/${earlierName}`;
    const { modifiedAt } = await cache.getInfo(path);
    if (Date.now() - modifiedAt > FILE_RETENTION_MS) await cache.deleteFile(path);
  }
  await cache.write(`${directory}/${name}`, bytes);
  return cache.getUri(`${directory}/${name}`);
}

/** Builds the file and hands it to the system. Only a completed delivery is counted. */
export async function deliverExport(
  storage: Storage,
  job: ExportJob,
  channel: OutputChannel,
  context: BuildContext,
): Promise<OutputOutcome> {
  const { kind, hd, isVip, exportCount } = job;
  if (!(await isExportAllowed(job))) {
    throw new Error(`Export requires VIP: kind=${kind}, hd=${hd}, exportCount=${exportCount}`);
  }
  const file = await job.buildFile(context);
  const uri = await writeToCache(storage, file);
  await reportProgress(context, 1);
  const { name, mimeType } = file;
  const outcome = await storage.platform.output[channel]({ uri, name, mimeType });
  if (outcome === 'completed') await addExportRecords({ kind, hd, watermark: !isVip }, exportCount);
  return outcome;
}
