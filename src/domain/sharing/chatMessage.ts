import { deduplicatePhotos } from '../incidents/incident';
import type { Photo } from '../photos/photo';
import type { FieldRecord } from '../records/record';
import type { ReportAuthor } from '../reports/staffBlocks';
import {
  isDamaged,
  type DamagedRecord,
  type RecordWithPhotos,
} from '../storage/storedRecord';
import type { ChatContext } from './captionFields';
import { formatCaption } from './formatCaption';

/** Chat apps refuse or cut a longer selection. */
const MAX_CHAT_PHOTO_COUNT = 30;

/** The records of one send, oldest first. */
export interface ChatSelection {
  entries: readonly RecordWithPhotos<FieldRecord | DamagedRecord>[];
  /** The local date, when the selection is a daily report. */
  reportDate?: string;
}

export interface ChatSource extends ChatSelection {
  author: ReportAuthor;
  damagedPhotoIds: readonly string[];
}

export interface ChatMessage {
  text: string;
  photos: Photo[];
  /** Texts for users that name what the records hold and the message does not. */
  omissions: string[];
  omitsStampedPhotos: boolean;
  /** True when the location is left out, and one of photos can have another app's stamp. */
  needsPhotoCheck: boolean;
}

/** A version 1 photo has no source, so it counts as stamped whenever it has coordinates. */
function hasLocationStamp({ source, lat, hasCaptionLocation }: Photo): boolean {
  return hasCaptionLocation || (source !== 'gallery' && lat !== null);
}

/** Returns the photos that are sent if their files are intact. Equal photos count once. */
export function selectChatPhotos(
  entries: ChatSelection['entries'],
  includesLocation: boolean,
) {
  const uniquePhotos = deduplicatePhotos(
    entries.flatMap(({ record, photos }) => (isDamaged(record) ? [] : photos)),
  );
  const allowedPhotos = uniquePhotos.filter(
    photo => includesLocation || !hasLocationStamp(photo),
  );
  const candidates = allowedPhotos.slice(0, MAX_CHAT_PHOTO_COUNT);
  return {
    candidates,
    stampedCount: uniquePhotos.length - allowedPhotos.length,
    excessCount: allowedPhotos.length - candidates.length,
  };
}

export function buildChatMessage(
  { entries, damagedPhotoIds, ...captionRequest }: ChatSource,
  context: ChatContext,
): ChatMessage {
  const { t, includesLocation } = context;
  const records = entries.flatMap(({ record }) =>
    isDamaged(record) ? [] : record,
  );
  const caption = formatCaption({ ...captionRequest, records }, context);
  const { candidates, stampedCount, excessCount } = selectChatPhotos(
    entries,
    includesLocation,
  );
  const photos = candidates.filter(({ id }) => !damagedPhotoIds.includes(id));
  const omittedCounts = [
    ['stampedPhotos', stampedCount],
    ['damagedPhotos', candidates.length - photos.length],
    ['excessPhotos', excessCount],
    ['damagedRecords', entries.length - records.length],
  ] as const;
  return {
    text: caption.text,
    photos,
    omitsStampedPhotos: stampedCount > 0,
    needsPhotoCheck:
      !includesLocation && photos.some(({ source }) => source !== 'camera'),
    omissions: [
      ...caption.omittedLabels,
      ...omittedCounts.flatMap(([key, count]) =>
        count > 0
          ? t(`sharing.${key}`, { count, limit: MAX_CHAT_PHOTO_COUNT })
          : [],
      ),
    ],
  };
}
