import { toAppError } from '../../domain/errors';
import { formatPhotoTime } from '../../domain/photos/describePhoto';
import type { FieldRecord } from '../../domain/records/record';
import {
  buildFieldTable,
  buildRecordDocument,
  type RecordBody,
} from '../../domain/reports/recordDocument';
import { buildDamageBlocks } from '../../domain/reports/registers/registerComposer';
import type { ReportPhoto } from '../../domain/reports/reportDocument';
import type { RecordWithPhotos } from '../../domain/storage/storedRecord';
import type { AppServices } from '../appServices';
import { runInTemporaryDirectory } from '../storage/directories';
import { printDocuments } from './printDocuments';
import type { ReportJob, ReportOmissions } from './reportJob';

/** Over 250 dots an inch at the printed size, at about half the bytes of the stored photo. */
const JPEG_OPTIONS = { maxEdgePx: 1200, quality: 80 };

/** Returns the photo as a JPEG in base64, or null when its file is missing or damaged. */
async function loadReportPhoto(
  services: AppServices,
  photoId: string,
): Promise<string | null> {
  const { files, imageResizer } = services.adapters;
  try {
    const sourcePath = await services.fileStore.findIntactPath(
      'photo',
      photoId,
    );
    if (!sourcePath) {
      return null;
    }
    return await runInTemporaryDirectory(files, async directory => {
      const targetPath = `${directory}/photo.jpg`;
      // The lock allows one decode at a time.
      await services.fileStore.runExclusive(() =>
        imageResizer.resizeImage({ sourcePath, targetPath, ...JPEG_OPTIONS }),
      );
      return files.readBase64(targetPath);
    });
  } catch (error) {
    if (toAppError(error).code === 'storageFull') {
      throw error;
    }
    return null;
  }
}

export async function writeRecordPdf(
  job: ReportJob,
  record: FieldRecord,
  photos: RecordWithPhotos['photos'],
  body: RecordBody = { blocks: [buildFieldTable(record, job.context)] },
): Promise<ReportOmissions> {
  const { services, context, author, advanceProgress } = job;
  const { t, omitsCoordinates } = context;
  const reportPhotos: ReportPhoto[] = [];
  // A photo without stored coordinates can still show another camera app's stamp.
  for (const photo of omitsCoordinates ? [] : photos) {
    reportPhotos.push({
      caption: t('reports.photoCaption', {
        photoNumber: reportPhotos.length + 1,
        dateTime: formatPhotoTime(photo, context),
      }),
      jpegBase64: await loadReportPhoto(services, photo.id),
    });
    await advanceProgress(1 / photos.length);
  }
  const damageBlocks = buildDamageBlocks(job.damagedRecords.values(), context);
  const document = buildRecordDocument(record, reportPhotos, author, context, {
    ...body,
    blocks: [...body.blocks, ...damageBlocks],
  });
  await printDocuments(job, [document]);
  return {
    omittedPhotoCount: photos.length - reportPhotos.length,
    unreadablePhotoCount: reportPhotos.filter(photo => !photo.jpegBase64)
      .length,
  };
}
