import type { Task } from "@wrenhouse/domain";
import { RecordTable } from "./recordTable";

export const taskTable = new RecordTable<Task>("tasks", {
  title: "scalar",
  assigneeId: "scalar",
  dueAt: "scalar",
  points: "scalar",
  repeat: "scalar",
  weekdays: "json",
  rotation: "json",
  requiresApproval: "boolean",
  status: "scalar",
  completedAt: "scalar",
  source: "scalar",
  createdBy: "scalar",
});
