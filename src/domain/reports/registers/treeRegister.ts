import type { FieldRecord } from '../../records/record';
import {
  calculateReportedDiameter,
  formatDiameterHeading,
} from '../reportFields';
import type { ReportContext } from '../reportRequest';
import { createColumnFactory } from './columnFactory';
import type { Register } from './register';
import { createTreeAbstract } from './treeAbstract';

/** One millimetre in each unit. */
const DIAMETER_DECIMAL_COUNTS = { cm: 1, m: 3 };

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
          calculateReportedDiameter(girthCm, context).toFixed(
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
