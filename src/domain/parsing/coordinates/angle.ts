import type { ParseResult } from '../parseResult';
import { createFailure } from './pointResult';
import {
  hasFraction,
  isMarker,
  isNumber,
  type MarkerToken,
  type NumberToken,
  type Token,
} from './tokens';

/** A latitude or a longitude as written: degrees, then optional minutes and seconds. */
export interface Angle {
  components: NumberToken[];
  markers: MarkerToken[];
}

/** The initials of the token kinds: label, hemisphere, number, separator. */
const ANGLE_SHAPE_PATTERN = /^s*(?:[lh]s*)*n{1,3}(?:s*[lh])*s*$/;

function isValidComponent(
  component: NumberToken,
  index: number,
  { length }: readonly NumberToken[],
): boolean {
  const { unitIndex, prefix } = component;
  // Three components have one reading, whichever quotation marks follow them.
  const hasValidUnit =
    unitIndex === null ||
    unitIndex === index ||
    (length === 3 && unitIndex > 0);
  return (
    hasValidUnit &&
    (index === 0 || prefix !== 'minus') &&
    (index === length - 1 || !hasFraction(component))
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
  return isValid ? { components, markers: tokens.filter(isMarker) } : null;
}

export function findHemisphere({ markers }: Angle): MarkerToken | undefined {
  return markers.find(({ kind }) => kind === 'hemisphere');
}

export function convertToDegrees(angle: Angle): ParseResult<number> {
  const { components, markers } = angle;
  const hemisphere = findHemisphere(angle);
  const hasMinus = components[0]?.prefix === 'minus';
  if (
    (hasMinus && hemisphere?.isNegative === false) ||
    markers.some(({ axis }) => axis !== markers[0]?.axis)
  ) {
    return createFailure('coordinatesHemisphere');
  }
  // Three digits, as in 21°08'045", are the decimals of the minutes even when below 60.
  if (components.slice(1).some(({ digits }) => !/^[0-5]?\d\b/.test(digits))) {
    return createFailure('coordinatesMinutesRange');
  }
  const magnitudeDeg = components.reduce(
    (sum, { digits }, index) => sum + Number(digits) / 60 ** index,
    0,
  );
  const isNegative = hasMinus || hemisphere?.isNegative;
  return { ok: true, value: isNegative ? -magnitudeDeg : magnitudeDeg };
}
