import {
  useMutation,
  usePrefetchQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photo';
import { loadPhotoStamper } from '../../services/photos/loadPhotoStamper';
import {
  captureStampedPhoto,
  type CaptureInput,
} from '../../usecases/captureStampedPhoto';
import { useStampFactory } from './useStampFactory';

/** Takes one stamped photo. Further calls of takePhoto are ignored unless it fails. */
export function usePhotoCapture(onPhoto: (photo: Photo) => void) {
  const services = useServices();
  const queryClient = useQueryClient();
  const createCurrentStamp = useStampFactory();
  const isCapturingRef = useRef(false);
  // Skia and the fonts load once, while the user frames the first photo.
  const stamperQuery = {
    queryKey: ['photoStamper'],
    queryFn: () => loadPhotoStamper(services.adapters),
    staleTime: 'static',
    gcTime: Infinity,
  } as const;
  usePrefetchQuery(stamperQuery);

  const mutation = useMutation({
    mutationFn: async (input: Omit<CaptureInput, 'stampPhoto'>) =>
      captureStampedPhoto(services, {
        ...input,
        stampPhoto: await queryClient.fetchQuery(stamperQuery),
      }),
    onSuccess: onPhoto,
    onError: () => {
      isCapturingRef.current = false;
    },
  });

  return {
    isCapturing: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
    takePhoto(captureFrame: CaptureInput['captureFrame']) {
      if (!isCapturingRef.current) {
        isCapturingRef.current = true;
        mutation.mutate({ captureFrame, stamp: createCurrentStamp() });
      }
    },
  };
}
