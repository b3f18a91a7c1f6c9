import type { OptionValue } from '../records/definition';
import type { RecordType } from '../records/record';
import type { DateRange } from '../time/dateRange';

/** Selects the records of one type that meet every given condition. */
export interface RecordSelection {
  type: RecordType;
  recordId?: string;
  dateRange?: DateRange;
  statuses?: readonly OptionValue[];
  /** Matches every spelling that differs only in case, spacing or digit script. */
  compartment?: string;
  /** Selects the rescues from before this range that were released in it or are still in care. */
  carryOverRange?: DateRange;
}
