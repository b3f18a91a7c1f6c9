import type { FieldName } from '../../records/definition';
import type { FieldRecord } from '../../records/record';
import type { RecordSelection } from '../recordSelection';
import type { ReportBlock, TableCell, TableColumn } from '../reportDocument';

export interface RegisterColumn<Row = FieldRecord> extends TableColumn {
  /** The fields that the cell shows. A field that no column shows is printed as a remark. */
  fieldNames: readonly FieldName[];
  formatCell(record: Row): TableCell;
}

/** Receives each selected record once, oldest first. */
export interface RegisterTotals<Row = FieldRecord> {
  addRecord(record: Row): void;
  buildBlocks(): ReportBlock[];
}

/** The layout of one record type's report over a period. */
export interface Register<Row = FieldRecord> {
  columns: readonly RegisterColumn<Row>[];
  totals: RegisterTotals<Row>;
  /** A second list, which follows the totals and is not counted in them. */
  appendix?: {
    title: string;
    note: string;
    selection: RecordSelection;
    columns: readonly RegisterColumn<Row>[];
  };
}
