import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { findJob, listFailedJobs, listUnfinishedJobs } from '@/database/jobRepository';
import type { JobKind } from '@/domain/job';

import type { Storage } from '../storage';
import type { JobConsumer } from './jobConsumer';
import { createJobRunner } from './jobRunner';

const MAX_RUNNING_JOBS = 3;
const POLL_INTERVAL_MS = 2000;
const RECONNECT_INTERVAL_MS = 5000;
// Each attempt uploads a page, and signing in resumes the queue anyway.
const EXPIRED_SESSION_INTERVAL_MS = 300_000;

type PauseReason = 'offline' | 'rateLimited' | 'unauthorized' | null;

export interface JobQueueState {
  /** Why pending jobs are not being submitted, if they are not. */
  pauseReason: PauseReason;
}

export interface JobQueue {
  store: StoreApi<JobQueueState>;
  /** Works on the queue now. Call it after the transaction that enqueued a job. */
  resume(): void;
  /** Submits a failed job again, with a new idempotency key. */
  retry(kind: JobKind, imageHash: string): Promise<void>;
  /** Deletes the failed jobs that nothing waits for, which releases their images. */
  deleteUnusedJobs(): Promise<void>;
  /** Resolves once the queue no longer touches the database. */
  stop(): Promise<void>;
}

function getPassDelayMs(pauseReason: PauseReason, previousReason: PauseReason): number {
  if (pauseReason === 'offline') return RECONNECT_INTERVAL_MS;
  // After a single refusal, a guest continues with a new token.
  const isSessionExpired = pauseReason === 'unauthorized' && previousReason === 'unauthorized';
  return isSessionExpired ? EXPIRED_SESSION_INTERVAL_MS : POLL_INTERVAL_MS;
}

export function createJobQueue(storage: Storage, consumers: JobConsumer[]): JobQueue {
  const runner = createJobRunner(storage, consumers);
  const store = createStore<JobQueueState>(() => ({ pauseReason: null }));
  const passMutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let submitNotBefore = 0;
  let isStopped = false;

  /** Polls the submitted jobs, then submits pending ones into the free slots. */
  async function runPass(): Promise<PauseReason> {
    const jobs = await listUnfinishedJobs(storage.database.reader);
    const submittedJobs = jobs.filter((job) => job.remoteId);
    const pendingJobs = jobs.filter((job) => !job.remoteId);
    let runningCount = 0;
    for (const job of [...submittedJobs, ...pendingJobs]) {
      if (isStopped) break;
      if (!job.remoteId && runningCount >= MAX_RUNNING_JOBS) break;
      if (!job.remoteId && Date.now() < submitNotBefore) return 'rateLimited';
      const outcome = await runner.advance(job);
      if (outcome.type === 'rateLimited') {
        submitNotBefore = Date.now() + outcome.retryAfterSeconds * 1000;
      }
      if (outcome.type === 'running') runningCount += 1;
      else if (outcome.type !== 'ended') return outcome.type;
    }
    return null;
  }

  function schedulePass(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(resume, delayMs);
  }

  async function runAndSchedule(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    try {
      const previousReason = store.getState().pauseReason;
      const pauseReason = await runPass();
      store.setState({ pauseReason });
      if ((await listUnfinishedJobs(storage.database.reader)).length > 0) {
        schedulePass(getPassDelayMs(pauseReason, previousReason));
      }
    } catch (error) {
      // The database could not be written, as on a full disk. The jobs stay queued.
      console.warn('The job queue could not record its progress', error);
      schedulePass(RECONNECT_INTERVAL_MS);
    }
  }

  function resume(): void {
    void passMutex.runExclusive(runAndSchedule);
  }

  return {
    store,
    resume,
    async retry(kind, imageHash) {
      const job = await findJob(storage.database.reader, kind, imageHash);
      if (job?.status === 'failed') await runner.restart(job);
      resume();
    },
    async deleteUnusedJobs() {
      for (const job of await listFailedJobs(storage.database.reader)) {
        await runner.deleteIfUnused(job);
      }
    },
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await passMutex.waitForUnlock();
    },
  };
}
