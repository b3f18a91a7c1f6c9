import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  usePrefetchQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photos/photo';
import { createStamp, type Stamp } from '../../domain/photos/stamp';
import { getMonotonicTimeMs } from '../../services/location/clock';
import { loadPhotoStamper } from '../../services/photos/loadPhotoStamper';
import {
  captureStampedPhoto,
  type CaptureInput,
} from '../../usecases/photos/captureStampedPhoto';
import { useGpsTracker } from '../location/useGps';
import { useProfile } from '../profile/useProfile';
import { useIsTaskRunning } from '../tasks/useTaskRunner';
import { useNotices } from '../ui/useNotices';

const TASK_NAME = 'capturePhoto';

/** Returns a function that creates the stamp for the moment of its call. */
export function useStampFactory(caption: string): () => Stamp {
  const { getRecentFix } = useGpsTracker();
  const formatContext = useFormatContext();
  const staff = useProfile().data ?? null;
  return () =>
    createStamp(
      {
        fix: getRecentFix(),
        staff,
        caption,
        clockTimeMs: Date.now(),
        monotonicTimeMs: getMonotonicTimeMs(),
      },
      formatContext,
    );
}

/** True until a photo is stored, which can be after its camera has closed. */
export function useIsCapturingPhoto(): boolean {
  return useIsTaskRunning(TASK_NAME);
}

/** Takes stamped photos, one at a time: takePhoto is ignored until storePhoto has resolved. */
export function usePhotoCapture(
  caption: string,
  storePhoto: (photo: Photo) => Promise<void>,
) {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { showError } = useNotices();
  const createCurrentStamp = useStampFactory(caption);
  // Skia and the fonts load once, while the user frames the first photo.
  const stamperQuery = {
    queryKey: ['photoStamper'],
    queryFn: () => loadPhotoStamper(services.adapters),
    staleTime: 'static',
    gcTime: Infinity,
  } as const;
  usePrefetchQuery(stamperQuery);

  const mutationKey = [TASK_NAME];
  const mutation = useMutation({
    mutationKey,
    async mutationFn(input: Omit<CaptureInput, 'stampPhoto'>) {
      const stampPhoto = await queryClient.fetchQuery(stamperQuery);
      await storePhoto(
        await captureStampedPhoto(services, { ...input, stampPhoto }),
      );
    },
    // A camera that has closed cannot show its banner.
    onError: error => !navigation.isFocused() && showError(error),
  });

  return {
    isCapturing: useIsCapturingPhoto(),
    error: mutation.error,
    takePhoto(captureFrame: CaptureInput['captureFrame']) {
      if (queryClient.isMutating({ mutationKey }) === 0) {
        mutation.mutate({ captureFrame, stamp: createCurrentStamp() });
      }
    },
  };
}
