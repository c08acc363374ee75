/** How far the family's feed reaches before and after the current month. */
export const FEED_MONTHS = { past: 3, future: 12 };

export interface FamilyFeed {
  /** Null while the feed is off. */
  url: string | null;
}
