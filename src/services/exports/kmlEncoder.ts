import {
  formatFieldLabel,
  summarizeRecord,
} from '../../domain/records/formatRecord';
import {
  getRecordDateTime,
  type FieldRecord,
  type RecordType,
} from '../../domain/records/record';
import { listExportColumns } from '../../domain/reports/exportColumns';
import {
  getFieldLocation,
  listReportedFields,
} from '../../domain/reports/reportFields';
import type { ReportContext } from '../../domain/reports/reportRequest';
import { escapeMarkup } from '../reports/escapeMarkup';
import { XML_DECLARATION, type ExportEncoder } from './exportEncoder';

/** The default balloon would render the name and the data values as HTML. */
const BALLOON_STYLE =
  '<Style id="record"><BalloonStyle><text>$[description]</text></BalloonStyle></Style>';

/** Writes one placemark for each filled location field, so a rescue can have two. */
export function createKmlEncoder(
  type: RecordType,
  context: ReportContext,
): ExportEncoder {
  const columns = listExportColumns(type, context).map(column => ({
    ...column,
    escapedHeading: escapeMarkup(column.heading),
  }));
  const locationFields = listReportedFields(type, context).filter(
    ({ kind }) => kind === 'location',
  );

  function encodeDetails(record: FieldRecord): string {
    let descriptionHtml = '';
    let dataXml = '';
    for (const { key, escapedHeading, getValue } of columns) {
      const value = getValue(record);
      if (value !== null) {
        const text = escapeMarkup(String(value));
        descriptionHtml += `<b>${escapedHeading}:</b> ${text}<br/>`;
        dataXml += `<Data name="${key}"><displayName>${escapedHeading}</displayName><value>${text}</value></Data>`;
      }
    }
    // Escaped text holds no ">", so it cannot end the CDATA section.
    return (
      `<description><![CDATA[${descriptionHtml}]]></description>` +
      `<TimeStamp><when>${getRecordDateTime(record)}</when></TimeStamp>` +
      `<styleUrl>#record</styleUrl><ExtendedData>${dataXml}</ExtendedData>`
    );
  }

  function encodePlacemarks(record: FieldRecord): string[] {
    return locationFields.map(({ name }) => {
      const location = getFieldLocation(record, name);
      if (!location) {
        return '';
      }
      const { title } = summarizeRecord(record, context);
      const placemarkName =
        name === 'location'
          ? title
          : `${title} (${formatFieldLabel(name, context)})`;
      return (
        `<Placemark><name>${escapeMarkup(placemarkName)}</name>${encodeDetails(record)}` +
        `<Point><coordinates>${location.lng},${location.lat}</coordinates></Point></Placemark>\n`
      );
    });
  }

  return {
    encoding: 'utf8',
    encodeStart: () =>
      `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>` +
      `<name>${escapeMarkup(context.t(`recordTypes.${type}`))}</name>${BALLOON_STYLE}\n`,
    encodeRecords: records => records.flatMap(encodePlacemarks).join(''),
    encodeEnd: () => '</Document></kml>\n',
  };
}
