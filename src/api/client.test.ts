import { ApiError, NetworkError } from './apiError';
import { createApiClient } from './client';
import { getJob } from './jobs';
import { downloadObject } from './objects';

const api = createApiClient('http://127.0.0.1:1');

function mockResponse(body: string, headers: Record<string, string>, status = 200): void {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { headers, status }));
}

afterEach(() => jest.restoreAllMocks());

test('a complete download returns its bytes', async () => {
  mockResponse('abc', { 'Content-Length': '3' });
  expect([...(await downloadObject(api, 'key'))]).toEqual([97, 98, 99]);
});

test('a download that is shorter than its Content-Length is a network error', async () => {
  mockResponse('abc', { 'Content-Length': '4' });
  await expect(downloadObject(api, 'key')).rejects.toBeInstanceOf(NetworkError);
});

test('a compressed download may be shorter than its Content-Length', async () => {
  mockResponse('abc', { 'Content-Length': '23', 'Content-Encoding': 'gzip' });
  expect(await downloadObject(api, 'key')).toHaveLength(3);
});

test.each([200, 404])('truncated JSON with status %i is a network error', async (status) => {
  mockResponse('{"id": "jo', { 'Content-Type': 'application/json' }, status);
  await expect(getJob(api, 'job')).rejects.toBeInstanceOf(NetworkError);
});

test('a proxy’s error page is an API error', async () => {
  mockResponse('<h1>Bad Gateway</h1>', { 'Content-Type': 'text/html' }, 502);
  await expect(getJob(api, 'job')).rejects.toBeInstanceOf(ApiError);
});

test('an error keeps its code when a proxy adds a charset', async () => {
  mockResponse('{"code": "not_found"}', { 'Content-Type': 'application/json; charset=utf-8' }, 404);
  await expect(getJob(api, 'job')).rejects.toMatchObject({ code: 'not_found' });
});
