import { z } from 'zod';
import { storedTrackSchema } from '../patrol/storedTrack';
import { photoSchema } from '../photos/photo';
import { listInputFields } from '../records/definition';
import { getDefinition, RECORD_TYPES } from '../records/record';
import { dateTimeSchema, idSchema } from '../schemas';
import { GIRTH_UNITS } from '../settings/preferences';
import { treeDraftShape } from '../trees/tallyDraft';
import type { Draft } from './draft';

const SCALAR_TYPES = ['undefined', 'string', 'boolean'];

const inputSchemas = [
  ...new Map(
    RECORD_TYPES.flatMap(type => listInputFields(getDefinition(type))).map(
      ({ name, codec }) => [name, codec.inputSchema],
    ),
  ),
];
const scalarNames = inputSchemas.flatMap(([name, schema]) =>
  schema ? [] : name,
);

// Home reads every draft, and a schema for each scalar input would take most of that time.
const valuesSchema = z
  .looseObject(
    Object.fromEntries(
      inputSchemas.flatMap(([name, schema]) =>
        schema ? [[name, schema.optional()]] : [],
      ),
    ),
  )
  .refine(values =>
    scalarNames.every(name => SCALAR_TYPES.includes(typeof values[name])),
  );

/** A draft holds unvalidated input, so only its shape is checked. Unknown properties are kept. */
export const draftSchema: z.ZodType<Draft> = z.looseObject({
  recordId: idSchema,
  recordType: z.enum(RECORD_TYPES),
  values: valuesSchema as z.ZodType<Draft['values']>,
  girthUnit: z.enum(GIRTH_UNITS).default('cm'),
  photos: z.array(photoSchema.loose()).default([]),
  track: storedTrackSchema.optional(),
  incidentId: idSchema.optional(),
  createdAt: dateTimeSchema,
  ...treeDraftShape,
});
