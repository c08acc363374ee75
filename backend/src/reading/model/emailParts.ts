import { listLatestMessages, type EmailContent, type EmailMessage } from "../mail/emailContent";
import { groupRows } from "../page/layout/bounds";
import { joinTexts, toSegment } from "../page/layout/segments";

/** A message or an attached page, as text. */
interface EmailPart {
  text: string;
  /** The message whose date a "tomorrow" in `text` counts from. */
  message: EmailMessage | undefined;
}

/** Lists the parts that a model reads. Invitations, reservations and the forwarder's note stay with the built-in reader. */
export function listEmailParts({ threads, pages }: EmailContent): EmailPart[] {
  const messageParts = threads.flatMap(listLatestMessages).map((message) => {
    const { senderName, subject, blocks } = message;
    const lines = [`From: ${senderName}`, `Subject: ${subject}`, ...blocks.map(({ text }) => text)];
    return { text: lines.join("\n"), message };
  });
  const pageParts = pages.map((lines) => {
    const rows = groupRows(lines.map(toSegment)).map((row) => joinTexts(row));
    return { text: rows.join("\n"), message: threads[0]?.[0] };
  });
  return [...messageParts, ...pageParts];
}
