import { addDays, combineDayAndTime } from "@wrenhouse/domain";
import { TEST_TIME_ZONE } from "../../backend/tests/support/testServer";
import { matchServerClock } from "./app";

export async function openWall(page, server) {
  await matchServerClock(page, server);
  await page.goto(`${server.url}/dashboard`);
}

export function readPairingCode(page) {
  return page.getByRole("img", { name: /^Pairing code/ }).textContent();
}

export function getPanel(page, name) {
  return page.getByRole("region", { name, exact: true });
}

/** Returns the new screen's record. */
export async function openPairedWall(page, server, adult) {
  await openWall(page, server);
  const dashboard = await adult.post("/dashboards", { code: await readPairingCode(page), name: "Kitchen" });
  await getPanel(page, "Today").waitFor();
  return dashboard;
}

export async function advanceClocks(page, server, durationMs) {
  server.clock.advance(durationMs);
  await page.clock.fastForward(durationMs);
}

export async function seedTypicalDay(parent) {
  const addMember = async (displayName, role) => (await parent.post("/members", { displayName, role })).id;
  const getInstant = (dayOffset, time) =>
    combineDayAndTime(addDays("2027-03-10", dayOffset), time, TEST_TIME_ZONE);
  const dana = parent.member.id;
  const alex = await addMember("Alex", "adult");
  const sam = await addMember("Sam", "child");
  const mia = await addMember("Mia", "child");
  const bodiesByPath = {
    "/events": [
      { title: "School drop-off", start: getInstant(0, "08:15"), memberIds: [alex, mia] },
      {
        title: "Soccer practice",
        start: getInstant(0, "16:00"),
        end: getInstant(0, "17:15"),
        location: "Riverside Park, Field 3",
        memberIds: [sam],
      },
      { title: "Piano lesson", start: getInstant(0, "17:30"), location: "Studio", memberIds: [sam, dana] },
      { title: "Alex in Denver", start: "2027-03-11", end: "2027-03-14", memberIds: [alex] },
      { title: "PTA meeting", start: getInstant(1, "17:30"), memberIds: [dana] },
      { title: "Dentist", start: getInstant(2, "15:00"), memberIds: [sam] },
      { title: "Farmers market", start: getInstant(3, "10:30"), memberIds: [dana, sam, mia] },
    ],
    "/tasks": [
      { title: "Feed the dog", assigneeId: mia, points: 5 },
      { title: "Take out recycling", assigneeId: sam, points: 10 },
      { title: "Sign field trip form", assigneeId: dana },
    ],
    "/reminders": [{ title: "Pack library books", remindAt: getInstant(0, "19:00"), memberIds: [mia] }],
    "/meal-slots": [{ date: "2027-03-10", meal: "dinner", note: "Black bean tacos" }],
  };
  for (const [path, bodies] of Object.entries(bodiesByPath)) {
    for (const body of bodies) await parent.post(path, body);
  }
}
