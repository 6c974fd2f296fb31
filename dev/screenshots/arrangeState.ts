import type { Page } from '@playwright/test';
import type { Photo, Report } from 'src/types';

/** Makes every later image read hang, which holds a screen in its busy state. */
export function suspendImageReads(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.preview.fakes.graphics.loadImageData = () => new Promise(() => {});
  });
}

export function updateAllPhotos(
  page: Page,
  changes: Partial<Photo>,
): Promise<void> {
  return page.evaluate(values => {
    const { photos } = window.preview.context.stores;
    photos
      .getAll()
      .forEach(photo => photos.save(photo.id, { ...photo, ...values }));
  }, changes);
}

export function updateAllReports(
  page: Page,
  changes: Partial<Report>,
): Promise<void> {
  return page.evaluate(values => {
    const { reports } = window.preview.context.stores;
    reports
      .getAll()
      .forEach(report => reports.save(report.id, { ...report, ...values }));
  }, changes);
}

/** Backdates the current fix instead of waiting for it to go stale. */
export function backdateFix(page: Page, ageMs: number): Promise<void> {
  return page.evaluate(timestampMs => {
    window.preview.context.stores.location.setState(({ fix }) => ({
      fix: fix && { ...fix, timestampMs },
    }));
  }, Date.now() - ageMs);
}
