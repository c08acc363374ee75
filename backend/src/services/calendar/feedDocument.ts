// The feed lists each occurrence as its own event, in UTC. Calendar apps disagree on zones and on rules such as
// "the 31st", and this way none of them has to expand anything. Notes are left out, because they can hold door codes.
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { FEED_MONTHS, getDayAt, getMonthStart, isDay, toInstant } from "@wrenhouse/domain";
import type { Member, Occurrence } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { memberTable } from "../../models/members";
import { listFamilyOccurrences } from "./occurrences";

const CALENDAR_END_LINE = "END:VCALENDAR\r\n";

/** A property in jCal (RFC 7265): name, parameters, value type and value. */
type JcalProperty = [string, object, string, string];

function buildTextProperty(name: string, text: string): JcalProperty {
  return [name, {}, "text", text];
}

function buildTimeProperty(name: string, dayOrInstant: string): JcalProperty {
  return isDay(dayOrInstant)
    ? [name, {}, "date", dayOrInstant]
    : [name, {}, "date-time", dayOrInstant.replace(/\.\d+Z$/, "Z")];
}

function buildCalendarProperties(familyName: string): JcalProperty[] {
  return [
    buildTextProperty("version", "2.0"),
    buildTextProperty("prodid", "-//Wrenhouse//Family calendar//EN"),
    ["x-wr-calname", {}, "unknown", familyName],
    ["refresh-interval", {}, "duration", "PT1H"],
  ];
}

function buildEventProperties(
  occurrence: Occurrence,
  members: Member[],
  generatedAt: string,
): JcalProperty[] {
  const names = members
    .filter(({ id }) => occurrence.memberIds.includes(id))
    .map((member) => member.displayName);
  return [
    buildTextProperty("uid", occurrence.key),
    buildTimeProperty("dtstamp", generatedAt),
    buildTimeProperty("dtstart", occurrence.start),
    buildTimeProperty("dtend", occurrence.end),
    buildTextProperty("summary", occurrence.title),
    ...(occurrence.location === null ? [] : [buildTextProperty("location", occurrence.location)]),
    ...(names.length === 0 ? [] : [buildTextProperty("description", `Who: ${names.join(", ")}`)]),
  ];
}

/** Returns the family's own events as iCalendar text. It works a month at a time, so that other requests can run. */
export async function buildFeedDocument(scope: FamilyScope): Promise<string> {
  const { default: ICAL } = await import("ical.js");
  const { database, family, clock } = scope;
  const members = memberTable.list(database, family.id);
  const today = getDayAt(clock.now(), family.timeZone);
  const generatedAt = toInstant(clock.now());

  // Keyed, because an occurrence that crosses the end of a month is listed in both months.
  const eventTextsByKey = new Map<string, string>();
  for (let monthOffset = -FEED_MONTHS.past; monthOffset <= FEED_MONTHS.future; monthOffset += 1) {
    const month = { from: getMonthStart(today, monthOffset), to: getMonthStart(today, monthOffset + 1) };
    for (const occurrence of listFamilyOccurrences(scope, month)) {
      if (occurrence.source === "external") continue;
      eventTextsByKey.set(
        occurrence.key,
        ICAL.stringify(["vevent", buildEventProperties(occurrence, members, generatedAt), []]),
      );
    }
    await yieldToEventLoop();
  }

  const emptyCalendar = ICAL.stringify(["vcalendar", buildCalendarProperties(family.name), []]);
  return [
    emptyCalendar.slice(0, -CALENDAR_END_LINE.length),
    ...eventTextsByKey.values(),
    CALENDAR_END_LINE,
  ].join("");
}
