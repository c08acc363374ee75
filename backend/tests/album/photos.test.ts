import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { buildImageForm } from "../../../dev/pageImages";
import { addPhoto, drawStrip, fillAlbum, fillDisk, listMediaFiles } from "../support/album";
import { setUpServer } from "../support/setUpServer";
import { setBasePlan } from "../../src/services/plans/subscriptions";

const ROTATE_90_ORIENTATION = 6;
const FILES_PER_IMAGE = 2;

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

const sendPhoto = async (client, fields = {}) =>
  client.send("POST", "/photos", buildImageForm(await drawStrip(), fields));

describe("uploading", () => {
  test("every member sees the photo and can fetch it", async () => {
    const child = await server.joinFamily(parent, "child", "Sam");
    const photo = await addPhoto(parent);
    expect(await child.list("/photos")).toMatchObject([
      { id: photo.id, kind: "photo", uploadedBy: parent.member.id },
    ]);
    expect((await child.send("GET", photo.storagePath)).status).toBe(200);
  });

  test("another family cannot fetch the photo or its thumbnail", async () => {
    const neighbor = await server.createFamily();
    const { storagePath, thumbPath } = await addPhoto(parent);
    expect((await neighbor.send("GET", storagePath)).status).toBe(404);
    expect((await neighbor.send("GET", thumbPath)).status).toBe(404);
  });

  test("a camera photo is stored upright and without its location", async () => {
    const cameraPhoto = await sharp(await drawStrip(600, 400))
      .withMetadata({ orientation: ROTATE_90_ORIENTATION })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 52/1 0/1" } })
      .jpeg()
      .toBuffer();
    const { storagePath } = await addPhoto(parent, cameraPhoto);
    const { width, height, exif } = await sharp((await parent.send("GET", storagePath)).bytes).metadata();
    expect({ width, height, exif }).toEqual({ width: 400, height: 600, exif: undefined });
  });

  test("a file that is not a picture is refused", async () => {
    const response = await parent.send("POST", "/photos", buildImageForm(Buffer.from("a shopping list")));
    expect(response).toMatchObject({ status: 415, body: { error: { code: "unsupported_image" } } });
  });

  test("a full disk gives a clear error, and leaves no record and no file", async () => {
    fillDisk(server);
    const { status, body } = await sendPhoto(parent);
    expect(status).toBe(507);
    expect(body.error.message).toContain("out of storage space");
    expect(await parent.list("/photos")).toEqual([]);
    expect(listMediaFiles(server)).toEqual([]);
  });
});

describe("a retry", () => {
  const id = randomUUID();

  test("returns the first photo", async () => {
    const { body: photo } = await sendPhoto(parent, { id });
    expect((await sendPhoto(parent, { id })).body).toEqual(photo);
    expect(listMediaFiles(server)).toHaveLength(FILES_PER_IMAGE);
  });

  test("that overlaps the first attempt makes no copy", async () => {
    const [first, second] = await Promise.all([sendPhoto(parent, { id }), sendPhoto(parent, { id })]);
    await server.runJobs();
    expect(second.body).toEqual(first.body);
    expect(listMediaFiles(server)).toHaveLength(FILES_PER_IMAGE);
  });

  test("does not revive a deleted photo", async () => {
    await sendPhoto(parent, { id });
    await parent.delete(`/photos/${id}`);
    expect((await sendPhoto(parent, { id })).status).toBe(204);
    expect(await parent.list("/photos")).toEqual([]);
  });

  test("with another family's id is refused", async () => {
    await sendPhoto(await server.createFamily(), { id });
    expect((await sendPhoto(parent, { id })).status).toBe(404);
  });
});

describe("deleting", () => {
  test.each([
    { role: "child", isOwnPhoto: true, expectedStatus: 204 },
    { role: "child", isOwnPhoto: false, expectedStatus: 403 },
    { role: "adult", isOwnPhoto: false, expectedStatus: 204 },
  ])(
    "is a $expectedStatus for role $role when isOwnPhoto is $isOwnPhoto",
    async ({ role, isOwnPhoto, expectedStatus }) => {
      const member = await server.joinFamily(parent, role, "Sam");
      const { id } = await addPhoto(isOwnPhoto ? member : parent);
      expect((await member.send("DELETE", `/photos/${id}`)).status).toBe(expectedStatus);
    },
  );

  test("removes the photo's files", async () => {
    await parent.delete(`/photos/${(await addPhoto(parent)).id}`);
    await server.runJobs();
    expect(listMediaFiles(server)).toEqual([]);
  });
});

describe("an album of 2 GB", () => {
  let largePhoto;
  beforeEach(async () => {
    largePhoto = await addPhoto(parent);
    fillAlbum(server, largePhoto);
  });

  test("takes no more on the free plan", async () => {
    expect(await sendPhoto(parent)).toMatchObject({ status: 402, body: { limit: "albumBytes" } });
    expect(listMediaFiles(server)).toHaveLength(FILES_PER_IMAGE);
  });

  test("takes more after a delete", async () => {
    await parent.delete(`/photos/${largePhoto.id}`);
    expect((await sendPhoto(parent)).status).toBe(200);
  });

  test("takes more on premium", async () => {
    setBasePlan(server.context, parent.family.id, "premium");
    expect((await sendPhoto(parent)).status).toBe(200);
  });
});
