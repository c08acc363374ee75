// The feed lists each occurrence as its own event, in UTC. Calendar apps disagree on zones and on rules such as
// "the 31st", and this way none of them has to expand anything.
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { FEED_MONTHS, getDayAt, getMonthStart, isDay, toInstant } from "@wrenhouse/domain";
import type { DayRange, Member, Occurrence } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { memberTable } from "../../models/members";
import { generateSeriesBatches, generateSingleEventBatches } from "./occurrenceBatches";

const ALL_DAYS: DayRange = { from: "1900-01-01", to: "9999-01-01" };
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
  { members, generatedAt, includesNotes }: { members: Member[]; generatedAt: string; includesNotes: boolean },
): JcalProperty[] {
  const names = members
    .filter(({ id }) => occurrence.memberIds.includes(id))
    .map((member) => member.displayName);
  const description = [names.length > 0 && `Who: ${names.join(", ")}`, includesNotes && occurrence.notes]
    .filter(Boolean)
    .join("\n\n");
  return [
    buildTextProperty("uid", occurrence.key),
    buildTimeProperty("dtstamp", generatedAt),
    buildTimeProperty("dtstart", occurrence.start),
    buildTimeProperty("dtend", occurrence.end),
    buildTextProperty("summary", occurrence.title),
    ...(occurrence.location === null ? [] : [buildTextProperty("location", occurrence.location)]),
    ...(description === "" ? [] : [buildTextProperty("description", description)]),
  ];
}

/** Writes one batch at a time, so that other requests can run. */
async function writeDocument(
  scope: FamilyScope,
  { sources, includesNotes }: { sources: Iterable<Occurrence[]>[]; includesNotes: boolean },
): Promise<Buffer> {
  const { default: ICAL } = await import("ical.js");
  const { database, family, clock } = scope;
  const members = memberTable.list(database, family.id);
  const generatedAt = toInstant(clock.now());
  const formatEvent = (occurrence: Occurrence) =>
    ICAL.stringify(["vevent", buildEventProperties(occurrence, { members, generatedAt, includesNotes }), []]);

  const emptyCalendar = ICAL.stringify(["vcalendar", buildCalendarProperties(family.name), []]);
  const chunks = [Buffer.from(emptyCalendar.slice(0, -CALENDAR_END_LINE.length))];
  const writtenKeys = new Set<string>();
  for (const batches of sources) {
    for (const batch of batches) {
      const occurrences = batch.filter(({ key }) => !writtenKeys.has(key));
      for (const { key } of occurrences) writtenKeys.add(key);
      chunks.push(Buffer.from(occurrences.map(formatEvent).join("")));
      await yieldToEventLoop();
    }
  }
  return Buffer.concat([...chunks, Buffer.from(CALENDAR_END_LINE)]);
}

function getFeedRange({ clock, family }: FamilyScope): DayRange {
  const today = getDayAt(clock.now(), family.timeZone);
  return { from: getMonthStart(today, -FEED_MONTHS.past), to: getMonthStart(today, FEED_MONTHS.future + 1) };
}

/** Returns the family's own events of the months around today. Notes are left out, because they can hold door codes. */
export function buildFeedDocument(scope: FamilyScope): Promise<Buffer> {
  const range = getFeedRange(scope);
  const sources = [generateSingleEventBatches(scope, range), generateSeriesBatches(scope, range)];
  return writeDocument(scope, { sources, includesNotes: false });
}

/** Returns all of the family's own events. A series may have no end, so its occurrences stop where the feed does. */
export function buildExportDocument(scope: FamilyScope): Promise<Buffer> {
  const seriesRange = { ...getFeedRange(scope), from: ALL_DAYS.from };
  const sources = [generateSingleEventBatches(scope, ALL_DAYS), generateSeriesBatches(scope, seriesRange)];
  return writeDocument(scope, { sources, includesNotes: true });
}
