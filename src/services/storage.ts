import type { ApiClient } from '@/api/client';
import { downloadObject } from '@/api/objects';
import { openDatabase, type Database } from '@/database/database';
import type { Platform } from '@/platform/platform';

import { createImageStore, type ImageStore } from './imageStore';

/** The data of the guest or of one account, and the services that reach it. */
export interface Storage {
  /** Names the database and the directory. It stays the same when the guest signs in. */
  ownerId: string;
  platform: Platform;
  api: ApiClient;
  database: Database;
  images: ImageStore;
  /** The owner's directory in `platform.cache`. */
  cacheDirectory: string;
}

function getDatabaseName(ownerId: string): string {
  return `${ownerId}.db`;
}

function getOwnerDirectory(ownerId: string): string {
  return `owners/${ownerId}`;
}

export async function openStorage(
  ownerId: string,
  platform: Platform,
  api: ApiClient,
): Promise<Storage> {
  const directory = getOwnerDirectory(ownerId);
  return {
    ownerId,
    platform,
    api,
    database: await openDatabase(await platform.sqlite.open(getDatabaseName(ownerId))),
    images: createImageStore(platform.documents, `${directory}/images`, (hash) =>
      downloadObject(api, hash),
    ),
    cacheDirectory: directory,
  };
}

/** Deletes an owner's database, which must be closed, and files. It is safe to repeat. */
export async function deleteStorage(ownerId: string, platform: Platform): Promise<void> {
  // expo-sqlite throws when it deletes an absent database, and opening one creates it.
  await (await platform.sqlite.open(getDatabaseName(ownerId))).close();
  await platform.sqlite.delete(getDatabaseName(ownerId));
  await platform.documents.deleteDirectory(getOwnerDirectory(ownerId));
  await platform.cache.deleteDirectory(getOwnerDirectory(ownerId));
}
