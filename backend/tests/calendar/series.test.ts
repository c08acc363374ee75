import { setUpServer } from "../support/setUpServer";
import { listOccurrences } from "./support";

const server = setUpServer();
let parent;
let swim;
beforeEach(async () => {
  parent = await server.createFamily();
  swim = await parent.post("/events", { title: "Swim", start: "2027-03-02", rrule: "FREQ=WEEKLY;COUNT=3" });
});

const changeSwim = (body, headers) =>
  parent.send("POST", `/events/${swim.id}/change`, { originalDay: "2027-03-09", ...body }, headers);
const cancelSwim = (body) =>
  parent.send("POST", `/events/${swim.id}/cancel`, { originalDay: "2027-03-09", ...body });
const listMarch = () => listOccurrences(parent, "2027-03-01", "2027-04-01");
const listTitles = async () => (await listMarch()).map((occurrence) => occurrence.title);

test.each([
  ["this", ["Swim", "Gala", "Swim"]],
  ["following", ["Swim", "Gala", "Gala"]],
  ["all", ["Gala", "Gala", "Gala"]],
])("a change with scope %s is one write", async (scope, expectedTitles) => {
  await changeSwim({ scope, title: "Gala" });
  expect(await listTitles()).toEqual(expectedTitles);
});

test.each([
  ["this", ["2027-03-02", "2027-03-16"]],
  ["following", ["2027-03-02"]],
  ["all", []],
])("a cancellation with scope %s can be sent twice", async (scope, expectedDays) => {
  await cancelSwim({ scope });
  expect((await cancelSwim({ scope })).status).toBe(204);
  expect((await listMarch()).map((occurrence) => occurrence.start)).toEqual(expectedDays);
});

test("an occurrence moved past the queried range leaves its original day empty", async () => {
  await changeSwim({ start: "2027-06-01", end: "2027-06-02" });
  expect((await listMarch()).map((occurrence) => occurrence.start)).toEqual(["2027-03-02", "2027-03-16"]);
});

test("an occurrence moved before its series' start is listed on its new day", async () => {
  await changeSwim({ start: "2027-01-05", end: "2027-01-06" });
  expect(await listOccurrences(parent, "2027-01-01", "2027-02-01")).toMatchObject([{ start: "2027-01-05" }]);
});

test.each(["this", "following"])("two phones' edits with scope %s merge field by field", async (scope) => {
  await changeSwim({ scope, title: "Later title" }, { "x-edited-at": "2027-03-10T14:00:00Z" });
  await changeSwim(
    { scope, title: "Earlier title", location: "Pool 2" },
    { "x-edited-at": "2027-03-10T13:00:00Z" },
  );
  expect(await listMarch()).toMatchObject([
    { title: "Swim" },
    { title: "Later title", location: "Pool 2" },
    {},
  ]);
});

test("an edit does not revive a cancelled occurrence", async () => {
  await cancelSwim();
  expect((await changeSwim({ title: "Gala" })).body.error.code).toBe("occurrence_missing");
  expect(await listTitles()).toEqual(["Swim", "Swim"]);
});

test("a changed occurrence can be cancelled", async () => {
  await changeSwim({ title: "Gala" });
  await cancelSwim();
  expect(await listTitles()).toEqual(["Swim", "Swim"]);
});

test("deleting the first record deletes the whole series", async () => {
  await changeSwim({ title: "Gala" });
  await changeSwim({ originalDay: "2027-03-16", scope: "following", location: "Pool 2" });
  await parent.delete(`/events/${swim.id}`);
  expect(await parent.list("/events")).toEqual([]);
});

test("a change that names another family's member stores nothing", async () => {
  const { member } = await server.createFamily();
  expect((await changeSwim({ memberIds: [member.id] })).status).toBe(404);
  expect(await parent.list("/events")).toHaveLength(1);
});
