import { cleanTitle, pattern } from "../../text";
import { getPoints, getWhen, removeDetails, removeMatches, restoreText, type Clause } from "../clause";
import type { SpokenChanges, SpokenKind } from "../intents";
import { MEAL_NAME, PEOPLE } from "../items/cues";
import { extractLocation } from "../items/locations";
import { listAttendees } from "../items/people";
import { findMeal } from "../items/readItems";

const MINUTES_BY_UNIT: Partial<Record<string, number>> = {
  minute: 1,
  hour: 60,
  day: 24 * 60,
  week: 7 * 24 * 60,
};
const KINDS_BY_NOUN: Partial<Record<string, SpokenKind>> = {
  event: "event",
  task: "task",
  chore: "task",
  reminder: "reminder",
};

const DIRECTION = "(?:back|later|forward|up|earlier|out)";
/** "Back an hour" or "30 minutes earlier". With no direction and no "by" it is a length. */
export const TIME_AMOUNT = pattern`\b(?<before>${DIRECTION} )?(?<by>by )?(?<count>\d+|an?) (?<unit>minute|hour|day|week)s?(?: (?<after>${DIRECTION})| long)?\b`;
const KIND_NOUN = pattern`\ban? (event|task|chore|reminder)\b`;
const ALL_DAY = pattern`\ball[ -]day\b`;
const ADDITION = pattern`\b(?:too|also|add|include|invite)\b`;
const CONNECTORS = pattern`${PEOPLE}|${ADDITION.source}|\b(?:for|to|on|it|that|is|and|instead|coming|going|with|make|repeat)\b|[,.]`;

function readTimeAmount(text: string): Pick<SpokenChanges, "shiftMinutes"> & { durationMinutes?: number } {
  const { before, by, count, unit, after } = TIME_AMOUNT.exec(text.toLowerCase())?.groups ?? {};
  if (!unit) return {};
  const minutes = (Number(count) || 1) * (MINUTES_BY_UNIT[unit] ?? 1);
  const direction = before ?? after ?? by;
  if (!direction) return { durationMinutes: minutes };
  return { shiftMinutes: /forward|up|earlier/.test(direction) ? -minutes : minutes };
}

/** Reads the new values in "Friday at 4", "for Mia" or "back an hour". Any other words become `title`. */
export function readChanges(clause: Clause): SpokenChanges {
  const { location, remainder } = extractLocation(clause);
  const { text } = remainder;
  const { durationMinutes, shiftMinutes } = readTimeAmount(text);
  const memberIds = listAttendees({ ...remainder, text: text.replace(/\b(?:to )?me\b/i, "for me") });
  const words = removeMatches(removeDetails(text), TIME_AMOUNT, KIND_NOUN, ALL_DAY);
  const otherWords = removeMatches(words, CONNECTORS, MEAL_NAME);
  const isNumber = /^\d+$/.test(otherWords);
  return {
    when: { ...getWhen(clause), ...(durationMinutes && { durationMinutes }) },
    shiftMinutes,
    location,
    points: getPoints(clause),
    meal: otherWords === "" ? findMeal(text) : undefined,
    kind: KINDS_BY_NOUN[KIND_NOUN.exec(text)?.[1]?.toLowerCase() ?? ""],
    isAllDay: ALL_DAY.test(text) || undefined,
    bareNumber: isNumber ? Number(otherWords) : undefined,
    title:
      otherWords === "" || isNumber
        ? undefined
        : cleanTitle(restoreText({ ...clause, text: words.replace(/ instead$/i, "") })),
    ...(memberIds.length > 0 && { memberIds, keepsMembers: ADDITION.test(text) }),
  };
}

export function hasChanges({ when, ...fields }: SpokenChanges): boolean {
  return Object.keys(when).length > 0 || Object.values<unknown>(fields).some((value) => value !== undefined);
}
