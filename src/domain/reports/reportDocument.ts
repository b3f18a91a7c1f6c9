/** Plain text. In an array, the first line is the value and the others are its details. */
export type TableCell = string | readonly string[];

export interface TableColumn {
  heading: string;
  /** Columns without a width share the remainder equally. A long word can widen its column. */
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
  /** A short table of totals moves to the next page whole. */
  isTotals?: boolean;
  /** Makes the last column a blank space of at least this height in each row, which has no cell for it. */
  signatureHeightMm?: number;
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

/** One or two photos follow the preceding block; more start a page, four to each. */
export interface PhotosBlock extends BlockHeading {
  kind: 'photos';
  photos: readonly ReportPhoto[];
  unreadableText: string;
}

export interface SvgBlock extends BlockHeading {
  kind: 'svg';
  /** Markup, in which the caller has escaped all text. It must fit one page. */
  svg: string;
}

/** Repeats the document's title and subtitles, and stays on the page of the preceding block's end. */
export interface SignaturesBlock extends BlockHeading {
  kind: 'signatures';
  /** The lines below each blank space. */
  signatories: readonly TableCell[];
  /** Those who sign first, in rows of their own unless isCompact. */
  siteSignatories?: readonly TableCell[];
  isCompact?: boolean;
}

export type ReportBlock =
  TableBlock | FactsBlock | PhotosBlock | SvgBlock | SignaturesBlock;

/** Starts a page, and heads each of its pages. No string in it but `svg` is markup. */
export interface ReportDocument {
  title: string;
  /** The period, then any filter and the adjacent parts. */
  subtitles: readonly string[];
  blocks: readonly ReportBlock[];
}
