import {
  COMPENSATION_STATUSES,
  LIVESTOCK_TYPES,
  PENDING_COMPENSATION_STATUSES,
} from '../../records/livestockKill';
import type { FieldRecord } from '../../records/record';
import { formatRupees } from '../reportFields';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import {
  createOptionGrouper,
  createSpeciesGrouper,
  createTally,
} from '../tally';
import { createColumnFactory } from './columnFactory';
import type { Register, RegisterTotals } from './register';

type LivestockKill = FieldRecord<'livestockKill'>;

function createKillTotals(
  context: ReportContext,
): RegisterTotals<LivestockKill> {
  const { t } = context;
  const getTypeGroup = createOptionGrouper(LIVESTOCK_TYPES, context);
  const getPredatorGroup = createSpeciesGrouper('animal', context);
  const getStatusGroup = createOptionGrouper(COMPENSATION_STATUSES, context);
  const typeTally = createTally(context);
  const predatorTally = createTally(context);
  const statusTally = createTally(context);
  const measures = [
    { key: 'caseCount', heading: t('reports.cases') },
    { key: 'animalCount', heading: t('fields.number') },
    {
      key: 'claimAmountInr',
      heading: t('fields.claimAmountInr'),
      formatAmount: formatRupees,
    },
  ];
  return {
    addRecord(kill) {
      const amounts = {
        caseCount: 1,
        animalCount: kill.number,
        claimAmountInr: kill.claimAmountInr ?? 0,
      };
      typeTally.addAmounts(getTypeGroup(kill.livestockType), amounts);
      predatorTally.addAmounts(
        getPredatorGroup(kill.suspectedPredator),
        amounts,
      );
      statusTally.addAmounts(getStatusGroup(kill.compensationStatus), amounts);
    },
    buildBlocks: () => [
      typeTally.buildTable({
        title: t('reports.totalsByLivestockType'),
        groupHeading: t('fields.livestockType'),
        measures,
      }),
      predatorTally.buildTable({
        title: t('reports.totalsByPredator'),
        groupHeading: t('fields.suspectedPredator'),
        measures,
      }),
      statusTally.buildTable({
        title: t('reports.totalsByCompensation'),
        groupHeading: t('fields.compensationStatus'),
        measures,
      }),
    ],
  };
}

export function createLivestockKillRegister(
  context: ReportContext,
  selection: PeriodSelection,
): Register<LivestockKill> {
  const { t } = context;
  const { createColumn, createDateTimeColumn, locationColumns } =
    createColumnFactory('livestockKill', context);
  const caseColumns = [
    createDateTimeColumn('observedAt'),
    createColumn(['ownerName', 'village'], {
      heading: t('reports.ownerAndVillage'),
    }),
    createColumn(['livestockType', 'animalCategory'], { widthPercent: 10 }),
    createColumn(['number'], { widthPercent: 8.5, style: 'number' }),
  ];
  const statusColumn = createColumn(['compensationStatus'], {
    widthPercent: 13.2,
  });
  return {
    columns: [
      ...caseColumns,
      createColumn(['suspectedPredator'], { widthPercent: 11 }),
      createColumn(['verified'], { widthPercent: 8 }),
      statusColumn,
      ...locationColumns,
    ],
    totals: createKillTotals(context),
    appendix: {
      title: t('reports.pendingClaims'),
      note: t('reports.pendingClaimsNote'),
      selection: {
        ...selection,
        statuses: PENDING_COMPENSATION_STATUSES.filter(
          status => selection.statuses?.includes(status) ?? true,
        ),
      },
      columns: [
        ...caseColumns,
        statusColumn,
        createColumn(['claimNumber'], { widthPercent: 15 }),
        createColumn(['claimAmountInr'], { widthPercent: 12, style: 'number' }),
      ],
    },
  };
}
