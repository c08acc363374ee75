import { Socket } from "node:net";
import type { Settings } from "../config/settings";

const STEP_TIMEOUT_MS = 10_000;
const DEFAULT_TOTAL_TIMEOUT_MS = 20_000;

interface Mailer {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer(settings: Settings, totalTimeoutMs = DEFAULT_TOTAL_TIMEOUT_MS): Mailer {
  return {
    async send(message) {
      // Loaded on first use, to keep it out of start-up time and idle memory.
      const { createTransport } = await import("nodemailer");
      // Each received byte restarts nodemailer's socketTimeout, so the whole exchange needs its own deadline.
      const socket = new Socket();
      const timer = setTimeout(() => socket.destroy(), totalTimeoutMs);
      const transport = createTransport({
        url: settings.SMTP_URL,
        socket,
        connectionTimeout: STEP_TIMEOUT_MS,
        greetingTimeout: STEP_TIMEOUT_MS,
        socketTimeout: STEP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: settings.MAIL_FROM }).finally(() => clearTimeout(timer));
    },
  };
}
