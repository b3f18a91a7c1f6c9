export function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumNumbers(values: readonly number[]): number {
  return sumBy(values, value => value);
}

/** Sorts values in place. */
export function calculateMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}
