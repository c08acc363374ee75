import { instantSchema } from "@wrenhouse/domain";
import { findDatePhrases, resolveWhen } from "../dates";
import { listProseFindings, type Finding } from "../prose";
import type { ReadingContext } from "../text";
import type { EmailMessage, EmailThread } from "./emailContent";
import { readNote, toReminderNote } from "./notes";

const NOON = { hour: 12, minute: 0, isExact: true };
/** A reply and the two messages before it. Older ones are mostly superseded. */
const MAX_MESSAGES_READ = 3;

function parseSentInstant(dateText: string, context: ReadingContext): string | undefined {
  const when = findDatePhrases(dateText, context).find((phrase) => phrase.when.hasYear)?.when;
  return (
    instantSchema.safeParse(dateText).data ?? (when && resolveWhen({ time: NOON, ...when }, context)?.start)
  );
}

/** Makes "tomorrow" count from when `message` was sent, not from when it was forwarded. */
export function getMessageContext(
  message: EmailMessage | undefined,
  context: ReadingContext,
): ReadingContext {
  const sentAt = parseSentInstant(message?.dateText ?? "", context);
  return sentAt ? { ...context, referenceMs: Math.min(Date.parse(sentAt), context.referenceMs) } : context;
}

function readMessage(message: EmailMessage, context: ReadingContext, memberIds: string[]): Finding[] {
  const reminderNote = toReminderNote(message);
  if (reminderNote) return readNote(reminderNote, context);

  const { subject, senderName, blocks } = message;
  const source = { topic: subject, senderName, memberIds };
  const findings = listProseFindings(blocks, context, source);
  const isDateOnlyInSubject =
    findDatePhrases(subject, context).length > 0 &&
    !findings.some(({ payload }) => payload.start ?? payload.dueAt);
  return isDateOnlyInSubject ? listProseFindings([{ text: subject }, ...blocks], context, source) : findings;
}

/** The latest message that names a date has the last word. A bare "See you then!" defers to what it quotes. */
export function readThread(thread: EmailThread, context: ReadingContext, memberIds: string[]): Finding[] {
  for (const message of thread.slice(0, MAX_MESSAGES_READ)) {
    const findings = readMessage(message, getMessageContext(message, context), memberIds);
    if (findings.length > 0) return findings;
  }
  return [];
}
