import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Collapses whitespace and removes it between XML tags, so that no test depends on formatting. */
export function readProjectFile(relativePath: string): string {
  return fs
    .readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8')
    .replace(/\s+/g, ' ')
    .replaceAll('> <', '><');
}
