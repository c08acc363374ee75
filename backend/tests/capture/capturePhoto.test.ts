import { randomUUID } from "node:crypto";
import { MAX_IMAGE_MEGABYTES, PLAN_LIMITS } from "@wrenhouse/domain";
import sharp from "sharp";
import { buildImageForm, drawPage, FLYER_TEXTS } from "../../../dev/pageImages";
import { startTestServer } from "../support/testServer";
import { countAiActions, spendAiActions } from "../support/usage";

// One server for the file, so that the OCR models load once.
let server;
let parent;
let flyer;
beforeAll(async () => {
  [server, flyer] = await Promise.all([startTestServer(), drawPage(FLYER_TEXTS)]);
});
beforeEach(async () => {
  parent = await server.createFamily();
});
afterAll(() => server.stop());

const BOOK_FAIR = {
  title: "Spring Book Fair",
  start: "2027-03-25T22:00:00.000Z",
  end: "2027-03-26T00:30:00.000Z",
};

async function capturePhoto(imageBytes, fields = { intent: "event" }) {
  return (await parent.post("/ai/photo", buildImageForm(imageBytes, fields))).drafts;
}

test("a flyer gives an event and a deadline for one AI action", async () => {
  expect(await capturePhoto(flyer)).toMatchObject([
    { kind: "event", origin: "photo", valid: true, payload: { ...BOOK_FAIR, location: "School library" } },
    { kind: "task", valid: true, payload: { dueAt: "2027-03-19" } },
  ]);
  expect(await countAiActions(parent)).toBe(1);
});

test.each([8, 90, 180, 265])("a page turned by %i degrees is read", async (degrees) => {
  const [event] = await capturePhoto(await drawPage(FLYER_TEXTS, degrees));
  expect(event.payload).toMatchObject(BOOK_FAIR);
});

test("a sideways page is stored upright", async () => {
  await capturePhoto(await drawPage(FLYER_TEXTS, 90));
  expect(await parent.list("/captures")).toMatchObject([{ width: 900, height: 700 }]);
});

test("a crossed-out line is left out", async () => {
  const page = await drawPage([
    { text: "oil the bike chain", x: 100, y: 150, size: 48 },
    { text: "order more stamps", x: 100, y: 250, size: 48, isCrossedOut: true },
    { text: "sweep the porch", x: 100, y: 350, size: 48 },
  ]);
  const drafts = await capturePhoto(page, { intent: "auto" });
  expect(drafts.map(({ payload }) => payload.title)).toEqual(["Oil the bike chain", "Sweep the porch"]);
});

test.each([
  ["a checked box is left out", ["empty", "checked", "empty"], ["Oil the chain", "Do the dishes"]],
  [
    "check marks on every line are bullets",
    ["checked", "checked", "checked"],
    ["Oil the chain", "Order stamps", "Do the dishes"],
  ],
  [
    "a short word under a box is no check mark",
    ["empty", "empty"],
    ["Oil the chain", "Order stamps", "Do the dishes"],
  ],
])("%s", async (_description, checkboxes, expectedTitles) => {
  const texts = ["Oil the chain", "Order stamps", "Do the dishes"].map((text, index) => ({
    text,
    x: checkboxes[index] ? 200 : 156,
    y: 150 + 70 * index,
    checkbox: checkboxes[index],
  }));
  const drafts = await capturePhoto(await drawPage(texts, 3), { intent: "tasks" });
  expect(drafts.map(({ payload }) => payload.title)).toEqual(expectedTitles);
});

test("an event that the calendar has is marked as a duplicate", async () => {
  const event = await parent.post("/events", BOOK_FAIR);
  expect((await capturePhoto(flyer))[0].duplicateOfId).toBe(event.id);
});

test("a page with nothing of the intended kind returns its text and costs no AI action", async () => {
  const page = await drawPage([{ text: "Lost mitten", y: 300, size: 60 }]);
  expect(await capturePhoto(page)).toMatchObject([{ valid: false, rawText: "Lost mitten" }]);
  expect(await countAiActions(parent)).toBe(0);
});

test("a blank page gives one invalid draft", async () => {
  expect(await capturePhoto(await drawPage([]), { intent: "memory" })).toMatchObject([
    { valid: false, rawText: "" },
  ]);
});

test("the same upload again, during or after its reading, makes no copy and costs nothing", async () => {
  const fields = { id: randomUUID(), intent: "event" };
  const [first, simultaneous] = await Promise.all([capturePhoto(flyer, fields), capturePhoto(flyer, fields)]);
  expect([simultaneous, await capturePhoto(flyer, fields)]).toEqual([first, first]);
  expect(await countAiActions(parent)).toBe(1);
});

test("a photo past the plan's limit is a 402", async () => {
  await spendAiActions(server, parent, PLAN_LIMITS.free.aiActions);
  const { status, body } = await parent.send("POST", "/ai/photo", buildImageForm(flyer));
  expect([status, body.limit]).toEqual([402, "aiActions"]);
});

test("a failure of the OCR worker is a 503 that stores nothing and costs nothing", async () => {
  const { workerPool } = server.context.adapters;
  const runImageTask = workerPool.run;
  jest
    .spyOn(workerPool, "run")
    .mockImplementationOnce(runImageTask)
    .mockRejectedValueOnce(new Error("Worker crashed"));
  jest.spyOn(server.context.logger, "error").mockImplementationOnce(() => {});
  expect((await parent.send("POST", "/ai/photo", buildImageForm(flyer))).status).toBe(503);
  expect([await parent.list("/captures"), await countAiActions(parent)]).toEqual([[], 0]);
});

test("assigning a batch sets the members of its events and the assignee of its tasks", async () => {
  const child = await parent.post("/members", { displayName: "Sam", role: "child" });
  const [{ batchId }] = await capturePhoto(flyer);
  await parent.post("/drafts/assign", { batchId, memberIds: [child.id] });
  expect(await parent.list("/drafts")).toMatchObject([
    { payload: { memberIds: [child.id] } },
    { payload: { assigneeId: child.id } },
  ]);
});

const drawHugeImage = () =>
  sharp({ create: { width: 8000, height: 8000, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();

test.each([
  ["a text file", () => Buffer.from("not a picture"), 415, "unsupported_image"],
  ["an empty file", () => Buffer.alloc(0), 415, "unsupported_image"],
  [
    "an SVG",
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    "unsupported_image",
  ],
  ["a cut-off JPEG", () => flyer.subarray(0, flyer.length / 2), 400, "damaged_image"],
  ["too many bytes", () => Buffer.alloc(MAX_IMAGE_MEGABYTES * 1024 ** 2 + 1), 413, "image_too_large"],
  ["too many pixels", drawHugeImage, 413, "too_many_pixels"],
])("%s is refused", async (_description, createFile, expectedStatus, expectedCode) => {
  const { status, body } = await parent.send("POST", "/ai/photo", buildImageForm(await createFile()));
  expect([status, body.error.code]).toEqual([expectedStatus, expectedCode]);
});

test("a request with no image names the missing field", async () => {
  const { status, body } = await parent.send("POST", "/ai/photo", { intent: "event" });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ["image"]]);
});
