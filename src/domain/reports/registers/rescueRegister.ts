import type { FieldRecord } from '../../records/record';
import {
  deriveRescueStatus,
  RESCUE_STATUSES,
  type RescueStatus,
} from '../../records/rescue';
import { cacheResults } from '../reportFields';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import { createSpeciesGrouper, createTally } from '../tally';
import { createColumnFactory } from './columnFactory';
import type { Register, RegisterColumn, RegisterTotals } from './register';

type Rescue = FieldRecord<'rescue'>;

/** Closing a record does not undo a release or a death, so those stay its outcome. */
function getRescueOutcome(rescue: Rescue): RescueStatus {
  const reopenedStatus = deriveRescueStatus({ ...rescue, status: 'open' });
  return reopenedStatus === 'released' || reopenedStatus === 'died'
    ? reopenedStatus
    : rescue.status;
}

function createRescueTotals(context: ReportContext): RegisterTotals<Rescue> {
  const { t } = context;
  const getSpeciesGroup = createSpeciesGrouper('animal', context);
  const tally = createTally(context);
  return {
    addRecord(rescue) {
      const animalCount = rescue.animalCount ?? 1;
      tally.addAmounts(getSpeciesGroup(rescue.species), {
        caseCount: 1,
        animalCount,
        [getRescueOutcome(rescue)]: animalCount,
      });
    },
    buildBlocks: () => [
      tally.buildTable({
        title: t('reports.totalsByOutcome'),
        note: t('reports.outcomeNote'),
        groupHeading: t('fields.species'),
        measures: [
          { key: 'caseCount', heading: t('reports.cases') },
          { key: 'animalCount', heading: t('reports.animals') },
          ...RESCUE_STATUSES.map(key => ({
            key,
            heading: t(`options.${key}`),
          })),
        ],
      }),
    ],
  };
}

export function createRescueRegister(
  context: ReportContext,
  { dateRange, statuses }: PeriodSelection,
): Register<Rescue> {
  const { t } = context;
  const { createColumn, createDateTimeColumn, locationColumns } =
    createColumnFactory('rescue', context);
  const caseColumns = [
    createDateTimeColumn('rescuedAt'),
    createColumn(['species']),
    createColumn(['reason'], { widthPercent: 13 }),
  ];
  const outcomeColumns: RegisterColumn<Rescue>[] = [
    {
      ...createColumn(['status'], { widthPercent: 11 }),
      formatCell: cacheResults(
        ({ status }: Rescue) => t(`options.${status}`),
        ({ status }) => status,
      ),
    },
    createDateTimeColumn('releasedAt'),
  ];
  return {
    columns: [
      ...caseColumns,
      createColumn(['action'], { widthPercent: 14 }),
      ...outcomeColumns,
      ...locationColumns,
    ],
    totals: createRescueTotals(context),
    appendix: {
      title: t('reports.earlierRescues'),
      note: t('reports.earlierRescuesNote'),
      selection: { type: 'rescue', carryOverRange: dateRange, statuses },
      columns: [
        ...caseColumns,
        createColumn(['careCentre']),
        ...outcomeColumns,
      ],
    },
  };
}
