import type { Capture } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const captureTable = new RecordTable<Capture>("captures", {
  intent: "scalar",
  imagePath: "scalar",
  width: "scalar",
  height: "scalar",
  isTruncated: "boolean",
  createdBy: "scalar",
});

/** Looks in every family. */
export function listCapturesWithoutDrafts(database: Database): Capture[] {
  return captureTable.select(
    database,
    "WHERE NOT EXISTS (SELECT 1 FROM drafts WHERE batch_id = captures.id)",
  );
}
