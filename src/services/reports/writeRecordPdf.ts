import { buildRecordDocument } from '../../domain/reports/recordDocument';
import type { ReportPhoto } from '../../domain/reports/reportDocument';
import { formatDateTime } from '../../domain/time/formatDate';
import type { RecordWithPhotos } from '../../repositories/recordRepository';
import { loadReportPhoto } from './loadReportPhoto';
import { printDocument } from './printDocument';
import type { ReportJob, ReportOutput } from './reportJob';

export async function writeRecordPdf(
  job: ReportJob,
  { record, photos }: RecordWithPhotos,
): Promise<ReportOutput> {
  const { services, context, author, reportProgress } = job;
  const { t, language, omitsCoordinates } = context;
  const reportPhotos: ReportPhoto[] = [];
  // A photo without stored coordinates can still show another camera app's stamp.
  for (const photo of omitsCoordinates ? [] : photos) {
    reportPhotos.push({
      caption: t('reports.photoCaption', {
        photoNumber: reportPhotos.length + 1,
        dateTime: formatDateTime(photo.takenAt, language),
      }),
      jpegBase64: await loadReportPhoto(services, photo.id),
    });
    await reportProgress(reportPhotos.length / (photos.length + 1));
  }
  const document = buildRecordDocument(record, reportPhotos, author, context);
  return {
    paths: [await printDocument(job, document)],
    unreadablePhotoCount: reportPhotos.filter(photo => !photo.jpegBase64)
      .length,
  };
}
