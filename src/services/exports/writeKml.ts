import { AppError } from '../../domain/errors';
import type { FieldName } from '../../domain/records/definition';
import { summarizeRecord } from '../../domain/records/formatRecord';
import {
  getDefinition,
  getFieldLocation,
  getRecordDateTime,
  type FieldRecord,
} from '../../domain/records/record';
import { listExportColumns } from '../../domain/reports/exportColumns';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { listReportedFields } from '../../domain/reports/reportFields';
import { toDateTime } from '../../domain/time/dateTime';
import { encodeKmlTrack, loadNamedTrack } from '../patrol/encodeTrack';
import { escapeMarkup, XML_DECLARATION } from '../reports/escapeMarkup';
import { forEachRecordBatch } from '../reports/forEachRecordBatch';
import {
  createTextOutput,
  type ReportJob,
  type ReportOmissions,
} from '../reports/reportJob';

/** The default balloon would render the name and the data values as HTML. */
const BALLOON_STYLE =
  '<Style id="record"><BalloonStyle><text>$[description]</text></BalloonStyle></Style>';

/** Returns null for a second location without a time of its own, such as an undated release. */
function findLocationDateTime(record: FieldRecord, name: FieldName) {
  const dateTime = getRecordDateTime(record);
  if (name === 'location') {
    return dateTime;
  }
  const timeMs = getDefinition(record.type).getLocationTimeMs?.(record, name);
  return timeMs === undefined || timeMs === Date.parse(dateTime)
    ? null
    : toDateTime(new Date(timeMs));
}

/** Writes one placemark for each filled location field, so a rescue can have two. */
export async function writeKml(
  job: ReportJob,
  selection: RecordSelection,
): Promise<ReportOmissions> {
  const { services, context, author } = job;
  const { type } = selection;
  const columns = listExportColumns(type, context, author).map(column => ({
    ...column,
    escapedHeading: escapeMarkup(column.heading),
  }));
  const fields = listReportedFields(type, context);

  function encodeDetails(record: FieldRecord, dateTime: string | null): string {
    let descriptionHtml = '';
    let dataXml = '';
    for (const { key, escapedHeading, getValue } of columns) {
      const value = getValue(record);
      if (value !== null) {
        const text = escapeMarkup(String(value));
        descriptionHtml += `<b>${escapedHeading}:</b> ${text.replace(/\r\n?|\n/g, '<br/>')}<br/>`;
        dataXml += `<Data name="${key}"><displayName>${escapedHeading}</displayName><value>${text}</value></Data>`;
      }
    }
    // Escaped text holds no ">", so it cannot end the CDATA section.
    return (
      `<description><![CDATA[${descriptionHtml}]]></description>` +
      (dateTime ? `<TimeStamp><when>${dateTime}</when></TimeStamp>` : '') +
      `<styleUrl>#record</styleUrl><ExtendedData>${dataXml}</ExtendedData>`
    );
  }

  function encodePoints(record: FieldRecord): string[] {
    return fields.map(field => {
      const location = getFieldLocation(record, field);
      if (!location) {
        return '';
      }
      const { title } = summarizeRecord(record, context);
      const placemarkName =
        field.name === 'location' ? title : `${title} (${field.label})`;
      return (
        `<Placemark><name>${escapeMarkup(placemarkName)}</name>${encodeDetails(record, findLocationDateTime(record, field.name))}` +
        `<Point><coordinates>${location.lng},${location.lat}</coordinates></Point></Placemark>\n`
      );
    });
  }

  const { appendText } = await createTextOutput(job);
  let hasPlacemark = false;
  let unlocatedRecordCount = 0;
  await appendText(
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>` +
      `<name>${escapeMarkup(context.t(`recordTypes.${type}`))}</name>${BALLOON_STYLE}\n`,
  );
  await forEachRecordBatch(job, selection, async records => {
    let batchXml = '';
    for (const record of records) {
      const track = await loadNamedTrack(services, record, context);
      const pointsXml = encodePoints(record).join('');
      if (track) {
        await appendText(encodeKmlTrack(track));
      }
      if (track || pointsXml) {
        hasPlacemark = true;
      } else {
        unlocatedRecordCount += 1;
      }
      batchXml += pointsXml;
    }
    return batchXml && appendText(batchXml);
  });
  if (!hasPlacemark) {
    throw new AppError(
      'reportHasNoLocations',
      `None of the ${job.recordCount} selected records has a location to export`,
    );
  }
  await appendText('</Document></kml>\n');
  return { unlocatedRecordCount };
}
