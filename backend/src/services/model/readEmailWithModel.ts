import type { EmailContent } from "../../reading/mail/emailContent";
import { listEmailParts } from "../../reading/model/emailParts";
import { buildItemPrompt, EMAIL_TASK, type EmailItemKind } from "../../reading/model/itemPrompts";
import type { ModelItem } from "../../reading/model/itemSchemas";
import { MAX_PROMPT_TEXT_LENGTH } from "../../reading/model/prompt";
import type { ReadingContext } from "../../reading/text";
import type { ModelSession } from "./modelSession";

/** An email that does not fit in one prompt is left to the built-in reader, because cutting it would lose dates. */
export async function readEmailWithModel(
  model: ModelSession,
  content: EmailContent,
  context: ReadingContext,
): Promise<ModelItem<EmailItemKind>[] | undefined> {
  const text = listEmailParts(content)
    .map((part) => part.text)
    .join("\n\n");
  if (text === "" || text.length > MAX_PROMPT_TEXT_LENGTH) return undefined;
  return (await model.requestReply(buildItemPrompt(EMAIL_TASK, { text }, context)))?.items;
}
