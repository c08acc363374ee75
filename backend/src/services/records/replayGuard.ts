import type { AccountScope, Caller } from "../../context";
import { findIdempotencyKey } from "../../models/idempotencyKeys";
import { findSessionMember } from "../auth/principal";
import { hashToken } from "../auth/secrets";

/** It has no member on the routes that create or join a family. */
type WriterScope = AccountScope & Partial<Caller>;

interface KeyedWrite {
  run: (scope: WriterScope) => unknown;
  replay: (scope: WriterScope, recordIds: string[]) => unknown;
}

async function runOrReplay(scope: WriterScope, keyHash: string, write: KeyedWrite): Promise<unknown> {
  const member = scope.member ?? findSessionMember(scope, scope.session);
  const recordIds = member && findIdempotencyKey(scope.database, member.familyId, keyHash);
  const keyedScope = { ...scope, idempotencyKeyHash: keyHash };
  return await (recordIds ? write.replay(keyedScope, recordIds) : write.run(keyedScope));
}

/** Runs a write at most once for each idempotency key. A write that fails stores no key, so it can be retried. */
export class ReplayGuard {
  private readonly activeRuns = new Map<string, Promise<unknown>>();

  async runOnce(scope: WriterScope, idempotencyKey: string, write: KeyedWrite): Promise<unknown> {
    const keyHash = hashToken(`${scope.member?.id ?? scope.session.userId} ${idempotencyKey}`);
    // A slow write stores its key only when it commits, so a repeat that overlaps it must wait.
    while (this.activeRuns.has(keyHash)) await Promise.allSettled([this.activeRuns.get(keyHash)]);

    const run = runOrReplay(scope, keyHash, write).finally(() => this.activeRuns.delete(keyHash));
    this.activeRuns.set(keyHash, run);
    return run;
  }
}
