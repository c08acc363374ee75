import type { Database } from "./database";

export function findFeedId(database: Database, familyId: string): string | undefined {
  return database.prepare<string>("SELECT id FROM family_feeds WHERE family_id = ?").pluck().get(familyId);
}

export function findFeedFamilyId(database: Database, feedId: string): string | undefined {
  return database.prepare<string>("SELECT family_id FROM family_feeds WHERE id = ?").pluck().get(feedId);
}

export function saveFeedId(database: Database, familyId: string, feedId: string): void {
  database.prepare("INSERT OR REPLACE INTO family_feeds (family_id, id) VALUES (?, ?)").run(familyId, feedId);
}

export function deleteFeed(database: Database, familyId: string): void {
  database.prepare("DELETE FROM family_feeds WHERE family_id = ?").run(familyId);
}
