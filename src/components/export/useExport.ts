import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import { useToast } from '@/components/ui';
import { isDiskFullError } from '@/domain/diskFull';
import { useWorkspace } from '@/hooks/useSession';
import { useVipGate } from '@/hooks/useVip';
import { OutputUnavailableError, type OutputChannel } from '@/platform/output';
import { deliverExport, isExportAllowed, type ExportJob } from '@/services/export/deliverExport';
import type { Workspace } from '@/services/workspace';

export type ExportState =
  | { status: 'idle' | 'notPrinted' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; error: unknown };

interface ExportOptions {
  createJob(workspace: Workspace, channel: OutputChannel): Promise<ExportJob>;
  /** Returns the message for an error that only the job's builder knows. */
  getErrorMessage?: (error: unknown) => string | undefined;
  onExported(): void;
}

export interface ExportController {
  state: ExportState;
  /** Why the last attempt failed, in the user's words. */
  errorMessage: string | null;
  start(channel: OutputChannel): void;
  cancel(): void;
}

function getErrorKey(error: unknown): 'diskFull' | 'offline' | 'share' | 'email' | 'unknown' {
  if (error instanceof OutputUnavailableError) return error.channel === 'email' ? 'email' : 'share';
  if (error instanceof NetworkError) return 'offline';
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}

function toFailureState(error: unknown): ExportState {
  const isPrintFailure = error instanceof OutputUnavailableError && error.channel === 'print';
  return isPrintFailure ? { status: 'notPrinted' } : { status: 'failed', error };
}

/** Runs one export at a time, after the Paywall if it exceeds the free limits. */
export function useExport({
  createJob,
  getErrorMessage,
  onExported,
}: ExportOptions): ExportController {
  const { t } = useTranslation('exporting');
  const workspace = useWorkspace();
  const showToast = useToast();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const activeRun = useRef<AbortController | null>(null);

  useEffect(() => () => activeRun.current?.abort(), []);

  async function runExport(channel: OutputChannel, onVipRequired?: () => void): Promise<void> {
    if (activeRun.current) return;
    const run = new AbortController();
    activeRun.current = run;
    const updateState = (next: ExportState) => run.signal.aborted || setState(next);
    const onProgress = (fraction: number) => updateState({ status: 'running', fraction });
    try {
      const job = await createJob(workspace, channel);
      if (onVipRequired && !(await isExportAllowed(job))) return onVipRequired();
      onProgress(0);
      const context = { signal: run.signal, onProgress };
      if ((await deliverExport(workspace, job, channel, context)) === 'cancelled') {
        updateState({ status: channel === 'print' || channel === 'save' ? 'notPrinted' : 'idle' });
        return;
      }
      if (channel === 'save') showToast({ message: t('saved') });
      if (!run.signal.aborted) onExported();
    } catch (error) {
      updateState(toFailureState(error));
    } finally {
      if (activeRun.current === run) activeRun.current = null;
    }
  }

  const runAfterPaywall = useVipGate((channel: OutputChannel) => runExport(channel));

  return {
    state,
    errorMessage:
      state.status === 'failed'
        ? (getErrorMessage?.(state.error) ?? t(`error.${getErrorKey(state.error)}`))
        : null,
    start: (channel) => void runExport(channel, () => runAfterPaywall(channel)),
    cancel() {
      activeRun.current?.abort();
      activeRun.current = null;
      setState({ status: 'idle' });
    },
  };
}
