import type { RemoteJob } from '@/api/jobs';
import type { Executor } from '@/database/database';
import type { Job } from '@/database/jobRepository';
import type { JobKind } from '@/domain/job';

import type { Storage } from '../storage';

export interface JobResult {
  job: RemoteJob;
  /** The object at the job's `resultKey`. */
  bytes: Uint8Array;
}

/**
 * A feature that waits for job results. Jobs are keyed by the hash of their input, so a late
 * result never reaches a row whose image has been replaced.
 */
export interface JobConsumer {
  kind: JobKind;
  /** A job that no consumer waits for is dropped without being uploaded. */
  isWaiting(storage: Storage, imageHash: string): Promise<boolean>;
  /** Runs again after a crash, so it must be idempotent. */
  storeResult(storage: Storage, imageHash: string, result: JobResult): Promise<void>;
  storeStatus?(transaction: Executor, imageHash: string, status: Job['status']): Promise<void>;
}
