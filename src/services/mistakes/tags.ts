import { randomUUID } from 'expo-crypto';

import * as tagRepository from '@/database/tagRepository';
import type { Tag } from '@/domain/mistake';
import { MAX_TAG_NAME_LENGTH, validateName } from '@/domain/names';

import type { Storage } from '../storage';

/** A tag without an `id` is new. */
export type TagInput = Omit<Tag, 'id'> & { id?: string };

export function listTags({ database }: Storage): Promise<Tag[]> {
  return tagRepository.listTags(database.reader);
}

export function countMistakesByTag({ database }: Storage): Promise<Record<string, number>> {
  return tagRepository.countMistakesByTag(database.reader);
}

/** Creates, renames or recolours a tag and returns its id. Throws an `InvalidNameError`. */
export function saveTag({ database }: Storage, input: TagInput): Promise<string> {
  return database.write(async (transaction) => {
    const otherTags = (await tagRepository.listTags(transaction)).filter(
      ({ id }) => id !== input.id,
    );
    const takenNames = otherTags.map(({ name }) => name);
    const values = {
      name: validateName(input.name, MAX_TAG_NAME_LENGTH, takenNames),
      color: input.color,
    };
    const id = input.id ?? randomUUID();
    if (input.id) await tagRepository.updateTag(transaction, id, values);
    else await tagRepository.insertTag(transaction, { id, ...values });
    return id;
  });
}

/** Leaves the mistakes unchanged: rewriting them could overwrite another device's edits. */
export function deleteTag({ database }: Storage, id: string): Promise<void> {
  return database.write((transaction) => tagRepository.softDeleteTag(transaction, id));
}
