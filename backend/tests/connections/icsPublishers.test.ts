// Files that depart from RFC 5545 in the ways that calendar programs and web sites do.
import { readEvents } from "./icsSupport";
import { buildEvent } from "./support";

test.each([
  [";TZID=Romance Standard Time:20270215T000000", ";TZID=Romance Standard Time:20270217T000000"],
  [":20270214T230000Z", ":20270216T230000Z"],
])("Outlook's all-day flag turns DTSTART%s into a date", (start, end) => {
  const event = buildEvent(`DTSTART${start}`, `DTEND${end}`, "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE");
  expect(readEvents(event)).toMatchObject([{ start: "2027-02-15", end: "2027-02-17" }]);
});
