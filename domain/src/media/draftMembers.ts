import { z } from "zod";
import type { Draft, DraftKind } from "../drafts";
import { idSchema, memberIdsSchema } from "../records";

const ASSIGNABLE_KINDS: DraftKind[] = ["event", "task", "reminder"];

/** Says who all the drafts of one photo or email are for. */
export const draftMembersSchema = z.object({ batchId: idSchema, memberIds: memberIdsSchema });
export type DraftMembers = z.infer<typeof draftMembersSchema>;

export function isAssignableDraft({ status, action, kind }: Draft): boolean {
  return status === "pending" && action === "create" && ASSIGNABLE_KINDS.includes(kind);
}
