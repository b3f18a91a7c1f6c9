import type { TFunction } from 'i18next';
import { roundNumber } from '../numbers';

/** Returns whole metres below 1 km, and kilometres with at most two decimals from there. */
export function formatDistance(distanceM: number, t: TFunction): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000
    ? `${roundedM} ${t('units.m')}`
    : `${roundNumber(roundedM / 1000, 2)} ${t('units.km')}`;
}
