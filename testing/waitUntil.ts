const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assert` until it stops throwing, and rethrows its error after the timeout. */
export async function waitUntil(assert: () => void | Promise<void>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
