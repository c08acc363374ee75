import { isConsentPending } from "@wrenhouse/domain";
import { decideAiConsent } from "../support/aiConsent";
import { TEST_NOW } from "../support/testServer";
import { sendTranscript, setUpModel } from "./support/setUpModel";

const fixture = setUpModel();

test("the family record says who consented, when, and to which host", async () => {
  const { parent, model } = fixture;
  const [{ aiConsent }] = await parent.list("/families");
  const hosts = [new URL(model.url).host];
  expect(aiConsent).toEqual({ isGranted: true, hosts, decidedBy: parent.member.id, decidedAt: TEST_NOW });
});

test("nothing is sent for a family that has not decided", async () => {
  await sendTranscript(await fixture.server.createFamily());
  expect(fixture.model.requests).toEqual([]);
});

test("nothing is sent after consent is revoked", async () => {
  const { parent, model } = fixture;
  await sendTranscript(parent);
  await decideAiConsent(parent, false);
  await sendTranscript(parent);
  expect(model.requests).toHaveLength(1);
});

test("consent to another host does not cover the configured one", async () => {
  const { parent, model } = fixture;
  const { aiConsent } = await parent.post("/ai/consent", { isGranted: true, hosts: ["previous.test"] });
  await sendTranscript(parent);
  expect(model.requests).toEqual([]);
  expect(isConsentPending(aiConsent, await parent.get("/ai/servers"))).toBe(true);
});

test("an adult cannot grant consent by editing the family", async () => {
  const { server, model } = fixture;
  const adult = await server.joinFamily(await server.createFamily(), "adult", "Alex");
  const aiConsent = { isGranted: true, hosts: [new URL(model.url).host] };
  await adult.send("PATCH", `/families/${adult.family.id}`, { aiConsent });
  expect(await adult.list("/families")).toMatchObject([{ aiConsent: null }]);
});
