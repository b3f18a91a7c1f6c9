import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CameraPermission } from '../../adapters/photos';
import { useAdapters } from '../../context/ServicesContext';

const QUERY_KEY = ['cameraPermission'];

/**
 * Follows the camera permission, also when it is changed in the phone's settings.
 * With watchedValues, any other permission is undefined, and so renders nothing when it loads.
 */
export function useCameraPermission(
  watchedValues?: readonly CameraPermission[],
) {
  const { camera } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: camera.checkPermission,
    select: value =>
      !watchedValues || watchedValues.includes(value) ? value : undefined,
  });
  useEffect(
    () => camera.subscribeToPermission(() => refetch()),
    [camera, refetch],
  );

  /** Call only after a tap. Android also reports a dismissed prompt as blocked, so this always tries. */
  async function promptForAccess() {
    const oldPermission = await camera.checkPermission();
    const newPermission =
      oldPermission === 'granted'
        ? oldPermission
        : await camera.requestPermission();
    queryClient.setQueryData(QUERY_KEY, newPermission);
    return { oldPermission, newPermission };
  }

  /** Prompts, or opens the settings when the system no longer prompts. */
  async function requestAccess(): Promise<boolean> {
    const { oldPermission, newPermission } = await promptForAccess();
    if (oldPermission === 'blocked' && newPermission === 'blocked') {
      await camera.openPermissionSettings();
    }
    return newPermission === 'granted';
  }

  return { permission, promptForAccess, requestAccess };
}
