import type { TFunction } from 'i18next';
import { formatDistance } from './formatDistance';
import { isPoorAccuracy, type Location } from './location';

/** Rounds up, so the text never claims more than the receiver did. */
export function formatAccuracy(accuracyM: number | null, t: TFunction): string {
  if (accuracyM === null) {
    return t('location.unknownAccuracy');
  }
  return t(
    isPoorAccuracy(accuracyM) ? 'location.poorAccuracy' : 'location.accuracy',
    { distance: formatDistance(Math.ceil(accuracyM), t) },
  );
}

/** Returns where location came from, with its accuracy when it is from GPS. */
export function describeLocationSource(
  { source, accuracyM, isMocked }: Location,
  t: TFunction,
): string {
  const sourceText = t(`location.${isMocked ? 'mock' : source}Source`);
  return source === 'gps'
    ? `${sourceText} · ${formatAccuracy(accuracyM, t)}`
    : sourceText;
}
