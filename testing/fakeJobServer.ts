import type { RemoteJob } from '@/api/jobs';

import { createTestImage } from './images';

function createJsonResponse(body: object, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

/** Answers the app's job requests in memory. A job stays queued until the test ends it. */
export class FakeJobServer {
  readonly jobs = new Map<string, RemoteJob>();
  /** The idempotency key of every submission, refused ones included. */
  readonly submittedKeys: string[] = [];
  isReachable = true;
  private refusal: { status: number; code: string; retryAfter?: number } | null = null;

  constructor() {
    jest.spyOn(global, 'fetch').mockImplementation(async (input) => this.respond(input as Request));
  }

  refuseNextSubmission(status: number, code: string, retryAfter?: number): void {
    this.refusal = { status, code, retryAfter };
  }

  endJobs(changes: Partial<RemoteJob>): void {
    for (const job of this.jobs.values()) Object.assign(job, changes);
  }

  finishJobs(): void {
    this.endJobs({ state: 'done', resultKey: 'result.jpg' });
  }

  private respond(request: Request): Response {
    if (!this.isReachable) throw new TypeError('fetch failed');
    const [, resource, id = ''] = new URL(request.url).pathname.split('/');
    if (resource === 'auth') return createJsonResponse({ token: 'guest-token' });
    if (resource === 'objects') return new Response(createTestImage().slice());
    if (request.method === 'POST') return this.submit(request.headers.get('Idempotency-Key')!);
    const job = this.jobs.get(id);
    return job ? createJsonResponse(job) : createJsonResponse({ code: 'not_found' }, 404);
  }

  private submit(key: string): Response {
    this.submittedKeys.push(key);
    if (this.refusal) {
      const { status, code, retryAfter = 0 } = this.refusal;
      this.refusal = null;
      return createJsonResponse({ code }, status, { 'Retry-After': String(retryAfter) });
    }
    const job: RemoteJob = {
      id: key,
      kind: 'erase',
      state: 'queued',
      resultKey: null,
      layoutKey: null,
      errorCode: null,
      spots: [],
    };
    this.jobs.set(key, job);
    return createJsonResponse(job, 202);
  }
}
