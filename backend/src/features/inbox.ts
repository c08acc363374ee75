import type { AppContext } from "../context";
import { inboxJob } from "../jobs/inbox";
import { inboxEndpoints } from "../routes/inbox";
import { emailRules } from "../services/inbox/emailRules";
import { reconcileInboxAddresses } from "../services/inbox/inboxAddress";
import { requeueInterruptedEmails } from "../services/inbox/parsingQueue";
import { senderRules } from "../services/inbox/senders";
import type { Feature } from "./feature";

async function startListenerIfConfigured(context: AppContext) {
  if (!context.settings.INBOX_DOMAIN) return undefined;
  // Loaded on demand, so that a server that takes no mail never loads the SMTP and DKIM libraries.
  const { startReceiving } = await import("../services/inbox/receiveEmail");
  return startReceiving(context);
}

export const inboxFeature: Feature = {
  collections: [emailRules, senderRules],
  routes: inboxEndpoints,
  jobs: [inboxJob],
  async start(context) {
    reconcileInboxAddresses(context);
    requeueInterruptedEmails(context);
    const stopListener = await startListenerIfConfigured(context);
    return async () => {
      await Promise.all([stopListener?.(), context.adapters.emailLoops.stop()]);
    };
  },
};
