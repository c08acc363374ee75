import { DateTime } from "luxon";
import { createTransport, type SendMailOptions } from "nodemailer";

interface OriginalEmail {
  from: string;
  subject: string;
  text: string;
}

/** Delivers `message` over SMTP to the listener on this machine, as the sender's mail provider would. */
export function deliverEmail(port: number, message: SendMailOptions) {
  return createTransport({ host: "127.0.0.1", port, ignoreTLS: true }).sendMail(message);
}

/** Quotes `original` the way Gmail's Forward does, under the forwarder's `note`. */
export function composeForward(original: OriginalEmail, sentAt: DateTime, note = "") {
  const lines = [
    note,
    "",
    "---------- Forwarded message ---------",
    `From: ${original.from}`,
    `Date: ${sentAt.setLocale("en-US").toFormat("EEE, MMM d, yyyy 'at' h:mm a")}`,
    `Subject: ${original.subject}`,
    "",
    original.text,
  ];
  return { subject: `Fwd: ${original.subject}`, text: lines.join("\n") };
}
