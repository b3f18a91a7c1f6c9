import type { OptionValue } from '../records/definition';
import type { RecordType } from '../records/record';
import type { DateRange } from '../time/dateRange';

/** Selects the records of one type that meet every given condition. */
export interface RecordSelection {
  type: RecordType;
  /** `staff` selects the records received from other staff. The default is `own`. */
  source?: 'own' | 'staff';
  /** Narrows the source `staff` to one person. */
  memberId?: string;
  /** Its PDF is the report of that record. */
  recordId?: string;
  /** Their PDF is a register. For the source `staff` they are results of getStaffRowId. */
  recordIds?: readonly string[];
  dateRange?: DateRange;
  statuses?: readonly OptionValue[];
  /** Matches every spelling that differs only in case, spacing or digit script. */
  compartment?: string;
  tallyId?: string;
  /** Selects the rescues from before this range that were open or in care at any time in it. */
  carryOverRange?: DateRange;
}
