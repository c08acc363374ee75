import { MAX_TITLE_LENGTH } from "@wrenhouse/domain";
import type { TextBlock } from "../prose/textBlock";
import type { EmailMessage, EmailThread } from "./emailContent";

const SUBJECT_PREFIXES = /^(\s*(fwd?|re)\s*:\s*|\s*\[[^\]]*\]\s*)+/i;
const FORWARDED_SUBJECT = /^\W*fwd?\s*:/i;
const FORWARD_MARKER = /^\W*(begin )?forwarded message\W*$/i;
const SEPARATOR_LINE = /^\W*(original message\W*)?$/i;
const HEADER_LINE =
  /^(from|to|cc|bcc|reply-to|sent|date|subject|importance|attachments|organi[sz]ation):\s*(.*)/i;
const REPLY_ATTRIBUTION = /^On (.{6,200})\bwrote:$/i;
const RUN_TOGETHER_HEADERS = /From: .*(Sent|Date|Subject): /i;
const HEADER_BOUNDARY = /(?=(?:From|To|Cc|Sent|Date|Subject): )/i;

interface Section extends EmailMessage {
  /** The section before this one forwards it, as opposed to replying to it. */
  isForwarded: boolean;
}

/** Yahoo writes the marker and all the header fields on one line. */
function splitRunTogetherHeaders(block: TextBlock): TextBlock[] {
  if (!RUN_TOGETHER_HEADERS.test(block.text)) return [block];
  return block.text.split(HEADER_BOUNDARY).map((text) => ({ text: text.trim(), isAttached: true }));
}

/** Reads the quoted header fields that start at `startIndex`, if there are any. */
function readQuotedHeaders(blocks: TextBlock[], startIndex: number) {
  const values = new Map<string, string>();
  let blockCount = 0;
  for (let block = blocks[startIndex]; block; block = blocks[startIndex + ++blockCount]) {
    const [, name, value = ""] = HEADER_LINE.exec(block.text) ?? [];
    const key = name?.toLowerCase().replace("sent", "date");
    const isAddressContinuation = blockCount > 0 && block.isAttached && /@\S+[>,;]$/.test(block.text);
    if (key ? values.has(key) : !isAddressContinuation) break;
    if (key) values.set(key, value.slice(0, MAX_TITLE_LENGTH));
  }
  return values.has("from") && values.has("subject") ? { values, blockCount } : undefined;
}

function getDisplayName(mailbox: string): string {
  return mailbox.replace(/[<[].*|\S*@.*|"/g, "").trim();
}

function splitSections(message: EmailMessage): Section[] {
  const blocks = message.blocks
    .flatMap(splitRunTogetherHeaders)
    .filter(({ text }) => !SEPARATOR_LINE.test(text));
  let section: Section = { ...message, blocks: [], isForwarded: false };
  const sections = [section];
  let nextIndex = 0;

  for (const [index, block] of blocks.entries()) {
    if (index < nextIndex || FORWARD_MARKER.test(block.text)) continue;
    const headers = readQuotedHeaders(blocks, index);
    const attribution = REPLY_ATTRIBUTION.exec(block.text)?.[1];
    if (!headers && !attribution) {
      section.blocks.push(block);
      continue;
    }
    const hasForwardCue =
      FORWARD_MARKER.test(blocks[index - 1]?.text ?? "") || FORWARDED_SUBJECT.test(section.subject);
    section = {
      subject: headers?.values.get("subject") ?? section.subject,
      senderName: getDisplayName(headers?.values.get("from") ?? ""),
      dateText: headers?.values.get("date") ?? attribution ?? section.dateText,
      blocks: [],
      isForwarded: hasForwardCue,
    };
    sections.push(section);
    nextIndex = index + (headers?.blockCount ?? 1);
  }
  return sections.map((each) => ({
    ...each,
    senderName: each.senderName.slice(0, MAX_TITLE_LENGTH),
    subject: each.subject.slice(0, MAX_TITLE_LENGTH).replace(SUBJECT_PREFIXES, ""),
  }));
}

/**
 * Separates what each forwarder wrote on top from the innermost message and the earlier messages that it
 * quotes.
 */
export function splitForwards(message: EmailMessage): { notes: EmailMessage[]; thread: EmailThread } {
  const sections = splitSections(message);
  const originalIndex = sections.findIndex((_, index) => !sections[index + 1]?.isForwarded);
  return { notes: sections.slice(0, originalIndex), thread: sections.slice(originalIndex) };
}
