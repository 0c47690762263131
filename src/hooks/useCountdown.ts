import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Renders again when `select` of the milliseconds left until `deadline` changes. */
function useTimeLeft<Value>(deadline: number, select: (remainingMs: number) => Value): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(timer);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => select(Math.max(0, deadline - Date.now())));
}

/** Returns the whole seconds until `deadline`, in milliseconds since the epoch, or 0 after it. */
export function useCountdown(deadline: number): number {
  return useTimeLeft(deadline, (remainingMs) => Math.ceil(remainingMs / 1000));
}

export function useIsBefore(deadline: number): boolean {
  return useTimeLeft(deadline, (remainingMs) => remainingMs > 0);
}
