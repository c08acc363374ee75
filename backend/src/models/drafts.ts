import type { Draft } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const draftTable = new RecordTable<Draft>("drafts", {
  kind: "scalar",
  origin: "scalar",
  status: "scalar",
  valid: "boolean",
  action: "scalar",
  targetId: "scalar",
  payload: "json",
  rawText: "scalar",
  sourceBoxes: "json",
  warnings: "json",
  imagePath: "scalar",
  batchId: "scalar",
  duplicateOfId: "scalar",
  recordId: "scalar",
  createdBy: "scalar",
});

/** Looks in every family. */
export function listDraftsCreatedBefore(database: Database, instant: string): Draft[] {
  return draftTable.select(database, "WHERE created_at < ?", instant);
}
