import { toAliasKey } from '../species/speciesCatalog';

/** Returns a key that is equal for labels that differ only in case, punctuation, vowel length or anusvaras. */
export function toLabelKey(label: string): string {
  return toAliasKey(label)
    .replace(/[^a-z\d\u0A83-\u0AE3]/g, '')
    .replace(/ઑ/g, 'ઓ');
}

/**
 * Returns a function that finds the one of values that has a label. The first value keeps a shared
 * label. The index is built on first use, to keep it out of start-up.
 */
export function createLabelIndex<Value>(
  values: readonly Value[],
  listLabels: (value: Value) => readonly string[],
): (label: string) => Value | undefined {
  let index: Map<string, Value> | undefined;
  return label => {
    index ??= new Map(
      values
        .flatMap(value =>
          listLabels(value).map(text => [toLabelKey(text), value] as const),
        )
        .reverse(),
    );
    return index.get(toLabelKey(label));
  };
}
