import type { InboundEmail } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import type { EmailContent } from "../../reading/mail/emailContent";
import type { readEmail } from "../../reading/mail/readEmail";
import type { Finding } from "../../reading/prose";
import { createReadingContext } from "../assistant/readingContext";
import { startModelSession } from "../model/modelSession";
import { readEmailWithModel } from "../model/readEmailWithModel";
import { MAIL_WORKER } from "./extractEmail";

const READ_TASK = { ...MAIL_WORKER, method: "readEmail" };

/** The only step that depends on the reader: extraction comes before it, and the calendar comparison after it. */
export async function proposeFromEmail(
  caller: Caller,
  email: InboundEmail,
  content: EmailContent,
): Promise<Finding[]> {
  const context = createReadingContext(caller, Date.parse(email.receivedAt));
  const model = startModelSession(caller);
  const modelItems = model && (await readEmailWithModel(model, content, context));
  const input = { content, context, modelItems };
  return caller.adapters.workerPool.run<typeof readEmail>(READ_TASK, caller.family.id, input);
}
