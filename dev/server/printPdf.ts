import type { Browser } from '@playwright/test';
import { PAGE_SIZE_PT } from '../../src/adapters/reports';

const POINTS_PER_INCH = 72;

/** Prints html as Android's converter does: it sets the paper size, and the CSS does the rest. */
export async function printPdfInChromium(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${PAGE_SIZE_PT.width / POINTS_PER_INCH}in`,
      height: `${PAGE_SIZE_PT.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}
