import type { PositionedLine } from "../page/positionedLine";
import type { TextBlock } from "../prose/textBlock";

/** A reply and the two messages before it. Older ones are mostly superseded. */
const LATEST_MESSAGE_COUNT = 3;

export interface EmailMessage {
  subject: string;
  senderName: string;
  /** When the message was sent, as its header or the forwarding program wrote it. */
  dateText: string;
  blocks: TextBlock[];
}

/** A message, followed by the earlier messages that it quotes. */
export type EmailThread = EmailMessage[];

/** Everything in an email that a reader can use, as text. */
export interface EmailContent {
  /** What each forwarder wrote on top, outermost first. */
  notes: EmailMessage[];
  threads: EmailThread[];
  /** The iCalendar text of each invitation. */
  invitations: string[];
  jsonLdScripts: string[];
  /** The pages of PDFs and images. */
  pages: PositionedLine[][];
  /** One sentence for each part that was skipped. */
  notices: string[];
  /** Whether extracting the text of a PDF or image failed. */
  hasFileError: boolean;
}

export function getMessageText(message: EmailMessage | undefined): string {
  return message?.blocks.map(({ text }) => text).join("\n") ?? "";
}

export function listLatestMessages(thread: EmailThread): EmailMessage[] {
  return thread.slice(0, LATEST_MESSAGE_COUNT);
}
