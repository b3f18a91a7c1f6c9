import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { ensureThumbnail } from '../../services/photos/ensureThumbnail';

export type PhotoVariant = 'thumbnail' | 'original';

/** `uri` is undefined while loading, and null when the photo is missing or damaged. */
export function usePhotoUri(photoId: string, variant: PhotoVariant) {
  const services = useServices();
  const { adapters, fileStore } = services;
  const queryClient = useQueryClient();
  const queryKey = ['photoUri', variant, photoId];
  const getUri = (path: string | null) => path && adapters.getImageUri(path);
  const { data, isError } = useQuery({
    queryKey,
    // Only a restore replaces a photo's file, and reading it again would hash it again.
    meta: { isUnaffectedByActions: true },
    // signal is aborted when a list row is recycled for another photo.
    queryFn: async ({ signal }) =>
      getUri(
        await (variant === 'thumbnail'
          ? ensureThumbnail(services, photoId, signal)
          : fileStore.findIntactPath('photo', photoId)),
      ),
  });

  /** Drops the thumbnail, which the next load makes again, and returns the photo's own URI. */
  async function loadFallbackUri() {
    await adapters.files.removePath(fileStore.getThumbnailPath(photoId));
    return getUri(await fileStore.findIntactPath('photo', photoId));
  }

  return {
    uri: isError ? null : data,
    async handleDecodeError() {
      const fallbackUri = await loadFallbackUri().catch(() => null);
      queryClient.setQueryData(
        queryKey,
        fallbackUri === data ? null : fallbackUri,
      );
    },
  };
}
