import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../../queries/queryKeys';
import type { Camera, CameraPermission } from '../../../services/camera';
import { useServices } from '../../../services/useServices';
import { useAppStateListener } from '../../../ui/useAppStateListener';

async function resolvePermission(camera: Camera): Promise<CameraPermission> {
  const permission = await camera.getPermission();
  return permission === 'undetermined' ? camera.requestPermission() : permission;
}

/** Requests the permission if necessary, and checks it again on each return to the foreground. */
export function useCameraPermission() {
  const { camera } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => resolvePermission(camera),
    gcTime: 0,
  });
  useAppStateListener((appState) => {
    // The system prompt itself changes the app state, and must not be requested twice.
    if (appState === 'active') void refetch({ cancelRefetch: false });
  });
  return { permission: data, isError, checkPermission: refetch };
}
