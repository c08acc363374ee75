import { readdirSync } from "node:fs";
import path from "node:path";
import { DAY_MS, DRAFT_LIFETIME_DAYS, getThumbnailPath } from "@wrenhouse/domain";
import sharp from "sharp";
import { createCapture } from "../support/captures";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

const ROTATE_90_ORIENTATION = 6;

function drawCameraPhoto() {
  return sharp({ create: { width: 3000, height: 1500, channels: 3, background: "teal" } })
    .withMetadata({ orientation: ROTATE_90_ORIENTATION })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 52/1 0/1" } })
    .jpeg()
    .toBuffer();
}

async function fetchMetadata(imagePath) {
  return sharp((await parent.send("GET", imagePath)).bytes).metadata();
}

function listStoredFiles() {
  const mediaDirectory = path.join(server.context.settings.DATA_DIR, "media");
  return readdirSync(mediaDirectory, { recursive: true }).filter((name) => name.endsWith(".jpg"));
}

async function expireDrafts() {
  server.clock.advance((DRAFT_LIFETIME_DAYS + 1) * DAY_MS);
  await server.runJobs();
}

test("a photo is stored upright and within the size limit", async () => {
  const { imagePath } = await createCapture(server, parent, await drawCameraPhoto());
  expect(await fetchMetadata(imagePath)).toMatchObject({ format: "jpeg", width: 1024, height: 2048 });
  expect(await fetchMetadata(getThumbnailPath(imagePath))).toMatchObject({ width: 240, height: 480 });
});

test("a stored photo has no EXIF metadata", async () => {
  const { imagePath } = await createCapture(server, parent, await drawCameraPhoto());
  expect((await fetchMetadata(imagePath)).exif).toBeUndefined();
});

test("an image is refused to a member who may read no record that holds it", async () => {
  const child = await server.joinFamily(parent, "child", "Sam");
  const { imagePath } = await createCapture(server, parent);
  expect((await child.send("GET", imagePath)).status).toBe(403);
});

test("a photo is deleted when its drafts expire", async () => {
  await createCapture(server, parent);
  await expireDrafts();
  expect(await parent.list("/captures")).toEqual([]);
  expect(listStoredFiles()).toEqual([]);
});

test("a note keeps its photo after the drafts expire", async () => {
  const { draftId } = await createCapture(server, parent);
  await parent.post(`/drafts/${draftId}/confirm`);
  await expireDrafts();
  const [note] = await parent.list("/notes");
  expect((await parent.send("GET", note.imagePath)).status).toBe(200);
});

test("a photo is deleted with the last record that holds it", async () => {
  const { draftId } = await createCapture(server, parent);
  const { recordId } = await parent.post(`/drafts/${draftId}/confirm`);
  await expireDrafts();
  await parent.delete(`/notes/${recordId}`);
  await server.runJobs();
  expect(listStoredFiles()).toEqual([]);
});

test("the photos of an erased family are deleted", async () => {
  await createCapture(server, parent);
  server.context.database.prepare("DELETE FROM families WHERE id = ?").run(parent.family.id);
  await server.runJobs();
  expect(listStoredFiles()).toEqual([]);
});

test("a disk that fills during a write leaves no file and no draft", async () => {
  const { mediaFiles } = server.context.adapters;
  const { writeImage } = mediaFiles;
  mediaFiles.writeImage = async (...parameters) => {
    await writeImage(...parameters);
    throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
  };
  await expect(createCapture(server, parent)).rejects.toMatchObject({ code: "ENOSPC" });
  expect(listStoredFiles()).toEqual([]);
  expect(await parent.list("/drafts")).toEqual([]);
});
