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
  const event = buildEvent("DESCRIPTION:Home game", "Begin: 6pm", "SUMMARY:Cup final", "DTSTART:20270402");
  expect(readEvents(event)).toMatchObject([{ title: "Cup final", start: "2027-04-02" }]);
});

test("a feed from an indented template reads like the clean one", () => {
  const event = buildEvent("SUMMARY:Cup final", "DTSTART:20270402");
  expect(readEvents(event.replace(/^(?=\w)/gm, "    "))).toEqual(readEvents(event));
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
