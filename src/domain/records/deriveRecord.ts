import type { FieldConflict } from './definition';
import { getDefinition, type FieldRecord } from './record';

/** Returns edited with its derived values, and the conflicts that previous did not already have. */
export function deriveRecord<Row extends FieldRecord>(
  edited: Row,
  previous: Row | undefined,
  now: string,
  inputFields: object = {},
): { record: Row; conflicts: FieldConflict[] } {
  const { deriveValues, listConflicts } = getDefinition(edited.type);
  const record = {
    ...edited,
    ...deriveValues?.(edited, previous && { previous, now, inputFields }),
  };
  const conflicts = (listConflicts?.(record) ?? []).filter(
    ({ name }) =>
      !previous ||
      !listConflicts?.(previous).some(conflict => conflict.name === name),
  );
  return { record, conflicts };
}
