import type { IconName } from '@/components/ui';
import type { Folder } from '@/services/papers/folders';
import type { Tone } from '@/theme';

/** Returns the icon and tone of a folder, or of Unfiled for null. */
export function getFolderAppearance(folder: Folder | null): { icon: IconName; tone: Tone } {
  if (!folder) return { icon: 'inbox', tone: 'physics' };
  return { icon: 'folder', tone: folder.subject ?? 'primary' };
}
