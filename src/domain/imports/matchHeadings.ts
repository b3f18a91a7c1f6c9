import { LANGUAGES } from '../../i18n/messages';
import { cacheResults } from '../collections';
import { locationCodec } from '../fields/locationCodec';
import { parseCoordinates } from '../parsing/parseCoordinates';
import type { RecordType } from '../records/record';
import headingAliases from './headingAliases.json';
import { findHeadingUnit, toHeadingKey } from './headingKeys';
import {
  formatColumnLabel,
  listImportColumns,
  type ImportColumn,
} from './importColumns';
import type { SheetRow } from './sheet';

/** Other headings of a column, between bars, the most specific first. Model-labelled. */
const HEADING_ALIASES: Partial<Record<string, string>> = headingAliases;

export interface HeadingMatch {
  /** By the key of an ImportColumn. */
  columnIndexes: Partial<Record<string, number>>;
  /** The keys that several headings fit equally well. They get no column. */
  ambiguousKeys: string[];
}

/** The texts of one heading, from the whole to its least specific part. */
export type HeadingTexts = readonly string[];

interface Candidate {
  column: ImportColumn;
  columnIndex: number;
  /** Lower is better. */
  rank: number;
}

/** Returns the columns of type that have each heading key. A label has rank 0, and each alias its own. */
function indexColumns(type: RecordType) {
  const index = new Map<string, Omit<Candidate, 'columnIndex'>[]>();
  for (const column of listImportColumns(type)) {
    const labels = LANGUAGES.map(language =>
      formatColumnLabel(column, language),
    );
    const aliases = HEADING_ALIASES[column.key]?.split('|') ?? [];
    [...labels, ...aliases, column.key].forEach((label, labelIndex) => {
      const key = toHeadingKey(label);
      const rank = Math.max(0, labelIndex + 1 - labels.length);
      index.set(key, [...(index.get(key) ?? []), { column, rank }]);
    });
  }
  return index;
}

/** A column "Location" more often holds the names of places than coordinates. */
function holdsPlaceNames(rows: readonly SheetRow[], columnIndex: number) {
  const texts = rows.flatMap(({ cells }) => cells[columnIndex] || []);
  return (
    texts.some(text => /[a-z\u0A80-\u0AE3]{3}/i.test(text)) &&
    !texts.some(text => /^http/.test(text) || parseCoordinates(text).ok)
  );
}

function holdsSplitPoints(rows: readonly SheetRow[], columnIndex: number) {
  return rows.some(({ cells }) => {
    const [first = '', second] = cells.slice(columnIndex);
    return (
      second &&
      !parseCoordinates(first).ok &&
      parseCoordinates(`${first}, ${second}`).ok
    );
  });
}

/** True for a repeated column, and for one length in two units. */
function areEquivalent(
  indexes: readonly number[],
  headings: readonly HeadingTexts[],
  rows: readonly SheetRow[],
): boolean {
  const units = indexes.map(index =>
    findHeadingUnit(headings[index]?.[0] ?? ''),
  );
  return (
    (units.every(Boolean) && new Set(units).size === units.length) ||
    rows.every(
      ({ cells }) => new Set(indexes.map(index => cells[index])).size === 1,
    )
  );
}

/** Returns a function that gives each heading to at most one column of a type. rows are a sample of the data. */
export function createHeadingMatcher() {
  const getColumnIndex = cacheResults(indexColumns);
  const getHeadingKey = cacheResults(toHeadingKey);

  function listCandidates(
    type: RecordType,
    headings: readonly HeadingTexts[],
  ): Candidate[] {
    const index = getColumnIndex(type);
    return headings.flatMap((texts, columnIndex) => {
      const matches = texts.map(text => index.get(getHeadingKey(text)));
      const textIndex = matches.findIndex(Boolean);
      return (matches[textIndex] ?? []).map(({ column, rank }) => ({
        column,
        columnIndex,
        rank: rank + textIndex * index.size,
      }));
    });
  }

  return function matchHeadings(
    type: RecordType,
    headings: readonly HeadingTexts[],
    rows: readonly SheetRow[],
  ): HeadingMatch {
    const match: HeadingMatch = { columnIndexes: {}, ambiguousKeys: [] };
    let candidates = listCandidates(type, headings)
      .filter(
        ({ column: { field, partName }, columnIndex }) =>
          field?.codec !== locationCodec ||
          partName ||
          !holdsPlaceNames(rows, columnIndex),
      )
      .sort(
        (first, second) =>
          first.rank - second.rank || first.columnIndex - second.columnIndex,
      );
    while (candidates[0]) {
      const { column, columnIndex, rank } = candidates[0];
      const tiedIndexes = new Set(
        candidates
          .filter(other => other.column === column && other.rank === rank)
          .map(other => other.columnIndex),
      );
      if (
        tiedIndexes.size === 1 ||
        areEquivalent([...tiedIndexes], headings, rows)
      ) {
        match.columnIndexes[column.key] = columnIndex;
      } else {
        match.ambiguousKeys.push(column.key);
      }
      candidates = candidates.filter(
        other => other.column !== column && !tiedIndexes.has(other.columnIndex),
      );
    }
    // A clerk's own "Incident ID" would link rows to those of another file, and so overwrite their facts.
    if (match.columnIndexes.recordId === undefined) {
      delete match.columnIndexes.incidentId;
    }
    // One heading, such as "GPS", can be merged over the columns of latitude and longitude.
    const { location, ...otherIndexes } = match.columnIndexes;
    if (
      location !== undefined &&
      !headings[location + 1]?.[0] &&
      holdsSplitPoints(rows, location)
    ) {
      match.columnIndexes = {
        location_lat: location,
        location_lng: location + 1,
        ...otherIndexes,
      };
    }
    return match;
  };
}
