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
  let errorBody: unknown;
  try {
    response = await fetch(request, { signal });
    if (response.ok) return response;
    if (response.headers.get('Content-Type')?.startsWith('application/json')) {
      errorBody = await response.json();
    }
  } catch (cause) {
    throw new NetworkError(`No response from ${request.url}`, cause);
  }
  throw new ApiError(response, errorBody);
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

type ApiCall<Data> = Promise<{ data?: Data; response: Response }>;

/** The body is read after `sendRequest` has returned, so a connection can still drop. */
function rethrowAsRequestError(error: unknown): never {
  if (error instanceof ApiError || error instanceof NetworkError) throw error;
  throw new NetworkError('The response body could not be read', error);
}

/** Returns the body of a call that responds with one. */
export async function getData<Data>(call: ApiCall<Data>): Promise<Data> {
  const { data, response } = await call.catch(rethrowAsRequestError);
  if (data === undefined) throw new Error(`${response.url} responded without a body`);
  return data;
}

/** Returns the body of a call made with `parseAs: 'arrayBuffer'`. */
export async function getBytes(call: ApiCall<ArrayBuffer>): Promise<Uint8Array> {
  const bytes = new Uint8Array(await getData(call));
  const { headers, url } = (await call).response;
  // On Android, a dropped connection or an abort resolves with the bytes that have arrived.
  const expectedLength = Number(headers.get('Content-Length'));
  if (!headers.has('Content-Encoding') && bytes.length < expectedLength) {
    throw new NetworkError(`${url} sent ${bytes.length} of ${expectedLength} bytes`);
  }
  return bytes;
}
