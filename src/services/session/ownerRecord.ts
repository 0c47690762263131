import { strFromU8, strToU8 } from 'fflate';

import type { Platform } from '@/platform/platform';

import { deleteStorage } from '../storage';

// The record is written only on sign-out, so a failed write can never orphan data that is in use.
const RECORD_PATH = 'owner.json';
const MAX_REMOVED_OWNER_COUNT = 3;

/** Says which storage the app opens. Replacing it is the commit point of a sign-out. */
interface OwnerRecord {
  ownerId: string;
  /** Former owners, whose data may still be on the device. */
  removedOwnerIds: string[];
}

const INITIAL_RECORD: OwnerRecord = { ownerId: 'initial', removedOwnerIds: [] };

async function readRecord({ documents }: Platform): Promise<OwnerRecord> {
  if (!(await documents.exists(RECORD_PATH))) return INITIAL_RECORD;
  return JSON.parse(strFromU8(await documents.read(RECORD_PATH)));
}

export function getTokenKey(ownerId: string): string {
  return `sessionToken.${ownerId}`;
}

export async function readOwnerId(platform: Platform): Promise<string> {
  return (await readRecord(platform)).ownerId;
}

/** Makes `ownerId` the current owner, and marks the data of the previous one for deletion. */
export async function replaceOwnerId(platform: Platform, ownerId: string): Promise<void> {
  const previous = await readRecord(platform);
  const record: OwnerRecord = {
    ownerId,
    removedOwnerIds: [...previous.removedOwnerIds, previous.ownerId].slice(
      -MAX_REMOVED_OWNER_COUNT,
    ),
  };
  await platform.documents.write(RECORD_PATH, strToU8(JSON.stringify(record)));
}

/** Runs after a sign-out, and at each launch in case the app was killed in the middle of one. */
export async function deleteRemovedOwners(platform: Platform): Promise<void> {
  for (const ownerId of (await readRecord(platform)).removedOwnerIds) {
    try {
      await platform.secureStore.delete(getTokenKey(ownerId));
      await deleteStorage(ownerId, platform);
    } catch (error) {
      console.warn(`The data of owner ${ownerId} will be deleted at the next launch`, error);
    }
  }
}
