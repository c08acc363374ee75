// Files that depart from RFC 5545 in the ways that calendar programs and web sites do.
import { readEvents, readStarts, WEEKLY_LINES } from "./icsSupport";
import { buildEvent } from "./support";

test.each([
  [";TZID=Romance Standard Time:20270215T000000", ";TZID=Romance Standard Time:20270217T000000"],
  [":20270214T230000Z", ":20270216T230000Z"],
])("Outlook's all-day flag turns DTSTART%s into a date", (start, end) => {
  const event = buildEvent(`DTSTART${start}`, `DTEND${end}`, "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE");
  expect(readEvents(event)).toMatchObject([{ start: "2027-02-15", end: "2027-02-17" }]);
});

test("Outlook's all-day flag does not erase a time of day", () => {
  const event = buildEvent("DTSTART:20270215T180000", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE");
  expect(readStarts(event)).toEqual(["2027-02-16T00:00Z"]);
});

describe("an exception to a series", () => {
  const series = buildEvent(...WEEKLY_LINES, "LOCATION:Pool 2");
  const override = buildEvent("UID:swim", "RECURRENCE-ID:20270316T200000Z", "DTSTART:20270318T100000Z");
  const midnight = "TZID=America/New_York:20270316T000000";

  test("has the details of the series if it has no title", () => {
    expect(readEvents(series, override).at(-1)).toMatchObject({
      title: "Swim",
      location: "Pool 2",
      start: "2027-03-18T10:00:00.000Z",
    });
  });

  test("has the duration of the series if it has no end", () => {
    const longSeries = buildEvent(...WEEKLY_LINES, "DURATION:PT3H");
    expect(readEvents(longSeries, override).at(-1).end).toBe("2027-03-18T13:00:00.000Z");
  });

  test("is cancelled with the series", () => {
    expect(readEvents(buildEvent(...WEEKLY_LINES, "STATUS:CANCELLED"), override)).toEqual([]);
  });

  test.each([
    ["EXDATE", [buildEvent(...WEEKLY_LINES, `EXDATE;${midnight}`)]],
    ["RECURRENCE-ID", [series, buildEvent("UID:swim", `RECURRENCE-ID;${midnight}`, "STATUS:CANCELLED")]],
  ])("applies to the instance of that day if its %s is midnight", (_name, events) => {
    expect(readStarts(...events)).toEqual(["2027-03-09T21:00Z", "2027-03-23T20:00Z"]);
  });

  test("applies only to the instance at midnight if there is one", () => {
    const event = buildEvent(
      "DTSTART:20270401T000000Z",
      "RRULE:FREQ=HOURLY;COUNT=2",
      "EXDATE:20270401T000000Z",
    );
    expect(readStarts(event)).toEqual(["2027-04-01T01:00Z"]);
  });
});

test("a description with raw line breaks costs its event no other property", () => {
  const event = buildEvent(
    "DESCRIPTION:Home game",
    "Begin: Varsity at 6pm",
    "SUMMARY:Cup final",
    "DTSTART:20270402",
  );
  expect(readEvents(event)).toMatchObject([{ title: "Cup final", start: "2027-04-02" }]);
});

test.each([
  ["components", /^(?=\w)/gm],
  ["properties", /^(?=SUMMARY|DTSTART)/gm],
])("a feed with indented %s reads like the clean one", (_description, lineStart) => {
  const event = buildEvent("SUMMARY:Cup final", "DTSTART:20270402");
  expect(readEvents(event.replace(lineStart, "    "))).toEqual(readEvents(event));
});

test.each([
  [
    "has its name in quotes",
    'TZID:"Club"\nBEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETTO:+0200\nEND:STANDARD',
  ],
  ["only names a location", "TZID:Club\nX-LIC-LOCATION:Europe/Paris"],
])("a VTIMEZONE that %s applies", (_description, lines) => {
  const event = buildEvent("DTSTART;TZID=Club:20270701T120000");
  expect(readStarts(`BEGIN:VTIMEZONE\n${lines}\nEND:VTIMEZONE`, event)).toEqual(["2027-07-01T10:00Z"]);
});

test("quoted-printable text is decoded", () => {
  const event = buildEvent("DTSTART:20270402", "SUMMARY;ENCODING=QUOTED-PRINTABLE:F=C3=AAte");
  expect(readEvents(event)[0].title).toBe("Fête");
});

test("HTML entities in a title are decoded", () => {
  const event = buildEvent("DTSTART:20270402", "SUMMARY:Hawks &amp\\; Owls &#8211\\; <U8>");
  expect(readEvents(event)[0].title).toBe("Hawks & Owls – <U8>");
});

test.each([
  ['Sign up <a href="https://example.com/form">here</a>', "Sign up here (https://example.com/form)"],
  ['<a href="https://example.com/r?q=1">https://example.com/form</a>', "https://example.com/form"],
])("the link in DESCRIPTION:%s keeps its address", (description, expectedNotes) => {
  expect(readEvents(buildEvent("DTSTART:20270402", `DESCRIPTION:${description}`))[0].notes).toBe(
    expectedNotes,
  );
});
