import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photos/photo';
import { sharePhotos } from '../../usecases/photos/sharePhotos';
import { useNotices } from '../ui/useNotices';

/** The action that shares photos by themselves. It shows its own error. */
export function usePhotoSharing() {
  const services = useServices();
  const { showError } = useNotices();
  return useMutation({
    mutationFn: (photos: Photo[]) => sharePhotos(services, photos),
    onError: showError,
  });
}
