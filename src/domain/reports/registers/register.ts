import type { FieldName } from '../../records/definition';
import type { FieldRecord } from '../../records/record';
import type { RecordSelection } from '../recordSelection';
import type {
  ReportBlock,
  TableCell,
  TableColumn,
  TableRow,
} from '../reportDocument';

export interface RegisterColumn<Row = FieldRecord> extends TableColumn {
  /** The fields that the cell shows. A field that no column shows is printed as a remark. */
  fieldNames?: readonly FieldName[];
  formatCell(record: Row): TableCell;
}

/** Receives each selected record once, oldest first. */
export interface RegisterTotals<Row = FieldRecord> {
  addRecord(record: Row): void;
  buildBlocks(): ReportBlock[];
}

/** The layout of one record type's report over a period, which never spans a transfer. */
export interface Register<Row = FieldRecord> {
  /** Replaces the title of the type's register. */
  title?: string;
  /** Printed below the profile, in each part. */
  headingBlocks?: readonly ReportBlock[];
  columns: readonly RegisterColumn<Row>[];
  /** Replaces each record of both lists before it is printed or counted. */
  mapRecord?(record: Row): Row;
  totals: RegisterTotals<Row>;
  /** Returns the rows without a record that precede record, or that end the list. Called in order. */
  takeFillerRows?(record?: Row): TableRow[];
  /** True when each date up to today needs a row, and the period has any. */
  hasDueDates?: boolean;
  /** A second list, which follows the totals and is not counted in them. */
  appendix?: {
    title: string;
    note: string;
    selection: RecordSelection;
    /** Its records make a register even in a period that has no other. */
    isPrintedAlone?: boolean;
    /** Receives the records of both lists, and follows the second. */
    totals?: RegisterTotals<Row>;
    columns: readonly RegisterColumn<Row>[];
  };
}
