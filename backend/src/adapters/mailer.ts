import type { Settings } from "../config/settings";

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer(settings: Settings): Mailer {
  return {
    async send(message) {
      // Loaded on first use, to keep it out of start-up time and idle memory.
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: settings.MAIL_FROM });
    },
  };
}
