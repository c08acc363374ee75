import { getDayAt, type Day, type Member, type RegionalSettings } from "@wrenhouse/domain";

export type ReadingMember = Pick<Member, "id" | "displayName" | "role">;

/** All that a reader knows about the family. It is plain data, so it can be sent to a worker. */
export interface ReadingContext extends RegionalSettings {
  /** The time that "tomorrow" and "next occurrence" are relative to. */
  referenceMs: number;
  members: ReadingMember[];
  /** The member who spoke, took the photo or forwarded the mail. */
  speakerId: string;
}

export function getReferenceDay({ referenceMs, timeZone }: ReadingContext): Day {
  return getDayAt(referenceMs, timeZone);
}
