import type { Member } from "./member";

/** Returns the `members` that `memberIds` names, in the order of `members`. */
export function selectMembers(members: readonly Member[], memberIds: readonly (string | null)[]): Member[] {
  return members.filter((member) => memberIds.includes(member.id));
}

export function listMemberNames(members: readonly Member[], memberIds: readonly (string | null)[]): string[] {
  return selectMembers(members, memberIds).map((member) => member.displayName);
}
