import { AppError } from '../../domain/errors';

const MAX_OVERLAY_BYTES = 20 * 1024 * 1024;
const MAX_ELEMENT_COUNT = 100_000;
// CDATA sections and comments are matched whole, so HTML inside a description is not counted.
const MARKUP_PATTERN =
  /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)|<([^/!?])/g;

export function assertOverlaySize(sizeBytes: number): void {
  if (sizeBytes > MAX_OVERLAY_BYTES) {
    throw new AppError(
      'overlayTooLarge',
      `sizeBytes must be at most ${MAX_OVERLAY_BYTES}, received ${sizeBytes}`,
    );
  }
}

/** Counts start tags before any DOM is built, since the DOM is what exhausts memory. */
export function assertElementCount(xmlTexts: readonly string[]): void {
  let elementCount = 0;
  for (const xmlText of xmlTexts) {
    for (const match of xmlText.matchAll(MARKUP_PATTERN)) {
      if (match[1] && ++elementCount > MAX_ELEMENT_COUNT) {
        throw new AppError(
          'overlayTooManyElements',
          `elementCount must be at most ${MAX_ELEMENT_COUNT}`,
        );
      }
    }
  }
}
