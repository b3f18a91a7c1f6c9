import { readFile } from 'node:fs/promises';
import { getDocumentProxy } from 'unpdf';
import { tapControls } from './app';

/** Taps Share or Save, which the browser turns into a download. */
export async function downloadFile(page, testId) {
  const downloadPromise = page.waitForEvent('download');
  await tapControls(page, testId);
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

function joinItems(items) {
  return items
    .map(item => item.text)
    .join(' ')
    .replace(/\s+/g, ' ');
}

/** Returns each page's text items, in points from its bottom left, and its lowest line as footer. */
export async function readPdfPages(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const pdfPage = await pdf.getPage(pageNumber);
    const items = (await pdfPage.getTextContent()).items
      .filter(item => item.str.trim())
      .map(({ str, transform, width }) => ({
        text: str,
        x: transform[4],
        y: transform[5],
        width,
      }));
    const footerY = Math.min(...items.map(item => item.y));
    pages.push({
      size: pdfPage.view.slice(2).map(Math.round),
      items,
      text: joinItems(items),
      footer: joinItems(items.filter(item => item.y < footerY + 1)),
    });
  }
  return pages;
}

export function countPdfImages(bytes) {
  return bytes.toString('latin1').split('/Subtype /Image').length - 1;
}
