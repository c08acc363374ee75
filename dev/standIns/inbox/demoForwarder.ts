import type { AppContext } from "@wrenhouse/backend/src/context";
import { findMemberByUserId } from "@wrenhouse/backend/src/models/members";
import { findUserByEmail } from "@wrenhouse/backend/src/models/users";
import { createFamilyScope } from "@wrenhouse/backend/src/services/scopes";
import { DateTime } from "luxon";
import type { SendMailOptions } from "nodemailer";
import { TEST_LOGINS } from "../../testLogins";
import { deliverEmail } from "./mailSender";
import { composeSampleEmails } from "./sampleEmails";

/** Sends email from the demo parent to the demo family's address. Returns undefined if there is no such address. */
export function createDemoForwarder(context: AppContext) {
  const { database, settings, clock } = context;
  const from = TEST_LOGINS.dana.email;
  const user = findUserByEmail(database, from);
  const member = user && findMemberByUserId(database, user.id);
  const family = member && createFamilyScope(context, member.familyId).family;
  const [to, port] = [family?.inboxAddress, settings.INBOX_SMTP_PORT];
  if (!to || !port) return undefined;
  return {
    samples: composeSampleEmails(DateTime.fromMillis(clock.now(), { zone: family?.timeZone })),
    forwardEmail: (message: SendMailOptions) => deliverEmail(port, { from, to, ...message }),
  };
}
