import type { ParseResult } from '../parseResult';
import {
  isMarker,
  isNumber,
  type MarkerToken,
  type NumberToken,
  type Token,
} from './tokens';

/** A latitude or a longitude as written: degrees, then optional minutes and seconds. */
export interface Angle {
  components: NumberToken[];
  axes: MarkerToken['axis'][];
  sign: MarkerToken['sign'];
  endsWithMarker: boolean;
}

/** The initials of the token kinds: label, hemisphere, number, and separator, stop or symbol. */
const ANGLE_SHAPE_PATTERN = /^s*(?:[lh]s*)*n{1,3}(?:s*[lh])*s*$/;

function isValidComponent(
  { unitIndex, prefix, decimalCount }: NumberToken,
  index: number,
  { length }: readonly NumberToken[],
): boolean {
  // Three components have one reading, whichever quotation marks follow them.
  const hasValidUnit =
    (unitIndex ?? index) === index || (length === 3 && unitIndex !== 0);
  return (
    hasValidUnit &&
    (index === 0 || prefix !== 'minus') &&
    (index === length - 1 || decimalCount === 0)
  );
}

/** Returns null unless tokens are exactly one angle. */
export function readAngle(tokens: readonly Token[]): Angle | null {
  const shape = tokens
    .filter((token, index) => {
      const next = tokens[index + 1];
      const precedesMarkedComponent = next?.kind === 'number' && next.unitIndex;
      return !(token.kind === 'separator' && precedesMarkedComponent);
    })
    .map(({ kind }) => kind[0])
    .join('');
  const components = tokens.filter(isNumber);
  const isValid =
    ANGLE_SHAPE_PATTERN.test(shape) &&
    !/l.*l|h.*h/.test(shape) &&
    components.every(isValidComponent);
  const markers = tokens.filter(isMarker);
  const axes = markers.map(({ axis }) => axis);
  const sign = markers.find(marker => marker.sign)?.sign;
  const endsWithMarker = !/ns*$/.test(shape);
  return isValid ? { components, axes, sign, endsWithMarker } : null;
}

export function convertToDegrees(angle: Angle): ParseResult<number> {
  const { components, axes, sign } = angle;
  const hasMinus = components[0]?.prefix === 'minus';
  if ((hasMinus && sign === 1) || new Set(axes).size > 1) {
    return { ok: false, errorCode: 'coordinatesHemisphere' };
  }
  // Three digits, as in 21°08'045", are the decimals of the minutes even when below 60.
  if (components.slice(1).some(({ digits }) => !/^[0-5]?\d\b/.test(digits))) {
    return { ok: false, errorCode: 'coordinatesMinutesRange' };
  }
  const magnitudeDeg = components.reduce(
    (sum, { digits }, index) => sum + Number(digits) / 60 ** index,
    0,
  );
  return { ok: true, value: magnitudeDeg * (hasMinus ? -1 : (sign ?? 1)) };
}
