import type { Photo } from 'src/types';
import { getCaptureTime, getDayIndex } from 'src/utils/format';

export interface PhotoDay {
  dayIndex: number;
  photos: Photo[];
}

// ISO timestamps in UTC order like the instants; localeCompare is far slower on Hermes.
function compareCaptureTimes(first: Photo, second: Photo): number {
  if (first.capturedAt === second.capturedAt) {
    return 0;
  }
  return first.capturedAt < second.capturedAt ? -1 : 1;
}

export function sortOldestFirst(photos: Photo[]): Photo[] {
  return [...photos].sort(compareCaptureTimes);
}

/** Groups photos by the date in each one's stored UTC offset. Days and photos are newest first. */
export function groupPhotosByDay(photos: Photo[]): PhotoDay[] {
  const photosByDay = new Map<number, Photo[]>();
  for (const photo of photos) {
    const dayIndex = getDayIndex(getCaptureTime(photo));
    const dayPhotos = photosByDay.get(dayIndex) ?? [];
    dayPhotos.push(photo);
    photosByDay.set(dayIndex, dayPhotos);
  }
  return Array.from(photosByDay, ([dayIndex, dayPhotos]) => ({
    dayIndex,
    photos: sortOldestFirst(dayPhotos).reverse(),
  })).sort((first, second) => second.dayIndex - first.dayIndex);
}
