import type { DateTime } from "luxon";

export interface OriginalEmail {
  from: string;
  subject: string;
  text?: string;
  html?: string;
}

interface ForwardFormat {
  subjectPrefix: string;
  /** A luxon format string. */
  dateFormat: string;
  formatHeaders: (original: OriginalEmail, date: string) => string;
  quotePrefix?: string;
}

const FORWARD_FORMATS = {
  gmail: {
    subjectPrefix: "Fwd",
    dateFormat: "EEE, MMM d, yyyy 'at' h:mm a",
    formatHeaders: ({ from, subject }, date) =>
      `---------- Forwarded message ---------\nFrom: ${from}\nDate: ${date}\nSubject: ${subject}`,
  },
  apple: {
    subjectPrefix: "Fwd",
    dateFormat: "MMMM d, yyyy 'at' h:mm:ss a ZZZZ",
    formatHeaders: ({ from, subject }, date) =>
      `Begin forwarded message:\n\nFrom: ${from}\nSubject: ${subject}\nDate: ${date}`,
    quotePrefix: "> ",
  },
  outlook: {
    subjectPrefix: "FW",
    dateFormat: "EEEE, MMMM d, yyyy h:mm a",
    formatHeaders: ({ from, subject }, date) => `From: ${from}\nSent: ${date}\nSubject: ${subject}`,
  },
  yahoo: {
    subjectPrefix: "Fw",
    dateFormat: "EEEE, MMMM d, yyyy, hh:mm:ss a ZZZZ",
    formatHeaders: ({ from, subject }, date) =>
      `----- Forwarded Message ----- From: ${from}Sent: ${date}Subject: ${subject}`,
  },
  thunderbird: {
    subjectPrefix: "Fwd",
    dateFormat: "EEE, d MMM yyyy HH:mm:ss ZZZ",
    formatHeaders: ({ from, subject }, date) =>
      `-------- Forwarded Message --------\nSubject: \t${subject}\nDate: \t${date}\nFrom: \t${from}`,
  },
} satisfies Record<string, ForwardFormat>;

export type MailClient = keyof typeof FORWARD_FORMATS;
export const MAIL_CLIENTS = Object.keys(FORWARD_FORMATS) as MailClient[];

/** Quotes `original` under the forwarder's `note`, the way the Forward command of `client` does. */
export function composeForward(
  original: OriginalEmail,
  sentAt: DateTime,
  note = "",
  client: MailClient = "gmail",
) {
  const {
    subjectPrefix,
    dateFormat,
    formatHeaders,
    quotePrefix = "",
  }: ForwardFormat = FORWARD_FORMATS[client];
  const subject = `${subjectPrefix}: ${original.subject}`;
  const headers = formatHeaders(original, sentAt.setLocale("en-US").toFormat(dateFormat));
  if (original.html) {
    const preamble = `${note}\n\n${headers}`.replaceAll("<", "&lt;").replaceAll("\n", "<br>");
    return { subject, html: `<div>${preamble}</div><br>${original.html}` };
  }
  return { subject, text: `${note}\n\n${`${headers}\n\n${original.text}`.replace(/^/gm, quotePrefix)}` };
}
