import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { createImageServer } from "../../src/adapters/artwork/imageServer";
import { decideAiConsent } from "../support/aiConsent";
import { addPhoto, drawStrip } from "../support/album";
import { setUpServer } from "../support/setUpServer";
import { respondWithImage, startStandInImageServer } from "./standInImageServer";

let standIn;
const server = setUpServer(async () => {
  standIn = await startStandInImageServer(respondWithImage(await drawStrip(300, 200)));
  return {
    settings: {
      DEFAULT_PLAN: "premium",
      IMAGE_SERVER_URL: standIn.url,
      IMAGE_SERVER_MODEL: "painter",
      IMAGE_SERVER_KEY: "test-key",
    },
  };
});
let parent;
let photo;
beforeEach(async () => {
  parent = await server.createFamily();
  photo = await addPhoto(parent);
  await decideAiConsent(parent);
});
afterEach(() => standIn.stop());

const createDraft = async () =>
  (await parent.post("/ai/artwork", { photoId: photo.id, style: "sketch" })).drafts[0];

test("the image server gets the stored photo, the style, the model and the key", async () => {
  await createDraft();
  expect(standIn.requests).toMatchObject([
    {
      authorization: "Bearer test-key",
      fields: { model: "painter", size: "1536x1024", prompt: expect.stringContaining("sketch") },
      file: { mimetype: "image/jpeg", buffer: (await parent.send("GET", photo.storagePath)).bytes },
    },
  ]);
});

test("the image server's picture becomes a draft that is marked as generated", async () => {
  expect(await createDraft()).toMatchObject({
    payload: { isGenerated: true, width: 300, height: 200 },
    warnings: [],
  });
});

test("a family that has not consented sends nothing, and gets the built-in style", async () => {
  parent = await server.createFamily();
  photo = await addPhoto(parent);
  expect(await createDraft()).toMatchObject({ payload: { isGenerated: false }, warnings: [] });
  expect(standIn.requests).toEqual([]);
});

test("a redirect does not carry the photo to a server that has no consent", async () => {
  const handleRequest = jest.fn((_request, response) => response.end());
  const otherServer = await startLoopbackServer(handleRequest);
  standIn.respond = (response) => response.redirect(307, `${otherServer.url}/images/edits`);
  await createDraft();
  await otherServer.stop();
  expect(handleRequest).toHaveBeenCalledTimes(0);
});

test.each([
  ["an error", (response) => response.status(500).json({ error: { message: "Out of memory" } })],
  ["no picture", (response) => response.json({ data: [] })],
  ["bytes that are not a picture", respondWithImage(Buffer.from("not a picture"))],
  ["a closed connection", (response) => response.destroy()],
])("after %s the built-in style takes over, and the draft says so", async (_description, respond) => {
  standIn.respond = respond;
  expect(await createDraft()).toMatchObject({
    payload: { isGenerated: false },
    warnings: [{ message: expect.stringContaining("built-in style") }],
  });
});

test("a request to a server that never answers times out", async () => {
  standIn.respond = () => {};
  const imageServer = createImageServer({ baseUrl: standIn.url, timeoutMs: 20 });
  await expect(imageServer.generateArtwork(await drawStrip(), "oil", 1)).rejects.toMatchObject({
    name: "TimeoutError",
  });
});
