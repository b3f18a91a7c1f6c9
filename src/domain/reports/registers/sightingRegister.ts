import type { FieldRecord } from '../../records/record';
import { EVIDENCE_KINDS, PART_NAMES } from '../../records/sighting';
import { listMeasures } from '../measures';
import type { ReportContext } from '../reportRequest';
import { createTotals } from '../totals';
import { createColumnFactory } from './columnFactory';
import type { Register, RegisterTotals } from './register';

type Sighting = FieldRecord<'sighting'>;

function createSightingTotals(
  context: ReportContext,
): RegisterTotals<Sighting> {
  const { t } = context;
  const directTotals = createTotals('sighting', 'species', context);
  const indirectTotals = createTotals('sighting', 'species', context);
  return {
    addRecord(sighting) {
      const totals =
        sighting.evidence === 'direct' ? directTotals : indirectTotals;
      totals.addRecord(sighting);
    },
    buildBlocks: () => [
      directTotals.buildTable({
        title: t('reports.directSightings'),
        measures: [
          ...listMeasures('sighting', t),
          ...PART_NAMES.map(key => ({ key, heading: t(`fields.${key}`) })),
        ],
      }),
      indirectTotals.buildTable({
        title: t('reports.otherEvidence'),
        note: t('reports.otherEvidenceNote'),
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
