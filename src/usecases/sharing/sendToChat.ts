import type { ChatMessage, ChatSource } from '../../domain/sharing/chatMessage';
import { loadAuthor } from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';
import { copyPhotosForSharing } from '../photos/sharePhotos';

/** Loads what a message needs besides its records, so that the preview is exactly what is sent. */
export async function prepareChatMessage(
  { database, fileStore }: AppServices,
  photoIds: readonly string[],
): Promise<Pick<ChatSource, 'author' | 'damagedPhotoIds'>> {
  const paths = await Promise.all(
    photoIds.map(id => fileStore.findIntactPath('photo', id)),
  );
  return {
    author: await loadAuthor(database),
    damagedPhotoIds: photoIds.filter((_id, index) => !paths[index]),
  };
}

/** Opens one share sheet with the photos and text of message. Resolves to false on cancel. */
export async function sendChatMessage(
  services: AppServices,
  { text, photos }: ChatMessage,
): Promise<boolean> {
  const { documents, device } = services.adapters;
  if (photos.length === 0) {
    return documents.shareText(text);
  }
  const photoFiles = await copyPhotosForSharing(services, photos);
  // A chat app can drop the caption of photos.
  device.copyToClipboard(text);
  return documents.shareFiles(photoFiles, text);
}
