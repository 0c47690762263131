import { and, eq, ne } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { JobKind } from '@/domain/job';

import type { Executor } from './database';
import { jobs } from './schema';

export type Job = typeof jobs.$inferSelect;
export type JobChanges = Pick<Job, 'status'> &
  Partial<Pick<Job, 'remoteId' | 'failure' | 'idempotencyKey'>>;

/** The state of a job that is submitted as if for the first time. */
export function createPendingState(): Required<JobChanges> {
  return { status: 'pending', idempotencyKey: randomUUID(), remoteId: null, failure: null };
}

/** Queues an image, or restarts its failed job. An unfinished job for the image is kept. */
export async function enqueueJob(
  transaction: Executor,
  kind: JobKind,
  imageHash: string,
): Promise<void> {
  const state = createPendingState();
  await transaction
    .insert(jobs)
    .values({ kind, imageHash, ...state })
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.imageHash],
      set: state,
      setWhere: eq(jobs.status, 'failed'),
    });
}

export function findJob(
  executor: Executor,
  kind: JobKind,
  imageHash: string,
): Promise<Job | undefined> {
  return executor
    .select()
    .from(jobs)
    .where(and(eq(jobs.kind, kind), eq(jobs.imageHash, imageHash)))
    .get();
}

export function listUnfinishedJobs(executor: Executor): Promise<Job[]> {
  return executor.select().from(jobs).where(ne(jobs.status, 'failed')).orderBy(jobs.sequence);
}

export function listFailedJobs(executor: Executor): Promise<Job[]> {
  return executor.select().from(jobs).where(eq(jobs.status, 'failed'));
}

export async function updateJob(
  transaction: Executor,
  job: Job,
  changes: JobChanges,
): Promise<void> {
  await transaction.update(jobs).set(changes).where(eq(jobs.sequence, job.sequence));
}

export async function deleteJob(transaction: Executor, job: Job): Promise<void> {
  await transaction.delete(jobs).where(eq(jobs.sequence, job.sequence));
}
