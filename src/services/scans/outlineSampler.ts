import type { PictureRef } from 'expo-camera';

import type { Quad, Size } from '@/domain/geometry';
import { decodeImage, getImageSize } from '@/imaging/canvas';
import { detectPage, DETECTION_LONG_EDGE } from '@/imaging/detectPage';
import { withDisposal } from '@/imaging/drawing';
import { EMPTY_TRACK, updateTrack } from '@/imaging/outlineTracker';
import { saveDownscaled } from '@/platform/photos';
import type { Platform } from '@/platform/platform';

import { consumeUri } from './photoImport';

export interface FrameSample {
  size: Size;
  corners: Quad | null;
}

const SAMPLE_INTERVAL_MS = 350;
const MAX_SAMPLE_DURATION_MS = 1200;
const MAX_SLOW_SAMPLE_COUNT = 3;

export async function analyzeFrame(platform: Platform, picture: PictureRef): Promise<FrameSample> {
  const bytes = await consumeUri(platform, await saveDownscaled(picture, DETECTION_LONG_EDGE));
  return withDisposal((track) => {
    const frame = track(decodeImage(bytes));
    return { size: getImageSize(frame), corners: detectPage(frame) };
  });
}

interface SamplerOptions {
  takeSample(): Promise<FrameSample>;
  /** Receives each sample with its steadied corners. */
  onOutline(sample: FrameSample): void;
  /** Called when sampling stops itself, after several slow or failed samples in a row. */
  onUnavailable(): void;
}

/** Samples frames one after another, and returns the function that stops it. */
export function startOutlineSampler(options: SamplerOptions): () => void {
  let track = EMPTY_TRACK;
  let slowSampleCount = 0;
  let isStopped = false;
  let timer = setTimeout(sampleFrame, SAMPLE_INTERVAL_MS);

  async function sampleFrame(): Promise<void> {
    const startTime = Date.now();
    // A camera refuses a capture while it starts or closes. The outline is optional, so a failure
    // only counts towards the limit.
    const sample = await options.takeSample().catch(() => null);
    if (isStopped) return;
    const isSlow = !sample || Date.now() - startTime > MAX_SAMPLE_DURATION_MS;
    slowSampleCount = isSlow ? slowSampleCount + 1 : 0;
    if (slowSampleCount === MAX_SLOW_SAMPLE_COUNT) return options.onUnavailable();
    if (sample) {
      track = updateTrack(track, sample.corners);
      options.onOutline({ size: sample.size, corners: track.outline });
    }
    timer = setTimeout(sampleFrame, SAMPLE_INTERVAL_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
