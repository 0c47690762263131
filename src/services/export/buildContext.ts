import { yieldToEventLoop } from '../eventLoop';

export interface BuildContext {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Builds the bytes of one file. */
export type FileBuilder = (context: BuildContext) => Promise<Uint8Array>;

/** Reports progress, lets the interface draw and handle presses, and throws after a cancellation. */
export async function reportProgress(context: BuildContext, fraction: number): Promise<void> {
  context.onProgress(fraction);
  await yieldToEventLoop();
  if (context.signal.aborted) throw new Error(`Export cancelled at fraction=${fraction}`);
}
