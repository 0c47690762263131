import type { components } from './schema';

export type ErrorCode = components['schemas']['ErrorResponse']['code'];

/** No complete response arrived: the device is offline, or the server is unreachable. */
export class NetworkError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'NetworkError';
  }
}

/** The server responded with an error status. */
export class ApiError extends Error {
  readonly status: number;
  /** Null if the body is not our error shape, as in a proxy's 502. */
  readonly code: ErrorCode | null;
  readonly retryAfterSeconds: number | null;

  constructor(
    response: Response,
    readonly body: unknown,
  ) {
    const code = (body as { code?: ErrorCode } | undefined)?.code ?? null;
    super(`${response.url} responded with status ${response.status} and code ${code}`);
    this.name = 'ApiError';
    this.status = response.status;
    this.code = code;
    this.retryAfterSeconds = Number(response.headers.get('Retry-After')) || null;
  }
}
