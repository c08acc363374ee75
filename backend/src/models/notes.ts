import type { MemoryNote } from "@wrenhouse/domain";
import { RecordTable } from "./recordTable";

export const noteTable = new RecordTable<MemoryNote>("notes", {
  text: "scalar",
  tags: "json",
  memberId: "scalar",
  imagePath: "scalar",
  source: "scalar",
});
