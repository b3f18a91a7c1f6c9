import {
  isWordCell,
  joinHeadings,
  MIN_MATCH_COUNT,
  type ColumnMapping,
} from './columnMapping';
import { findHeadingUnit } from './headingKeys';
import { createHeadingMatcher } from './matchHeadings';
import type { SheetRow } from './sheet';

/**
 * Returns a function that is false for the rows of a later table with other columns or units, which
 * mapping would misread. It must get the rows in order.
 */
export function createTableFilter({
  type,
  headings,
}: ColumnMapping): (row: SheetRow) => boolean {
  const matchHeadings = createHeadingMatcher();
  const matchColumns = (texts: readonly string[]) =>
    matchHeadings(type, joinHeadings(texts, []), []).columnIndexes;
  // The user can have changed the mapping's own indexes.
  const firstIndexes = matchColumns(headings);
  let isInTable = true;

  function hasOtherUnit(cells: readonly string[], index: number): boolean {
    const unit = findHeadingUnit(cells[index] ?? '');
    return (
      unit !== undefined && unit !== findHeadingUnit(headings[index] ?? '')
    );
  }

  return ({ cells }) => {
    const columns = cells.every(text => !text || isWordCell(text))
      ? Object.entries(matchColumns(cells)).filter(
          ([key]) => key in firstIndexes,
        )
      : [];
    if (columns.length >= MIN_MATCH_COUNT) {
      isInTable = columns.every(
        ([key, index = -1]) =>
          firstIndexes[key] === index && !hasOtherUnit(cells, index),
      );
    }
    return isInTable;
  };
}
