import { z } from 'zod';
import { createOptionCodec } from '../fields/choiceCodecs';
import { createLengthCodec } from '../fields/lengthCodec';
import { createSpeciesCodec, textCodec } from '../fields/textCodecs';
import { requiredLocationSchema } from '../location/location';
import {
  eventTimeSchema,
  idSchema,
  nullableTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemas';
import { formatSpeciesName } from '../species/speciesCatalog';
import { diameterFormat, formatGirth, girthCodec } from '../trees/girthCodec';
import type { RecordDefinition } from './definition';
import { LOCATION_FIELD, NOTES_FIELD, OBSERVED_AT_FIELD } from './sharedFields';

const TREE_CONDITIONS = ['healthy', 'damaged', 'dead'] as const;

const treeSchema = z.object({
  observedAt: eventTimeSchema,
  location: requiredLocationSchema,
  species: requiredTextSchema,
  girthCm: z.number().min(1).max(2000),
  heightM: z.number().min(0.1).max(100),
  crownDiameterM: z.number().min(0).max(500).nullable().default(null),
  condition: z.enum(TREE_CONDITIONS),
  compartment: nullableTextSchema,
  treeNumber: nullableTextSchema,
  notes: optionalTextSchema,
  /** Shared by the trees of one tally. */
  tallyId: idSchema.optional(),
});

export type TreeFields = z.infer<typeof treeSchema>;

export const treeDefinition: RecordDefinition<TreeFields> = {
  schema: treeSchema,
  fields: [
    {
      name: 'species',
      codec: createSpeciesCodec('tree'),
      historyCategory: 'tree',
      isRequired: true,
    },
    { name: 'girthCm', codec: girthCodec, isRequired: true },
    {
      name: 'diameter',
      codec: diameterFormat,
      deriveValue: ({ girthCm }) => girthCm,
    },
    { name: 'heightM', codec: createLengthCodec('m'), isRequired: true },
    {
      name: 'condition',
      codec: createOptionCodec('chips', TREE_CONDITIONS),
      isRequired: true,
    },
    { name: 'crownDiameterM', codec: createLengthCodec('m') },
    { name: 'compartment', codec: textCodec, historyCategory: 'compartment' },
    { name: 'treeNumber', codec: textCodec },
    OBSERVED_AT_FIELD,
    LOCATION_FIELD,
    NOTES_FIELD,
  ],
  getDateTime: ({ observedAt }) => observedAt,
  getSummary: (
    { species, girthCm, heightM, treeNumber, compartment },
    context,
  ) => ({
    title: [formatSpeciesName(species, 'tree', context.language), treeNumber]
      .filter(Boolean)
      .join(' #'),
    subtitle: [
      context.t('records.treeSummary', {
        girth: formatGirth(girthCm, context),
        heightM,
      }),
      compartment && context.t('tally.compartment', { compartment }),
    ]
      .filter(Boolean)
      .join(', '),
  }),
};
