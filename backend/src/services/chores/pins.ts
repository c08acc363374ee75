import { canManagePin, HOUR_MS, MINUTE_MS, type Member } from "@wrenhouse/domain";
import type { AppContext, Caller } from "../../context";
import { ForbiddenError, HttpError } from "../../errors";
import { deletePinHash, findPinHash, savePinHash } from "../../models/memberPins";
import { assertAttemptsRemain, recordAttempt } from "../auth/attemptLimits";
import { hashWithSecret } from "../auth/secrets";
import { memberRules } from "../family/memberRules";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";

const MEMBER_FAILURE_LIMIT = { maxAttempts: 5, windowMs: 15 * MINUTE_MS };
const CLIENT_FAILURE_LIMIT = { maxAttempts: 30, windowMs: HOUR_MS };

interface PinAttempt {
  memberId: string;
  pin: string;
  /** The request field that held `pin`, so that the form can show the error beside it. */
  field: "pin" | "childPin";
  clientAddress: string;
}

/** Keyed with the server's secret, because no slow hash could protect four digits in a stolen database. */
function hashPin({ settings }: AppContext, memberId: string, pin: string): string {
  return hashWithSecret(settings, "pin", `${memberId} ${pin}`);
}

/** A null `pin` removes the member's PIN. */
export function setPin(caller: Caller, memberId: string, pin: string | null): Member {
  const owner = getRecord(caller, memberRules, memberId);
  if (!canManagePin(caller.member, owner)) throw new ForbiddenError("Each grown-up sets their own PIN.");
  if (pin === null) deletePinHash(caller.database, memberId);
  else savePinHash(caller.database, memberId, hashPin(caller, memberId, pin));
  return updateRecord(caller, memberRules, owner, { hasPin: pin !== null });
}

/** Throws 403 for a wrong PIN, since a 401 would sign the phone out. Call it outside a transaction. */
export function verifyPin(context: AppContext, { memberId, pin, field, clientAddress }: PinAttempt): void {
  const limits = [
    { key: `pin failure for ${memberId}`, ...MEMBER_FAILURE_LIMIT },
    { key: `pin failure from ${clientAddress}`, ...CLIENT_FAILURE_LIMIT },
  ];
  assertAttemptsRemain(context, limits);
  if (findPinHash(context.database, memberId) === hashPin(context, memberId, pin)) return;
  recordAttempt(context, limits);
  const message = "That PIN isn't right";
  throw new HttpError(403, "invalid_pin", message, { fields: { [field]: message } });
}
