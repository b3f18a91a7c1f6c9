import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ImagePicker } from '../../adapters/photos';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photo';
import { importPhotos, type ImportProgress } from '../../usecases/importPhotos';
import { useNotices } from '../useNotices';

const MUTATION_KEY = ['importPhotos'];

/** True while a form is still receiving photos, and so must not be saved. */
export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function usePhotoImport(
  maxCount: number,
  onPhoto: (photo: Photo) => void,
) {
  const services = useServices();
  const { showError } = useNotices();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (pickImages: ImagePicker) => {
      const signal = controllerRef.current?.signal;
      const errors = await importPhotos(services, {
        pickImages,
        maxCount,
        onPhoto,
        onProgress: setProgress,
        signal,
      });
      controllerRef.current = null;
      setProgress(null);
      if (signal?.aborted) {
        errors.forEach(showError);
      }
      return errors;
    },
  });

  return {
    progress,
    isImporting: mutation.isPending,
    errors: mutation.data ?? [],
    clearErrors: () => mutation.isSuccess && mutation.reset(),
    startImport(pickImages: ImagePicker) {
      // A second launch of the native picker would orphan the first one's promise.
      if (!controllerRef.current) {
        controllerRef.current = new AbortController();
        mutation.mutate(pickImages);
      }
    },
  };
}
