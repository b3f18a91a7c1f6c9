import type { FieldDefinition } from '../records/definition';

export function isNumberField({ kind }: FieldDefinition): boolean {
  return kind === 'girth' || kind === 'decimal' || kind === 'integer';
}

export function isTypedField(field: FieldDefinition): boolean {
  return (
    isNumberField(field) ||
    ['text', 'multiline', 'species'].includes(field.kind)
  );
}

/**
 * Returns where the keyboard's Next key leads from field: the next typed field among
 * sectionFields, or a row of chips before it, which the keyboard would otherwise hide.
 */
export function findNextField(
  sectionFields: readonly FieldDefinition[],
  field: FieldDefinition,
): FieldDefinition | undefined {
  return sectionFields
    .slice(sectionFields.indexOf(field) + 1)
    .find(other => isTypedField(other) || other.kind === 'chips');
}
