import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import type { Logger } from "pino";
import type { SMTPServerDataStream, SMTPServerOptions } from "smtp-server";
import type { Settings } from "../../config/settings";

const MAX_MESSAGE_BYTES = 40 * 1024 ** 2;
const MAX_BUFFERED_BYTES = 5 * MAX_MESSAGE_BYTES;
const MAX_CLIENTS = 500;
const MAX_RECIPIENTS = 10;
const CLOSE_TIMEOUT_MS = 2000;

export interface Delivery {
  raw: Buffer;
  /** The MAIL FROM address; empty for a bounce. */
  envelopeSender: string;
  recipients: string[];
  clientIp: string;
  heloName: string;
}

interface DeliveryHandlers {
  isKnownRecipient: (address: string) => boolean;
  /** The client gets its 250 only after this resolves. */
  receiveDelivery: (delivery: Delivery) => Promise<void>;
}

/** A refusal whose code and message are sent to the SMTP client. A 4xx code makes the client try again later. */
export class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

function loadSecurityOptions({ INBOX_TLS_KEY_FILE, INBOX_TLS_CERT_FILE }: Settings): SMTPServerOptions {
  // Without a certificate, smtp-server would offer STARTTLS with a private key that is published in its source.
  if (!INBOX_TLS_KEY_FILE || !INBOX_TLS_CERT_FILE) return { disabledCommands: ["AUTH", "STARTTLS"] };
  try {
    const [key, cert] = [readFileSync(INBOX_TLS_KEY_FILE), readFileSync(INBOX_TLS_CERT_FILE)];
    // Throws if either file is not PEM, or if they do not belong together.
    createSecureContext({ key, cert });
    return { disabledCommands: ["AUTH"], key, cert, minVersion: "TLSv1.2" };
  } catch (cause) {
    throw new Error(`INBOX_TLS_KEY_FILE, INBOX_TLS_CERT_FILE: cannot load (${String(cause)})`, { cause });
  }
}

/** Returns a function that reads one message into memory and passes it on, within a byte limit shared by all calls. */
function createMessageBufferer() {
  let totalBufferedBytes = 0;
  return async (stream: SMTPServerDataStream, handleMessage: (raw: Buffer) => Promise<void>) => {
    const chunks: Buffer[] = [];
    let bufferedBytes = 0;
    try {
      // A refusal can be sent only after the last byte, so excess chunks are read and dropped.
      for await (const chunk of stream as AsyncIterable<Buffer>) {
        if (stream.sizeExceeded || totalBufferedBytes >= MAX_BUFFERED_BYTES) continue;
        chunks.push(chunk);
        bufferedBytes += chunk.length;
        totalBufferedBytes += chunk.length;
      }
      if (stream.sizeExceeded) throw new SmtpError(552, `Message exceeds ${MAX_MESSAGE_BYTES} bytes`);
      if (bufferedBytes < stream.byteLength) throw new SmtpError(452, "Server busy, try again later");
      await handleMessage(Buffer.concat(chunks));
    } finally {
      totalBufferedBytes -= bufferedBytes;
    }
  };
}

/** Starts a receive-only SMTP server, which has no code to relay or answer mail. Returns the function that stops it. */
export async function startSmtpListener(
  settings: Settings,
  logger: Logger,
  { isKnownRecipient, receiveDelivery }: DeliveryHandlers,
): Promise<() => Promise<void>> {
  const { SMTPServer } = await import("smtp-server");
  const bufferMessage = createMessageBufferer();

  function toSmtpError(error: Error): SmtpError {
    if (error instanceof SmtpError) return error;
    logger.warn({ err: error }, "Inbound message was not stored");
    return new SmtpError(451, "Local error, try again later");
  }

  const smtpServer = new SMTPServer({
    ...loadSecurityOptions(settings),
    name: settings.INBOX_DOMAIN,
    size: MAX_MESSAGE_BYTES,
    maxClients: MAX_CLIENTS,
    maxRecipients: MAX_RECIPIENTS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(isKnownRecipient(address) ? null : new SmtpError(550, "No such recipient")),
    onData(stream, { envelope, remoteAddress, hostNameAppearsAs }, callback) {
      bufferMessage(stream, (raw) =>
        receiveDelivery({
          raw,
          envelopeSender: envelope.mailFrom ? envelope.mailFrom.address : "",
          recipients: envelope.rcptTo.map(({ address }) => address),
          clientIp: remoteAddress,
          heloName: hostNameAppearsAs,
        }),
      ).then(
        () => callback(),
        (error: Error) => callback(toSmtpError(error)),
      );
    },
  });
  smtpServer.on("error", (error: NodeJS.ErrnoException) =>
    logger.debug({ code: error.code }, "Inbound SMTP connection failed"),
  );

  const { INBOX_SMTP_HOST: host = settings.HOST, INBOX_SMTP_PORT: port } = settings;
  try {
    await once(smtpServer.listen(port, host), "listening");
  } catch (cause) {
    const message = `INBOX_SMTP_HOST, INBOX_SMTP_PORT: cannot listen on ${host}:${port} (${String(cause)})`;
    throw new Error(message, { cause });
  }
  return () => new Promise((resolve) => smtpServer.close(resolve));
}
