import { z } from 'zod';
import type { FormatContext } from '../formatContext';
import { idSchema } from '../schemas';
import { GIRTH_UNITS, type GirthUnit } from '../settings/preferences';
import { classInputSchema, createClassInput } from './girthClasses';
import { convertGirthInput } from './girthCodec';
import type { VolumeTable } from './volume';

export const volumeTableDraftSchema = z.object({
  /** The id of the table, which is not stored yet when the table is new. */
  id: idSchema,
  girthUnit: z.enum(GIRTH_UNITS),
  species: z.string(),
  source: z.string(),
  classes: z.array(classInputSchema),
});

/** The inputs of a volume table as they were typed. */
export type VolumeTableDraft = z.infer<typeof volumeTableDraftSchema>;

/** Returns the inputs of the one of tables that has id, or else those of a new table. */
export function createVolumeTableDraft(
  id: string,
  tables: readonly VolumeTable[],
  context: FormatContext,
): VolumeTableDraft {
  const savedTable = tables.find(table => table.id === id);
  return {
    id,
    girthUnit: context.girthUnit,
    species: savedTable?.species ?? '',
    // The tables of all species usually come from one working plan.
    source: (savedTable ?? tables.at(-1))?.source ?? '',
    classes: (savedTable?.classes ?? [{}]).map(girthClass =>
      createClassInput(girthClass, context),
    ),
  };
}

export function convertTableDraftUnit(
  draft: VolumeTableDraft,
  girthUnit: GirthUnit,
): VolumeTableDraft {
  const classes = draft.classes.map(({ minGirthCm, maxGirthCm, volumeM3 }) => ({
    minGirthCm: convertGirthInput(minGirthCm, draft.girthUnit, girthUnit),
    maxGirthCm: convertGirthInput(maxGirthCm, draft.girthUnit, girthUnit),
    volumeM3,
  }));
  return { ...draft, girthUnit, classes };
}
