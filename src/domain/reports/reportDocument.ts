/** Plain text. In an array, the first line is the value and the others are its details. */
export type TableCell = string | readonly string[];

export interface TableColumn {
  heading: string;
  /** Columns without a width share the remainder equally. */
  widthPercent?: number;
  /** `narrative` prints the first line of a cell as the heading of the others. */
  style?: 'number' | 'narrative';
}

export interface LabeledText {
  label: string;
  text: string;
}

export interface TableRow {
  cells: readonly TableCell[];
  /** Printed below the cells, across the table. */
  remarks?: readonly LabeledText[];
  isTotal?: boolean;
}

interface BlockHeading {
  title?: string;
  note?: string;
}

export interface TableBlock extends BlockHeading {
  kind: 'table';
  columns: readonly TableColumn[];
  rows: TableRow[];
}

export interface FactsBlock extends BlockHeading {
  kind: 'facts';
  facts: readonly LabeledText[];
}

export interface ReportPhoto {
  caption: string;
  /** Null when the file is missing or damaged. */
  jpegBase64: string | null;
}

export interface PhotosBlock extends BlockHeading {
  kind: 'photos';
  photos: readonly ReportPhoto[];
  unreadableText: string;
}

export interface SignaturesBlock extends BlockHeading {
  kind: 'signatures';
  /** The lines below each blank space. */
  signatories: readonly TableCell[];
}

export type ReportBlock =
  TableBlock | FactsBlock | PhotosBlock | SignaturesBlock;

/** The content of one PDF file. No string in it is markup. */
export interface ReportDocument {
  title: string;
  /** The period, then any filter and the part number. */
  subtitles: readonly string[];
  blocks: readonly ReportBlock[];
}
