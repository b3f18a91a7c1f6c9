import type { TFunction } from 'i18next';
import { getDefinition } from '../records/record';
import type { Draft } from './draft';
import { isTourRunning } from './tourTimes';

const MAX_SUMMARY_TEXT_LENGTH = 40;

/** Returns the draft's type, its first typed text and its photo count. */
export function summarizeDraft(
  { recordType, values, photos }: Draft,
  t: TFunction,
): string {
  const firstField = getDefinition(recordType).fields.find(
    ({ name, kind }) => (kind === 'text' || kind === 'species') && values[name],
  );
  return [
    isTourRunning(values)
      ? t('tour.running', { time: values.startTime })
      : t(`recordNames.${recordType}`),
    firstField &&
      String(values[firstField.name]).slice(0, MAX_SUMMARY_TEXT_LENGTH),
    photos.length > 0 && t('drafts.photoCount', { count: photos.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}
