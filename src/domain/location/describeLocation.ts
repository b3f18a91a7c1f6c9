import type { TFunction } from 'i18next';
import { roundNumber } from '../numbers';
import { isPoorAccuracy, type Location } from './location';

/** Returns whole metres below 1 km, and kilometres with at most two decimals from there. */
export function formatDistance(distanceM: number, t: TFunction): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000
    ? `${roundedM} ${t('units.m')}`
    : `${roundNumber(roundedM / 1000, 2)} ${t('units.km')}`;
}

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
