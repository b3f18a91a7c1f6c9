import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { PDF_ENDPOINT_PATH } from '../adapters/reports/pdfEndpoint';
import { getChromiumLaunchOptions } from './chromium';
import { printPdfInChromium } from './printPdf';

/** Each PDF gets its own browser, so no process outlives its request. */
async function printPdf(html: string): Promise<Buffer> {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    return await printPdfInChromium(browser, html);
  } finally {
    await browser.close();
  }
}

function addPdfEndpoint({
  middlewares,
  config,
}: ViteDevServer | PreviewServer): void {
  middlewares.use(PDF_ENDPOINT_PATH, async (request, response, next) => {
    // Another site cannot send this content type without a CORS preflight.
    if (request.headers['content-type'] !== 'application/json') {
      return next();
    }
    try {
      const { html } = (await json(request)) as { html: string };
      const pdf = await printPdf(html);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      config.logger.error(`${PDF_ENDPOINT_PATH}: ${String(error)}`);
      response
        .writeHead(500, { 'Content-Type': 'text/plain' })
        .end(String(error));
    }
  });
}

export function createPdfPlugin(): Plugin {
  return {
    name: 'pdfPlugin',
    configureServer: addPdfEndpoint,
    configurePreviewServer: addPdfEndpoint,
  };
}
