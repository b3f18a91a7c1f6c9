import type { Photo } from '../../domain/photo';

interface PhotoFieldProps {
  photos: Photo[];
  /** photo is already in the photo store. The form appends it and writes its draft at once. */
  onAdd(photo: Photo): void;
  /** The form writes its draft, which deletes the file unless a saved record holds it. */
  onRemove(photoId: string): void;
}

export function PhotoField(_props: PhotoFieldProps) {
  return null;
}
