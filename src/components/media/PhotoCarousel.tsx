import type { Photo } from '../../domain/photo';

export function PhotoCarousel(_props: { photos: Photo[] }) {
  return null;
}
