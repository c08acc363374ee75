import type { Member } from "@wrenhouse/domain";
import type { AppContext, Caller, FamilyScope } from "../context";
import { NotFoundError } from "../errors";
import { findFamily } from "../models/families";

export function createFamilyScope(context: AppContext, familyId: string): FamilyScope {
  const family = findFamily(context.database, familyId);
  if (!family) throw new NotFoundError("family");
  return { ...context, family };
}

export function createCaller(context: AppContext, member: Member, editedAtMs = context.clock.now()): Caller {
  return { ...createFamilyScope(context, member.familyId), member, editedAtMs };
}
