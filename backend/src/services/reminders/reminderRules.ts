import { isAdult, memberCollection, reminderCollection } from "@wrenhouse/domain";
import { reminderTable } from "../../models/reminders";
import type { CollectionRules } from "../records/collectionRules";

export const reminderRules: CollectionRules<typeof reminderCollection> = {
  collection: reminderCollection,
  table: reminderTable,
  references: [
    { field: "memberIds", target: memberCollection },
    { field: "createdBy", target: memberCollection },
  ],
  canRead: (member, reminder) => isAdult(member) || reminder.memberIds.includes(member.id),
};
