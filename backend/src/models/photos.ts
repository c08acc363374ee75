import type { Photo } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const photoTable = new RecordTable<Photo>("photos", {
  kind: "scalar",
  storagePath: "scalar",
  thumbPath: "scalar",
  width: "scalar",
  height: "scalar",
  byteSize: "scalar",
  uploadedBy: "scalar",
  parentPhotoId: "scalar",
  style: "scalar",
  isGenerated: "boolean",
});

export function sumPhotoBytes(database: Database, familyId: string): number {
  const sql = "SELECT sum(byte_size) FROM photos WHERE family_id = ?";
  return database.prepare<number | null>(sql).pluck().get(familyId) ?? 0;
}
