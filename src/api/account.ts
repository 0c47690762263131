import { getData, type ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type CodeRequest = Schemas['CodeRequest'];
export type CodeDelivery = Schemas['CodeDelivery'];
export type CodeVerification = Schemas['CodeVerification'];
export type Channel = CodeRequest['channel'];

const REVOCATION_TIMEOUT_MS = 3000;

export function requestCode(api: ApiClient, body: CodeRequest): Promise<CodeDelivery> {
  return getData(api.POST('/auth/request', { body }));
}

export function verifyCode(
  api: ApiClient,
  body: CodeVerification,
): Promise<Schemas['UserSession']> {
  return getData(api.POST('/auth/verify', { body }));
}

export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  await api.POST('/auth/sign-out', {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(REVOCATION_TIMEOUT_MS),
  });
}

export function getAccount(api: ApiClient): Promise<Account> {
  return getData(api.GET('/account'));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.DELETE('/account');
}
