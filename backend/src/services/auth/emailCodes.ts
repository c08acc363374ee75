import { MINUTE_MS, SIGN_IN_CODE_LENGTH } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { HttpError } from "../../errors";
import { deleteSignInCode, findSignInCode, saveSignInCode } from "../../models/signInCodes";
import { assertAttemptsRemain, buildHourlyLimit, consumeAttempt, recordAttempt } from "./attemptLimits";
import { generateDigits, hashWithSecret } from "./secrets";

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;
const MAX_CODES_PER_ADDRESS_PER_HOUR = 10;
const MAX_CODES_PER_CLIENT_PER_HOUR = 30;
const MAX_FAILURES_PER_CLIENT_PER_HOUR = 30;

/** A request to prove ownership of `email`. A code is valid only for the `purpose` that it was sent for. */
export interface EmailChallenge {
  purpose: string;
  email: string;
  clientAddress: string;
}

/** `instruction` is the mail's first sentence, which tells the reader what the code is for. */
export async function sendEmailCode(
  context: AppContext,
  challenge: EmailChallenge,
  instruction: string,
): Promise<void> {
  const { database, settings, clock } = context;
  const { purpose, email, clientAddress } = challenge;
  consumeAttempt(context, [
    buildHourlyLimit(`code request for ${email}`, MAX_CODES_PER_ADDRESS_PER_HOUR),
    buildHourlyLimit(`code request from ${clientAddress}`, MAX_CODES_PER_CLIENT_PER_HOUR),
  ]);

  const code = generateDigits(SIGN_IN_CODE_LENGTH);
  saveSignInCode(database, {
    emailHash: hashWithSecret(settings, purpose, email),
    codeHash: hashWithSecret(settings, purpose, `${email} ${code}`),
    failureCount: 0,
    expiresAtMs: clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });

  const validity = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`;
  try {
    await context.adapters.mailer.send({
      to: email,
      subject: `${code} is your Wrenhouse code`,
      text: [instruction, code, validity].join("\n\n"),
    });
  } catch (error) {
    context.logger.error({ err: error }, "Sending through SMTP_URL failed");
    throw new HttpError(
      503,
      "mail_unavailable",
      "We couldn't send the email. Check the address and try again.",
    );
  }
}

/** Returns whether `code` is the current one. A correct code is consumed. */
export function consumeEmailCode(context: AppContext, challenge: EmailChallenge, code: string): boolean {
  const { database, settings, clock } = context;
  const { purpose, email, clientAddress } = challenge;
  const limits = [buildHourlyLimit(`code failure from ${clientAddress}`, MAX_FAILURES_PER_CLIENT_PER_HOUR)];
  assertAttemptsRemain(context, limits);

  const stored = findSignInCode(database, hashWithSecret(settings, purpose, email), clock.now());
  const codeHash = hashWithSecret(settings, purpose, `${email} ${code}`);
  if (stored?.codeHash === codeHash && stored.failureCount < MAX_FAILURES_PER_CODE) {
    deleteSignInCode(database, stored.emailHash);
    return true;
  }
  if (stored) saveSignInCode(database, { ...stored, failureCount: stored.failureCount + 1 });
  recordAttempt(context, limits);
  return false;
}

/** Like consumeEmailCode, but throws 401. Only for a caller with no session, since a 401 signs a phone out. */
export function verifySignInCode(context: AppContext, challenge: EmailChallenge, code: string): void {
  if (!consumeEmailCode(context, challenge, code)) throw new HttpError(401, "invalid_code", "Code not valid");
}
