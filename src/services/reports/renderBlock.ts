import type {
  FactsBlock,
  PhotosBlock,
  ReportBlock,
  SignaturesBlock,
} from '../../domain/reports/reportDocument';
import { splitIntoChunks } from '../../domain/reports/splitIntoChunks';
import { escapeMarkup } from './escapeMarkup';
import { renderCell, renderTable } from './renderTable';

const FACT_COLUMN_COUNT = 4;
const PHOTO_COLUMN_COUNT = 2;
const SIGNATURE_COLUMN_COUNT = 3;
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
  return renderGridRows(cells, PHOTO_COLUMN_COUNT)
    .map(row => `<table class="photos">${row}</table>`)
    .join('');
}

function renderSignatures({ signatories }: SignaturesBlock): string {
  const cells = signatories.map(lines => `<div>${renderCell(lines)}</div>`);
  return `<table>${renderGridRows(cells, SIGNATURE_COLUMN_COUNT).join('')}</table>`;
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

export function renderBlock(block: ReportBlock): string {
  switch (block.kind) {
    case 'table': {
      const { rows } = block;
      const isCompact =
        rows.length <= MAX_COMPACT_ROW_COUNT && rows.at(-1)?.isTotal;
      return renderSection(
        block,
        rows.length > 0 ? renderTable(block) : '',
        isCompact ? 'compact' : '',
      );
    }
    case 'facts':
      return renderSection(
        block,
        renderFacts(block),
        block.title ? 'compact keep-with-next' : 'compact',
      );
    case 'photos':
      return renderSection(block, renderPhotos(block));
    case 'signatures':
      return renderSection(block, renderSignatures(block), 'signatures');
  }
}
