import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds until `deadline`, in milliseconds since the epoch, or 0 after it. */
export function useCountdown(deadline: number): number {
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
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
