import type { Account } from '@/api/account';
import type { ApiError } from '@/api/apiError';
import { createApiClient } from '@/api/client';
import { findAccount, saveAccountProfile } from '@/database/accountRepository';
import type { Platform } from '@/platform/platform';

import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { openWorkspace, type Workspace } from '../workspace';
import { createGuestCredentials } from './guestCredentials';
import { getTokenKey } from './ownerRecord';

/**
 * A workspace with its credentials. An owner starts as a guest and can become one account, never
 * another, so no request can carry one account's data with another's token.
 */
export interface Owner {
  workspace: Workspace;
  /** Runs only while the owner is an account. */
  sync: SyncEngine;
  /** The account as it was stored when the owner was opened. */
  storedAccount: Account | null;
  /** Returns null for a guest. */
  getAccountToken(): string | null;
  /** Gives the workspace, with everything in it, to `account`. */
  attachAccount(account: Account, token: string): Promise<void>;
  close(): Promise<void>;
}

export async function openOwner(
  ownerId: string,
  platform: Platform,
  onAccountTokenRejected: (error: ApiError) => void,
): Promise<Owner> {
  const guestCredentials = createGuestCredentials(platform);
  const tokenKey = getTokenKey(ownerId);
  const abortController = new AbortController();
  let accountToken: string | null = null;

  const credentials = {
    signal: abortController.signal,
    async getToken() {
      // The job queue starts with the workspace, before the account has been read.
      await opening;
      return accountToken ?? guestCredentials.getToken();
    },
    async handleRejectedToken(token: string, error: ApiError) {
      if (token === accountToken) onAccountTokenRejected(error);
      else await guestCredentials.handleRejectedToken(token, error);
    },
  };

  async function openWorkspaceAndAccount(): Promise<[Workspace, Account | null]> {
    const storedToken = await platform.secureStore.get(tokenKey);
    const api = createApiClient(platform.apiUrl, credentials);
    const workspace = await openWorkspace(ownerId, platform, api);
    const account = (await findAccount(workspace.database.reader))?.profile ?? null;
    // A restored backup has the account without its token. The server refuses an empty one.
    if (account) accountToken = storedToken ?? '';
    return [workspace, account];
  }

  const opening = openWorkspaceAndAccount();
  const [workspace, storedAccount] = await opening;
  const sync = createSyncEngine(workspace);
  if (storedAccount) sync.start();

  return {
    workspace,
    sync,
    storedAccount,
    getAccountToken: () => accountToken,
    async attachAccount(account, token) {
      // The account row is the commit point: without it, a stored token is ignored.
      await platform.secureStore.set(tokenKey, token);
      await workspace.database.write((transaction) => saveAccountProfile(transaction, account));
      accountToken = token;
      sync.start();
      workspace.jobs.resume();
    },
    async close() {
      abortController.abort();
      await sync.stop();
      await workspace.close();
    },
  };
}
