import { strFromU8, unzipSync } from "fflate";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();

async function exportCalendarWith(event) {
  const parent = await server.createFamily();
  await parent.post("/events", { title: "Recital", ...event });
  return strFromU8(unzipSync((await parent.send("GET", "/export")).bytes)["calendar.ics"]);
}

test.each(["2015-06-01", "2035-06-01"])("the exported calendar holds an event on %s", async (start) => {
  expect(await exportCalendarWith({ start })).toContain(`DTSTART;VALUE=DATE:${start.replaceAll("-", "")}`);
});

test("the exported calendar holds a series from its start until a year from now", async () => {
  const calendarText = await exportCalendarWith({ start: "2018-06-01", rrule: "FREQ=YEARLY" });
  expect(calendarText.match(/BEGIN:VEVENT/g)).toHaveLength(10);
});

test("the exported calendar holds notes", async () => {
  expect(await exportCalendarWith({ start: "2027-03-12", notes: "Row F" })).toContain("DESCRIPTION:Row F");
});
