// The queue is the inbound_emails table: each row with status "received" is waiting to be parsed.
import type { InboundEmail } from "@wrenhouse/domain";
import type { AppContext, Caller, FamilyScope } from "../../context";
import { ConflictError, HttpError } from "../../errors";
import { listEmailsByStatus, listFamilyIdsByEmailStatus } from "../../models/inboundEmails";
import { runMeteredAction } from "../plans/planLimits";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { emailRules } from "./emailRules";
import { parseEmail } from "./parseEmail";

function markWaitingForPlan(scope: FamilyScope): void {
  scope.database.transaction(() => {
    for (const email of listEmailsByStatus(scope.database, scope.family.id, "received")) {
      if (email.reason !== "plan_limit") updateRecord(scope, emailRules, email, { reason: "plan_limit" });
    }
  });
}

/** Returns whether to go on to another email. An email that gives no draft does not count against the plan. */
async function parseNextEmail(context: AppContext, familyId: string): Promise<boolean> {
  const [email] = listEmailsByStatus(context.database, familyId, "received");
  if (!email) return false;
  const scope = createFamilyScope(context, familyId);
  try {
    await runMeteredAction(
      scope,
      "aiActions",
      () => parseEmail(scope, email),
      (drafts) => drafts.length > 0,
    );
    return true;
  } catch (error) {
    if (!(error instanceof HttpError && error.code === "plan_limit")) throw error;
    markWaitingForPlan(scope);
    return false;
  }
}

/** Parses the family's waiting emails in the background, oldest first. */
export function startParsing(context: AppContext, familyId: string): void {
  context.adapters.emailLoops
    .run(familyId, () => parseNextEmail(context, familyId))
    .catch((error: Error) => context.logger.error({ familyId, err: error }, "Email queue stopped"));
}

/** Picks up emails that waited through a restart, or for a new month or plan. */
export function resumeParsing(context: AppContext): void {
  for (const familyId of listFamilyIdsByEmailStatus(context.database, "received"))
    startParsing(context, familyId);
}

/** Call this only at start-up, when a "parsing" status can only be left over from a crash. */
export function requeueInterruptedEmails(context: AppContext): void {
  for (const familyId of listFamilyIdsByEmailStatus(context.database, "parsing")) {
    const scope = createFamilyScope(context, familyId);
    for (const email of listEmailsByStatus(context.database, familyId, "parsing")) {
      updateRecord(scope, emailRules, email, { status: "received" });
    }
  }
}

export function retryEmail(caller: Caller, id: string): InboundEmail {
  const { database, family } = caller;
  return database.transaction(() => {
    const email = getRecord(caller, emailRules, id);
    if (!email.isRetryable) throw new ConflictError("not_retryable", "This email can't be read again.");
    // A microtask, so that the first transaction of parsing does not start inside this one's commit callbacks.
    database.afterCommit(`parse ${id}`, () => queueMicrotask(() => startParsing(caller, family.id)));
    return updateRecord(caller, emailRules, email, {
      status: "received",
      reason: null,
      notices: [],
      isRetryable: false,
    });
  });
}
