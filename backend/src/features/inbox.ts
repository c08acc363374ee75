import { inboxJob } from "../jobs/inbox";
import { inboxEndpoints } from "../routes/inbox";
import { emailRules } from "../services/inbox/emailRules";
import { reconcileInboxAddresses } from "../services/inbox/inboxAddress";
import { requeueInterruptedEmails } from "../services/inbox/parsingQueue";
import { startReceiving } from "../services/inbox/receiveEmail";
import { senderRules } from "../services/inbox/senders";
import type { Feature } from "./feature";

export const inboxFeature: Feature = {
  collections: [emailRules, senderRules],
  routes: inboxEndpoints,
  jobs: [inboxJob],
  async start(context) {
    reconcileInboxAddresses(context);
    requeueInterruptedEmails(context);
    const stopListener = context.settings.INBOX_DOMAIN ? await startReceiving(context) : undefined;
    return async () => {
      await Promise.all([stopListener?.(), context.adapters.emailLoops.stop()]);
    };
  },
};
