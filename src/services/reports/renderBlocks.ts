import { joinDetails, splitIntoChunks } from '../../domain/collections';
import type {
  FactsBlock,
  PhotosBlock,
  ReportBlock,
  ReportDocument,
  SignaturesBlock,
  TableCell,
} from '../../domain/reports/reportDocument';
import { escapeMarkup } from './escapeMarkup';
import { renderCell, renderTable } from './renderTable';

const FACT_COLUMN_COUNT = 4;
const PHOTO_COLUMN_COUNT = 2;
const PHOTO_ROW_COUNT = 2;
const MAX_SIGNATURE_COLUMN_COUNT = 5;
/** A table of totals with at most this many rows moves to the next page whole. */
const MAX_COMPACT_ROW_COUNT = 12;

function renderGridRows(
  cellsHtml: readonly string[],
  columnCount: number,
): string[] {
  return splitIntoChunks(cellsHtml, columnCount).map(
    row => `<tr>${row.map(html => `<td>${html}</td>`).join('')}</tr>`,
  );
}

function renderFacts({ facts }: FactsBlock): string {
  const cells = facts.map(
    ({ label, text }) => `<p>${escapeMarkup(label)}</p>${escapeMarkup(text)}`,
  );
  // At most two rows.
  const columnCount = Math.max(FACT_COLUMN_COUNT, Math.ceil(cells.length / 2));
  return `<table class="facts">${renderGridRows(cells, columnCount).join('')}</table>`;
}

function renderPhotos({ photos, unreadableText }: PhotosBlock): string {
  const cells = photos.map(({ caption, jpegBase64 }) => {
    const image = jpegBase64
      ? `<img alt="" src="data:image/jpeg;base64,${jpegBase64}"/>`
      : `<p class="unreadable">${escapeMarkup(unreadableText)}</p>`;
    return image + escapeMarkup(caption);
  });
  const rows = renderGridRows(cells, PHOTO_COLUMN_COUNT);
  return splitIntoChunks(rows, PHOTO_ROW_COUNT)
    .map(pageRows => `<table class="photos">${pageRows.join('')}</table>`)
    .join('');
}

function renderSignatureGrid(signatories: readonly TableCell[]): string {
  const rowCount = Math.ceil(signatories.length / MAX_SIGNATURE_COLUMN_COUNT);
  const cells = signatories.map(lines => `<div>${renderCell(lines)}</div>`);
  return rowCount > 0
    ? `<table>${renderGridRows(cells, Math.ceil(cells.length / rowCount)).join('')}</table>`
    : '';
}

function renderSignatures(
  { signatories, siteSignatories = [], isCompact }: SignaturesBlock,
  { title, subtitles }: ReportDocument,
): string {
  const subject = joinDetails([title, ...subtitles]);
  const groups = isCompact
    ? [[...siteSignatories, ...signatories]]
    : [siteSignatories, signatories];
  return `<p class="subject">${escapeMarkup(subject)}</p>${groups.map(renderSignatureGrid).join('')}`;
}

function renderSection(
  { title, note }: ReportBlock,
  contentHtml: string,
  className = '',
): string {
  const titleHtml = title ? `<h2>${escapeMarkup(title)}</h2>` : '';
  const noteHtml = note ? `<p class="note">${escapeMarkup(note)}</p>` : '';
  return `<section class="${className}">${titleHtml}${noteHtml}${contentHtml}</section>`;
}

/** trailerHtml follows block on the page of its end. */
function renderBlock(
  block: ReportBlock,
  document: ReportDocument,
  trailerHtml: string,
): string {
  switch (block.kind) {
    case 'table': {
      const { rows, isTotals } = block;
      const isCompact = isTotals && rows.length <= MAX_COMPACT_ROW_COUNT;
      return renderSection(
        block,
        rows.length > 0 ? renderTable(block, trailerHtml) : trailerHtml,
        isCompact ? 'compact' : '',
      );
    }
    case 'facts':
      return renderSection(
        block,
        renderFacts(block) + trailerHtml,
        block.title ? 'compact keep-with-next' : 'compact',
      );
    case 'photos':
      return renderSection(
        block,
        renderPhotos(block) + trailerHtml,
        block.photos.length > PHOTO_COLUMN_COUNT ? 'new-page' : 'compact',
      );
    case 'svg':
      return renderSection(block, block.svg + trailerHtml, 'compact');
    case 'signatures':
      return renderSection(
        block,
        renderSignatures(block, document) + trailerHtml,
        'signatures',
      );
  }
}

/**
 * Signatures, and a table that only says "None", are nested in the end of the preceding block:
 * `page-break-before: avoid` alone does not keep them on its page.
 */
export function renderBlocks(document: ReportDocument): string {
  let html = '';
  let trailerHtml = '';
  for (const block of [...document.blocks].reverse()) {
    const blockHtml = renderBlock(block, document, trailerHtml);
    const isTrailer =
      block.kind === 'signatures' ||
      (block.kind === 'table' && block.rows.length === 0);
    trailerHtml = isTrailer ? blockHtml : '';
    html = isTrailer ? html : blockHtml + html;
  }
  return trailerHtml + html;
}
