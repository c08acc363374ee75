import { strFromU8, unzipSync } from "fflate";
import { noteRules } from "../../src/services/notes/noteRules";
import { createRecord } from "../../src/services/records/recordCommands";
import { createCaller } from "../../src/services/scopes";
import { createEveryRecord, FULL_SERVER_OPTIONS } from "../support/fullFamily";
import { startTestServer } from "../support/testServer";

let server;
let parent;
let recordIds;
let files;
beforeAll(async () => {
  server = await startTestServer(FULL_SERVER_OPTIONS);
  parent = await server.createFamily();
  recordIds = await createEveryRecord(server, parent);
  await parent.post("/events", { title: "Dentist", start: "2027-03-12" });
  await (await server.createFamily()).post("/notes", { text: "The neighbours' secret" });
  files = unzipSync((await parent.send("GET", "/export")).bytes);
});
afterAll(() => server.stop());

test("the export holds a record of every collection", () => {
  for (const { collection } of server.context.collections) {
    expect(strFromU8(files[`${collection.name}.json`])).toContain(recordIds[collection.name]);
  }
});

test("the export holds the calendar as iCalendar", () => {
  expect(strFromU8(files["calendar.ics"])).toContain("SUMMARY:Dentist");
});

test("the export holds each image under the path that its record names", async () => {
  const [{ imagePath }] = await parent.list("/captures");
  expect(Buffer.from(files[`${imagePath.slice(1)}.jpg`])).toEqual(
    (await parent.send("GET", imagePath)).bytes,
  );
});

test("the export holds nothing of another family", () => {
  expect(strFromU8(files["notes.json"])).not.toContain("neighbours");
});

test("a collection of more than one batch is one JSON array", async () => {
  const largeFamily = await server.createFamily();
  const caller = createCaller(server.context, largeFamily.member);
  for (let index = 0; index < 1001; index++) createRecord(caller, noteRules, { text: `Note ${index}` });
  const largeExport = unzipSync((await largeFamily.send("GET", "/export")).bytes);
  expect(JSON.parse(strFromU8(largeExport["notes.json"]))).toHaveLength(1001);
});
