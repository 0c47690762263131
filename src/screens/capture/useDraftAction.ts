import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useWorkspace } from '@/hooks/useSession';
import type { Workspace } from '@/services/workspace';

type DraftAction = (workspace: Workspace) => Promise<void>;

/** Returns a function that runs a small change to the draft, and shows a toast if it fails. */
export function useDraftAction(): (action: DraftAction) => void {
  const { t } = useTranslation('common');
  const workspace = useWorkspace();
  const showToast = useToast();
  return (action) => {
    action(workspace).catch(() => showToast({ tone: 'error', message: t('saveFailed') }));
  };
}
