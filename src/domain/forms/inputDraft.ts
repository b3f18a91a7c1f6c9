import { z } from 'zod';

export const storedInputDraftSchema = z.object({
  rowId: z.string(),
  draft: z.record(
    z.string(),
    z.object({ value: z.unknown(), savedJson: z.string() }),
  ),
});

/** The unsaved inputs of a form other than a record's, by name, each with the saved value that it would replace. */
export type InputDraft = z.infer<typeof storedInputDraftSchema>['draft'];

export function createInputDraft<Values extends object>(
  savedValues: Values,
  values: Values,
): InputDraft {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      { value, savedJson: JSON.stringify(savedValues[name as keyof Values]) },
    ]),
  );
}

/** Ignores each input whose saved value has changed since it was typed. */
export function applyInputDraft<Values extends object>(
  savedValues: Values,
  draft: InputDraft = {},
): { values: Values; isDirty: boolean } {
  const changes = Object.entries(draft).flatMap(
    ([name, { value, savedJson }]) =>
      savedJson === JSON.stringify(savedValues[name as keyof Values]) &&
      savedJson !== JSON.stringify(value)
        ? [[name, value]]
        : [],
  );
  return {
    values: { ...savedValues, ...Object.fromEntries(changes) },
    isDirty: changes.length > 0,
  };
}
