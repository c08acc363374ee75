import fc from "fast-check";
import { mutateText } from "../support/mutatedText";
import { buildCalendar, buildEvent } from "./support";

const joinParts = (...parts) =>
  fc
    .tuple(...parts.map((part) => (typeof part === "string" ? fc.constant(part) : part)))
    .map((texts) => texts.join(""));
const joinList = (item, separator, minLength = 1) =>
  fc.array(item, { minLength, maxLength: 3 }).map((items) => items.join(separator));
const mostly = (usual, ...rareValues) =>
  fc.oneof({ weight: 6, arbitrary: usual }, { weight: 1, arbitrary: fc.constantFrom(...rareValues) });

// Few dates, so that exceptions meet their instances. Clocks change on 14 March and 7 November.
const date = mostly(
  fc.constantFrom("20200229", "20261231", "20270307", "20270314", "20270331", "20271107", "20280630"),
  ...["00000101", "16010101", "99991231", "20270230", "20271301", "20270100"],
);
const time = mostly(
  fc.constantFrom("", "T000000", "T013000", "T023000", "T160000Z"),
  "T240000",
  "T235960Z",
  "T996100",
);
const zone = mostly(
  fc.constantFrom(
    "",
    ";TZID=America/New_York",
    ";TZID=Pacific/Kiritimati",
    ";TZID=Club",
    ";TZID=Tokyo Standard Time",
  ),
  ...[";VALUE=DATE", ";VALUE=PERIOD", ';TZID=""', ";TZID=UTC+99", ";TZID=Nowhere/At_all"],
);
const dateTime = joinParts(date, time);
const duration = mostly(
  fc.constantFrom("PT45M", "P1D", "P2W"),
  "-PT1H",
  "P",
  "PT0S",
  "P9999999W",
  `PT${"9".repeat(400)}S`,
);
const listIntegers = (min, max) => joinList(mostly(fc.integer({ min, max }), max + 1), ",");

const rulePart = fc.oneof(
  joinParts(";INTERVAL=", mostly(fc.integer({ min: 1, max: 4 }), 0, -1, 1e15)),
  joinParts(";COUNT=", mostly(fc.integer({ min: 1, max: 30 }), 0, 1e12)),
  joinParts(";UNTIL=", dateTime),
  joinParts(";BYDAY=", joinList(fc.constantFrom("MO", "SU", "2WE", "-1FR", "53TH"), ",")),
  joinParts(";BYMONTH=", listIntegers(1, 12)),
  joinParts(
    fc.constantFrom(";BYMONTHDAY=", ";BYYEARDAY=", ";BYWEEKNO=", ";BYSETPOS="),
    listIntegers(-31, 31),
  ),
  joinParts(fc.constantFrom(";BYHOUR=", ";BYMINUTE=", ";BYSECOND="), listIntegers(0, 23)),
);
const frequency = mostly(
  fc.constantFrom("WEEKLY", "MONTHLY", "YEARLY"),
  "DAILY",
  "HOURLY",
  "SECONDLY",
  "NEVER",
);
const rule = joinParts("FREQ=", frequency, joinList(rulePart, "", 0));

const eventLine = fc.oneof(
  joinParts(fc.constantFrom("RRULE:", "RRULE:", "EXRULE:"), rule),
  joinParts(
    fc.constantFrom("DTEND", "RECURRENCE-ID", "RECURRENCE-ID;RANGE=THISANDFUTURE"),
    zone,
    ":",
    dateTime,
  ),
  joinParts(fc.constantFrom("EXDATE", "RDATE"), zone, ":", joinList(dateTime, ",")),
  joinParts(fc.constantFrom("DURATION:", "RDATE;VALUE=PERIOD:20270402T120000Z/"), duration),
  fc.constantFrom("STATUS:CANCELLED", "SEQUENCE:2", "CLASS:PRIVATE", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"),
  fc.constantFrom("SUMMARY:fête 🎉", "LOCATION:gym\\, door 2", "DESCRIPTION:<b>hats</b> &amp\\; gloves"),
);
const event = fc
  .tuple(
    fc.constantFrom("UID:a", "UID:b", "UID:"),
    joinParts("DTSTART", zone, ":", dateTime),
    fc.array(eventLine, { maxLength: 5 }),
  )
  .map(([uid, start, lines]) => buildEvent(uid, start, ...lines));
const zoneDefinition = joinParts(
  "BEGIN:VTIMEZONE\r\nTZID:Club\r\nBEGIN:STANDARD\r\nTZOFFSETFROM:+0200\r\nTZOFFSETTO:+0100\r\nDTSTART:",
  dateTime,
  "\r\nRRULE:",
  rule,
  "\r\nEND:STANDARD\r\nEND:VTIMEZONE",
);

/** Has the syntax of RFC 5545, but may have impossible dates and rules. Its text values are in lower case. */
export const feedArbitrary = fc
  .tuple(zoneDefinition, fc.array(event, { minLength: 1, maxLength: 5 }))
  .map(([definition, events]) => buildCalendar(definition, ...events));

export const damagedFeedArbitrary = mutateText(feedArbitrary, [
  ...[":", ";", ",", "=", '"', "/", "-", "9", "\r\n", "\r\n "],
  ...["\r\nBEGIN:VEVENT\r\n", "\r\nBEGIN:VALARM\r\n", ";ENCODING=QUOTED-PRINTABLE", ";VALUE=TEXT"],
]);
