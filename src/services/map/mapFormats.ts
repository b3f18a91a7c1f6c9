import {
  getBOMEncoding,
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import type { Steps } from '../../domain/tasks/task';
import { isZip } from './zipEntries';

export const OVERLAY_EXTENSION_PATTERN =
  /\.(kml|kmz|gpx|geojson[ls]?|json|shp|zip)(\.\w+)?$/i;
/** The leading bytes that identify a document. */
export const MAP_HEADER_BYTES = 8192;
const DECODE_STEP_BYTES = 256 * 1024;
const SHAPEFILE_SIGNATURE = '\x00\x00\x27\x0a';
// macOS adds a metadata entry named `._<name>` for each file that it compresses.
const MAP_ENTRY_PATTERN = /(^|\/)(?!\._)[^/]*\.(kml|gpx|geojson|shp)$/i;
const BACKUP_ENTRY_PATTERN = /(^|\/)manifest\.json$/;
const KML_ROOT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];
const GEOJSON_PATTERN =
  /"type"\s*:\s*"(Feature|GeometryCollection|(Multi)?(Point|LineString|Polygon))/i;

export function decodeHeader(content: Uint8Array | string): string {
  return typeof content === 'string'
    ? content.slice(0, MAP_HEADER_BYTES)
    : legacyHookDecode(content.subarray(0, MAP_HEADER_BYTES), 'utf-8');
}

/** The content selects the parser, because chat apps change or drop a file's extension. */
export function detectDocumentFormat(content: Uint8Array | string) {
  const header = decodeHeader(content);
  if (header.startsWith(SHAPEFILE_SIGNATURE)) {
    return 'shapefile';
  }
  // A GeoJSON text sequence starts with a control character.
  if (/^[\s\p{Cc}]*[{[]/u.test(header)) {
    return 'json';
  }
  if (!header.trimStart().startsWith('<')) {
    return 'unknown';
  }
  const [, rootName = ''] =
    /<(?:\w+:)?(\w+)/.exec(header.replace(/<!--[\s\S]*?-->/g, '')) ?? [];
  if (KML_ROOT_NAMES.includes(rootName)) {
    return 'kml';
  }
  return rootName === 'gpx' ? 'gpx' : 'otherXml';
}

/** Returns the paths of the map documents in an archive. A backup has none. */
export function selectMapPaths(entryPaths: readonly string[]): string[] {
  return entryPaths.some(path => BACKUP_ENTRY_PATTERN.test(path))
    ? []
    : entryPaths.filter(path => MAP_ENTRY_PATTERN.test(path));
}

/** Returns whether a file that starts with bytes is KML, KMZ, GPX, GeoJSON or a shapefile. */
export function isMapFile(
  bytes: Uint8Array,
  entryPaths: readonly string[],
): boolean {
  if (isZip(bytes)) {
    return selectMapPaths(entryPaths).length > 0;
  }
  const format = detectDocumentFormat(bytes);
  return format === 'json'
    ? GEOJSON_PATTERN.test(decodeHeader(bytes))
    : format !== 'unknown' && format !== 'otherXml';
}

/** Returns the encoding of the byte order mark, else of the XML declaration, else UTF-8. */
export function getDocumentEncoding(bytes: Uint8Array): string {
  // A declaration that can be read as ASCII is not in UTF-16, whatever it says.
  const [, label = ''] =
    /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i.exec(
      decodeHeader(bytes),
    ) ?? [];
  return getBOMEncoding(bytes) ?? normalizeEncoding(label) ?? 'utf-8';
}

export function* decodeDocument(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder(getDocumentEncoding(bytes));
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
    const end = offset + DECODE_STEP_BYTES;
    parts.push(
      decoder.decode(bytes.subarray(offset, end), {
        stream: end < bytes.length,
      }),
    );
    yield;
  }
  return parts.join('');
}
