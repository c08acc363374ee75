import { isAdult, memberCollection, taskCollection } from "@wrenhouse/domain";
import { taskTable } from "../../models/tasks";
import type { CollectionRules } from "../records/collectionRules";

export const choreRules: CollectionRules<typeof taskCollection> = {
  collection: taskCollection,
  table: taskTable,
  references: [
    { field: "assigneeId", target: memberCollection },
    { field: "rotation", target: memberCollection },
    { field: "createdBy", target: memberCollection },
  ],
  canRead: (member, task) => isAdult(member) || task.assigneeId === member.id,
};
