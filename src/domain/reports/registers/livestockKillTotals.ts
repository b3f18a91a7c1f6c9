import { isRupeeAmount, listMeasures } from '../measures';
import type { GroupBy } from '../recordGrouper';
import type { ReportContext } from '../reportRequest';
import { createGroupColumn, createTotals } from '../totals';
import type { RegisterTotals } from './register';

/** Counts incidents, claims and animals apart. Only the summary has incidents, as one can span the rows of a table. */
export function createKillTotals(context: ReportContext): RegisterTotals {
  const { t } = context;
  const createTotalsBy = (groupBy: GroupBy) =>
    createTotals('livestockKill', groupBy, context);
  const kindTotals = createTotalsBy('livestockKind');
  const predatorTotals = createTotalsBy('suspectedPredator');
  const statusTotals = createTotalsBy('compensationStatus');
  const allMeasures = listMeasures('livestockKill', t);
  const measures = allMeasures.filter(({ key }) => key !== 'incidentCount');
  const summaryMeasures = [
    ...allMeasures.filter(({ key }) => !isRupeeAmount(key)),
    { key: 'injuredCount', heading: t('fields.injuredCount') },
  ];

  return {
    addRecord(claim) {
      for (const totals of [kindTotals, predatorTotals, statusTotals]) {
        totals.addRecord(claim);
      }
    },
    buildBlocks: () => [
      {
        kind: 'facts',
        title: t('reports.totals'),
        facts: summaryMeasures.map(({ key, heading }) => ({
          label: heading,
          text: String(kindTotals.getTotal(key)),
        })),
      },
      ...[
        kindTotals.buildTable({
          title: t('reports.totalsByLivestockType'),
          groupColumns: [createGroupColumn(t('fields.livestockType'))],
          measures,
        }),
        predatorTotals.buildTable({
          title: t('reports.totalsByPredator'),
          measures,
        }),
        statusTotals.buildTable({
          title: t('reports.totalsByCompensation'),
          measures,
        }),
      ].filter(({ rows }) => rows.length > 0),
    ],
  };
}
