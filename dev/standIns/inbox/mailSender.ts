import { createTransport, type SendMailOptions } from "nodemailer";

/** Delivers `message` over SMTP to the listener on this machine, as the sender's mail provider would. */
export function deliverEmail(port: number, message: SendMailOptions) {
  return createTransport({ host: "127.0.0.1", port, ignoreTLS: true }).sendMail(message);
}
