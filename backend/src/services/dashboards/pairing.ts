import { MINUTE_MS, PAIRING_LIFETIME_MINUTES } from "@wrenhouse/domain";
import type { Dashboard, Pairing, PairingRequest } from "@wrenhouse/domain";
import type { AccountScope, AppContext, Caller } from "../../context";
import { HttpError } from "../../errors";
import { consumePairing, insertPairing } from "../../models/dashboardPairings";
import { dashboardTable, insertDashboardToken } from "../../models/dashboards";
import { assertAttemptsRemain, buildHourlyLimit, consumeAttempt, recordAttempt } from "../auth/attemptLimits";
import { generateReadableCode, generateToken, hashToken, hashWithSecret } from "../auth/secrets";
import { commitWithKey } from "../records/idempotency";
import { createRecord } from "../records/recordCommands";
import { dashboardRules } from "./dashboardRules";

const MAX_CODES_PER_CLIENT_PER_HOUR = 60;
const MAX_GUESSES_PER_ACCOUNT_PER_HOUR = 10;
const MAX_GUESSES_PER_CLIENT_PER_HOUR = 20;
const INVALID_CODE_MESSAGE = "That code isn't valid. Check the one that the screen shows now.";

class InvalidCodeError extends HttpError {
  constructor() {
    super(404, "invalid_pairing_code", INVALID_CODE_MESSAGE, { fields: { code: INVALID_CODE_MESSAGE } });
  }
}

function hashCode({ settings }: AppContext, code: string): string {
  return hashWithSecret(settings, "pairing", code);
}

export function startPairing(context: AppContext, clientAddress: string): Pairing {
  const { database, clock } = context;
  consumeAttempt(context, [
    buildHourlyLimit(`pairing code for ${clientAddress}`, MAX_CODES_PER_CLIENT_PER_HOUR),
  ]);

  const token = generateToken();
  const pairing = {
    tokenHash: hashToken(token),
    expiresAtMs: clock.now() + PAIRING_LIFETIME_MINUTES * MINUTE_MS,
  };
  let code: string;
  do {
    code = generateReadableCode();
  } while (!insertPairing(database, { ...pairing, codeHash: hashCode(context, code) }));
  return { code, token };
}

/** A refusal at the plan's limit rolls the command back, so the code still works after an upgrade. */
function redeemCode(caller: Caller, request: PairingRequest): Dashboard {
  const { database, clock } = caller;
  const tokenHash = consumePairing(database, hashCode(caller, request.code), clock.now());
  if (tokenHash === undefined) throw new InvalidCodeError();
  const dashboard = createRecord(caller, dashboardRules, request);
  insertDashboardToken(database, dashboard.id, tokenHash);
  return dashboard;
}

export function pairDashboard(
  caller: Caller & AccountScope,
  request: PairingRequest,
  clientAddress: string,
): Dashboard {
  const { database, family, session } = caller;
  const alreadyPaired = request.id && dashboardTable.find(database, family.id, request.id);
  if (alreadyPaired) return alreadyPaired;

  const limits = [
    buildHourlyLimit(`pairing guess by ${session.userId}`, MAX_GUESSES_PER_ACCOUNT_PER_HOUR),
    buildHourlyLimit(`pairing guess from ${clientAddress}`, MAX_GUESSES_PER_CLIENT_PER_HOUR),
  ];
  assertAttemptsRemain(caller, limits);
  try {
    return commitWithKey(caller, () => redeemCode(caller, request));
  } catch (error) {
    if (error instanceof InvalidCodeError) recordAttempt(caller, limits);
    throw error;
  }
}
