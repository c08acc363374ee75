import { eventCollection, memberCollection } from "@wrenhouse/domain";
import { ConflictError } from "../../errors";
import { eventTable, listEventsStartingAt } from "../../models/events";
import type { CollectionRules } from "../records/collectionRules";

export const eventRules: CollectionRules<typeof eventCollection> = {
  collection: eventCollection,
  table: eventTable,
  references: [
    { field: "memberIds", target: memberCollection },
    { field: "createdBy", target: memberCollection },
  ],

  assertWriteAllowed(_caller, { before }) {
    if (before?.source === "external") {
      throw new ConflictError(
        "external_event",
        "This event comes from a connected calendar. Change it there.",
      );
    }
  },

  findDuplicateId({ database, family }, { title, start }) {
    return listEventsStartingAt(database, family.id, start).find(
      (event) => event.title.toLowerCase() === title.toLowerCase(),
    )?.id;
  },
};
