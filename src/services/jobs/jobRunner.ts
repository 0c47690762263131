import { ApiError, NetworkError } from '@/api/apiError';
import { getJob, submitJob, type RemoteJob } from '@/api/jobs';
import { downloadObject } from '@/api/objects';
import {
  createPendingState,
  deleteJob,
  updateJob,
  type Job,
  type JobChanges,
} from '@/database/jobRepository';
import type { JobFailure } from '@/domain/job';

import type { Storage } from '../storage';
import type { JobConsumer } from './jobConsumer';

const DEFAULT_RETRY_AFTER_SECONDS = 30;

/** `running` holds one of the queue's slots; `ended` frees it; the others pause the queue. */
export type StepOutcome =
  | { type: 'running' | 'ended' | 'offline' | 'unauthorized' }
  | { type: 'rateLimited'; retryAfterSeconds: number };

export interface JobRunner {
  /** Submits `job`, or polls it if the server has it. */
  advance(job: Job): Promise<StepOutcome>;
  restart(job: Job): Promise<void>;
  /** Deletes `job` unless a consumer waits for it, and returns whether it did. */
  deleteIfUnused(job: Job): Promise<boolean>;
}

function getFailure(error: unknown): JobFailure {
  if (!(error instanceof ApiError)) return 'device';
  if (error.status === 403) return 'vipRequired';
  return error.status >= 500 ? 'server' : 'unreadable';
}

function getRemoteFailure({ errorCode }: RemoteJob): JobFailure {
  if (errorCode === 'no_text') return 'noText';
  return errorCode === 'timeout' ? 'timeout' : 'server';
}

export function createJobRunner(storage: Storage, allConsumers: JobConsumer[]): JobRunner {
  const { api, database, images } = storage;

  function getConsumers(job: Job): JobConsumer[] {
    return allConsumers.filter((consumer) => consumer.kind === job.kind);
  }

  async function listWaitingConsumers(job: Job): Promise<JobConsumer[]> {
    const waitingConsumers: JobConsumer[] = [];
    for (const consumer of getConsumers(job)) {
      if (await consumer.isWaiting(storage, job.imageHash)) waitingConsumers.push(consumer);
    }
    return waitingConsumers;
  }

  function saveChanges(job: Job, changes: JobChanges): Promise<void> {
    return database.write(async (transaction) => {
      await updateJob(transaction, job, changes);
      for (const consumer of getConsumers(job)) {
        await consumer.storeStatus?.(transaction, job.imageHash, changes.status);
      }
    });
  }

  async function failJob(job: Job, failure: JobFailure): Promise<StepOutcome> {
    await saveChanges(job, { status: 'failed', failure });
    return { type: 'ended' };
  }

  function deleteIfUnused(job: Job): Promise<boolean> {
    // One transaction, so that no row can start to wait between the check and the deletion.
    return database.write(async (transaction) => {
      if ((await listWaitingConsumers(job)).length > 0) return false;
      await deleteJob(transaction, job);
      return true;
    });
  }

  async function submitPendingJob(job: Job): Promise<StepOutcome> {
    if (await deleteIfUnused(job)) return { type: 'ended' };
    const image = await images.openBlob(job.imageHash);
    const { id } = await submitJob(api, job.kind, image, job.idempotencyKey);
    await saveChanges(job, { status: 'processing', remoteId: id });
    return { type: 'running' };
  }

  async function pollRemoteJob(job: Job, remoteId: string): Promise<StepOutcome> {
    const remoteJob = await getJob(api, remoteId);
    if (remoteJob.state === 'failed') return failJob(job, getRemoteFailure(remoteJob));
    if (!remoteJob.resultKey) return { type: 'running' };
    const result = { job: remoteJob, bytes: await downloadObject(api, remoteJob.resultKey) };
    for (const consumer of await listWaitingConsumers(job)) {
      await consumer.storeResult(storage, job.imageHash, result);
    }
    // A row may have started to wait for the same image while the result was being stored.
    return { type: (await deleteIfUnused(job)) ? 'ended' : 'running' };
  }

  async function handleError(job: Job, error: unknown): Promise<StepOutcome> {
    if (error instanceof NetworkError) return { type: 'offline' };
    if (error instanceof ApiError) {
      if (error.status === 401) return { type: 'unauthorized' };
      if (error.status === 429) {
        const retryAfterSeconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
        return { type: 'rateLimited', retryAfterSeconds };
      }
      // The server still has the job while its database or its process restarts.
      if (job.remoteId && [502, 503].includes(error.status)) return { type: 'offline' };
      // The job or its result has expired, or belongs to the token used before a sign-in.
      if (error.status === 404 && job.remoteId) {
        await saveChanges(job, createPendingState());
        return { type: 'running' };
      }
    }
    console.warn(`Job ${job.sequence} (${job.kind}) failed`, error);
    return failJob(job, getFailure(error));
  }

  return {
    async advance(job) {
      try {
        return await (job.remoteId ? pollRemoteJob(job, job.remoteId) : submitPendingJob(job));
      } catch (error) {
        return handleError(job, error);
      }
    },
    restart: (job) => saveChanges(job, createPendingState()),
    deleteIfUnused,
  };
}
