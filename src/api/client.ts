import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './apiError';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;

export interface Credentials {
  /** Aborts the client's requests, as on sign-out. */
  signal?: AbortSignal;
  getToken(): Promise<string>;
  /** Called when the server answers a request that carried `token` with 401. */
  handleRejectedToken(token: string, error: ApiError): Promise<void>;
}

async function sendRequest(request: Request, sessionSignal?: AbortSignal): Promise<Response> {
  const signals = [request.signal, sessionSignal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)];
  const signal = AbortSignal.any(signals.filter((item) => item !== undefined));
  let response: Response;
  try {
    response = await fetch(request, { signal });
  } catch (cause) {
    throw new NetworkError(request.url, cause);
  }
  if (response.ok) return response;
  const isJson = response.headers.get('Content-Type') === 'application/json';
  throw new ApiError(response, isJson ? await response.json() : undefined);
}

async function sendAuthenticatedRequest(
  request: Request,
  credentials: Credentials,
): Promise<Response> {
  const token = await credentials.getToken();
  request.headers.set('Authorization', `Bearer ${token}`);
  try {
    return await sendRequest(request, credentials.signal);
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      await credentials.handleRejectedToken(token, error);
    }
    throw error;
  }
}

/** Creates a client whose calls reject with `NetworkError` or `ApiError` unless they succeed. */
export function createApiClient(baseUrl: string, credentials?: Credentials): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: (request) =>
      credentials ? sendAuthenticatedRequest(request, credentials) : sendRequest(request),
  });
}

/** Returns the body of a call that responds with one. */
export async function getData<Data>(
  call: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`${response.url} responded without a body`);
  return data;
}
