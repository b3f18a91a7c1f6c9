import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../context/ServicesContext';

const QUERY_KEY = ['cameraPermission'];

/** Follows the camera permission, also when it is changed in the phone's settings. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: camera.checkPermission,
  });
  useEffect(
    () => camera.subscribeToPermission(() => refetch()),
    [camera, refetch],
  );

  /** Call only on a tap. Prompts, or opens the settings when the system no longer prompts. */
  async function requestAccess(): Promise<boolean> {
    const oldPermission = await camera.checkPermission();
    // Android also reports a dismissed prompt as blocked, so a prompt is always tried first.
    const newPermission =
      oldPermission === 'granted'
        ? oldPermission
        : await camera.requestPermission();
    queryClient.setQueryData(QUERY_KEY, newPermission);
    if (oldPermission === 'blocked' && newPermission === 'blocked') {
      await camera.openPermissionSettings();
    }
    return newPermission === 'granted';
  }

  return { permission, requestAccess };
}
