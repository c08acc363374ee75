import type { Database } from "./database";

export function saveCiphertext(database: Database, connectionId: string, ciphertext: Buffer): void {
  database
    .prepare("INSERT OR REPLACE INTO connection_credentials (connection_id, ciphertext) VALUES (?, ?)")
    .run(connectionId, ciphertext);
}

export function findCiphertext(database: Database, connectionId: string): Buffer | undefined {
  return database
    .prepare<Buffer>("SELECT ciphertext FROM connection_credentials WHERE connection_id = ?")
    .pluck()
    .get(connectionId);
}
