const CONCURRENT_TRANSFER_COUNT = 3;

/**
 * Runs `transfer` for each hash, a few at a time and in order. After a failure it starts no more,
 * and rejects once the running transfers have ended.
 */
export async function transferImages(
  hashes: readonly string[],
  transfer: (hash: string) => Promise<void>,
  reportRemainingCount: (count: number) => void,
): Promise<void> {
  const queue = hashes.values();
  const errors: unknown[] = [];
  let remainingCount = hashes.length;

  async function runWorker(): Promise<void> {
    for (const hash of queue) {
      await transfer(hash).catch((error: unknown) => errors.push(error));
      if (errors.length > 0) return;
      remainingCount -= 1;
      reportRemainingCount(remainingCount);
    }
  }

  reportRemainingCount(remainingCount);
  await Promise.all(Array.from({ length: CONCURRENT_TRANSFER_COUNT }, runWorker));
  reportRemainingCount(0);
  if (errors.length > 0) throw errors[0];
}
