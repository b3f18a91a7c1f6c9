import type { FieldRecord } from '../../records/record';
import { convertGirthToUnit } from '../../records/tree';
import type { TableBlock } from '../reportDocument';
import type { ReportContext } from '../reportRequest';
import { splitIntoChunks } from '../splitIntoChunks';
import { createSpeciesGrouper, createTally, type Measure } from '../tally';
import type { RegisterTotals } from './register';

/** More classes than this do not fit across a page, and continue in another table. */
const MAX_CLASS_COLUMN_COUNT = 12;
const BASAL_AREA_DECIMAL_COUNT = 4;

function calculateBasalAreaM2(girthCm: number): number {
  return (girthCm / 100) ** 2 / (4 * Math.PI);
}

function formatBasalArea(basalAreaM2: number): string {
  return basalAreaM2.toFixed(BASAL_AREA_DECIMAL_COUNT);
}

/** Counts trees by species and girth class. A class includes its upper limit, not its lower. */
export function createTreeAbstract(
  context: ReportContext,
): RegisterTotals<FieldRecord<'tree'>> {
  const { t, girthUnit, girthClassWidthCm } = context;
  const tally = createTally(context);
  const getSpeciesGroup = createSpeciesGrouper('tree', context);
  const usedClassIndexes = new Set<number>();
  const totalMeasures: Measure[] = [
    { key: 'treeCount', heading: t('reports.totalTrees'), widthPercent: 7 },
    {
      key: 'basalAreaM2',
      heading: t('reports.basalArea'),
      widthPercent: 11,
      formatAmount: formatBasalArea,
    },
  ];

  function createClassMeasure(classIndex: number): Measure {
    const limits = [classIndex, classIndex + 1].map(index =>
      convertGirthToUnit(index * girthClassWidthCm, girthUnit),
    );
    return { key: String(classIndex), heading: limits.join('–') };
  }

  function buildClassTable(
    classIndexes: readonly number[],
    tableIndex: number,
    tableCount: number,
  ): TableBlock {
    const isLastTable = tableIndex === tableCount - 1;
    return tally.buildTable({
      title: t(
        tableIndex === 0 ? 'reports.abstract' : 'reports.abstractContinued',
        { unit: t(`units.${girthUnit}`) },
      ),
      note: tableIndex === 0 ? t('reports.abstractNote') : undefined,
      groupHeading: t('fields.species'),
      groupWidthPercent: 19,
      measures: [
        ...classIndexes.map(createClassMeasure),
        ...(isLastTable ? totalMeasures : []),
      ],
    });
  }

  return {
    addRecord({ species, girthCm }) {
      const classIndex = Math.ceil(girthCm / girthClassWidthCm) - 1;
      usedClassIndexes.add(classIndex);
      tally.addAmounts(getSpeciesGroup(species), {
        [classIndex]: 1,
        treeCount: 1,
        basalAreaM2: calculateBasalAreaM2(girthCm),
      });
    },
    buildBlocks() {
      const classIndexes = [...usedClassIndexes].sort(
        (first, second) => first - second,
      );
      const tableCount = Math.ceil(
        classIndexes.length / MAX_CLASS_COLUMN_COUNT,
      );
      return splitIntoChunks(
        classIndexes,
        Math.ceil(classIndexes.length / tableCount),
      ).map((chunk, tableIndex, chunks) =>
        buildClassTable(chunk, tableIndex, chunks.length),
      );
    },
  };
}
