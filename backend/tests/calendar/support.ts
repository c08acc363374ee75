import { buildNewRecord, eventCollection } from "@wrenhouse/domain";
import { eventRules } from "../../src/services/calendar/eventRules";
import { insertRecord } from "../../src/services/records/recordStore";
import { createFamilyScope } from "../../src/services/scopes";

export async function listOccurrences(client, from, to) {
  return (await client.get(`/events/occurrences?from=${from}&to=${to}`)).items;
}

/** Stores an event as a connected calendar does. Its `end` may equal its start. */
export function insertExternalEvent(
  server,
  { family, member },
  { end, connectionId = crypto.randomUUID(), ...input },
) {
  const origin = {
    id: crypto.randomUUID(),
    familyId: family.id,
    memberId: member.id,
    source: "external",
    nowMs: server.clock.now(),
  };
  const event = buildNewRecord(eventCollection, eventCollection.fieldsSchema.parse(input), origin);
  return insertRecord(createFamilyScope(server.context, family.id), eventRules, {
    ...event,
    end: end ?? event.end,
    connectionId,
    sourceName: "U10 Hawks",
  });
}
