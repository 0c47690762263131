/** Runs `work` `runCount` times and returns its median duration in milliseconds. */
export async function measureMedianDuration(
  work: () => Promise<unknown>,
  runCount: number,
): Promise<number> {
  const durations: number[] = [];
  while (durations.length < runCount) {
    const startTime = performance.now();
    await work();
    durations.push(performance.now() - startTime);
  }
  return durations.sort((first, second) => first - second)[Math.floor(runCount / 2)]!;
}
