import type { When } from "../../dates";
import { cleanTitle, pattern, toAlternation } from "../../text";
import {
  getPoints,
  getReminderMinutes,
  getWhen,
  removeDetails,
  removeMatches,
  restoreText,
  type Clause,
} from "../clause";
import type { SpokenChanges, SpokenKind } from "../intents";
import { MEAL_NAME, PEOPLE } from "../items/cues";
import { extractLocation } from "../items/locations";
import { listAttendees } from "../items/people";
import { findMeal } from "../items/readItems";
import { readTimeAmount, TIME_AMOUNT } from "../timeAmounts";

const KINDS_BY_NOUN: Partial<Record<string, SpokenKind>> = {
  event: "event",
  task: "task",
  chore: "task",
  reminder: "reminder",
};

const KIND_NOUN = pattern`\ban? (event|task|chore|reminder)\b`;
const ALL_DAY = pattern`\ball[ -]day\b`;
const ENDING = pattern`\b(?:ends?|finishes|until|till)\b`;
const MERIDIEM = pattern`^([ap])\.?m\b`;
const ADDITION = pattern`\b(?:too|also|add|include|invite)\b`;
const CONNECTOR = toAlternation(`for, to, on, it, that, is, and, instead, coming, going, with, make, repeat,
  just, only, now, ends?, finishes, goes, runs`);
/** Text that alone does not make a new title. */
const NON_TITLE_TEXT = pattern`${PEOPLE}|${ADDITION}|\b${CONNECTOR}\b|[,.]`;

/** Unlike a new item, a change may state only the end ("until 5") or only the half of the day ("pm"). */
function readChangedWhen(clause: Clause): When {
  const meridiem = MERIDIEM.exec(clause.text)?.[1]?.toLowerCase();
  if (meridiem) return { dayPeriod: meridiem === "a" ? "morning" : "evening" };
  const when = getWhen(clause);
  const isEndOnly = when.time && !when.endTime && !when.day && ENDING.test(restoreText(clause));
  return isEndOnly ? { endTime: when.time } : when;
}

/** Reads the new values in "Friday at 4", "for Mia" or "back an hour". Any other words become `title`. */
export function readChanges(clause: Clause): SpokenChanges {
  const { location, remainder } = extractLocation(clause);
  const { text } = remainder;
  const { durationMinutes, shiftMinutes } = readTimeAmount(text);
  const memberIds = listAttendees({ ...remainder, text: text.replace(/\b(?:to )?me\b/i, "for me") });
  const words = removeMatches(removeDetails(text), TIME_AMOUNT, KIND_NOUN, ALL_DAY, MERIDIEM);
  const otherWords = removeMatches(words, NON_TITLE_TEXT, MEAL_NAME);
  const isNumber = /^\d+$/.test(otherWords);
  return {
    when: { ...readChangedWhen(clause), ...(durationMinutes && { durationMinutes }) },
    shiftMinutes,
    location,
    points: getPoints(clause),
    reminderMinutes: getReminderMinutes(clause),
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
