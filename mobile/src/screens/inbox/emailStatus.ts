import {
  DRAFT_LIFETIME_DAYS,
  EMAIL_LIFETIME_DAYS,
  formatCount,
  type Draft,
  type EmailStatusReason,
  type InboundEmail,
} from "@wrenhouse/domain";
import type { IconName, Tone } from "@wrenhouse/ui";

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
  /** Shown when the email has no drafts to show. */
  explanation?: string;
}

const APPEARANCES_BY_REASON: Record<EmailStatusReason, StatusAppearance> = {
  unknown_sender: {
    label: "Rejected: unknown sender",
    tone: "neutral",
    icon: "ban",
    explanation: "This didn't come from one of your family's addresses, so no drafts were made.",
  },
  child_sender: {
    label: "Rejected: sent by a child",
    tone: "neutral",
    icon: "ban",
    explanation: "Only adults can forward email, so no drafts were made.",
  },
  unverified_sender: {
    label: "Rejected: sender not verified",
    tone: "warning",
    icon: "shield-outline",
    explanation:
      "This shows one of your addresses, but that address's mail provider didn't vouch for it. It may be forged.",
  },
  plan_limit: {
    label: "Waiting: monthly limit",
    tone: "warning",
    icon: "hourglass-outline",
    explanation: `This month's assistant actions are used up. We keep this email for ${EMAIL_LIFETIME_DAYS} days, and read it next month or when you upgrade.`,
  },
  malformed: {
    label: "Couldn't be read",
    tone: "danger",
    icon: "alert-circle",
    explanation: "This email arrived damaged. Try forwarding it again.",
  },
  internal_error: {
    label: "Couldn't be read",
    tone: "danger",
    icon: "alert-circle",
    explanation: "Something went wrong while we were reading this. The email is safe, so you can retry.",
  },
};

export function describeEmailStatus(email: InboundEmail, drafts: Draft[]): StatusAppearance {
  if (email.reason) return APPEARANCES_BY_REASON[email.reason];
  if (email.status !== "parsed") {
    return {
      label: "Reading…",
      tone: "neutral",
      icon: "sync",
      explanation: "Its drafts will appear here in a moment.",
    };
  }
  if (email.draftIds.length === 0) {
    const explanation = "We found nothing to add or change in this email.";
    return { label: "Nothing to add", tone: "neutral", icon: "mail-open-outline", explanation };
  }
  // Decided drafts expire too, so by now nothing tells whether these were ever reviewed.
  if (drafts.length === 0) {
    const explanation = `Drafts last ${DRAFT_LIFETIME_DAYS} days. What you confirmed is still in place, and nothing else was added.`;
    return { label: "Drafts expired", tone: "neutral", icon: "time-outline", explanation };
  }
  const pendingCount = drafts.filter(({ status }) => status === "pending").length;
  return pendingCount > 0
    ? { label: `${formatCount(pendingCount, "draft")} to review`, tone: "accent", icon: "mail-unread" }
    : { label: "Done", tone: "success", icon: "checkmark" };
}

/** Nearly every email here is a forward, so the prefix says nothing. */
export function formatSubject({ subject }: InboundEmail): string {
  return subject.replace(/^(fwd?:\s*)+/i, "") || "No subject";
}
