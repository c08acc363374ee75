import { randomUUID } from "node:crypto";
import { setUpServer } from "../support/setUpServer";

const REQUEST_LIMIT = 5;
const server = setUpServer({ settings: { RATE_LIMIT_PER_MINUTE: String(REQUEST_LIMIT) } });
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

async function sendUpToLimit(path) {
  for (let index = 0; index < REQUEST_LIMIT; index += 1) await parent.send("GET", path);
}

test("a device past its limit gets a 429", async () => {
  await sendUpToLimit("/tasks");
  expect((await parent.send("GET", "/tasks")).status).toBe(429);
});

test("one device's requests do not count against another device", async () => {
  await sendUpToLimit("/tasks");
  expect((await server.signIn(parent.email).send("GET", "/tasks")).status).toBe(200);
});

test("image reads do not count against other requests", async () => {
  await sendUpToLimit(`/media/${randomUUID()}/thumbnail`);
  expect((await parent.send("GET", "/tasks")).status).toBe(200);
});
