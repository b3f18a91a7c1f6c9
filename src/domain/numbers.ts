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
