import type { PhotoDay } from 'src/domain/gallery/photoDays';

export const COLUMN_COUNT = 3;

/** A `heading` holds all of its day's photos, and `cells` holds one grid row of them. */
export interface GridRow extends PhotoDay {
  type: 'heading' | 'cells';
  key: string;
}

export function buildGridRows(days: PhotoDay[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const { dayIndex, photos } of days) {
    rows.push({ type: 'heading', key: `${dayIndex}`, dayIndex, photos });
    for (let start = 0; start < photos.length; start += COLUMN_COUNT) {
      rows.push({
        type: 'cells',
        key: `${dayIndex}:${start}`,
        dayIndex,
        photos: photos.slice(start, start + COLUMN_COUNT),
      });
    }
  }
  return rows;
}
