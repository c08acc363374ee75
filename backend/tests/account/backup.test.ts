import { appendFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DATABASE_FILE_NAME, openDatabase } from "../../src/models/database";
import { copyDatabase } from "../../src/models/snapshots";
import { createBackup } from "../../src/services/operations/backup";

jest.mock("../../src/models/snapshots");
const snapshots = jest.requireActual("../../src/models/snapshots");

const PHOTO_PATH = "media/family/photo.full.jpg";

let rootDirectory;
const resolvePath = (...segments) => path.join(rootDirectory, ...segments);
beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), "wrenhouse-backup-"));
  mkdirSync(path.dirname(resolvePath("data", PHOTO_PATH)), { recursive: true });
  openDatabase(resolvePath("data", DATABASE_FILE_NAME)).close();
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

/** Calls `changePhoto` between the two passes over the media files, and returns the backup's copy of the photo. */
async function backUpPhoto(changePhoto) {
  copyDatabase.mockImplementation((...parameters) => {
    changePhoto(resolvePath("data", PHOTO_PATH));
    snapshots.copyDatabase(...parameters);
  });
  await createBackup(resolvePath("data"), resolvePath("backup"));
  return readFileSync(resolvePath("backup", PHOTO_PATH), "utf8");
}

test("a photo that is added during a backup is copied", async () => {
  expect(await backUpPhoto((filePath) => writeFileSync(filePath, "image"))).toBe("image");
});

test("a photo that is deleted during a backup is copied", async () => {
  writeFileSync(resolvePath("data", PHOTO_PATH), "image");
  expect(await backUpPhoto(rmSync)).toBe("image");
});

test("a photo that is partly written when a backup starts is copied whole", async () => {
  writeFileSync(resolvePath("data", PHOTO_PATH), "header");
  expect(await backUpPhoto((filePath) => appendFileSync(filePath, " and pixels"))).toBe("header and pixels");
});
