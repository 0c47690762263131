import type { Tag } from '@/domain/mistake';
import { listTags } from '@/services/mistakes/tags';

import { useLocalQuery } from './useLocalQuery';

const NO_TAGS: Tag[] = [];

/** Returns the user's tags by name, or none while they load. */
export function useTags(): Tag[] {
  return useLocalQuery(['tags'], listTags).data ?? NO_TAGS;
}
