import type { FieldName } from '../records/definition';
import type { RecordType } from '../records/record';
import type { RecordSelection } from '../reports/recordSelection';

const FIELD_GROUPINGS = {
  tree: ['species', 'compartment', 'condition'],
  tourDiary: ['mode', 'toPlace'],
  sighting: ['species', 'placeName'],
  livestockKill: [
    'village',
    'suspectedPredator',
    'livestockKind',
    'compensationStatus',
  ],
  rescue: ['species', 'status', 'reason'],
} as const satisfies Record<RecordType, readonly FieldName[]>;
const AUTHOR_GROUPINGS = ['person', 'beat'] as const;

type FieldGrouping = (typeof FIELD_GROUPINGS)[RecordType][number];
type AuthorGrouping = (typeof AUTHOR_GROUPINGS)[number];
export type Grouping = FieldGrouping | AuthorGrouping;
export type ChartName = 'month' | Grouping;

export function listGroupings({ type, source }: RecordSelection): Grouping[] {
  return [
    ...(source === 'staff' ? AUTHOR_GROUPINGS : []),
    ...FIELD_GROUPINGS[type],
  ];
}

export function listChartNames(
  selection: RecordSelection,
): [ChartName, ...ChartName[]] {
  return ['month', ...listGroupings(selection)];
}
