export function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
