import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isPhotoLibraryDenied } from '@/platform/photos';

interface Permissions {
  camera: 'pending' | 'granted' | 'denied';
  canImport: boolean;
  /** False while the app is in the background. */
  isForeground: boolean;
}

/** Asks for the camera once, and checks again when the user returns from Settings. */
export function usePermissions(): Permissions {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  // Android's permission dialog sends the app to the background, so a request on every return to
  // the foreground would loop.
  const request = useQuery({
    queryKey: ['cameraPermissionRequest'],
    queryFn: () => Camera.requestCameraPermissionsAsync(),
    staleTime: Infinity,
    gcTime: 0,
  });
  const check = useQuery({
    queryKey: ['capturePermissions'],
    queryFn: async () => ({
      isCameraGranted: request.data?.granted || (await Camera.getCameraPermissionsAsync()).granted,
      canImport: !(await isPhotoLibraryDenied()),
    }),
    enabled: isForeground && !request.isPending,
    gcTime: 0,
  });

  const settledCamera = check.data?.isCameraGranted ? 'granted' : 'denied';
  return {
    camera: check.isPending ? 'pending' : settledCamera,
    canImport: check.data?.canImport ?? true,
    isForeground,
  };
}
