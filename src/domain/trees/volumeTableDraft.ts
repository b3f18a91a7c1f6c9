import type { FormatContext } from '../formatContext';
import type { GirthUnit } from '../settings/preferences';
import { createClassInput, type ClassInput } from './girthClasses';
import { convertGirthInput } from './girthCodec';
import type { VolumeTable } from './volume';

interface ClassRows {
  /** The unit in which classes were typed. */
  girthUnit: GirthUnit;
  classes: ClassInput[];
}

/** Depends on no setting and no other table, so only a change of table makes its draft stale. */
export function convertTableToValues(
  table: VolumeTable | undefined,
  context: FormatContext,
) {
  const girthUnit: GirthUnit = 'cm';
  const classes = (table?.classes ?? [{}]).map(girthClass =>
    createClassInput(girthClass, { ...context, girthUnit }),
  );
  const rows: ClassRows = { girthUnit, classes };
  return { species: table?.species ?? '', source: table?.source ?? null, rows };
}

export function convertTableDraftUnit(
  draft: ClassRows,
  girthUnit: GirthUnit,
): ClassRows {
  const classes = draft.classes.map(({ minGirthCm, maxGirthCm, volumeM3 }) => ({
    minGirthCm: convertGirthInput(minGirthCm, draft.girthUnit, girthUnit),
    maxGirthCm: convertGirthInput(maxGirthCm, draft.girthUnit, girthUnit),
    volumeM3,
  }));
  return { girthUnit, classes };
}
