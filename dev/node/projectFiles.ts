import { readFile } from 'node:fs/promises';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns a copy that owns its ArrayBuffer, which a pooled Buffer does not. */
export async function readProjectFile(filePath: string): Promise<Uint8Array> {
  return new Uint8Array(
    await readFile(path.resolve(PROJECT_DIRECTORY, filePath)),
  );
}
