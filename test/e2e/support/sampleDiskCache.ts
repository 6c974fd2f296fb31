import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { createFakeDisk, type FakeDisk } from '../../../dev/fakes/disk';
import { createChromiumPrinter } from '../../../dev/node/chromiumPrinter';
import { loadSkia } from '../../../dev/node/loadSkia';
import { readProjectFile } from '../../../dev/node/projectFiles';
import { createSampleDisk } from '../../../dev/samples/sampleDisk';

async function writeSampleDisk(cachePath: string): Promise<void> {
  const printer = createChromiumPrinter();
  try {
    const { files, directories, values } = await createSampleDisk({
      skia: await loadSkia(),
      printPdf: printer.printPdf,
      readProjectFile,
    });
    // The rename is atomic, so another worker never reads a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    await mkdir(path.dirname(cachePath), { recursive: true });
    await writeFile(temporaryPath, serialize({ files, directories, values }));
    await rename(temporaryPath, cachePath);
  } finally {
    await printer.close();
  }
}

/** Creates the sample data at its first use. Playwright empties `outputDirectory` before each run. */
export async function loadSampleDisk(
  outputDirectory: string,
): Promise<FakeDisk> {
  const cachePath = path.join(outputDirectory, 'sample-disk.bin');
  if (!existsSync(cachePath)) {
    await writeSampleDisk(cachePath);
  }
  return createFakeDisk(deserialize(await readFile(cachePath)));
}
