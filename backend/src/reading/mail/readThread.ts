import { formatDay, getDayOf, instantSchema } from "@wrenhouse/domain";
import { findDatePhrases, resolveWhen } from "../dates";
import { findPossibleMemberIds } from "../names";
import { listProseFindings, type Finding } from "../prose";
import { getFindingDate } from "../prose/duplicates";
import { readProposals } from "../speech/proposals/readProposals";
import { pattern, toAlternation, type ReadingContext } from "../text";
import { STARTS_WITH_TASK_VERB } from "../vocabulary";
import { getMessageText, listLatestMessages, type EmailMessage, type EmailThread } from "./emailContent";
import { completeMonthLists } from "./monthLists";
import { readNote, toReminderNote } from "./notes";

const NOON = { hour: 12, minute: 0, isExact: true };
const MAX_SHORT_REPLY_LENGTH = 500;
const NEW_TIME_CUE = pattern`\b${toAlternation("make it, instead, say, we do, about, works, better, move, push")}\b`;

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

  const { subject, senderName } = message;
  const blocks = completeMonthLists(message.blocks);
  // A member's own name says nothing about what they wrote.
  const isFromForwarder = findPossibleMemberIds(senderName, context.members).includes(context.speakerId);
  const source = { topic: subject, senderName: isFromForwarder ? "" : senderName, memberIds };
  const findings = listProseFindings(blocks, context, source);
  const isSubjectNeeded =
    (blocks.length === 0 || findDatePhrases(subject, context).length > 0) &&
    !findings.some(({ payload }) => payload.start ?? payload.dueAt);
  if (!isSubjectNeeded) return findings;
  return STARTS_WITH_TASK_VERB.test(subject)
    ? readProposals(subject, context)
    : listProseFindings([{ text: subject }, ...blocks], context, source);
}

/** Gives `reply` the title of the event that it quotes, and that event's day if it changes only the time. */
function completeReply(reply: EmailMessage, quotedEvent: Finding, context: ReadingContext): EmailMessage {
  const subject = String(quotedEvent.payload.title);
  const text = getMessageText(reply).slice(0, MAX_SHORT_REPLY_LENGTH);
  const [phrase, ...otherPhrases] = findDatePhrases(text, context);
  if (!phrase?.when.time || phrase.when.day || otherPhrases.length > 0 || !NEW_TIME_CUE.test(text))
    return { ...reply, subject };
  const day = getDayOf(getFindingDate(quotedEvent), context.timeZone);
  return {
    ...reply,
    subject,
    blocks: [{ text: `${formatDay(day, "en-US", "monthAndDay")} at ${phrase.text}` }],
  };
}

/** A reply is about the members of the event that it quotes, unless it names others. */
function readReply(reply: EmailMessage, quotedEvent: Finding, context: ReadingContext): Finding[] {
  const { memberIds = [] } = quotedEvent.payload as { memberIds?: string[] };
  return readMessage(completeReply(reply, quotedEvent, context), context, memberIds);
}

/** The latest message that names a date has the last word. A bare "See you then!" defers to what it quotes. */
export function readThread(thread: EmailThread, context: ReadingContext, memberIds: string[]): Finding[] {
  return listLatestMessages(thread).reduceRight<Finding[]>((quotedFindings, message) => {
    const messageContext = getMessageContext(message, context);
    const [quotedEvent, ...otherEvents] = quotedFindings.filter(({ kind }) => kind === "event");
    const findings =
      quotedEvent && otherEvents.length === 0
        ? readReply(message, quotedEvent, messageContext)
        : readMessage(message, messageContext, memberIds);
    return findings.some(getFindingDate) || quotedFindings.length === 0 ? findings : quotedFindings;
  }, []);
}
