import { getDayAt, isDay, toInstant, type Draft, type InboundEmail, type Proposal } from "@wrenhouse/domain";
import type { Caller, FamilyScope } from "../../context";
import { NotFoundError } from "../../errors";
import { memberTable } from "../../models/members";
import { getFindingDate } from "../../reading/prose/duplicates";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";
import { createCaller } from "../scopes";
import { emailRules, listEmailDrafts } from "./emailRules";
import { resolveEventUpdates } from "./eventUpdates";
import { extractEmail } from "./extractEmail";
import { proposeFromEmail } from "./proposeFromEmail";

const MAX_DRAFTS_PER_EMAIL = 60;
const DRAFT_LIMIT_NOTICE = `Only the first ${MAX_DRAFTS_PER_EMAIL} dates became drafts.`;

function flagPastDate({ clock, family }: Caller, proposal: Proposal): Proposal {
  const date = getFindingDate(proposal);
  const now = isDay(date) ? getDayAt(clock.now(), family.timeZone) : toInstant(clock.now());
  if (date === "" || date >= now || proposal.payload.rrule) return proposal;
  const warning = {
    field: proposal.kind === "event" ? "start" : "dueAt",
    message: "This date has already passed",
  };
  return { ...proposal, warnings: [...(proposal.warnings ?? []), warning] };
}

function createForwarderCaller(scope: FamilyScope, { memberId }: InboundEmail): Caller {
  const member = memberId && memberTable.find(scope.database, scope.family.id, memberId);
  if (!member) throw new NotFoundError("member");
  return createCaller(scope, member);
}

/** After a retry, the drafts of the earlier attempt stay, and only new proposals are added to them. */
function storeDrafts(
  caller: Caller,
  emailId: string,
  proposals: Proposal[],
  outcome: Pick<InboundEmail, "notices" | "isRetryable">,
): Draft[] {
  return caller.database.transaction(() => {
    const email = getRecord(caller, emailRules, emailId);
    const earlierDrafts = listEmailDrafts(caller, email);
    const newProposals = proposals.filter(
      ({ kind, rawText }) => !earlierDrafts.some((draft) => draft.kind === kind && draft.rawText === rawText),
    );
    const drafts = proposeDrafts(caller, { origin: "email", batchId: emailId }, newProposals);
    const draftIds = [...earlierDrafts, ...drafts].map(({ id }) => id);
    updateRecord(caller, emailRules, email, { ...outcome, status: "parsed", draftIds });
    return drafts;
  });
}

/** Does nothing if the email was deleted while it was being parsed. */
async function markFailed(scope: FamilyScope, emailId: string, error?: Error): Promise<void> {
  await scope.database.waitUntilWritable();
  const email = emailRules.table.find(scope.database, scope.family.id, emailId);
  if (!email) return;
  if (error) scope.logger.error({ emailId, err: error }, "Parsing an email failed");
  updateRecord(scope, emailRules, email, {
    status: "failed",
    isRetryable: true,
    reason: error ? "internal_error" : "malformed",
  });
}

/** Takes `email` from "received" to "parsed" or "failed". Returns the drafts that it created. */
export async function parseEmail(scope: FamilyScope, email: InboundEmail): Promise<Draft[]> {
  updateRecord(scope, emailRules, email, { status: "parsing", reason: null });
  try {
    const content = await extractEmail(scope, email);
    if (!content) {
      await markFailed(scope, email.id);
      return [];
    }
    const findings = await proposeFromEmail(createForwarderCaller(scope, email), email, content);
    await scope.database.waitUntilWritable();
    // A new caller, because the member or the family may have changed while the workers ran.
    const caller = createForwarderCaller(scope, email);
    const proposals = resolveEventUpdates(caller, findings.slice(0, MAX_DRAFTS_PER_EMAIL)).map((proposal) =>
      flagPastDate(caller, proposal),
    );
    const notices =
      findings.length > MAX_DRAFTS_PER_EMAIL ? [...content.notices, DRAFT_LIMIT_NOTICE] : content.notices;
    return storeDrafts(caller, email.id, proposals, { notices, isRetryable: content.hasFileError });
  } catch (error) {
    await markFailed(scope, email.id, error as Error);
    return [];
  }
}
