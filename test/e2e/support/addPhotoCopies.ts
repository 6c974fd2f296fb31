import type { Page } from '@playwright/test';

/** Adds `copyCount` records that share the newest photo's files. */
export function addPhotoCopies(page: Page, copyCount: number): Promise<void> {
  return page.evaluate(count => {
    const { photos } = window.preview.context.stores;
    const [newest] = photos
      .getAll()
      .sort((first, second) =>
        second.capturedAt.localeCompare(first.capturedAt),
      );
    for (let copyNumber = 1; copyNumber <= count; copyNumber++) {
      const id = `copy-${copyNumber}`;
      const capturedAt = new Date(
        Date.parse(newest.capturedAt) + copyNumber,
      ).toISOString();
      photos.save(id, { ...newest, id, capturedAt });
    }
  }, copyCount);
}
