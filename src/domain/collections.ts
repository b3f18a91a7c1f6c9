import { sumBy } from './numbers';

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkLength: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkLength) },
    (_, index) => items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the items of each key, in the order in which the keys first occur. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

/** Joins the truthy ones of details into one line of text. */
export function joinDetails(details: readonly unknown[]): string {
  return details.filter(Boolean).join(' · ');
}

/**
 * Returns selection with toggledOption added or removed, in the order of options.
 * An empty result is undefined, which a filter reads as all options.
 */
export function toggleOption<Option>(
  options: readonly Option[],
  selection: readonly Option[],
  toggledOption: Option,
): Option[] | undefined {
  const newSelection = options.filter(
    option => selection.includes(option) !== (option === toggledOption),
  );
  return newSelection.length > 0 ? newSelection : undefined;
}

let labelCollator: Intl.Collator | undefined;

/** Sorts "Beat 2" before "Beat 10". On Android, localeCompare builds a Java collator for each call. */
export function compareLabels(first: string, second: string): number {
  labelCollator ??= new Intl.Collator(undefined, { numeric: true });
  return labelCollator.compare(first, second);
}

/** Returns computeResult with its results cached by getKey. */
export function cacheResults<Input, Result>(
  computeResult: (input: Input) => Result,
  getKey: (input: Input) => unknown = input => input,
): (input: Input) => Result {
  const results = new Map<unknown, Result>();
  return input => {
    const key = getKey(input);
    if (!results.has(key)) {
      results.set(key, computeResult(input));
    }
    return results.get(key) as Result;
  };
}
