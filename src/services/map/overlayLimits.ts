import { assertAtMost } from '../../domain/errors';

const LIMITS = {
  sizeBytes: { maximum: 50 * 1024 * 1024, errorCode: 'overlayTooLarge' },
  vertexCount: { maximum: 1_000_000, errorCode: 'overlayTooManyVertices' },
  featureCount: { maximum: 50_000, errorCode: 'overlayTooManyFeatures' },
} as const;

export function assertOverlayLimit(
  name: keyof typeof LIMITS,
  value: number,
): void {
  const { maximum, errorCode } = LIMITS[name];
  assertAtMost(errorCode, name, value, maximum);
}
