import { Mutex } from 'async-mutex';

import { createApiClient, getData, type Credentials } from '@/api/client';
import type { Platform } from '@/platform/platform';

const GUEST_TOKEN_KEY = 'guestToken';

/** Requests a guest token on first use, and a new one after the server rejects it. */
export function createGuestCredentials({ apiUrl, secureStore }: Platform): Credentials {
  const anonymousApi = createApiClient(apiUrl);
  const mutex = new Mutex();
  return {
    getToken: () =>
      mutex.runExclusive(async () => {
        const storedToken = await secureStore.get(GUEST_TOKEN_KEY);
        if (storedToken) return storedToken;
        const { token } = await getData(anonymousApi.POST('/auth/guest'));
        await secureStore.set(GUEST_TOKEN_KEY, token);
        return token;
      }),
    handleRejectedToken: (token) =>
      mutex.runExclusive(async () => {
        if ((await secureStore.get(GUEST_TOKEN_KEY)) === token) {
          await secureStore.delete(GUEST_TOKEN_KEY);
        }
      }),
  };
}
