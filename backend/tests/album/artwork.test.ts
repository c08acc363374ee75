import { DAY_MS, DRAFT_LIFETIME_DAYS, getStylePreviewPath, PLAN_LIMITS } from "@wrenhouse/domain";
import sharp from "sharp";
import { setBasePlan } from "../../src/services/plans/subscriptions";
import { addPhoto, fillDisk, listMediaFiles } from "../support/album";
import { createCapture } from "../support/captures";
import { setUpServer } from "../support/setUpServer";
import { spendAiActions } from "../support/usage";

const server = setUpServer({ settings: { DEFAULT_PLAN: "premium" } });
let parent;
let photo;
let photoFiles;
beforeEach(async () => {
  parent = await server.createFamily();
  photo = await addPhoto(parent);
  photoFiles = listMediaFiles(server);
});

const requestArtwork = (client = parent, style = "sketch") =>
  client.send("POST", "/ai/artwork", { photoId: photo.id, style });
const createDraft = async () => (await requestArtwork()).body.drafts[0];

async function keepArtwork(draft, confirmation = {}) {
  const { recordId } = await parent.post(`/drafts/${draft.id}/confirm`, confirmation);
  return (await parent.list("/photos")).find(({ id }) => id === recordId);
}

const expireDrafts = () => server.clock.advance((DRAFT_LIFETIME_DAYS + 1) * DAY_MS);

test("a pending artwork can be fetched, but is not in the album", async () => {
  const draft = await createDraft();
  await server.runJobs();
  expect((await parent.send("GET", draft.payload.storagePath)).status).toBe(200);
  expect(await parent.list("/photos")).toEqual([photo]);
});

test("a kept artwork is a new item that is linked to its photo", async () => {
  expect(await keepArtwork(await createDraft())).toMatchObject({
    kind: "artwork",
    style: "sketch",
    isGenerated: false,
    parentPhotoId: photo.id,
  });
});

test("a kept artwork outlives its draft and its photo", async () => {
  const { storagePath } = await keepArtwork(await createDraft());
  await parent.delete(`/photos/${photo.id}`);
  expireDrafts();
  await server.runJobs();
  expect(await parent.list("/photos")).toMatchObject([{ storagePath, parentPhotoId: null }]);
  expect((await parent.send("GET", storagePath)).status).toBe(200);
});

test("an artwork can be kept after its photo was deleted", async () => {
  const draft = await createDraft();
  await parent.delete(`/photos/${photo.id}`);
  expect(await keepArtwork(draft)).toMatchObject({ kind: "artwork", parentPhotoId: null });
});

test.each([
  ["discarded", (draft) => parent.post(`/drafts/${draft.id}/discard`)],
  ["left to expire", expireDrafts],
  ["kept and then deleted", async (draft) => parent.delete(`/photos/${(await keepArtwork(draft)).id}`)],
])("an artwork that is %s leaves no file", async (_description, removeArtwork) => {
  await removeArtwork(await createDraft());
  await server.runJobs();
  expect(listMediaFiles(server)).toEqual(photoFiles);
});

test("a confirmation cannot change the artwork's image or size", async () => {
  const draft = await createDraft();
  const payload = { storagePath: photo.storagePath, byteSize: 0 };
  expect(await keepArtwork(draft, { payload })).toMatchObject(draft.payload);
});

test("another kind of draft cannot be saved as an artwork", async () => {
  const { draftId } = await createCapture(server, parent);
  expect((await parent.send("POST", `/drafts/${draftId}/confirm`, { kind: "artwork" })).status).toBe(400);
});

test("an unknown style is refused with the list of styles", async () => {
  const { body } = await requestArtwork(parent, "cubist");
  expect(body.error.fields).toEqual({ style: "Expected one of oil, watercolor, sketch, comic" });
});

test("another family's photo can be neither painted nor previewed", async () => {
  const neighbor = await server.createFamily();
  expect((await requestArtwork(neighbor)).status).toBe(404);
  expect((await neighbor.send("GET", getStylePreviewPath({ photoId: photo.id, style: "oil" }))).status).toBe(
    404,
  );
});

describe("limits", () => {
  const LIMIT_RESPONSE = { status: 402, body: { limit: "artworks" } };

  test("the free plan makes no artwork", async () => {
    setBasePlan(server.context, parent.family.id, "free");
    expect(await requestArtwork()).toMatchObject(LIMIT_RESPONSE);
  });

  test("the free plan sees small previews", async () => {
    setBasePlan(server.context, parent.family.id, "free");
    const { bytes } = await parent.send("GET", getStylePreviewPath({ photoId: photo.id, style: "oil" }));
    expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width: 400 });
  });

  test("premium stops after the month's last artwork", async () => {
    await spendAiActions(server, parent, PLAN_LIMITS.premium.artworks - 1, "artworks");
    expect((await requestArtwork()).status).toBe(200);
    expect(await requestArtwork()).toMatchObject(LIMIT_RESPONSE);
  });

  test("an artwork that could not be stored is not counted", async () => {
    fillDisk(server);
    expect((await requestArtwork()).status).toBe(507);
    expect(await parent.list("/ai-usage")).toEqual([]);
  });
});
