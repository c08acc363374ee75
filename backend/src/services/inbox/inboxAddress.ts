import { randomBytes } from "node:crypto";
import type { Settings } from "../../config/settings";

/** Returns null on a server that takes no mail. */
export function generateInboxAddress({ INBOX_DOMAIN }: Settings): string | null {
  return INBOX_DOMAIN ? `family-${randomBytes(10).toString("hex")}@${INBOX_DOMAIN}` : null;
}
