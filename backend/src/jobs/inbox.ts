import { resumeParsing } from "../services/inbox/parsingQueue";
import { removeExpiredEmails } from "../services/inbox/retention";
import type { Job } from "./scheduler";

export const inboxJob: Job = {
  name: "inbox",
  intervalMs: 15_000,
  run(context) {
    removeExpiredEmails(context);
    resumeParsing(context);
  },
};
