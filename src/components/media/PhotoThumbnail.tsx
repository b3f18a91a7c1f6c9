export function PhotoThumbnail(_props: { photoId: string; size: number }) {
  return null;
}
