import { chromium, type Browser } from 'playwright-core';
import type { PrintPdf } from '../fakes/pdfWriter';
import { findChromiumPath } from './chromium';

export interface ChromiumPrinter {
  printPdf: PrintPdf;
  close(): Promise<void>;
}

/** Starts Chromium at the first print. The page runs no script and can reach neither the network nor local files. */
export function createChromiumPrinter(): ChromiumPrinter {
  let browser: Promise<Browser> | undefined;
  return {
    async printPdf(html, paperSize) {
      browser ??= chromium.launch({ executablePath: findChromiumPath() });
      const page = await (
        await browser
      ).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.route('**', route => route.abort());
        await page.setContent(html, { timeout: 0 });
        return new Uint8Array(await page.pdf({ format: paperSize }));
      } finally {
        await page.close();
      }
    },
    async close() {
      await (await browser)?.close();
    },
  };
}
