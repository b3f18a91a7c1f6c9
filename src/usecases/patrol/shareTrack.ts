import { AppError } from '../../domain/errors';
import type { FormatContext } from '../../domain/formatContext';
import type { FieldRecord } from '../../domain/records/record';
import type { AppServices } from '../../services/appServices';
import {
  loadNamedTrack,
  TRACK_FORMATS,
  type TrackFormat,
} from '../../services/patrol/encodeTrack';
import { runInOutputDirectory } from '../../services/reports/outputDirectory';

interface TrackShareRequest {
  entry: FieldRecord<'tourDiary'>;
  format: TrackFormat;
  context: FormatContext;
}

/** Opens the share sheet with the part of the entry's track that lies inside its times. */
export async function shareTrack(
  services: AppServices,
  { entry, format, context }: TrackShareRequest,
): Promise<void> {
  const { files, documents } = services.adapters;
  const { t } = context;
  const track = await loadNamedTrack(services, entry, context);
  if (!track) {
    throw new AppError(
      'trackDamaged',
      `Entry ${entry.id} has no intact track file`,
    );
  }
  const { mimeType, encodeFile } = TRACK_FORMATS[format];
  await runInOutputDirectory(files, async outputDirectory => {
    const time = entry.startTime.replace(':', '');
    const path = `${outputDirectory}/${t('patrol.fileName')}_${entry.date}_${time}.${format}`;
    await files.writeText(path, encodeFile(track));
    await documents.shareFiles([{ path, mimeType }]);
  });
}
