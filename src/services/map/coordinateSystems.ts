import proj4 from 'proj4';
import { AppError } from '../../domain/errors';
import type { PositionConverter } from './normalizeGeometry';

const MAX_NAME_LENGTH = 80;
const WEB_MERCATOR = 'EPSG:3857';
/** EPSG transformation 1156, accurate to 22 m. Without it the datum is 85 m off. */
const KALIANPUR_1975_SHIFT = '295,736,257,0,0,0,0';
const KALIANPUR_1975 = `+a=6377299.151 +rf=300.8017255 +towgs84=${KALIANPUR_1975_SHIFT}`;

/** By EPSG code. */
const DEFINITIONS: Record<string, string> = {
  3857: WEB_MERCATOR,
  102100: WEB_MERCATOR,
  900913: WEB_MERCATOR,
  32642: '+proj=utm +zone=42 +datum=WGS84',
  32643: '+proj=utm +zone=43 +datum=WGS84',
  24342: `+proj=utm +zone=42 ${KALIANPUR_1975}`,
  24343: `+proj=utm +zone=43 ${KALIANPUR_1975}`,
  // The Lambert projections of India and of Gujarat.
  7755: '+proj=lcc +lat_0=24 +lon_0=80 +lat_1=12.472955 +lat_2=35.1728044444444 +x_0=4000000 +y_0=4000000 +datum=WGS84',
  7761: '+proj=lcc +lat_0=22.37807121 +lon_0=71.375 +lat_1=20.7916666666667 +lat_2=23.9583333333333 +x_0=1000000 +y_0=1000000 +datum=WGS84',
};

function createUnknownSystemError(name: string): AppError {
  const system = name.replaceAll('_', ' ').slice(0, MAX_NAME_LENGTH);
  return new AppError(
    'overlayUnknownSystem',
    `The coordinate system is not supported: ${system}`,
    { system },
  );
}

function createReprojection(definition: string): PositionConverter {
  const converter = proj4(definition, 'EPSG:4326');
  return position => converter.forward(position);
}

/** Resolves the name in a GeoJSON `crs` member. Returns undefined for WGS 84. */
export function resolveCrsName(name: string): PositionConverter | undefined {
  if (/CRS:?84|^WGS ?84$|\b(4326|4979)\b/i.test(name)) {
    return undefined;
  }
  const code = /\d{4,6}$/.exec(name)?.[0];
  const definition = code && DEFINITIONS[code];
  if (!definition) {
    throw createUnknownSystemError(code ? `EPSG:${code}` : name);
  }
  return createReprojection(definition);
}

/** Resolves the text of a `.prj` file. Returns undefined for WGS 84. */
export function resolveWkt(wkt: string): PositionConverter | undefined {
  const name = /"([^"]*)"/.exec(wkt)?.[1] ?? wkt;
  // Older QGIS describes this spherical projection as an ellipsoidal one, which is 15 km off.
  if (/(pseudo|web).mercator/i.test(name)) {
    return createReprojection(WEB_MERCATOR);
  }
  const datum = /(?:DATUM|ENSEMBLE)\["([^"]*)"/.exec(wkt)?.[1] ?? '';
  const isWgs84 = /(WGS|World.Geodetic.System).?(19)?84/i.test(datum);
  if (isWgs84 && wkt.startsWith('GEOG')) {
    return undefined;
  }
  const definition =
    /Kalianpur.1975/i.test(datum) && !wkt.includes('TOWGS84')
      ? wkt.replace(/(?=SPHEROID\[)/, `TOWGS84[${KALIANPUR_1975_SHIFT}],`)
      : wkt;
  // proj4 would treat a datum without a shift as WGS 84, and silently misplace the shapes.
  if (!isWgs84 && !definition.includes('TOWGS84')) {
    throw createUnknownSystemError(name);
  }
  try {
    return createReprojection(definition);
  } catch {
    throw createUnknownSystemError(name);
  }
}
