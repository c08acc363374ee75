import { getMatchSpan, toGlobal, type ReadingContext, type TextSpan } from "../text";
import type { Day } from "@wrenhouse/domain";
import type { When } from "./when";

/** The smallest piece of a date phrase: a date, a weekday, a clock time and so on. */
export interface DatePart extends TextSpan {
  when: When;
  /** Whether the text has other meanings too ("sat", "5", "weekly"), and so counts only beside another part. */
  isAmbiguous: boolean;
}

export interface DateContext extends ReadingContext {
  today: Day;
}

export type PartFinder = (text: string, context: DateContext) => DatePart[];

export type MatchGroups = Partial<Record<string, string>>;

/** Builds a finder from a regex. `readGroups` gets its named groups in lower case, and returns null to reject. */
export function createPartFinder(
  regex: RegExp,
  readGroups: (groups: MatchGroups, context: DateContext) => When | null,
  { isAmbiguous = false } = {},
): PartFinder {
  return (text, context) =>
    [...text.matchAll(toGlobal(regex))].flatMap((match) => {
      const groups: MatchGroups = { ...match.groups };
      for (const name of Object.keys(groups)) groups[name] = groups[name]?.toLowerCase();
      const when = readGroups(groups, context);
      return when ? [{ ...getMatchSpan(match), when, isAmbiguous }] : [];
    });
}
