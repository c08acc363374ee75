import { DAY_MINUTES } from "../dates";
import { getMatchSpan, pattern, toAlternation, toGlobal, type TextSpan } from "../text";

const MINUTES_BY_UNIT: Partial<Record<string, number>> = {
  hour: 60,
  day: DAY_MINUTES,
  week: 7 * DAY_MINUTES,
};

const DIRECTION = toAlternation("back, later, forward, up, earlier, out");
const UNIT = "(?<unit>minute|hour|day|week)s?";
/** "Back an hour" or "30 minutes earlier". With no direction and no "by" it is a length. */
export const TIME_AMOUNT = pattern`\b(?<before>${DIRECTION} )?(?<by>by )?(?<count>\d{1,3}|an?) ${UNIT}(?: (?<after>${DIRECTION})| long)?\b`;

const REMINDER_REQUEST = pattern`(?:remind|alert|notify) me|(?:with|set|add) an? (?:reminder|alert)(?: for)?`;
const IN_ADVANCE = toAlternation("before, beforehand, ahead, earlier, in advance");
/** "2 days before it". */
const LEAD_TIME = pattern`(?<count>\d{1,3}|an?|the) ${UNIT} ${IN_ADVANCE}(?: it| that)?`;
const REMINDER_OFFSET = pattern`\b(?:and )?${REMINDER_REQUEST}\s${LEAD_TIME}(?=$|[,.]| and| please)`;

function toMinutes({ count, unit = "" }: Partial<Record<string, string>>): number {
  return (Number(count) || 1) * (MINUTES_BY_UNIT[unit.toLowerCase()] ?? 1);
}

export function readTimeAmount(text: string): { shiftMinutes?: number; durationMinutes?: number } {
  const groups = TIME_AMOUNT.exec(text)?.groups;
  if (!groups) return {};
  const minutes = toMinutes(groups);
  const direction = groups.before ?? groups.after ?? groups.by;
  if (!direction) return { durationMinutes: minutes };
  return { shiftMinutes: /forward|up|earlier/i.test(direction) ? -minutes : minutes };
}

/** Finds "…and remind me an hour before", which sets an event's own reminder. */
export function findReminderOffsets(text: string): (TextSpan & { reminderMinutes: number })[] {
  return [...text.matchAll(toGlobal(REMINDER_OFFSET))].map((match) => ({
    ...getMatchSpan(match),
    reminderMinutes: toMinutes(match.groups ?? {}),
  }));
}
