import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/services/session/session';
import type { Workspace } from '@/services/workspace';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

/** The current owner's workspace. Sign-out replaces it, without a remount. */
export function useWorkspace(): Workspace {
  return useStore(useSession().store, (state) => state.workspace);
}
