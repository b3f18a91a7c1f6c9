import { zipSync } from 'fflate';

const MAX_SIZE_BYTES = 50 * 1024 * 1024;
const MAX_COLUMN_COUNT = 250;
const NAME_BYTES = 50;
const CELL_BYTES = 9;

/** The counts of a whole file at the import limits. */
export const LAYOUTS = {
  manyShapes: { features: 50_000, lines: 50_000, vertices: 1_000_000 },
  manyColumns: { features: 50_000, lines: 50_000, vertices: 100_000 },
  // Like forest cover classes that were traced from a raster.
  manyParts: { features: 10, lines: 200_000, vertices: 1_000_000 },
  oneLine: { features: 1, lines: 1, vertices: 1_000_000 },
};

interface Feature {
  name: string;
  cells: [key: string, value: string][];
  lines: number[][][];
}

function joinTexts<Item>(items: Item[], formatItem: (item: Item) => string) {
  return items.map(formatItem).join('');
}

function buildKml(features: Feature[]) {
  const placemarks = joinTexts(features, ({ name, cells, lines }) => {
    const data = joinTexts(
      cells,
      ([key, value]) => `<SimpleData name="${key}">${value}</SimpleData>`,
    );
    const geometry = joinTexts(
      lines,
      line =>
        `<LineString><coordinates>${line.join(',0 ')},0</coordinates></LineString>`,
    );
    return `<Placemark><name>${name}</name><ExtendedData><SchemaData>${data}</SchemaData></ExtendedData><MultiGeometry>${geometry}</MultiGeometry></Placemark>`;
  });
  return Buffer.from(`<kml>${placemarks}</kml>`);
}

function buildGpx(features: Feature[]) {
  const formatPoint = ([lng, lat]: number[]) =>
    `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"/>`;
  const tracks = joinTexts(features, ({ name, cells, lines }) => {
    const segments = joinTexts(
      lines,
      line => `<trkseg>${joinTexts(line, formatPoint)}</trkseg>`,
    );
    return `<trk><name>${name}</name><desc>${joinTexts(cells, String)}</desc>${segments}</trk>`;
  });
  return Buffer.from(`<gpx>${tracks}</gpx>`);
}

function buildGeoJson(features: Feature[]) {
  return Buffer.from(
    JSON.stringify({
      type: 'FeatureCollection',
      features: features.map(({ name, cells, lines }) => ({
        type: 'Feature',
        properties: { name, ...Object.fromEntries(cells) },
        geometry: { type: 'MultiLineString', coordinates: lines },
      })),
    }),
  );
}

/** Writes PolyLine records, without their bounding boxes. */
function buildShp(features: Feature[]) {
  const records = features.map(({ lines }, index) => {
    const points = Buffer.from(Float64Array.from(lines.flat(2)).buffer);
    const header = Buffer.alloc(52 + 4 * lines.length);
    header.writeInt32BE(index + 1, 0);
    header.writeInt32BE((header.length - 8 + points.length) / 2, 4);
    header.writeInt32LE(3, 8);
    header.writeInt32LE(lines.length, 44);
    header.writeInt32LE(points.length / 16, 48);
    lines.forEach((line, part) =>
      header.writeInt32LE(part * line.length, 52 + 4 * part),
    );
    return [header, points];
  });
  const shp = Buffer.concat([Buffer.alloc(100), ...records.flat()]);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(3, 32);
  return shp;
}

function buildDbf(features: Feature[]) {
  const keys = ['NAME', ...features[0].cells.map(([key]) => key)];
  const header = Buffer.alloc(33 + 32 * keys.length);
  const rows = features.map(({ name, cells }) => {
    const row = Buffer.alloc(1 + NAME_BYTES + CELL_BYTES * cells.length, ' ');
    row.write(name, 1);
    row.write(cells.map(([, value]) => value).join(''), 1 + NAME_BYTES);
    return row;
  });
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(rows[0].length, 10);
  keys.forEach((key, index) => {
    header.write(`${key.padEnd(11, '\0')}C`, 32 + 32 * index);
    header[48 + 32 * index] = index === 0 ? NAME_BYTES : CELL_BYTES;
  });
  header.write('\r', header.length - 1);
  return Buffer.concat([header, ...rows]);
}

// An archive without compression takes the most memory.
export const FILE_BUILDERS = {
  kml: buildKml,
  kmz: (features: Feature[]) =>
    zipSync({ 'doc.kml': buildKml(features) }, { level: 0 }),
  gpx: buildGpx,
  geojson: buildGeoJson,
  shapefile: (features: Feature[]) =>
    zipSync(
      { 'layer.shp': buildShp(features), 'layer.dbf': buildDbf(features) },
      { level: 0 },
    ),
};

/** Returns a wavy arc. 250 of them make a row across Gir. */
function buildLine(index: number, vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, step) => {
    const angle = (6 * step + 1) / vertexCount;
    const radiusDeg = 0.004 + 0.0007 * Math.sin(131 * angle + index);
    return [
      70 + (index % 250) / 100 + radiusDeg * Math.cos(angle),
      21 + Math.floor(index / 250) / 400 + radiusDeg * Math.sin(angle),
    ].map(degrees => Math.round(degrees * 1e13) / 1e13);
  });
}

/**
 * Returns a file with scale times the counts of layout, and with Gujarati names. Columns in which no
 * value repeats fill it to scale times the size limit.
 */
export function buildLargeMapFile(
  format: keyof typeof FILE_BUILDERS,
  layout: keyof typeof LAYOUTS,
  scale: number,
) {
  const [featureCount, lineCount, vertexCount] = Object.values(
    LAYOUTS[layout],
  ).map(count => Math.ceil(count * scale));
  const partCount = lineCount / featureCount;
  const getName = (index: number) => `કમ્પાર્ટમેન્ટ ${100_000 + index}`;
  const lines = Array.from({ length: lineCount }, (_, index) =>
    buildLine(index, vertexCount / lineCount),
  );
  const buildFile = (length: number, columnCount: number) =>
    FILE_BUILDERS[format](
      Array.from({ length }, (_, index) => ({
        name: getName(index),
        cells: Array.from({ length: columnCount }, (__, column) => [
          `COLUMN_${100 + column}`,
          String(100_000_000 + index * 1000 + column),
        ]),
        lines: lines.slice(index * partCount, (index + 1) * partCount),
      })),
    );
  const sampleCount = Math.min(featureCount, 500);
  const [baseBytes, oneColumnBytes] = [0, 1].map(
    columnCount =>
      (buildFile(sampleCount, columnCount).length * featureCount) / sampleCount,
  );
  const columnCount = Math.floor(
    (MAX_SIZE_BYTES * scale - baseBytes) / (oneColumnBytes - baseBytes),
  );
  return {
    bytes: buildFile(featureCount, Math.min(columnCount, MAX_COLUMN_COUNT)),
    lineCount,
    vertexCount,
    lastName: getName(featureCount - 1),
  };
}
