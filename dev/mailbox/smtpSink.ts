import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface CapturedMail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpSink {
  url: string;
  /** Newest first. */
  messages: CapturedMail[];
  stop: () => Promise<void>;
}

/** A real SMTP server on a free loopback port, which keeps each message in memory and delivers none. */
export async function startSmtpSink(onMessage?: (message: CapturedMail) => void): Promise<SmtpSink> {
  const messages: CapturedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = "", text = "" }) => {
          const message = { to: session.envelope.rcptTo[0]?.address ?? "", subject, text };
          messages.unshift(message);
          onMessage?.(message);
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
