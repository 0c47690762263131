import { Mutex } from 'async-mutex';
import type { CameraView } from 'expo-camera';
import { useEffect, useState, type RefObject } from 'react';

import { useWorkspace } from '@/hooks/useSession';
import type { PhotoFile } from '@/platform/photos';
import {
  analyzeFrame,
  startOutlineSampler,
  type FrameSample,
} from '@/services/scans/outlineSampler';

const PHOTO_QUALITY = 0.95;

interface Camera {
  /** The latest sampled frame, or null if sampling is too slow on this phone or has not begun. */
  sample: FrameSample | null;
  takePhoto(): Promise<PhotoFile>;
}

function requireCamera(cameraRef: RefObject<CameraView | null>): CameraView {
  if (!cameraRef.current) throw new Error('The camera view is not mounted');
  return cameraRef.current;
}

/** Shares the camera between the shutter and the samples of the live outline. */
export function useCamera(cameraRef: RefObject<CameraView | null>, isSampling: boolean): Camera {
  const { platform } = useWorkspace();
  // iOS throws on overlapping captures. The queue is FIFO, so the shutter waits for one sample at most.
  const [captureMutex] = useState(() => new Mutex());
  const [sample, setSample] = useState<FrameSample | null>(null);
  const [canSample, setCanSample] = useState(true);

  useEffect(() => {
    if (!isSampling || !canSample) return;
    const stopSampler = startOutlineSampler({
      async takeSample() {
        const picture = await captureMutex.runExclusive(() =>
          requireCamera(cameraRef).takePictureAsync({ pictureRef: true, shutterSound: false }),
        );
        return analyzeFrame(platform, picture);
      },
      onOutline: setSample,
      onUnavailable: () => setCanSample(false),
    });
    return () => {
      stopSampler();
      setSample(null);
    };
  }, [cameraRef, canSample, captureMutex, isSampling, platform]);

  async function takePhoto(): Promise<PhotoFile> {
    const { uri, width, height, exif } = await captureMutex.runExclusive(() =>
      requireCamera(cameraRef).takePictureAsync({ quality: PHOTO_QUALITY, exif: true }),
    );
    return { uri, width, height, exif, mimeType: 'image/jpeg' };
  }

  return { sample, takePhoto };
}
