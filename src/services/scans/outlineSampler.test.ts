import { TILTED_PAGE } from '@testing/photos';

import { startOutlineSampler, type FrameSample } from './outlineSampler';

const SAMPLE = { size: { width: 192, height: 256 }, corners: TILTED_PAGE };

function startSampler(takeSample: () => Promise<FrameSample>) {
  const options = {
    takeSample: jest.fn(takeSample),
    onOutline: jest.fn(),
    onUnavailable: jest.fn(),
  };
  return { ...options, stop: startOutlineSampler(options) };
}

function sampleAfter(durationMs: number): () => Promise<FrameSample> {
  return () => new Promise((resolve) => setTimeout(resolve, durationMs, SAMPLE));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps reporting the outline on a fast phone', async () => {
  const { onOutline } = startSampler(sampleAfter(150));

  await jest.advanceTimersByTimeAsync(5000);

  expect(onOutline.mock.calls).toEqual(Array(10).fill([SAMPLE]));
});

test.each([
  ['slow', sampleAfter(2000)],
  ['failed', () => Promise.reject(new Error('Camera is not ready'))],
])('stops itself after three %s samples', async (_name, takeFrame) => {
  const { takeSample, onUnavailable } = startSampler(takeFrame);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(takeSample).toHaveBeenCalledTimes(3);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('drops a sample that finishes after the stop', async () => {
  const { onOutline, stop } = startSampler(sampleAfter(150));
  await jest.advanceTimersByTimeAsync(400);

  stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(onOutline).not.toHaveBeenCalled();
});
