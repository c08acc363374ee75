import { isConsentGranted, toInstant } from "@wrenhouse/domain";
import type { AiConsentRequest, AiServerHosts, AiServerKind, Family } from "@wrenhouse/domain";
import type { Settings } from "../../config/settings";
import type { Caller, FamilyScope } from "../../context";
import { findFamily } from "../../models/families";
import { familyRules } from "../family/familyRules";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";

export function getAiServerHosts({ MODEL_SERVER_URL, IMAGE_SERVER_URL }: Settings): AiServerHosts {
  return {
    ...(MODEL_SERVER_URL && { model: new URL(MODEL_SERVER_URL).host }),
    ...(IMAGE_SERVER_URL && { image: new URL(IMAGE_SERVER_URL).host }),
  };
}

/**
 * Call this right before any family data goes to an AI server. It reads the family again, because consent may have
 * been revoked while the work waited in a queue.
 */
export function canUseAiServer({ database, family, settings }: FamilyScope, kind: AiServerKind): boolean {
  const host = getAiServerHosts(settings)[kind];
  return host !== undefined && isConsentGranted(findFamily(database, family.id)?.aiConsent ?? null, host);
}

export function saveAiConsent(caller: Caller, request: AiConsentRequest): Family {
  const aiConsent = { ...request, decidedBy: caller.member.id, decidedAt: toInstant(caller.clock.now()) };
  return updateRecord(caller, familyRules, getRecord(caller, familyRules, caller.family.id), { aiConsent });
}
