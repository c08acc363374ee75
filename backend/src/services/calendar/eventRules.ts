import { eventCollection, memberCollection } from "@wrenhouse/domain";
import { ConflictError } from "../../errors";
import { eventTable } from "../../models/events";
import type { CollectionRules } from "../records/collectionRules";
import { applyEventDraft, findDuplicateEventId } from "./eventDrafts";

export const eventRules: CollectionRules<typeof eventCollection> = {
  collection: eventCollection,
  table: eventTable,
  references: [
    { field: "memberIds", target: memberCollection },
    { field: "createdBy", target: memberCollection },
    { field: "seriesId", target: eventCollection, onDelete: "cascade" },
  ],

  assertWriteAllowed(_caller, { before }) {
    if (before?.source === "external") {
      throw new ConflictError(
        "external_event",
        "This event comes from a connected calendar. Change it there.",
      );
    }
  },

  findDuplicateId: findDuplicateEventId,
  applyDraft: applyEventDraft,
};
