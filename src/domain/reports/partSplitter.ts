import {
  CELL_PADDING_MM,
  CONTENT_WIDTH_MM,
  FONT_SIZE_MM,
  listCellLines,
  listPreferredWidths,
} from './columnWidths';
import type {
  ReportBlock,
  ReportDocument,
  SignaturesBlock,
  TableBlock,
  TableRow,
} from './reportDocument';
import type { ReportContext } from './reportRequest';

/** Android's converter stops after 30 s, and its time grows with the pages of one file. */
const MAX_PART_PAGE_COUNT = 25;
/** An A4 page less its margins, header, footer and table headings. */
const PAGE_HEIGHT_MM = 240;
const MAX_PART_HEIGHT_MM = MAX_PART_PAGE_COUNT * PAGE_HEIGHT_MM;
const LINE_HEIGHT_MM = 4.1;
const ROW_PADDING_MM = 2;
/** The usual height of a profile, a table of totals or the signatures. */
const BLOCK_HEIGHT_MM = 40;
/** Includes the space that wrapping leaves at the end of a line. */
const AVERAGE_CHARACTER_WIDTH_MM = 0.48 * FONT_SIZE_MM;

/** What a document repeats in each part that it reaches. Its blocks open it. */
export interface DocumentFrame extends ReportDocument {
  signatures: SignaturesBlock;
}

function estimateHeightMm(lines: readonly string[], widthPercent: number) {
  const widthMm = (CONTENT_WIDTH_MM * widthPercent) / 100 - CELL_PADDING_MM;
  const lineLength = Math.max(1, widthMm / AVERAGE_CHARACTER_WIDTH_MM);
  let lineCount = 0;
  for (const line of lines) {
    if (line.includes('\n')) {
      for (const paragraph of line.split('\n')) {
        lineCount += Math.ceil(paragraph.length / lineLength) || 1;
      }
    } else {
      lineCount += Math.ceil(line.length / lineLength);
    }
  }
  return lineCount && lineCount * LINE_HEIGHT_MM + ROW_PADDING_MM;
}

function estimateRowHeightMm(
  { cells, remarks = [] }: TableRow,
  widths: readonly number[],
): number {
  const cellHeightsMm = widths.map((width, index) =>
    estimateHeightMm(listCellLines(cells[index]), width),
  );
  const remarkText = remarks
    .map(({ label, text }) => `${label}: ${text}`)
    .join(' · ');
  return (
    Math.max(...cellHeightsMm) +
    estimateHeightMm([remarkText], 100 - (widths[0] ?? 0))
  );
}

/** Collects documents, block by block, into parts of about MAX_PART_PAGE_COUNT pages. */
export function createPartSplitter({ t }: ReportContext) {
  const fullParts: ReportDocument[][] = [];
  const documents: ReportDocument[] = [];
  const blocks: ReportBlock[] = [];
  const partSubtitles: string[] = [];
  let frame: DocumentFrame;
  let partNumber = 1;
  let heightMm = 0;

  function endPart(): void {
    fullParts.push(documents.splice(0));
    partNumber++;
    heightMm = 0;
  }

  function startDocument(newFrame: DocumentFrame): void {
    if (heightMm >= MAX_PART_HEIGHT_MM) {
      endPart();
    }
    frame = newFrame;
    heightMm += frame.blocks.length * BLOCK_HEIGHT_MM;
  }

  function endDocument(): void {
    documents.push({
      title: frame.title,
      subtitles: [...frame.subtitles, partSubtitles.splice(0).join(' · ')],
      blocks: [...frame.blocks, ...blocks.splice(0), frame.signatures],
    });
    const pageCount = Math.ceil((heightMm + BLOCK_HEIGHT_MM) / PAGE_HEIGHT_MM);
    heightMm = pageCount * PAGE_HEIGHT_MM;
  }

  function continueInNextPart(): void {
    const continuation = t('reports.continuedFrom', { partNumber });
    partSubtitles.push(
      t('reports.continuedIn', { partNumber: partNumber + 1 }),
    );
    endDocument();
    endPart();
    startDocument(frame);
    partSubtitles.push(continuation);
  }

  /** A list can end a part after any row. It continues a preceding list that has the same columns. */
  function addList(table: TableBlock): void {
    const widths = listPreferredWidths(table.columns);
    for (const row of table.rows) {
      const rowHeightMm = estimateRowHeightMm(row, widths);
      const freeHeightMm = PAGE_HEIGHT_MM - (heightMm % PAGE_HEIGHT_MM);
      // A row moves to the next page whole.
      heightMm += rowHeightMm > freeHeightMm ? freeHeightMm : 0;
      if (blocks.length > 0 && heightMm + rowHeightMm > MAX_PART_HEIGHT_MM) {
        continueInNextPart();
      }
      heightMm += rowHeightMm;
      const lastBlock = blocks.at(-1);
      if (lastBlock?.kind === 'table' && lastBlock.columns === table.columns) {
        lastBlock.rows.push(row);
      } else {
        blocks.push({ ...table, rows: [row] });
      }
    }
  }

  return {
    startDocument,
    addList,
    /** Adds blocks that stay in the part of what precedes them. */
    addBlocks(newBlocks: readonly ReportBlock[]): void {
      blocks.push(...newBlocks);
      heightMm += newBlocks.length * BLOCK_HEIGHT_MM;
    },
    endDocument,
    endPart,
    /** Removes and returns the parts that have ended. */
    takeFullParts: () => fullParts.splice(0),
  };
}
