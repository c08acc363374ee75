import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
const KEY_HEADER = { "idempotency-key": "first request" };

async function postTwice(client, path, body) {
  return [await client.post(path, body, KEY_HEADER), await client.post(path, body, KEY_HEADER)];
}

test("a repeated create of a family returns that family", async () => {
  const [first, repeat] = await postTwice(server.signIn(), "/families", { name: "Home", timeZone: "UTC" });
  expect(repeat.family.id).toBe(first.family.id);
});

test("a repeated invite makes no second code", async () => {
  const [first, repeat] = await postTwice(await server.createFamily(), "/families/invite", { role: "adult" });
  expect(repeat.code).toBe(first.code);
});

test("a repeated join returns the member that it made", async () => {
  const { code } = await (await server.createFamily()).post("/families/invite", { role: "adult" });
  const [first, repeat] = await postTwice(server.signIn(), "/families/join", { code });
  expect(repeat.member.id).toBe(first.member.id);
});

test("a repeated pairing returns the screen as it is now", async () => {
  const parent = await server.createFamily();
  const { code } = await server.anonymous.post("/dashboards/pairing");
  const pairScreen = () => parent.post("/dashboards", { code, name: "Kitchen" }, KEY_HEADER);
  const { id } = await pairScreen();
  await parent.patch(`/dashboards/${id}`, { name: "Hall" });
  expect(await pairScreen()).toMatchObject({ id, name: "Hall" });
});

test("another family's request with the same key gets its own response", async () => {
  const createInvite = async () => (await server.createFamily()).post("/families/invite", {}, KEY_HEADER);
  expect((await createInvite()).code).not.toBe((await createInvite()).code);
});

test("a refused request can be retried with its key", async () => {
  const { code } = await (await server.createFamily()).post("/families/invite", { role: "adult" });
  const newcomer = server.signIn();
  await newcomer.send("POST", "/families/join", { code: "000000" }, KEY_HEADER);
  expect((await newcomer.post("/families/join", { code }, KEY_HEADER)).member.role).toBe("adult");
});

test("a transcript sent twice at once makes one draft", async () => {
  const parent = await server.createFamily();
  const sendTranscript = () => parent.post("/ai/voice", { transcript: "dentist Friday at 3" }, KEY_HEADER);
  await Promise.all([sendTranscript(), sendTranscript()]);
  expect(await parent.list("/drafts")).toHaveLength(1);
});
