import type { FieldRecord } from '../../records/record';
import { formatEvent } from '../../rescues/eventsCodec';
import { listRescueEvents } from '../../rescues/rescueEvents';
import { getRescueAsOf } from '../../rescues/rescueHistory';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import { createColumnFactory } from './columnFactory';
import type { Register } from './register';
import { createBalanceTotals, createOutcomeTotals } from './rescueTotals';

/** Shows each rescue as of the period's end. Rescues chosen by status or by hand are shown as they are now. */
export function createRescueRegister(
  context: ReportContext,
  { dateRange, ...filter }: PeriodSelection,
): Register<FieldRecord<'rescue'>> {
  const { t } = context;
  const isWholePeriod = !filter.statuses && !filter.recordIds;
  const { createColumn, createDateTimeColumn, locationColumns } =
    createColumnFactory('rescue', context);
  const caseColumns = [
    createDateTimeColumn('rescuedAt'),
    createColumn(['species']),
    createColumn(['reason'], { widthPercent: 13 }),
  ];
  const statusColumn = createColumn(['status'], {
    heading: t(isWholePeriod ? 'rescues.finalStatus' : 'fields.status'),
    widthPercent: 12,
  });
  return {
    columns: [
      ...caseColumns,
      createColumn(['action'], { widthPercent: 14 }),
      statusColumn,
      createDateTimeColumn('releasedAt'),
      ...locationColumns,
    ],
    mapRecord: isWholePeriod
      ? rescue => getRescueAsOf(rescue, dateRange.endDate)
      : undefined,
    totals: createOutcomeTotals(context),
    appendix: {
      title: t('reports.earlierRescues'),
      note: t('rescues.earlierNote'),
      selection: { ...filter, carryOverRange: dateRange },
      isPrintedAlone: true,
      columns: [
        ...caseColumns,
        createColumn(['animalCount'], {
          heading: t('reports.animals'),
          widthPercent: 8,
          style: 'number',
          formatCell: ({ animalCount }) => String(animalCount ?? 1),
        }),
        createColumn(['careCentre'], { widthPercent: 12 }),
        createColumn(['events'], {
          widthPercent: 26,
          formatCell: rescue =>
            listRescueEvents(rescue)
              .map(event => formatEvent(event, context))
              .join('\n'),
        }),
        statusColumn,
      ],
      totals: isWholePeriod
        ? createBalanceTotals(context, dateRange)
        : undefined,
    },
  };
}
