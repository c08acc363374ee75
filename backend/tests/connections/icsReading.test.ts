import { readEvents, readFeed, readStarts, WEEKLY_LINES, WINDOW } from "./icsSupport";
import { buildCalendar, buildEvent } from "./support";

describe("zones", () => {
  test("a series keeps its wall time across a clock change", () => {
    expect(readStarts(buildEvent(...WEEKLY_LINES))).toEqual([
      "2027-03-09T21:00Z",
      "2027-03-16T20:00Z",
      "2027-03-23T20:00Z",
    ]);
  });

  test("a floating time is in the family's zone", () => {
    expect(readStarts(buildEvent("DTSTART:20270701T120000"))).toEqual(["2027-07-01T17:00Z"]);
  });

  test.each([
    ["Europe/Oslo", "10:00"],
    ["/vendor.example/2020_1/Europe/Oslo", "10:00"],
    ["/vendor.example/America/Indiana/Knox", "17:00"],
    ["Romance Standard Time", "10:00"],
    ["Mountain Daylight Time", "18:00"],
    ["US Mountain Standard Time", "19:00"],
    ["US-Mountain", "18:00"],
    ['"(UTC-07:00) Mountain Time (US & Canada)"', "18:00"],
    ['"(UTC+02:00) Helsinki, Kyiv, Riga"', "09:00"],
    ["(UTC+02:00) Helsinki, Kyiv, Riga", "09:00"],
    ['"(UTC) Coordinated Universal Time"', "12:00"],
    ['"(UTC-09:00) Alaska"', "20:00"],
    ['"(UTC-04:00) Atlantic Time (Canada)"', "15:00"],
    ["Arizona", "19:00"],
    ["GMT+0530", "06:30"],
    ["UTC+5.5", "06:30"],
    ["Eastern Standard Time 1", "16:00"],
    ["PST", "19:00"],
    ["Unknown zone", "17:00"],
  ])("noon in July with TZID=%s and no VTIMEZONE is %s UTC", (tzid, expectedTime) => {
    expect(readStarts(buildEvent(`DTSTART;TZID=${tzid}:20270701T120000`))).toEqual([
      `2027-07-01T${expectedTime}Z`,
    ]);
  });

  test("a custom zone follows its VTIMEZONE", () => {
    const definition = `BEGIN:VTIMEZONE\nTZID:Club time
BEGIN:STANDARD\nDTSTART:16010101T030000\nTZOFFSETFROM:+0200\nTZOFFSETTO:+0100\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10\nEND:STANDARD
BEGIN:DAYLIGHT\nDTSTART:16010101T020000\nTZOFFSETFROM:+0100\nTZOFFSETTO:+0200\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3\nEND:DAYLIGHT
END:VTIMEZONE`;
    const series = buildEvent("DTSTART;TZID=Club time:20270327T120000", "RRULE:FREQ=DAILY;COUNT=2");
    expect(readStarts(series, definition)).toEqual(["2027-03-27T11:00Z", "2027-03-28T10:00Z"]);
  });

  test.each([
    ["skipped", "20270314T023000", "2027-03-14T08:30Z"],
    ["repeated", "20271107T013000", "2027-11-07T06:30Z"],
  ])("a %s wall time takes the earlier offset", (_description, value, expectedStart) => {
    expect(readStarts(buildEvent(`DTSTART:${value}`))).toEqual([expectedStart]);
  });

  test.each(["Pacific/Honolulu", "Pacific/Auckland"])("an all-day event keeps its date in %s", (timeZone) => {
    const { events } = readFeed(buildCalendar(buildEvent("DTSTART:20270215")), {
      window: { ...WINDOW, timeZone },
    });
    expect(events).toMatchObject([{ start: "2027-02-15", end: "2027-02-16" }]);
  });
});

test.each([
  ["DTSTART:20270402", "DTEND:20270402", "2027-04-03"],
  ["DTSTART:20270130", "DTEND:20270132", "2027-02-01"],
  ["DTSTART:20270402", "DURATION:P3D", "2027-04-05"],
  ["DTSTART:20270402", "DTEND:20270404T235959", "2027-04-05"],
  ["DTSTART:20270313T120000", "DURATION:P1D", "2027-03-14T17:00:00.000Z"],
  ["DTSTART:20270313T120000", "DURATION:PT24H", "2027-03-14T18:00:00.000Z"],
  ["DTSTART;TZID=Europe/Oslo:20270402T120000", "DTEND:20270402T133000", "2027-04-02T11:30:00.000Z"],
  ["DTSTART:20270402T120000Z", "DTEND:20270402T080000Z", "2027-04-02T13:00:00.000Z"],
  ["DTSTART:20270402T235900", "DTEND:", "2027-04-03T05:00:00.000Z"],
])("%s with %s ends at %s", (startLine, endLine, expectedEnd) => {
  expect(readEvents(buildEvent(startLine, endLine))[0].end).toBe(expectedEnd);
});

describe("recurrence", () => {
  test.each([
    ["EXDATE:20270316T200000Z"],
    ["EXDATE:20270316T160000"],
    ["EXDATE;VALUE=DATE:20270316"],
    ["EXDATE;TZID=Europe/London:20270101T000000,20270316T200000"],
    ["EXRULE:FREQ=MONTHLY;BYMONTHDAY=16"],
  ])("%s removes that instance", (line) => {
    expect(readStarts(buildEvent(...WEEKLY_LINES, line))).toEqual(["2027-03-09T21:00Z", "2027-03-23T20:00Z"]);
  });

  test("an RDATE period has its own duration", () => {
    const events = readEvents(
      buildEvent("DTSTART:20270402T120000Z", "RDATE;VALUE=PERIOD:20270409T150000Z/PT3H"),
    );
    expect(events[1]).toMatchObject({ start: "2027-04-09T15:00:00.000Z", end: "2027-04-09T18:00:00.000Z" });
  });

  test.each([
    ["20270401T200000", "FREQ=DAILY;UNTIL=20270402", ["2027-04-02T01:00Z", "2027-04-03T01:00Z"]],
    ["20270401", "FREQ=DAILY;UNTIL=20270401T220000Z", ["2027-04-01", "2027-04-02"]],
    ["20270401", "FREQ=DAILY;UNTIL=20270401T235959Z", ["2027-04-01"]],
    ["20270401", "FREQ=DAILY;UNTIL=20270331", []],
    ["20270405", "freq=weekly; byday=mo, we;count=2;", ["2027-04-05", "2027-04-07"]],
    ["20270405", "FREQ=WEEKLY;BYDAY=MO,WE,;BYMONTHDAY=0;COUNT=2", ["2027-04-05", "2027-04-07"]],
    ["16040612", "FREQ=YEARLY", ["2027-06-12", "2028-06-12"]],
    ["20200229", "FREQ=YEARLY", ["2028-02-29"]],
    ["20270401", "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", ["2027-04-01"]],
    ["20270401", "FREQ=SOMETIMES", ["2027-04-01"]],
  ])("DTSTART:%s with RRULE:%s gives %j", (start, rule, expectedStarts) => {
    expect(readStarts(buildEvent(`DTSTART:${start}`, `RRULE:${rule}`))).toEqual(expectedStarts);
  });

  test("an instance that starts before the window and ends inside it is kept", () => {
    expect(readStarts(buildEvent("DTSTART:20201220", "DTEND:20210105", "RRULE:FREQ=YEARLY"))).toEqual([
      "2026-12-20",
      "2027-12-20",
    ]);
  });
});

describe("overrides", () => {
  const series = buildEvent(...WEEKLY_LINES);
  const buildOverride = (...lines) => buildEvent("UID:swim", "RECURRENCE-ID:20270316T200000Z", ...lines);

  test("the latest revision of a moved instance replaces the original", () => {
    const revisions = [
      buildOverride("SEQUENCE:2", "DTSTART:20270318T100000Z"),
      buildOverride("SEQUENCE:1", "DTSTART:20270317T100000Z"),
    ];
    expect(readStarts(...revisions, series)).toEqual([
      "2027-03-09T21:00Z",
      "2027-03-18T10:00Z",
      "2027-03-23T20:00Z",
    ]);
  });

  test("a moved instance keeps its external id", () => {
    const listIds = (events) => events.map((event) => event.externalId).sort();
    expect(listIds(readEvents(series, buildOverride("DTSTART:20270318T100000Z")))).toEqual(
      listIds(readEvents(series)),
    );
  });

  test.each([["DTSTART:20270316T200000Z"], ["SUMMARY:No start"]])(
    "a cancelled instance with %s is left out",
    (line) => {
      expect(readStarts(series, buildOverride("STATUS:CANCELLED", line))).toEqual([
        "2027-03-09T21:00Z",
        "2027-03-23T20:00Z",
      ]);
    },
  );

  test("RANGE=THISANDFUTURE moves the later instances too", () => {
    const override = buildEvent(
      "UID:swim",
      "RECURRENCE-ID;RANGE=THISANDFUTURE:20270316T200000Z",
      "DTSTART:20270316T220000Z",
    );
    expect(readStarts(series, override)).toEqual([
      "2027-03-09T21:00Z",
      "2027-03-16T22:00Z",
      "2027-03-23T22:00Z",
    ]);
  });

  test("a moved instance of a private series stays private", () => {
    const override = buildOverride("SUMMARY:Swim", "DTSTART:20270318T100000Z");
    const feed = buildCalendar(buildEvent(...WEEKLY_LINES, "CLASS:PRIVATE"), override);
    const { events } = readFeed(feed, { hidesPrivateEvents: true });
    expect(events.map(({ title }) => title)).toEqual(["Busy", "Busy", "Busy"]);
  });

  test("an override without its series is shown", () => {
    expect(readStarts(buildOverride("DTSTART:20270318T100000Z"))).toEqual(["2027-03-18T10:00Z"]);
  });
});

describe("malformed feeds", () => {
  const validEvent = buildEvent("UID:valid", "SUMMARY:Fête", "DTSTART:20270402");

  test.each([
    ["has an invalid start", ["DTSTART:soon"]],
    ["starts in the year 1", ["DTSTART:00010101T000000Z", "DTEND:20270402T120000Z"]],
    ["ends after the year 9999", ["DTSTART:20270402T120000Z", "DURATION:P9999999D"]],
  ])("an event that %s is skipped and counted", (_description, lines) => {
    expect(readFeed(buildCalendar(buildEvent(...lines), validEvent))).toMatchObject({
      events: [{ title: "Fête" }],
      skippedCount: 1,
    });
  });

  test.each([
    ["a byte-order mark", (text) => `\uFEFF${text}`],
    ["blank lines and bare line feeds", (text) => text.replaceAll("\r\n", "\n\n")],
    ["lower-case names", (text) => text.replaceAll(/^[A-Z]+:/gm, (name) => name.toLowerCase())],
    ["a malformed line", (text) => text.replace("SUMMARY", 'LOCATION;X="open\r\nstray text\r\nSUMMARY')],
    ["a parameter without a value", (text) => text.replace("DTSTART:", "DTSTART;DATE:")],
    ["midnight on a date", (text) => text.replace(":20270402", ";VALUE=DATE:20270402T000000Z")],
    ["a missing END:VEVENT", (text) => text.replace("END:VEVENT", "")],
    [
      "a fold inside a character",
      (text) => Buffer.from(Buffer.from(text).toString("latin1").replace("\xC3", "\xC3\r\n "), "latin1"),
    ],
  ])("a feed with %s reads like the clean one", (_description, corrupt) => {
    expect(readFeed(corrupt(buildCalendar(validEvent)))).toEqual(readFeed(buildCalendar(validEvent)));
  });

  test("events that share a UID are all kept, and an exact duplicate is dropped", () => {
    expect(readStarts(validEvent, validEvent, validEvent.replace("0402", "0409"))).toEqual([
      "2027-04-02",
      "2027-04-09",
    ]);
  });

  test("a feed of more than 20,000 occurrences is refused", () => {
    const dailySeries = Array(40).fill(buildEvent("DTSTART:20270101", "RRULE:FREQ=DAILY"));
    expect(() => readEvents(...dailySeries)).toThrow("too many");
  });
});

test.each([
  ["Hats\\, gloves\\nand boots", "Hats, gloves\nand boots"],
  ["<b>Hats</b> &amp\\; gloves<br>and boots", "Hats & gloves\nand boots"],
  ["Ages <8 and <coach@example.com>", "Ages <8 and <coach@example.com>"],
])("DESCRIPTION:%s becomes plain text", (description, expectedNotes) => {
  expect(readEvents(buildEvent("DTSTART:20270402", `DESCRIPTION:${description}`))[0].notes).toBe(
    expectedNotes,
  );
});
