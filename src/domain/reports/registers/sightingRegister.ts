import type { FieldRecord } from '../../records/record';
import { EVIDENCE_KINDS } from '../../records/sighting';
import type { ReportContext } from '../reportRequest';
import { createSpeciesGrouper, createTally } from '../tally';
import { createColumnFactory } from './columnFactory';
import type { Register, RegisterTotals } from './register';

type Sighting = FieldRecord<'sighting'>;

const PARTIAL_COUNT_NAMES = [
  'adults',
  'young',
  'maleCount',
  'femaleCount',
] as const;

/** A census counts direct sightings only, so other evidence is counted in records, not animals. */
function createSightingTotals(
  context: ReportContext,
): RegisterTotals<Sighting> {
  const { t } = context;
  const getSpeciesGroup = createSpeciesGrouper('animal', context);
  const directTally = createTally(context);
  const indirectTally = createTally(context);
  return {
    addRecord(sighting) {
      const group = getSpeciesGroup(sighting.species);
      if (sighting.evidence === 'direct') {
        directTally.addAmounts(group, {
          recordCount: 1,
          animalCount: sighting.count,
          ...Object.fromEntries(
            PARTIAL_COUNT_NAMES.map(name => [name, sighting[name] ?? 0]),
          ),
        });
      } else {
        indirectTally.addAmounts(group, {
          recordCount: 1,
          [sighting.evidence]: 1,
        });
      }
    },
    buildBlocks: () => [
      directTally.buildTable({
        title: t('reports.directSightings'),
        groupHeading: t('fields.species'),
        measures: [
          { key: 'recordCount', heading: t('recordTypes.sighting') },
          { key: 'animalCount', heading: t('reports.animalsSeen') },
          ...PARTIAL_COUNT_NAMES.map(key => ({
            key,
            heading: t(`fields.${key}`),
          })),
        ],
      }),
      indirectTally.buildTable({
        title: t('reports.otherEvidence'),
        note: t('reports.otherEvidenceNote'),
        groupHeading: t('fields.species'),
        measures: [
          ...EVIDENCE_KINDS.filter(kind => kind !== 'direct').map(key => ({
            key,
            heading: t(`options.${key}`),
          })),
          { key: 'recordCount', heading: t('reports.totalRecords') },
        ],
      }),
    ],
  };
}

export function createSightingRegister(
  context: ReportContext,
): Register<Sighting> {
  const { createColumn, createDateTimeColumn, locationColumns } =
    createColumnFactory('sighting', context);
  return {
    columns: [
      createDateTimeColumn('observedAt'),
      createColumn(['species']),
      createColumn(['evidence'], { widthPercent: 13.5 }),
      ...(['count', 'adults', 'young'] as const).map(name =>
        createColumn([name], { widthPercent: 7, style: 'number' }),
      ),
      createColumn(['behaviour']),
      ...locationColumns,
    ],
    totals: createSightingTotals(context),
  };
}
