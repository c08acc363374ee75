import { getDayOf } from "@wrenhouse/domain";
import type { EmailItemKind } from "../model/itemPrompts";
import type { ModelItem } from "../model/itemSchemas";
import { resolveEmailItems } from "../model/resolveEmailItems";
import { findChildIds, findMemberIds } from "../names";
import { readPage } from "../page";
import type { Finding } from "../prose";
import { getFindingDate, mergeCoverMessage, mergeFindings } from "../prose/duplicates";
import type { ReadingContext } from "../text";
import { getMessageText, type EmailContent } from "./emailContent";
import { readInvitation } from "./invitations";
import { readNote } from "./notes";
import { getMessageContext, readThread } from "./readThread";
import { readReservations } from "./reservations";

/**
 * "This is for Mia" on top of a forward. The forwarder is left out, because their name is usually a
 * signature.
 */
function findNotedMemberIds(
  { notes: [note] }: EmailContent,
  { members, speakerId }: ReadingContext,
): string[] {
  return findMemberIds(getMessageText(note), members).filter((id) => id !== speakerId);
}

/** An event that is nobody's yet goes to the children in its title, or else to `defaultMemberIds`. */
function applyDefaultMembers(finding: Finding, defaultMemberIds: string[], context: ReadingContext): Finding {
  const { kind, payload } = finding;
  if (kind !== "event" || (Array.isArray(payload.memberIds) && payload.memberIds.length > 0)) return finding;
  const titleIds = findChildIds(String(payload.title), context);
  return {
    ...finding,
    payload: { ...payload, memberIds: titleIds.length > 0 ? titleIds : defaultMemberIds },
  };
}

interface EmailInput {
  content: EmailContent;
  /** Its `referenceMs` is the time at which the email arrived. */
  context: ReadingContext;
  /**
   * What a model server read in the messages and pages. If any is usable, they replace the built-in reading
   * of those.
   */
  modelItems?: ModelItem<EmailItemKind>[];
}

export function readEmail({ content, context, modelItems }: EmailInput): Finding[] {
  const memberIds = findNotedMemberIds(content, context);
  const original = content.threads[0]?.[0];
  const originalContext = { ...getMessageContext(original, context), senderName: original?.senderName };

  const structuredFindings = [
    ...content.invitations.flatMap((invitation) => readInvitation(invitation, originalContext)),
    ...readReservations(content.jsonLdScripts, context),
  ];
  const modelFindings = modelItems && resolveEmailItems(modelItems, content, context);
  const textFindings = modelFindings?.length
    ? modelFindings
    : mergeCoverMessage(
        content.threads.flatMap((thread) => readThread(thread, context, memberIds)),
        content.pages.flatMap((lines) => readPage(lines, "event", originalContext)).filter(getFindingDate),
        context.timeZone,
      );
  // The text around an invitation restates it less exactly, sometimes in another time zone.
  const getEventDay = (finding: Finding) =>
    finding.kind === "event" ? getDayOf(getFindingDate(finding), context.timeZone) : undefined;
  const structuredDays = new Set(structuredFindings.map(getEventDay));
  const findings = [
    ...structuredFindings,
    ...textFindings.filter((finding) => !structuredDays.has(getEventDay(finding))),
  ];

  const firstEventDay = findings.map(getEventDay).find(Boolean);
  findings.push(
    ...content.notes.flatMap((note) => readNote(note, getMessageContext(note, context), firstEventDay)),
  );
  const defaultMemberIds = memberIds.length > 0 ? memberIds : findChildIds(getMessageText(original), context);
  return mergeFindings(
    findings.map((finding) => applyDefaultMembers(finding, defaultMemberIds, context)),
    context.timeZone,
  );
}
