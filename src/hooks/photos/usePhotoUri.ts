import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { ensureThumbnail } from '../../services/photos/ensureThumbnail';
import { findIntactPhotoPath } from '../../services/photos/findIntactPhotoPath';

export type PhotoVariant = 'thumbnail' | 'original';

/** Returns undefined while loading, and null when the photo is missing or damaged. */
export function usePhotoUri(
  photoId: string,
  variant: PhotoVariant,
): string | null | undefined {
  const services = useServices();
  const { data, isError } = useQuery({
    queryKey: ['photoUri', variant, photoId],
    // signal is aborted when a list row is recycled for another photo.
    queryFn: async ({ signal }) => {
      const path = await (variant === 'thumbnail'
        ? ensureThumbnail(services, photoId, signal)
        : findIntactPhotoPath(services, photoId));
      return path && services.adapters.getImageUri(path);
    },
  });
  return isError ? null : data;
}
