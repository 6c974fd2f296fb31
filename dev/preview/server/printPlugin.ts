import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { PAPER_SIZES } from '../../../src/types/records';
import type { PrintPdf } from '../../fakes/pdfWriter';
import { findChromiumPath } from '../../node/chromium';
import { createChromiumPrinter } from '../../node/chromiumPrinter';

/** Any website can post to a loopback port, so binding to loopback is not enough. */
function isOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(
    hostname => headers.origin === `http://${hostname}:${socket.localPort}`,
  );
}

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
  printPdf: PrintPdf,
): Promise<void> {
  const paperSize = PAPER_SIZES.find(size => request.url === `/${size}`);
  if (request.method !== 'POST' || !paperSize) {
    response
      .writeHead(404)
      .end(`Expected POST /print/<${PAPER_SIZES.join('|')}>`);
  } else if (!isOwnOrigin(request)) {
    response.writeHead(403).end("The Origin header must be the preview's own");
  } else {
    const pdfBytes = await printPdf(await text(request), paperSize);
    response
      .writeHead(200, { 'Content-Type': 'application/pdf' })
      .end(pdfBytes);
  }
}

function addPrintRoute({
  config,
  httpServer,
  middlewares,
}: ViteDevServer | PreviewServer): void {
  try {
    findChromiumPath();
  } catch (error) {
    config.logger.warn(
      `Reports cannot be generated. ${(error as Error).message}`,
    );
  }

  const printer = createChromiumPrinter();
  httpServer?.once('close', () => printer.close());
  middlewares.use('/print', (request, response) =>
    handlePrintRequest(request, response, printer.printPdf).catch(
      (error: Error) => {
        config.logger.error(`Printing failed: ${error.message}`);
        response.writeHead(500).end(error.message);
      },
    ),
  );
}

/** Answers `POST /print/<paperSize>`, whose body is HTML, with a PDF. */
export function createPrintPlugin(): Plugin {
  return {
    name: 'print',
    configureServer: addPrintRoute,
    configurePreviewServer: addPrintRoute,
  };
}
