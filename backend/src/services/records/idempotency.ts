import type { Collection, RecordOf } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { findIdempotencyKey, insertIdempotencyKey } from "../../models/idempotencyKeys";
import { hashToken } from "../auth/secrets";
import { presentRecord, type CollectionRules } from "./collectionRules";

/** Runs `command` unless `idempotencyKey` has been used, and returns its record as it is now, if it still exists. */
export function runCommandOnce<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  idempotencyKey: string | undefined,
  command: () => { id: string } | void,
): RecordOf<C> | undefined {
  const { database, family, member } = caller;
  const keyHash = idempotencyKey && hashToken(`${member.id} ${idempotencyKey}`);

  const recordId = database.transaction(() => {
    const earlierRun = keyHash ? findIdempotencyKey(database, family.id, keyHash) : undefined;
    if (earlierRun) return earlierRun.recordId;
    const id = command()?.id ?? null;
    if (keyHash) insertIdempotencyKey(database, family.id, keyHash, id);
    return id;
  });

  const record = recordId === null ? undefined : rules.table.find(database, family.id, recordId);
  return record && presentRecord(member, rules, record);
}
