import { compareByCreation } from "../records";
import { getMonthStart } from "../recurrence";
import { getDayOf, getDayStart, type Day } from "../time";
import type { Photo } from "./photo";

interface AlbumMonth {
  firstDay: Day;
  startInstant: string;
  photos: Photo[];
}

export function sortNewestFirst(photos: readonly Photo[]): Photo[] {
  return [...photos].sort((left, right) => compareByCreation(right, left));
}

/** Groups photos by the month in which they were added, newest first. */
export function groupPhotosByMonth(photos: readonly Photo[], timeZone: string): AlbumMonth[] {
  const months: AlbumMonth[] = [];
  for (const photo of sortNewestFirst(photos)) {
    const month = months.at(-1);
    // Instants compare as strings, so the slow zone conversion runs once for each month.
    if (month && photo.createdAt >= month.startInstant) {
      month.photos.push(photo);
    } else {
      const firstDay = getMonthStart(getDayOf(photo.createdAt, timeZone));
      months.push({ firstDay, startInstant: getDayStart(firstDay, timeZone), photos: [photo] });
    }
  }
  return months;
}
