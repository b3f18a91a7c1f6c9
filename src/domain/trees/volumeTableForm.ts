import type { z } from 'zod';
import type { FieldCodec } from '../fields/codec';
import { decimalCodec } from '../fields/numberCodecs';
import { textCodec } from '../fields/textCodecs';
import type { FormatContext } from '../formatContext';
import { describeIssue } from '../forms/formSchema';
import { requiredTextSchema } from '../schemas';
import { getSpeciesKey } from '../species/speciesCatalog';
import type { ClassFieldName, ClassInput } from './girthClasses';
import { girthCodec } from './girthCodec';
import { girthClassSchema, type GirthClass, type VolumeTable } from './volume';

const CLASS_CODECS = {
  minGirthCm: girthCodec,
  maxGirthCm: girthCodec,
  volumeM3: decimalCodec,
};

export interface VolumeTableInput {
  species: string;
  source: string;
  classes: ClassInput[];
}

/** Texts for users, by `species`, `source` or `<ClassFieldName>-<row index>`. */
export type VolumeTableErrors = Partial<Record<string, string>>;

/** Parses text with codec and checks it with schema. The error is text for users. */
export function parseField<Input, Value>(
  text: string,
  codec: FieldCodec<Input, string>,
  schema: z.ZodType<Value>,
  context: FormatContext,
): { value?: Value; error?: string } {
  const input = codec.parseInput(text, context);
  if (!input.ok) {
    return { error: context.t(`errors.${input.errorCode}`) };
  }
  const { data, error } = schema.safeParse(input.value, {
    error: issue => describeIssue(issue, context),
  });
  return { value: data, error: error?.issues[0]?.message };
}

/** Returns the table with its classes sorted, or null with the errors. A last row without a volume is unused. */
export function parseVolumeTableInput(
  input: VolumeTableInput,
  otherTables: readonly VolumeTable[],
  context: FormatContext,
) {
  const { t } = context;
  const errors: VolumeTableErrors = {};
  function readValue<Value>(
    key: string,
    result: { value?: Value; error?: string },
  ) {
    if (result.error) {
      errors[key] = result.error;
    }
    return result.value as Value;
  }
  const readText = (name: 'species' | 'source') =>
    readValue(
      name,
      parseField(input[name], textCodec, requiredTextSchema, context),
    );
  const [species, source] = [readText('species'), readText('source')];
  const speciesKey = getSpeciesKey(input.species, 'tree');
  if (
    otherTables.some(
      other => getSpeciesKey(other.species, 'tree') === speciesKey,
    )
  ) {
    errors.species = t('volume.duplicateSpecies');
  }

  const rows = input.classes
    .filter(
      ({ volumeM3 }, index, { length }) =>
        index === 0 || index < length - 1 || volumeM3.trim() !== '',
    )
    .map((classInput, index) => {
      const readCell = (name: ClassFieldName) =>
        readValue(
          `${name}-${index}`,
          parseField<number, number | null>(
            classInput[name],
            CLASS_CODECS[name],
            girthClassSchema.shape[name],
            context,
          ),
        );
      const girthClass = {
        minGirthCm: readCell('minGirthCm'),
        maxGirthCm: readCell('maxGirthCm'),
        volumeM3: readCell('volumeM3'),
      } as GirthClass;
      return { index, girthClass };
    })
    .sort(
      (first, second) =>
        first.girthClass.minGirthCm - second.girthClass.minGirthCm,
    );

  const isValid = () => Object.keys(errors).length === 0;
  let previousMaxCm = 0;
  for (const { index, girthClass } of isValid() ? rows : []) {
    const maxGirthCm = girthClass.maxGirthCm ?? Infinity;
    if (maxGirthCm <= girthClass.minGirthCm) {
      errors[`maxGirthCm-${index}`] = t('volume.limitsReversed');
    } else if (girthClass.minGirthCm < previousMaxCm) {
      errors[`minGirthCm-${index}`] = t('volume.classesOverlap');
    }
    previousMaxCm = maxGirthCm;
  }
  const classes = rows.map(({ girthClass }) => girthClass);
  return { errors, table: isValid() ? { species, source, classes } : null };
}
