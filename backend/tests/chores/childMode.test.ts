import { MINUTE_MS } from "@wrenhouse/domain";
import { RestClient } from "../../../dev/restClient";
import { setUpChores } from "./setUpChores";

const home = setUpChores();

const PARENT_PIN = "4417";

const setPin = (member, pin) => home.parent.send("PUT", `/members/${member.id}/pin`, { pin });
const sendHandOver = (fields = {}) =>
  home.parent.send("POST", "/child-mode/enter", { memberId: home.sam.member.id, pin: PARENT_PIN, ...fields });
const sendLeave = (client, pin) => client.send("POST", "/child-mode/leave", { pin });
const createClient = ({ body }) => new RestClient(home.server.url, body.token);

beforeEach(() => setPin(home.parent.member, PARENT_PIN));

describe("entering child mode", () => {
  test("gives a token with only the child's rights", async () => {
    const client = createClient(await sendHandOver());
    expect(await client.get("/me")).toMatchObject({ isChildMode: true, member: { displayName: "Sam" } });
    expect(
      (await client.send("POST", "/point-entries", { memberId: home.sam.member.id, delta: 99 })).status,
    ).toBe(403);
  });

  test("gives no access to the adult's account", async () => {
    const client = createClient(await sendHandOver());
    expect(JSON.stringify(await client.get("/me"))).not.toContain(home.parent.email);
    expect((await client.send("POST", "/families/join", { code: "ACDEFG" })).status).toBe(403);
  });

  test("revokes the adult's token", async () => {
    await sendHandOver();
    expect((await home.parent.send("GET", "/me")).status).toBe(401);
  });

  test("is refused with a wrong PIN", async () => {
    expect((await sendHandOver({ pin: "0000" })).status).toBe(403);
  });

  test("is refused for an adult who has no PIN", async () => {
    await home.parent.delete(`/members/${home.parent.member.id}/pin`);
    expect((await sendHandOver()).body.error.code).toBe("pin_not_set");
  });

  test("needs the child's PIN if one is set", async () => {
    await setPin(home.sam.member, "1234");
    expect((await sendHandOver()).body.error.fields).toHaveProperty("childPin");
    expect((await sendHandOver({ childPin: "1234" })).status).toBe(200);
  });

  test("cannot act as another adult", async () => {
    const alex = await home.server.joinFamily(home.parent, "adult", "Alex");
    expect((await sendHandOver({ memberId: alex.member.id })).status).toBe(409);
  });
});

describe("leaving child mode", () => {
  test("swaps the child's token for one of the adult's", async () => {
    const childClient = createClient(await sendHandOver());
    const adultClient = createClient(await sendLeave(childClient, PARENT_PIN));
    expect(await adultClient.get("/me")).toMatchObject({ isChildMode: false, member: { role: "parent" } });
    expect((await childClient.send("GET", "/me")).status).toBe(401);
  });

  test("is locked for 15 minutes after five wrong PINs", async () => {
    const client = createClient(await sendHandOver());
    for (const pin of ["0000", "1111", "2222", "3333", "4444"]) await sendLeave(client, pin);
    expect((await sendLeave(client, PARENT_PIN)).status).toBe(429);
    home.server.clock.advance(15 * MINUTE_MS);
    expect((await sendLeave(client, PARENT_PIN)).status).toBe(200);
  });

  test("is refused for a child's own sign-in", async () => {
    expect((await sendLeave(home.sam, PARENT_PIN)).status).toBe(409);
  });
});

test("promoting the child ends the child-mode session", async () => {
  const alex = await home.server.joinFamily(home.parent, "adult", "Alex");
  const client = createClient(await sendHandOver());
  await alex.patch(`/members/${home.sam.member.id}`, { role: "adult" });
  expect((await client.send("GET", "/me")).status).toBe(401);
});

test("an adult cannot set another adult's PIN", async () => {
  const alex = await home.server.joinFamily(home.parent, "adult", "Alex");
  expect((await setPin(alex.member, "1234")).status).toBe(403);
});

test("two members with the same PIN have different stored hashes", async () => {
  await setPin(home.sam.member, PARENT_PIN);
  const hashes = home.server.context.database
    .prepare("SELECT DISTINCT pin_hash FROM member_pins")
    .pluck()
    .all();
  expect(hashes).toHaveLength(2);
});
