import { splitIntoChunks } from '../../collections';
import { roundNumber } from '../../numbers';
import type { FieldRecord } from '../../records/record';
import {
  calculateDiameter,
  convertGirthToUnit,
  formatDiameterHeading,
} from '../../trees/girthCodec';
import { calculateBasalAreaM2 } from '../../trees/volume';
import type { Measure } from '../measures';
import { getRecordAmounts } from '../recordAmounts';
import type { TableBlock } from '../reportDocument';
import type { ReportContext } from '../reportRequest';
import { createGroupColumn, createTotals } from '../totals';
import { createColumnFactory } from './columnFactory';
import type { Register, RegisterTotals } from './register';

/** One millimetre in each unit. */
const DIAMETER_DECIMAL_COUNTS = { cm: 1, m: 3 };

/** More classes than this do not fit across a page, and continue in another table. */
const MAX_CLASS_COLUMN_COUNT = 12;
const BASAL_AREA_DECIMAL_COUNT = 4;

/** Counts trees by species and girth class. A class includes its upper limit, not its lower. */
function createTreeAbstract(
  context: ReportContext,
): RegisterTotals<FieldRecord<'tree'>> {
  const { t, girthUnit, girthClassWidthCm } = context;
  const speciesTotals = createTotals('tree', 'species', context);
  const usedClassIndexes = new Set<number>();
  const basalAreasM2 = new Map<string, number>();
  const totalMeasures: Measure[] = [
    { key: 'treeCount', heading: t('reports.totalTrees'), widthPercent: 7 },
    {
      key: 'basalAreaM2',
      heading: t('reports.basalArea'),
      widthPercent: 11,
      formatAmount: areaM2 => areaM2.toFixed(BASAL_AREA_DECIMAL_COUNT),
    },
  ];

  /** Returns the increase of the species' rounded sum, so that the total is the sum of the printed rows. */
  function addBasalArea(speciesKey: string, girthCm: number): number {
    const previousM2 = basalAreasM2.get(speciesKey) ?? 0;
    const sumM2 = previousM2 + calculateBasalAreaM2(girthCm);
    basalAreasM2.set(speciesKey, sumM2);
    return (
      roundNumber(sumM2, BASAL_AREA_DECIMAL_COUNT) -
      roundNumber(previousM2, BASAL_AREA_DECIMAL_COUNT)
    );
  }

  function createClassMeasure(classIndex: number): Measure {
    const limits = [classIndex, classIndex + 1].map(index =>
      convertGirthToUnit(index * girthClassWidthCm, girthUnit),
    );
    return { key: String(classIndex), heading: limits.join('–') };
  }

  function buildClassTable(
    classIndexes: readonly number[],
    tableIndex: number,
    tables: readonly unknown[],
  ): TableBlock {
    const isLastTable = tableIndex === tables.length - 1;
    return speciesTotals.buildTable({
      title: t(
        tableIndex === 0 ? 'reports.abstract' : 'reports.abstractContinued',
        { unit: t(`units.${girthUnit}`) },
      ),
      note: tableIndex === 0 ? t('reports.abstractNote') : undefined,
      groupColumns: [createGroupColumn(t('fields.species'), 19)],
      measures: [
        ...classIndexes.map(createClassMeasure),
        ...(isLastTable ? totalMeasures : []),
      ],
    });
  }

  return {
    addRecord(tree) {
      const { girthCm } = tree;
      const classIndex = Math.ceil(girthCm / girthClassWidthCm) - 1;
      usedClassIndexes.add(classIndex);
      speciesTotals.addRecord(tree, {
        ...getRecordAmounts(tree),
        [classIndex]: 1,
        basalAreaM2: addBasalArea(speciesTotals.getGroup(tree).key, girthCm),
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
      ).map(buildClassTable);
    },
  };
}

export function createTreeRegister(
  context: ReportContext,
): Register<FieldRecord<'tree'>> {
  const { t, girthUnit } = context;
  const { createColumn, createDateTimeColumn, locationColumns } =
    createColumnFactory('tree', context);
  return {
    columns: [
      createDateTimeColumn('observedAt'),
      createColumn(['compartment'], {
        heading: t('reports.compartmentShort'),
        widthPercent: 8,
      }),
      createColumn(['treeNumber'], {
        heading: t('reports.treeNumberShort'),
        widthPercent: 7.5,
      }),
      createColumn(['species']),
      createColumn(['girthCm'], { widthPercent: 8, style: 'number' }),
      {
        heading: formatDiameterHeading(context),
        widthPercent: 9.5,
        style: 'number',
        fieldNames: ['diameter'],
        formatCell: ({ girthCm }) =>
          calculateDiameter(girthCm, girthUnit).toFixed(
            DIAMETER_DECIMAL_COUNTS[girthUnit],
          ),
      },
      createColumn(['heightM'], { widthPercent: 7.5, style: 'number' }),
      createColumn(['condition'], { widthPercent: 10 }),
      ...locationColumns,
    ],
    totals: createTreeAbstract(context),
  };
}
