import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createUser } from './user';

/** Taps Share once it shows, within the test timeout. The share sheet of the preview downloads the file. */
export async function shareFile(
  page: Page,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    createUser(page).findControl('Share').click({ timeout: 0 }),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
