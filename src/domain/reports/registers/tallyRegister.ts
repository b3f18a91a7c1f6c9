import { toIdentifierKey } from '../../parsing/normalizeText';
import type { FieldRecord } from '../../records/record';
import { containsLocation } from '../../sharing/locationPrivacy';
import type { DateRange } from '../../time/dateRange';
import { getLocalDate } from '../../time/dateTime';
import { listHeadingFacts, type Tally } from '../../trees/tally';
import {
  createVolumeCalculator,
  formatVolume,
  type VolumeMethods,
} from '../../trees/volume';
import {
  calculateVolumeTotals,
  describeVolumeMethods,
  mixesMethods,
  type VolumeTotals,
} from '../../trees/volumeTotals';
import type { Measure } from '../measures';
import type { ReportContext } from '../reportRequest';
import { createTotals } from '../totals';
import { createColumnFactory } from './columnFactory';
import type { Register } from './register';

interface StatementSource {
  tally: Tally;
  methods: VolumeMethods;
  trees: readonly FieldRecord<'tree'>[];
}

/** When the report omits coordinates, replaces each heading field that holds a position or a link. */
export function redactTallyHeading(
  tally: Tally,
  { t, omitsCoordinates }: ReportContext,
): Tally {
  const redactText = (text: string) =>
    omitsCoordinates && containsLocation(text)
      ? t('reports.redactedText')
      : text;
  return {
    ...tally,
    compartments: tally.compartments.map(redactText),
    village: redactText(tally.village),
    surveyNumber: redactText(tally.surveyNumber),
    applicant: redactText(tally.applicant),
  };
}

function listVolumeMeasures(
  totals: VolumeTotals,
  { t }: ReportContext,
): Measure[] {
  const usedKeys = (['fromTables', 'estimated'] as const).filter(
    key => totals[key].treeCount > 0,
  );
  const keys = mixesMethods(totals)
    ? ([...usedKeys, 'bothMethods'] as const)
    : usedKeys;
  return keys.map(key => ({
    key,
    heading: t(`volume.${key}`),
    formatAmount: formatVolume,
  }));
}

/** The statement of a tally's trees in one period: its heading, each tree's volume, and the totals by species. */
export function createTallyRegister(
  { tally, methods, trees }: StatementSource,
  { startDate, endDate }: DateRange,
  context: ReportContext,
): Register<FieldRecord<'tree'>> {
  const { t } = context;
  const { createColumn, locationColumns } = createColumnFactory(
    'tree',
    context,
  );
  const calculateVolume = createVolumeCalculator(methods);
  const speciesTotals = createTotals('tree', 'species', context);
  const facts = listHeadingFacts(tally, t);
  // The methods head each part, so they must be known before the first tree is printed.
  const totals = calculateVolumeTotals(
    trees.filter(({ observedAt }) => {
      const localDate = getLocalDate(observedAt);
      return localDate >= startDate && localDate <= endDate;
    }),
    methods,
  );
  const methodNote = describeVolumeMethods(totals, context).join(' ');
  // A tree without a compartment is not in the one that the heading names.
  const compartmentKeys = new Set(
    trees.map(({ compartment }) => toIdentifierKey(compartment)),
  );
  const compartmentColumn = createColumn(['compartment'], {
    heading: t('reports.compartmentShort'),
    widthPercent: 8,
  });
  return {
    title: t('tally.statementTitle'),
    headingBlocks: [
      ...(facts.length > 0 ? [{ kind: 'facts', facts } as const] : []),
      { kind: 'table', note: methodNote, columns: [], rows: [] },
    ],
    columns: [
      ...(compartmentKeys.size > 1 ? [compartmentColumn] : []),
      createColumn(['treeNumber'], {
        heading: t('reports.treeNumberShort'),
        widthPercent: 10,
      }),
      createColumn(['species']),
      createColumn(['girthCm'], {
        widthPercent: 8,
        style: 'number',
        // The heading has the compartment and the dates, so no tree repeats them as a remark.
        fieldNames: ['girthCm', 'diameter', 'compartment', 'observedAt'],
      }),
      createColumn(['heightM'], { widthPercent: 8, style: 'number' }),
      createColumn(['condition'], { widthPercent: 11 }),
      ...locationColumns,
      {
        heading: t('volume.column'),
        widthPercent: 10,
        style: 'number',
        formatCell: tree => formatVolume(calculateVolume(tree).volumeM3),
      },
      {
        heading: t('volume.method'),
        widthPercent: 14,
        formatCell: tree =>
          t(calculateVolume(tree).table ? 'volume.table' : 'volume.estimate'),
      },
    ],
    totals: {
      addRecord(tree) {
        const { volumeM3, table } = calculateVolume(tree);
        speciesTotals.addRecord(tree, {
          treeCount: 1,
          [table ? 'fromTables' : 'estimated']: volumeM3,
          bothMethods: volumeM3,
        });
      },
      buildBlocks: () => [
        speciesTotals.buildTable({
          title: t('tally.totalsBySpecies'),
          note: methodNote,
          measures: [
            { key: 'treeCount', heading: t('reports.totalTrees') },
            ...listVolumeMeasures(totals, context),
          ],
        }),
      ],
    },
  };
}
