import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { buildNewRecord, draftCollection } from "@wrenhouse/domain";
import type { Draft, DraftOrigin, DraftPayload, Proposal } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { getRecord } from "../records/recordQueries";
import { insertRecord, updateRecord } from "../records/recordStore";
import { resolveReferences } from "../records/references";
import { draftRules, getTargetRules } from "./draftRules";

type Assessment = Pick<Draft, "valid" | "payload" | "duplicateOfId">;

/** Validates a proposal with its collection's own schema, and compares it with the family's records. */
function assessProposal(caller: Caller, { kind, payload, targetId }: Proposal): Assessment {
  const rules = getTargetRules(caller, kind);
  const target = targetId ? getRecord(caller, rules, targetId) : undefined;
  const result = rules.collection.fieldsSchema.safeParse({ ...target, ...payload });
  if (!result.success || target) return { valid: result.success, payload, duplicateOfId: null };
  return {
    valid: true,
    payload: { ...result.data },
    duplicateOfId: rules.findDuplicateId?.(caller, result.data) ?? null,
  };
}

/** Stores proposals as pending drafts. Voice, photos, mail and imports all end here. */
export function proposeDrafts(
  caller: Caller,
  source: { origin: DraftOrigin; batchId: string | null },
  proposals: Proposal[],
): Draft[] {
  const { database, family, member, clock } = caller;
  const nowMs = clock.now();
  // Throws 404 if the member was deleted while a reader ran, so that no draft escapes their erasure.
  resolveReferences(caller, draftRules.references ?? [], { createdBy: member.id });
  return database.transaction(() =>
    proposals.map((proposal, index) => {
      // Creation times are 1 ms apart, so that sorting by them keeps the reader's order.
      const defaults = buildNewRecord(
        draftCollection,
        {},
        {
          id: randomUUID(),
          familyId: family.id,
          memberId: member.id,
          source: source.origin,
          nowMs: nowMs + index,
        },
      );
      return insertRecord(caller, draftRules, {
        ...defaults,
        ...source,
        ...assessProposal(caller, proposal),
        kind: proposal.kind,
        rawText: proposal.rawText,
        action: proposal.action ?? defaults.action,
        targetId: proposal.targetId ?? defaults.targetId,
        sourceBoxes: proposal.sourceBoxes ?? defaults.sourceBoxes,
        warnings: proposal.warnings ?? defaults.warnings,
        imagePath: proposal.imagePath ?? defaults.imagePath,
      });
    }),
  );
}

/** Replaces a pending draft's payload, as when the user says "make that 4". */
export function reviseDraft(caller: Caller, draft: Draft, payload: DraftPayload): Draft {
  const warnings = draft.warnings.filter(({ field }) =>
    isDeepStrictEqual(draft.payload[field], payload[field]),
  );
  return updateRecord(caller, draftRules, draft, {
    ...assessProposal(caller, { ...draft, payload }),
    warnings,
  });
}
