import {
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import { lightFormat } from 'date-fns/lightFormat';
import { open } from 'shapefile/dist/shapefile.js';
import { AppError } from '../../domain/errors';
import { resolveWkt } from './coordinateSystems';
import type { SourceFeature } from './featureCollector';

/** The files of one layer, by extension. */
export interface ShapefileParts {
  shp: Uint8Array;
  dbf?: Uint8Array;
  prj?: Uint8Array;
  cpg?: Uint8Array;
}

const DELETED_ROW_MARK = 0x2a;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function decodeText(bytes: Uint8Array | undefined): string {
  return bytes ? legacyHookDecode(bytes, 'utf-8').trim() : '';
}

function formatCell(value: unknown): unknown {
  if (value instanceof Date) {
    // The library turns a blank date into one in 1899.
    return value.getFullYear() >= 1900 ? lightFormat(value, 'yyyy-MM-dd') : '';
  }
  // A column's width counts bytes, so it can cut the last Gujarati letter in two.
  return typeof value === 'string' ? value.replace(/\uFFFD$/, '') : value;
}

/** Passes each feature of a shapefile to addFeature, with the fraction of rows before it. */
export async function readShapefile(
  { shp, dbf, prj, cpg }: ShapefileParts,
  addFeature: (feature: SourceFeature, fraction: number) => Promise<void>,
): Promise<void> {
  const table = dbf && createView(dbf);
  const rowCount = table?.getUint32(4, true) ?? Infinity;
  const getRowOffset = (index: number) =>
    table ? table.getUint16(8, true) + index * table.getUint16(10, true) : 0;
  // The library ends silently where a file is cut. The .shp header counts 16-bit words.
  if (
    createView(shp).getInt32(24) * 2 > shp.length ||
    getRowOffset(rowCount) > (dbf?.length ?? 0)
  ) {
    throw new AppError('overlayDamaged', 'The .shp or .dbf file is truncated');
  }
  const wkt = decodeText(prj);
  const reproject = wkt ? resolveWkt(wkt) : undefined;
  // The library reads this global, which Hermes lacks.
  (globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
  const label = decodeText(cpg).replace(/^(ANSI )?(?=125\d$)/i, 'windows-');
  const source = await open(shp, dbf, {
    encoding: normalizeEncoding(label) ?? 'utf-8',
  });
  let rowIndex = 0;
  for (let row = await source.read(); !row.done; row = await source.read()) {
    const { properties = {}, geometry } = row.value;
    if (geometry && dbf?.[getRowOffset(rowIndex)] !== DELETED_ROW_MARK) {
      const attributes = Object.entries(properties).map(
        ([key, value]) => [key, formatCell(value)] as const,
      );
      await addFeature(
        { attributes, geometry, reproject },
        rowIndex / rowCount,
      );
    }
    rowIndex++;
  }
  if (table && rowIndex !== rowCount) {
    throw new AppError(
      'overlayDamaged',
      `The .dbf file has ${rowCount} rows for ${rowIndex} shapes`,
    );
  }
}
