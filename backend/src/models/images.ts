import { IMAGE_PATH_PREFIX } from "@wrenhouse/domain";
import type { Database } from "./database";
import { toSnakeCase } from "./recordTable";

interface ImageField {
  tableName: string;
  field: string;
}

/** Until `reservedUntilMs`, the image counts as referenced although no record holds it yet. */
export function reserveImage(
  database: Database,
  familyId: string,
  id: string,
  reservedUntilMs: number,
): void {
  const sql = "INSERT INTO images (id, family_id, reserved_until_ms) VALUES (?, ?, ?)";
  database.prepare(sql).run(id, familyId, reservedUntilMs);
}

export function releaseImageReservation(database: Database, id: string): void {
  database.prepare("UPDATE images SET reserved_until_ms = 0 WHERE id = ?").run(id);
}

export function deleteImageRow(database: Database, id: string): void {
  database.prepare("DELETE FROM images WHERE id = ?").run(id);
}

export function listUnreferencedImageIds(
  database: Database,
  familyId: string,
  imageFields: ImageField[],
  nowMs: number,
): string[] {
  const referencedPaths = imageFields
    .map(
      ({ tableName, field }) =>
        `SELECT ${toSnakeCase(field)} AS path FROM ${tableName} WHERE family_id = :familyId`,
    )
    .join(" UNION ALL ");
  const sql = `SELECT id FROM images WHERE family_id = :familyId AND reserved_until_ms <= :nowMs
    AND :prefix || id NOT IN (SELECT path FROM (${referencedPaths}) WHERE path IS NOT NULL)`;
  return database.prepare<string>(sql).pluck().all({ familyId, nowMs, prefix: IMAGE_PATH_PREFIX });
}
