import type { Database } from "./database";

export function findPinHash(database: Database, memberId: string): string | undefined {
  return database
    .prepare<string>("SELECT pin_hash FROM member_pins WHERE member_id = ?")
    .pluck()
    .get(memberId);
}

export function savePinHash(database: Database, memberId: string, pinHash: string): void {
  database
    .prepare("INSERT OR REPLACE INTO member_pins (member_id, pin_hash) VALUES (?, ?)")
    .run(memberId, pinHash);
}

export function deletePinHash(database: Database, memberId: string): void {
  database.prepare("DELETE FROM member_pins WHERE member_id = ?").run(memberId);
}
