import { cacheResults } from '../../collections';
import { countWaitingDays, formatMissingPapers } from '../../incidents/claim';
import { getIncidentId, type Claim } from '../../incidents/incident';
import { PENDING_COMPENSATION_STATUSES } from '../../records/livestockKill';
import { toLocalDate } from '../../time/dateTime';
import { listCellLines } from '../columnWidths';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import { createColumnFactory } from './columnFactory';
import { createKillTotals } from './livestockKillTotals';
import type { Register, RegisterColumn } from './register';

const EARLIEST_DATE = '0000-01-01';
const TYPE_NAMES = ['livestockType', 'animalCategory'] as const;

/** Shows the word that staff use, or else the type with its category. */
export function createKindColumn(
  context: ReportContext,
  widthPercent: number,
): RegisterColumn<Claim> {
  const { createColumn, formatField } = createColumnFactory(
    'livestockKill',
    context,
  );
  return createColumn([...TYPE_NAMES, 'livestockKind'], {
    widthPercent,
    formatCell: claim =>
      formatField(claim, 'livestockKind') ||
      TYPE_NAMES.flatMap(name => formatField(claim, name) || []).join(', '),
  });
}

export function createLivestockKillRegister(
  context: ReportContext,
  selection: PeriodSelection,
): Register<Claim> {
  const { t } = context;
  const today = toLocalDate(new Date());
  const {
    createColumn,
    createDateTimeColumn,
    formatLocalDate,
    locationColumns,
  } = createColumnFactory('livestockKill', context);
  let incidentCount = 0;
  const getIncidentNumber = cacheResults<Claim, number>(
    () => ++incidentCount,
    getIncidentId,
  );
  const timeColumn = createDateTimeColumn('observedAt');
  const claimColumns = [
    createColumn(['ownerName', 'village'], {
      heading: t('reports.ownerAndVillage'),
    }),
    createKindColumn(context, 10),
    createColumn(['number'], { widthPercent: 8.5, style: 'number' }),
  ];
  const pendingClaims: Register<Claim>['appendix'] = {
    title: t('claims.pending'),
    note: t('claims.pendingNote', { date: formatLocalDate(today) }),
    selection: {
      ...selection,
      dateRange: { ...selection.dateRange, startDate: EARLIEST_DATE },
      statuses: PENDING_COMPENSATION_STATUSES,
    },
    columns: [
      timeColumn,
      ...claimColumns,
      createColumn(['compensationStatus', 'appliedDate', 'claimNumber'], {
        widthPercent: 13.2,
      }),
      createColumn(['claimAmountInr'], { widthPercent: 9, style: 'number' }),
      {
        heading: t('claims.waitingDaysHeading'),
        widthPercent: 8,
        style: 'number',
        formatCell: claim => String(countWaitingDays(claim, today)),
      },
      {
        heading: t('claims.missingPapers'),
        widthPercent: 20,
        fieldNames: ['papers'],
        formatCell: claim => formatMissingPapers(claim, context),
      },
    ],
  };
  return {
    columns: [
      {
        ...timeColumn,
        formatCell: claim => [
          ...listCellLines(timeColumn.formatCell(claim)),
          t('incidents.incidentNumber', {
            incidentNumber: getIncidentNumber(claim),
          }),
        ],
      },
      ...claimColumns,
      createColumn(['suspectedPredator'], { widthPercent: 11 }),
      createColumn(['verified'], { widthPercent: 8 }),
      // The pending claims name the papers that matter: the missing ones.
      createColumn(['compensationStatus'], {
        widthPercent: 13.2,
        fieldNames: ['compensationStatus', 'papers'],
      }),
      ...locationColumns,
    ],
    totals: createKillTotals(context),
    appendix: selection.statuses ? undefined : pendingClaims,
  };
}
