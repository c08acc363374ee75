import { albumCollections } from "./album";
import { calendarCollections } from "./calendar";
import { choreCollections } from "./chores";
import { connectionCollections } from "./connections";
import { dashboardCollections } from "./dashboards";
import { draftCollection, type DraftKind } from "./drafts";
import { canWriteCollection, familyCollection, memberCollection, type Member } from "./family";
import { inboxCollections } from "./inbox";
import { mealCollections } from "./meals";
import { mediaCollections } from "./media";
import { noteCollection } from "./notes";
import { usageCollection } from "./plans";
import type { Collection } from "./records";
import { reminderCollection } from "./reminders";

export const ALL_COLLECTIONS: readonly Collection[] = [
  familyCollection,
  memberCollection,
  draftCollection,
  reminderCollection,
  noteCollection,
  usageCollection,
  ...calendarCollections,
  ...choreCollections,
  ...mealCollections,
  ...connectionCollections,
  ...dashboardCollections,
  ...inboxCollections,
  ...mediaCollections,
  ...albumCollections,
];

/** Finds the collection that a confirmed draft of `kind` writes to. */
export function findDraftTarget(kind: DraftKind): Collection | undefined {
  return ALL_COLLECTIONS.find((collection) => collection.draftKind === kind);
}

export function canConfirmDraft(member: Member, kind: DraftKind): boolean {
  const collection = findDraftTarget(kind);
  return collection !== undefined && canWriteCollection(member, collection);
}
