import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/node/projectFiles';

/** Collapses whitespace and removes it between XML tags, so that no test depends on formatting. */
export function readNormalizedText(relativePath: string): string {
  return fs
    .readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8')
    .replace(/\s+/g, ' ')
    .replaceAll('> <', '><');
}
