import { z } from "zod";
import { defineCollection, NEVER_EDITED, type RecordOf } from "../records";

export const EMAIL_LIFETIME_DAYS = 30;
export const REJECTED_EMAIL_LIFETIME_DAYS = 7;

export type RejectionReason = "unknown_sender" | "child_sender" | "unverified_sender";

/** Why an email was rejected, why it is still "received", or why it failed. */
export type EmailStatusReason = RejectionReason | "plan_limit" | "malformed" | "internal_error";

interface InboundEmailState {
  /** The address in the From header. */
  from: string;
  subject: string;
  receivedAt: string;
  status: "received" | "parsing" | "parsed" | "failed" | "rejected";
  reason: EmailStatusReason | null;
  /** One sentence for each part of a parsed email that was skipped. */
  notices: string[];
  /** Whether parsing met an error that another attempt might not. */
  isRetryable: boolean;
  draftIds: string[];
  /** The adult who forwarded the email; null if it was rejected. */
  memberId: string | null;
}

export const inboundEmailCollection = defineCollection({
  name: "inbox",
  entity: "email",
  isAdultsOnly: true,
  fieldsSchema: z.custom<object>(),
  getInitialState: (): InboundEmailState => ({
    from: "",
    subject: "",
    receivedAt: NEVER_EDITED,
    status: "received",
    reason: null,
    notices: [],
    isRetryable: false,
    draftIds: [],
    memberId: null,
  }),
});
export type InboundEmail = RecordOf<typeof inboundEmailCollection>;

/** The response of GET /inbox/:id/text. */
export interface EmailText {
  text: string;
}
