import type { Collection } from "../records";
import type { Member, Role } from "./member";

export function isAdult(member: { role: Role }): boolean {
  return member.role !== "child";
}

export function canReadCollection(member: { role: Role }, collection: Collection): boolean {
  return isAdult(member) || !collection.isAdultsOnly;
}

export function canWriteCollection(member: { role: Role }, collection: Collection): boolean {
  return isAdult(member) || collection.isWritableByChildren === true;
}

/** Whether `actor` may give `role` to someone, take it away, or remove a member who has it. */
export function canManageRole(actor: { role: Role }, role: Role): boolean {
  return role === "parent" ? actor.role === "parent" : isAdult(actor);
}

/** A parent profile with no account cannot run the family, so it does not count as another parent. */
export function isLastParent(member: Member, members: readonly Member[]): boolean {
  const isOtherParent = (other: Member) =>
    other.id !== member.id && other.role === "parent" && other.userId !== null;
  return member.role === "parent" && !members.some(isOtherParent);
}
