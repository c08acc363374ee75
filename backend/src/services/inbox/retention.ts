import { DAY_MS, EMAIL_LIFETIME_DAYS, REJECTED_EMAIL_LIFETIME_DAYS, toInstant } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { listExpiredEmails } from "../../models/inboundEmails";
import { removeRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { emailRules } from "./emailRules";

export function removeExpiredEmails(context: AppContext): void {
  const { database, clock } = context;
  const cutoff = toInstant(clock.now() - EMAIL_LIFETIME_DAYS * DAY_MS);
  const rejectedCutoff = toInstant(clock.now() - REJECTED_EMAIL_LIFETIME_DAYS * DAY_MS);
  database.transaction(() => {
    for (const email of listExpiredEmails(database, cutoff, rejectedCutoff)) {
      // An email that waited for the plan limit can have recent drafts, which keep their own lifetime.
      removeRecord(createFamilyScope(context, email.familyId), emailRules, { ...email, draftIds: [] });
    }
  });
}
