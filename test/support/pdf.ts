// pdfjs-dist is an ES module. Node's own require loads one, and the require of Jest does not.
const { getDocument, OPS, Util } = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('pdfjs-dist/legacy/build/pdf.mjs');

export const POINTS_PER_MM = 72 / 25.4;

/** In points, from the top left corner of the page. */
export interface PdfRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PdfPage {
  widthPt: number;
  heightPt: number;
  /** The selectable text in drawing order, with one space for each gap or line break. */
  text: string;
  textRuns: { text: string; fontName: string; rect: PdfRect }[];
  /** In drawing order: the logo, if any, then the photos. */
  images: { widthPx: number; heightPx: number; rect: PdfRect }[];
  /** The distinct colours of text and filled shapes, as `#RRGGBB`. */
  fillColors: string[];
}

function readImages({ fnArray, argsArray }, pageMatrix) {
  const images = [];
  const savedMatrices = [];
  let matrix = pageMatrix;
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.restore) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, argsArray[index]);
    } else if (operator === OPS.paintImageXObject) {
      const [, widthPx, heightPx] = argsArray[index];
      const [width, , , negativeHeight, x, bottom] = matrix;
      const height = -negativeHeight;
      const rect = { x, y: bottom - height, width, height };
      images.push({ widthPx, heightPx, rect });
    }
  });
  return images;
}

function readFillColors({ fnArray, argsArray }) {
  const colors = argsArray
    .filter((_, index) => fnArray[index] === OPS.setFillRGBColor)
    .map(([color]) => color.toUpperCase());
  return Array.from(new Set(colors));
}

function readTextRuns(page, textItems, pageMatrix) {
  return textItems
    .filter(item => item.str.trim() !== '')
    .map(({ str, fontName, transform, width, height }) => {
      const [, , , , x, baseline] = Util.transform(pageMatrix, transform);
      return {
        text: str,
        // The name of an embedded subset starts with a tag such as `AAAAAA+`.
        fontName: page.commonObjs.get(fontName).name.replace(/^\w+\+/, ''),
        rect: { x, y: baseline - height, width, height },
      };
    });
}

async function readPage(page): Promise<PdfPage> {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const operators = await page.getOperatorList();
  const textContent = await page.getTextContent({ disableNormalization: true });
  const textItems = Array.from(textContent.items);
  const result = {
    widthPt: width,
    heightPt: height,
    text: textItems
      .map(item => (item.hasEOL ? `${item.str} ` : item.str))
      .join('')
      .replace(/\s+/g, ' '),
    textRuns: readTextRuns(page, textItems, transform),
    images: readImages(operators, transform),
    fillColors: readFillColors(operators),
  };
  page.cleanup();
  return result;
}

/** Returns the pages of a PDF, parsed by a library that is independent of the one that wrote it. */
export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  // pdfjs-dist detaches the buffer that it receives, so it gets a copy.
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
  });
  try {
    const pdf = await loadingTask.promise;
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}
