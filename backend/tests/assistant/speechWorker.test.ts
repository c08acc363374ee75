import { setUpServer } from "../support/setUpServer";
import { setUpSharedWorkerPool } from "../support/testWorkerPool";

const workerPool = setUpSharedWorkerPool();
const server = setUpServer({ adapters: { workerPool } });

let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});
afterEach(() => jest.restoreAllMocks());

test("the worker process reads a transcript after a warm-up", async () => {
  await parent.post("/ai/voice/warm-up");
  const { drafts } = await parent.post("/ai/voice", { transcript: "dentist Friday at 3" });
  expect(drafts).toMatchObject([{ payload: { title: "Dentist", start: "2027-03-12T21:00:00.000Z" } }]);
});

test("the worker process reads a correction of a pending draft", async () => {
  const { conversationId } = await parent.post("/ai/voice", { transcript: "add milk to the shopping list" });
  const { drafts } = await parent.post("/ai/voice", { conversationId, transcript: "not milk, bread" });
  expect(drafts).toMatchObject([{ payload: { name: expect.stringMatching(/^bread$/i) } }]);
});

test("a worker failure is a 503 that asks the user to try again", async () => {
  jest.spyOn(server.context.logger, "error").mockImplementation(() => {});
  jest.spyOn(workerPool, "run").mockRejectedValue(new Error("Worker terminated"));
  const { status, body } = await parent.send("POST", "/ai/voice", { transcript: "dentist Friday at 3" });
  expect([status, body.error.code]).toEqual([503, "speech_failed"]);
});

test.each([
  ["/ai/voice/warm-up", ["speechWorker"]],
  ["/ai/photo/warm-up", ["ocrWorker", "imageWorker"]],
])("POST %s warms up %j", async (path, expectedScripts) => {
  const warmUp = jest.spyOn(workerPool, "warmUp").mockImplementation(() => {});
  await parent.post(path);
  expect(warmUp.mock.calls.map(([{ script }]) => script)).toEqual(expectedScripts);
});
