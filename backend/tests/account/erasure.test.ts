import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DAY_MS } from "@wrenhouse/domain";
import { createEveryRecord, FULL_SERVER_OPTIONS } from "../support/fullFamily";
import { setUpServer } from "../support/setUpServer";

let dataDirectory;
const server = setUpServer(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), "wrenhouse-erasure-"));
  const settings = { ...FULL_SERVER_OPTIONS.settings, DATA_DIR: dataDirectory };
  return { ...FULL_SERVER_OPTIONS, settings, databasePath: path.join(dataDirectory, "wrenhouse.sqlite") };
});
afterEach(() => rmSync(dataDirectory, { recursive: true }));

let parent;
let adult;
beforeEach(async () => {
  parent = await server.createFamily({ name: "The Quillfeathers", displayName: "Ottoline" });
  adult = await server.joinFamily(parent, "parent", "Peregrine", "peregrine@example.com");
});

const deleteFamily = (typedName) =>
  parent.send("DELETE", `/families/${parent.family.id}?confirm=${encodeURIComponent(typedName)}`);

async function listFilesAfterAMonth() {
  server.clock.advance(29 * DAY_MS);
  await server.runJobs();
  return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

async function findRemainingTexts(texts) {
  const storedBytes = Buffer.concat((await listFilesAfterAMonth()).map((filePath) => readFileSync(filePath)));
  return texts.filter((text) => storedBytes.includes(text));
}

describe("deleting an account", () => {
  test("ends its sign-ins at once", async () => {
    const secondDevice = server.signIn(adult.email);
    await adult.delete("/me");
    expect((await secondDevice.send("GET", "/me")).status).toBe(401);
  });

  test("leaves no byte of the person, and keeps what the family shares", async () => {
    await createEveryRecord(server, adult);
    await adult.post("/notes", { text: "A private remark" });
    await adult.post("/events", {
      title: "A shared picnic",
      start: "2027-03-12",
      memberIds: [adult.member.id],
    });
    await adult.delete("/me");
    expect(
      await findRemainingTexts(["Peregrine", adult.email, "A private remark", "A shared picnic"]),
    ).toEqual(["A shared picnic"]);
  });

  test("leaves none of the person's media files", async () => {
    await createEveryRecord(server, adult);
    await adult.delete("/me");
    expect((await listFilesAfterAMonth()).filter((filePath) => filePath.endsWith(".jpg"))).toEqual([]);
  });

  test("erases the reminders that were for the person alone", async () => {
    await adult.post("/reminders", { title: "Take the pills", memberIds: [adult.member.id] });
    await adult.post("/reminders", { title: "Bins out", memberIds: [adult.member.id, parent.member.id] });
    await adult.delete("/me");
    expect(await parent.list("/reminders")).toMatchObject([{ title: "Bins out" }]);
  });

  test("also erases notes that stayed with a family that the person was removed from", async () => {
    await adult.post("/notes", { text: "A private remark" });
    await parent.delete(`/members/${adult.member.id}`);
    expect(await parent.list("/notes")).toHaveLength(1);
    await server.signIn(adult.email).delete("/me");
    expect(await parent.list("/notes")).toEqual([]);
  });

  test("is open to a child", async () => {
    await (await server.joinFamily(parent, "child", "Sam")).delete("/me");
    expect(await parent.list("/members")).toHaveLength(2);
  });

  test("is refused for the last parent", async () => {
    await adult.delete("/me");
    expect((await parent.send("DELETE", "/me")).body.error.code).toBe("last_parent");
  });
});

describe("deleting a family", () => {
  test.each([
    ["", 400],
    ["Quillfeathers", 400],
    [" the  quillfeathers ", 204],
  ])("with the typed name %j gives %i", async (typedName, expectedStatus) => {
    expect((await deleteFamily(typedName)).status).toBe(expectedStatus);
  });

  test("signs every member out", async () => {
    await deleteFamily("The Quillfeathers");
    expect((await adult.send("GET", "/me")).status).toBe(401);
  });

  test("leaves no byte of it, and keeps other families", async () => {
    await server.createFamily({ name: "Next Door" });
    const recordIds = Object.values(await createEveryRecord(server, parent));
    await deleteFamily("The Quillfeathers");
    const texts = ["Quillfeathers", "Ottoline", parent.email, "locker code", ...recordIds, "Next Door"];
    expect(await findRemainingTexts(texts)).toEqual(["Next Door"]);
  });

  test("leaves no media file", async () => {
    await createEveryRecord(server, parent);
    await deleteFamily("The Quillfeathers");
    expect(
      (await listFilesAfterAMonth()).filter((filePath) => !filePath.includes("wrenhouse.sqlite")),
    ).toEqual([]);
  });
});

test("signing out everywhere ends only that account's sessions", async () => {
  await server.signIn(adult.email).post("/auth/sign-out-everywhere");
  expect([(await adult.send("GET", "/me")).status, (await parent.send("GET", "/me")).status]).toEqual([
    401, 200,
  ]);
});
