import type { InboundEmail } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import type { EmailContent } from "../../reading/mail/emailContent";
import type { readEmail } from "../../reading/mail/readEmail";
import type { Finding } from "../../reading/prose";
import { createReadingContext } from "../assistant/readingContext";

const READ_TASK = { script: "mailWorker", method: "readEmail", timeoutMs: 30_000 };

/** The only step that depends on the reader: extraction comes before it, and the calendar comparison after it. */
export function proposeFromEmail(
  caller: Caller,
  email: InboundEmail,
  content: EmailContent,
): Promise<Finding[]> {
  const context = createReadingContext(caller, Date.parse(email.receivedAt));
  return caller.adapters.workerPool.run<typeof readEmail>(READ_TASK, caller.family.id, { content, context });
}
