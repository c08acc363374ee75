import type { Caller } from "../../context";
import { memberTable } from "../../models/members";
import type { ReadingContext } from "../../reading/text";

export function createReadingContext(caller: Caller, referenceMs = caller.clock.now()): ReadingContext {
  const { database, family, member } = caller;
  return {
    referenceMs,
    timeZone: family.timeZone,
    locale: family.locale,
    members: memberTable
      .list(database, family.id)
      .map(({ id, displayName, role }) => ({ id, displayName, role })),
    speakerId: member.id,
  };
}
