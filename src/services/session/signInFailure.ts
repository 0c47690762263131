import { ApiError, NetworkError } from '@/api/apiError';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export interface SignInFailure {
  reason:
    'invalidRecipient' | 'invalidCode' | 'rateLimited' | 'offline' | 'undelivered' | 'unknown';
  /** When the request may be repeated, in milliseconds since the epoch. 0 means at once. */
  retryAt: number;
}

function getReason(error: unknown): SignInFailure['reason'] {
  if (error instanceof NetworkError) return 'offline';
  if (!(error instanceof ApiError)) return 'unknown';
  if (error.status === 422) return 'invalidRecipient';
  if (error.code === 'invalid_code') return 'invalidCode';
  return error.code === 'delivery_failed' ? 'undelivered' : 'unknown';
}

/** Classifies an error of `Session.requestCode` or `Session.signIn`. */
export function describeSignInFailure(error: unknown): SignInFailure {
  if (error instanceof ApiError && error.status === 429) {
    const delaySeconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
    return { reason: 'rateLimited', retryAt: Date.now() + delaySeconds * 1000 };
  }
  return { reason: getReason(error), retryAt: 0 };
}
