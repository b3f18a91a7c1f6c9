import type { FormatContext } from '../../domain/formatContext';
import { describeTrack } from '../../domain/patrol/describeTrack';
import { splitSegments, type Track } from '../../domain/patrol/track';
import { summarizeRecord } from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import type { AppServices } from '../appServices';
import { escapeMarkup, XML_DECLARATION } from '../reports/escapeMarkup';
import { loadTrimmedTrack } from './trackStore';

interface NamedTrack {
  name: string;
  description: string;
  track: Track;
}

/** Returns null unless record is a diary entry with an intact track. */
export async function loadNamedTrack(
  services: AppServices,
  record: FieldRecord,
  context: FormatContext,
): Promise<NamedTrack | null> {
  if (record.type !== 'tourDiary' || !record.track) {
    return null;
  }
  const track = await loadTrimmedTrack(services, record.track);
  return (
    track && {
      name: `${record.date} ${summarizeRecord(record, context).title}`,
      description: describeTrack(record.track, context.t),
      track,
    }
  );
}

function formatUtcTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}

function encodeGpxTrack({ name, description, track }: NamedTrack): string {
  const segments = splitSegments(track.points).map(segment => {
    const points = segment.map(
      ({ lat, lng, timestampMs }) =>
        `<trkpt lat="${lat}" lon="${lng}"><time>${formatUtcTime(timestampMs)}</time></trkpt>\n`,
    );
    return `<trkseg>\n${points.join('')}</trkseg>`;
  });
  return `<trk><name>${escapeMarkup(name)}</name><desc>${escapeMarkup(description)}</desc>${segments.join('')}</trk>\n`;
}

/** Writes LineStrings, which more programs read than gx:Track. */
export function encodeKmlTrack({
  name,
  description,
  track,
}: NamedTrack): string {
  const lines = splitSegments(track.points)
    .filter(segment => segment.length > 1)
    .map(segment => {
      const positions = segment.map(({ lat, lng }) => `${lng},${lat}`);
      return `<LineString><tessellate>1</tessellate><coordinates>${positions.join(' ')}</coordinates></LineString>`;
    });
  return (
    `<Placemark><name>${escapeMarkup(name)}</name><description>${escapeMarkup(description)}</description>` +
    `<TimeSpan><begin>${formatUtcTime(track.startMs)}</begin><end>${formatUtcTime(track.endMs)}</end></TimeSpan>` +
    // The default balloon would render the name as HTML.
    '<Style><LineStyle><color>ffd84e1d</color><width>3</width></LineStyle><BalloonStyle><text>$[description]</text></BalloonStyle></Style>' +
    `<MultiGeometry>${lines.join('')}</MultiGeometry></Placemark>\n`
  );
}

/** Each gap and pause starts a new segment, so no program counts it as travelled. */
export const TRACK_FORMATS = {
  gpx: {
    mimeType: 'application/gpx+xml',
    encodeFile: (track: NamedTrack) =>
      `${XML_DECLARATION}<gpx version="1.1" creator="Van Nondh" xmlns="http://www.topografix.com/GPX/1/1">\n${encodeGpxTrack(track)}</gpx>\n`,
  },
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    encodeFile: (track: NamedTrack) =>
      `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${encodeKmlTrack(track)}</Document></kml>\n`,
  },
};

export type TrackFormat = keyof typeof TRACK_FORMATS;
