import { randomBytes } from "node:crypto";
import type { Family } from "@wrenhouse/domain";
import type { Settings } from "../../config/settings";
import type { AppContext, Caller } from "../../context";
import { ConflictError } from "../../errors";
import {
  deleteSuspendedAddress,
  listFamiliesOutsideDomain,
  saveSuspendedAddress,
} from "../../models/inboxAddresses";
import { familyRules } from "../family/familyRules";
import { updateRecord } from "../records/recordStore";

/** Returns null on a server that takes no mail. */
export function generateInboxAddress({ INBOX_DOMAIN }: Settings): string | null {
  return INBOX_DOMAIN ? `family.${randomBytes(8).toString("hex")}@${INBOX_DOMAIN}` : null;
}

export function replaceInboxAddress(caller: Caller): Family {
  const inboxAddress = generateInboxAddress(caller.settings);
  if (!inboxAddress)
    throw new ConflictError("inbox_unavailable", "This server isn't set up to receive email.");
  return updateRecord(caller, familyRules, caller.family, { inboxAddress });
}

/** Keeps the local part, also across a start without INBOX_DOMAIN, so that forwarding rules work again afterwards. */
function moveAddressToDomain({ database, settings }: AppContext, family: Family): string | null {
  const previousAddress = family.inboxAddress ?? deleteSuspendedAddress(database, family.id);
  if (!previousAddress) return generateInboxAddress(settings);
  if (settings.INBOX_DOMAIN) return previousAddress.replace(/@.*/, `@${settings.INBOX_DOMAIN}`);
  saveSuspendedAddress(database, family.id, previousAddress);
  return null;
}

/** Brings every family's address in line with the current INBOX_DOMAIN. */
export function reconcileInboxAddresses(context: AppContext): void {
  const { database, settings } = context;
  database.transaction(() => {
    for (const family of listFamiliesOutsideDomain(database, settings.INBOX_DOMAIN ?? null)) {
      const inboxAddress = moveAddressToDomain(context, family);
      updateRecord({ ...context, family }, familyRules, family, { inboxAddress });
    }
  });
}
