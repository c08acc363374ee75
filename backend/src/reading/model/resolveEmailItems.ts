import type { EmailContent } from "../mail/emailContent";
import { getMessageContext } from "../mail/readThread";
import type { Finding } from "../prose";
import type { ReadingContext } from "../text";
import { listEmailParts } from "./emailParts";
import { createGroundingCheck } from "./grounding";
import type { EmailItemKind } from "./itemPrompts";
import type { ModelItem } from "./itemSchemas";
import { resolveItems } from "./resolveItems";

/** Resolves each item as of the message that holds its quote. An item whose quote is in no part is dropped. */
export function resolveEmailItems(
  items: ModelItem<EmailItemKind>[],
  content: EmailContent,
  context: ReadingContext,
): Finding[] {
  const parts = listEmailParts(content).map((part) => ({
    ...part,
    isGrounded: createGroundingCheck(part.text),
  }));
  return items.flatMap((item) => {
    const part = parts.find(({ isGrounded }) => isGrounded(item.quote));
    return part ? resolveItems([item], part.text, getMessageContext(part.message, context)) : [];
  });
}
