import type { JobKind } from '@/domain/job';

import { getData, type ApiClient } from './client';
import type { components } from './schema';

export type RemoteJob = components['schemas']['ProcessingJob'];

export function submitJob(
  api: ApiClient,
  kind: JobKind,
  image: Blob,
  idempotencyKey: string,
): Promise<RemoteJob> {
  return getData(
    api.POST('/jobs', {
      params: { header: { 'Idempotency-Key': idempotencyKey } },
      body: { image, kind: kind === 'erase' ? 'erase' : 'ocrWord' },
      bodySerializer(body) {
        const form = new FormData();
        form.append('kind', body.kind);
        if (kind === 'eraseAndOcrWord') form.append('eraseHandwriting', 'true');
        form.append('image', body.image, 'page.jpg');
        return form;
      },
    }),
  );
}

export function getJob(api: ApiClient, id: string): Promise<RemoteJob> {
  return getData(api.GET('/jobs/{id}', { params: { path: { id } } }));
}
