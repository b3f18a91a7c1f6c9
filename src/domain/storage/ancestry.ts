import { str as calculateCrc32 } from 'crc-32';
import { z } from 'zod';

export const VERSION_ID_LENGTH = 8;
/** Copies that are further apart count as diverged, so the bound can cause a question but no loss. */
export const MAX_VERSION_COUNT = 32;

/** Hexadecimal version ids, the newest first, separated by spaces. Each write adds a random one. */
export const ancestrySchema = z
  .string()
  .regex(/^[0-9a-f ]*$/)
  .max(MAX_VERSION_COUNT * (VERSION_ID_LENGTH + 1));

/** Returns what the copy of a row with ancestry is to the copy with otherAncestry. Uses no clock. */
export function compareAncestry(
  ancestry: string,
  otherAncestry: string,
): 'same' | 'descendant' | 'ancestor' | 'diverged' {
  const [versionId, ...ancestorIds] = ancestry.split(' ');
  const [otherVersionId, ...otherAncestorIds] = otherAncestry.split(' ');
  if (!versionId || !otherVersionId) {
    return 'diverged';
  }
  if (versionId === otherVersionId) {
    return 'same';
  }
  if (ancestorIds.includes(otherVersionId)) {
    return 'descendant';
  }
  return otherAncestorIds.includes(versionId) ? 'ancestor' : 'diverged';
}

/** Returns a version id that depends only on content, for a row that was written without one. */
export function deriveVersionId(content: string): string {
  // The library returns a signed integer.
  const hash = calculateCrc32(content) + 2 ** 31;
  return hash.toString(16).padStart(VERSION_ID_LENGTH, '0');
}
