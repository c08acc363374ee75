import PostalMime from "postal-mime";
import { cleanLine } from "../text";

const MAX_HEADER_BYTES = 64 * 1024;

/** Parses only the header section, so the cost does not depend on the size or structure of the body. */
export async function readHeaders(raw: Buffer): Promise<{ subject: string; messageId: string | undefined }> {
  const prefix = raw.subarray(0, MAX_HEADER_BYTES);
  const bodyIndex = prefix.toString("latin1").search(/\n\r?\n|$/);
  const { subject = "", messageId } = await PostalMime.parse(prefix.subarray(0, bodyIndex + 1));
  return { subject: cleanLine(subject), messageId };
}
