import type { FieldRecord } from '../../records/record';
import { RESCUE_STATUSES } from '../../records/rescue';
import { listRescueEvents } from '../../rescues/rescueEvents';
import { getOutcome, listCarePeriods } from '../../rescues/rescueHistory';
import { ACTIVE_RESCUE_STATUSES } from '../../rescues/rescueStatus';
import type { DateRange } from '../../time/dateRange';
import { listMeasures } from '../measures';
import { getRecordAmounts } from '../recordAmounts';
import type { ReportContext } from '../reportRequest';
import { createTotals, type TotalsLayout } from '../totals';
import type { RegisterTotals } from './register';

type Rescue = FieldRecord<'rescue'>;

interface SpeciesTable extends TotalsLayout {
  /** Returns the keys of the further measures that count the animals of rescue. */
  listMeasureKeys(rescue: Rescue): string[];
}

/** It has no table when it received no rescue. */
function createSpeciesTotals(
  context: ReportContext,
  { listMeasureKeys, ...layout }: SpeciesTable,
): RegisterTotals<Rescue> {
  const totals = createTotals('rescue', 'species', context);
  return {
    addRecord(rescue) {
      const amounts = getRecordAmounts(rescue);
      for (const key of listMeasureKeys(rescue)) {
        amounts[key] = amounts.animalCount;
      }
      totals.addRecord(rescue, amounts);
    },
    buildBlocks: () =>
      totals.getTotal('caseCount') > 0 ? [totals.buildTable(layout)] : [],
  };
}

export function createOutcomeTotals(context: ReportContext) {
  const { t } = context;
  return createSpeciesTotals(context, {
    title: t('reports.totalsByOutcome'),
    note: t('reports.outcomeNote'),
    measures: [
      ...listMeasures('rescue', t),
      ...RESCUE_STATUSES.map(key => ({ key, heading: t(`options.${key}`) })),
    ],
    listMeasureKeys: rescue => [getOutcome(listRescueEvents(rescue))],
  });
}

/** Receives each rescue that was open or in care during dateRange, as of its end. */
export function createBalanceTotals(
  context: ReportContext,
  { startDate }: DateRange,
) {
  const { t } = context;
  return createSpeciesTotals(context, {
    title: t('rescues.balance'),
    note: t('rescues.balanceNote'),
    measures: [
      { key: 'broughtForward', heading: t('rescues.broughtForward') },
      { key: 'admitted', heading: t('rescues.admitted') },
      ...(['released', 'died', 'closed'] as const).map(key => ({
        key,
        heading: t(`options.${key}`),
      })),
      { key: 'carriedForward', heading: t('rescues.carriedForward') },
    ],
    listMeasureKeys(rescue) {
      const outcome = getOutcome(listRescueEvents(rescue));
      const isBroughtForward = listCarePeriods(rescue).some(
        period => period.startDate < startDate && period.endDate >= startDate,
      );
      return [
        isBroughtForward ? 'broughtForward' : 'admitted',
        ACTIVE_RESCUE_STATUSES.includes(outcome) ? 'carriedForward' : outcome,
      ];
    },
  });
}
