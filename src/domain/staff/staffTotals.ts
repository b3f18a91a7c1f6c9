import type { FormatContext } from '../formatContext';
import { listMeasures } from '../reports/measures';
import type { Group } from '../reports/recordGrouper';
import type { RecordSelection } from '../reports/recordSelection';
import { createTotals } from '../reports/totals';
import { describeSentPeriods, type StaffMember } from './staffMember';

const AMOUNT_WIDTH_PERCENT = 10;

/** Sums received records for each person and each beat. Each of members has a row, also without records. */
export function createStaffTotals(
  { type, dateRange }: RecordSelection,
  members: readonly StaffMember[],
  context: FormatContext,
) {
  const { t } = context;
  const measures = listMeasures(type, t).map(measure => ({
    ...measure,
    widthPercent: AMOUNT_WIDTH_PERCENT,
  }));
  const people = createTotals(type, 'person', context);
  const sentTexts = new Map<string, string>();
  for (const member of members) {
    const { id, name, staffId } = member;
    people.addGroup({ key: id, label: name, detail: staffId });
    sentTexts.set(id, describeSentPeriods(member, dateRange, context));
  }
  const getLabel = ({ label }: Group) => label;
  const getDetail = ({ detail = '' }: Group) => detail;
  const getSentText = ({ key }: Group) => sentTexts.get(key) ?? '';

  return [
    {
      totals: people,
      title: t('staff.totalsByPerson'),
      groupColumns: [
        { heading: t('reports.staffName'), formatCell: getLabel },
        { heading: t('profile.staffId'), formatCell: getDetail },
        { heading: t('staff.sentHeading'), formatCell: getSentText },
      ],
      measures,
    },
    {
      totals: createTotals(type, 'beat', context),
      title: t('staff.totalsByBeat'),
      groupColumns: [
        { heading: t('profile.beat'), formatCell: getLabel },
        { heading: t('profile.range'), formatCell: getDetail },
      ],
      measures,
    },
  ];
}

export type StaffTotalsTable = ReturnType<typeof createStaffTotals>[number];
