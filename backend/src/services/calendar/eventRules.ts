import { createZonedEventSchema, eventCollection, memberCollection } from "@wrenhouse/domain";
import { ConflictError, parseOrThrow } from "../../errors";
import { eventTable } from "../../models/events";
import type { CollectionRules } from "../records/collectionRules";

export const eventRules: CollectionRules<typeof eventCollection> = {
  collection: eventCollection,
  table: eventTable,
  references: [
    { field: "memberIds", target: memberCollection },
    { field: "createdBy", target: memberCollection },
    { field: "seriesId", target: eventCollection, onDelete: "cascade" },
  ],

  assertWriteAllowed({ family }, { before, after }) {
    if (before?.source === "external") {
      throw new ConflictError(
        "external_event",
        "This event comes from a connected calendar. Change it there.",
      );
    }
    if (after?.rrule) parseOrThrow(createZonedEventSchema(family.timeZone), after);
  },
};
