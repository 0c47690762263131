import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import * as accountApi from '@/api/account';
import type { Account, CodeDelivery, CodeRequest, CodeVerification } from '@/api/account';
import { ApiError } from '@/api/apiError';
import { createApiClient } from '@/api/client';
import { saveAccountProfile } from '@/database/accountRepository';
import type { Platform } from '@/platform/platform';

import type { SyncEngine } from '../sync/syncEngine';
import type { Workspace } from '../workspace';
import { openOwner, type Owner } from './owner';
import { deleteRemovedOwners, readOwnerId, replaceOwnerId } from './ownerRecord';

export interface SessionState {
  /** Stays the same on sign-in. Sign-out and deletion replace it with an empty one. */
  workspace: Workspace;
  sync: SyncEngine;
  /** The last known account, or null for a guest. */
  account: Account | null;
  /** The server has refused the account's token. The data stays until the user signs in again. */
  isExpired: boolean;
  /** The workspace replaced that of an account that has been deleted, on any device. */
  wasAccountDeleted: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  requestCode(request: CodeRequest): Promise<CodeDelivery>;
  /** Gives the guest's data to the account, or renews the current account's token. */
  signIn(verification: CodeVerification): Promise<void>;
  /** Loads the account from the server. Does nothing for a guest. */
  refreshAccount(): Promise<void>;
  /** Removes the owner's data from the device, synced or not, and continues as a new guest. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, and then its data on the device. */
  deleteAccount(): Promise<void>;
  close(): Promise<void>;
}

function isAccountDeletedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'account_deleted';
}

function getInitialState({ workspace, sync, storedAccount }: Owner): SessionState {
  return { workspace, sync, account: storedAccount, isExpired: false, wasAccountDeleted: false };
}

export async function openSession(platform: Platform): Promise<Session> {
  const anonymousApi = createApiClient(platform.apiUrl);
  const transitionMutex = new Mutex();
  const refreshMutex = new Mutex();

  await deleteRemovedOwners(platform);
  let owner = await openOwnerById(await readOwnerId(platform));
  const store = createStore(() => getInitialState(owner));

  function openOwnerById(ownerId: string): Promise<Owner> {
    return openOwner(ownerId, platform, (error) => {
      if (ownerId !== owner.workspace.ownerId) return;
      store.setState({ isExpired: !isAccountDeletedError(error) });
      if (!isAccountDeletedError(error)) return;
      // Not awaited, because the removal waits for the caller whose request was refused.
      removeOwner(owner, { wasAccountDeleted: true }).catch((cause: unknown) => {
        console.warn('The next refused request will remove the deleted account', cause);
      });
    });
  }

  function removeOwner(removedOwner: Owner, changes: Partial<SessionState> = {}): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      if (owner !== removedOwner) return;
      const guest = await openOwnerById(randomUUID());
      try {
        await replaceOwnerId(platform, guest.workspace.ownerId);
      } catch (error) {
        await guest.close();
        throw error;
      }
      owner = guest;
      store.setState({ ...getInitialState(guest), ...changes });
      await removedOwner.close();
      await deleteRemovedOwners(platform);
      await platform.clearImageCache();
    });
  }

  async function signIn(verification: CodeVerification): Promise<void> {
    const { token, account } = await accountApi.verifyCode(anonymousApi, verification);
    await transitionMutex.runExclusive(async () => {
      const current = store.getState().account;
      if (current && (current.phone !== account.phone || current.email !== account.email)) {
        throw new Error(`Account ${current.id} must sign out before ${account.id} signs in`);
      }
      await owner.attachAccount(account, token);
      store.setState({ account, isExpired: false, wasAccountDeleted: false });
    });
  }

  async function refreshAccount(): Promise<void> {
    const { workspace, account: knownAccount } = store.getState();
    if (!knownAccount) return;
    const account = await accountApi.getAccount(workspace.api);
    await transitionMutex.runExclusive(async () => {
      const isUnchanged = JSON.stringify(account) === JSON.stringify(store.getState().account);
      if (owner.workspace !== workspace || isUnchanged) return;
      store.setState({ account });
      await workspace.database.write((transaction) => saveAccountProfile(transaction, account));
    });
  }

  async function signOut(): Promise<void> {
    const token = owner.getAccountToken();
    await removeOwner(owner);
    if (!token) return;
    try {
      await accountApi.revokeToken(anonymousApi, token);
    } catch (error) {
      console.warn('The token was deleted from the device without being revoked', error);
    }
  }

  async function deleteAccount(): Promise<void> {
    const deletedOwner = owner;
    try {
      await accountApi.deleteAccount(deletedOwner.workspace.api);
    } catch (error) {
      // An earlier request, whose response was lost, has deleted the account already.
      if (!isAccountDeletedError(error) && owner === deletedOwner) throw error;
    }
    await removeOwner(deletedOwner, { wasAccountDeleted: true });
  }

  return {
    store,
    requestCode: (request) => accountApi.requestCode(anonymousApi, request),
    signIn,
    // One at a time, so that an older response never replaces a newer one.
    refreshAccount: () => refreshMutex.runExclusive(refreshAccount),
    signOut,
    deleteAccount,
    close: () => transitionMutex.runExclusive(() => owner.close()),
  };
}
