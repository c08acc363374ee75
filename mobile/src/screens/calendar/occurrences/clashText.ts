import { formatTime, listMemberNames, type Clash, type ClashSubject } from "@wrenhouse/domain";
import type { Household } from "../../../hooks/useHousehold";

function joinMemberNames({ memberIds }: Clash, { members }: Household): string {
  const names = listMemberNames(members, memberIds);
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}

/** Returns "Sam is also at Soccer practice". */
export function summarizeClash(clash: Clash, household: Household): string {
  const verb = clash.memberIds.length === 1 ? "is" : "are";
  return `${joinMemberNames(clash, household)} ${verb} also at ${clash.occurrence.title}`;
}

/** Returns "Sam has Chess club until 3:30 PM", or "… at 3:30 PM" if that event starts after `subject`. */
export function describeClash(clash: Clash, subject: ClashSubject, household: Household): string {
  const { title, start, end } = clash.occurrence;
  const verb = clash.memberIds.length === 1 ? "has" : "have";
  const timeText =
    start > subject.start
      ? `at ${formatTime(start, household.family)}`
      : `until ${formatTime(end, household.family)}`;
  return `${joinMemberNames(clash, household)} ${verb} ${title} ${timeText}`;
}
