import type { TFunction } from 'i18next';
import { formatRupees } from '../fields/numberCodecs';
import type { RecordType } from '../records/record';
import type { TableColumn } from './reportDocument';

/** One column of amounts in a table of totals. */
export interface Measure extends TableColumn {
  key: string;
  formatAmount?(amount: number): string;
}

/** The key of each column's heading, by the key of its amount. */
const HEADING_KEYS = {
  tree: { treeCount: 'recordTypes.tree' },
  tourDiary: {
    tourDayCount: 'reports.tourDays',
    nightHaltCount: 'reports.nightHalts',
    journeyCount: 'reports.journeys',
    distanceKm: 'fields.distanceKm',
  },
  sighting: {
    recordCount: 'recordTypes.sighting',
    animalCount: 'reports.animalsSeen',
  },
  livestockKill: {
    incidentCount: 'incidents.incidentCount',
    claimCount: 'incidents.claimCount',
    number: 'fields.number',
    claimAmountInr: 'fields.claimAmountInr',
    paidAmountInr: 'fields.paidAmountInr',
  },
  rescue: { caseCount: 'reports.cases', animalCount: 'reports.animals' },
} as const;

export const isRupeeAmount = (key: string) => key.endsWith('Inr');

/** Returns the main amounts of getRecordAmounts for type. */
export function listMeasures(type: RecordType, t: TFunction): Measure[] {
  return Object.entries(HEADING_KEYS[type]).map(([key, headingKey]) => ({
    key,
    heading: t(headingKey),
    formatAmount: isRupeeAmount(key) ? formatRupees : undefined,
  }));
}
