import type { ChangeSummary, Collection, PullPage, RecordOf } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { HttpError } from "../../errors";
import { getDatabaseEpoch, getLatestChangeNumber, listDeletedIds } from "../../models/changeLog";
import { presentRecord, type CollectionRules } from "./collectionRules";

const PAGE_SIZE = 1000;

/** A cursor holds only for the same database, the same member and the same role. */
function getCursorPrefix({ database, member }: Caller): string {
  return `${getDatabaseEpoch(database)}.${member.id}.${member.roleVersion}.`;
}

/** Returns the change number in `cursor`, or undefined if the cursor is not valid. */
function parseCursor(cursor: string, prefix: string, latestChangeNumber: number): number | undefined {
  const digits = cursor.slice(prefix.length);
  const isValid = cursor.startsWith(prefix) && /^\d+$/.test(digits) && Number(digits) <= latestChangeNumber;
  return isValid ? Number(digits) : undefined;
}

export function pullChanges<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  cursor: string | undefined,
): PullPage<RecordOf<C>> {
  const { database, family, member } = caller;
  const prefix = getCursorPrefix(caller);
  const latestChangeNumber = getLatestChangeNumber(database, family.id);
  const after = cursor ? parseCursor(cursor, prefix, latestChangeNumber) : 0;
  if (after === undefined) {
    throw new HttpError(
      410,
      "cursor_expired",
      "The cursor in `since` is no longer valid; pull again without it.",
    );
  }

  const records = rules.table.listChangedSince(database, family.id, after, PAGE_SIZE);
  const lastOfFullPage = records[PAGE_SIZE - 1];
  const upTo = lastOfFullPage ? rules.table.getChangeNumber(database, lastOfFullPage.id) : latestChangeNumber;

  const items: RecordOf<C>[] = [];
  const hiddenIds: string[] = [];
  for (const record of records) {
    const presented = presentRecord(member, rules, record);
    if (presented) items.push(presented);
    else hiddenIds.push(record.id);
  }
  const removed = cursor
    ? [...hiddenIds, ...listDeletedIds(database, family.id, rules.collection.name, { after, upTo })]
    : [];
  return { items, removed, cursor: prefix + upTo, more: lastOfFullPage !== undefined };
}

/** Lets a device catch up in one request, plus one for each collection that changed. */
export function summarizeChanges(caller: Caller, cursor = ""): ChangeSummary {
  const { database, family } = caller;
  const prefix = getCursorPrefix(caller);
  const latestChangeNumber = getLatestChangeNumber(database, family.id);
  const after = parseCursor(cursor, prefix, latestChangeNumber);

  function needsPull({ collection, table }: CollectionRules): boolean {
    if (after === undefined) return true;
    return (
      table.listChangedSince(database, family.id, after, 1).length > 0 ||
      listDeletedIds(database, family.id, collection.name, { after, upTo: latestChangeNumber }).length > 0
    );
  }

  return {
    collectionNames: caller.collections.filter(needsPull).map((rules) => rules.collection.name),
    cursor: prefix + latestChangeNumber,
  };
}
