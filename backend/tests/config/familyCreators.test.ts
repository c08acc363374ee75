import { setUpServer } from "../support/setUpServer";

const server = setUpServer({ settings: { FAMILY_CREATORS: "Dana@Example.com; robin@example.com" } });

test("a listed address can create a family", async () => {
  expect((await server.createFamily({ email: "dana@example.com" })).member.role).toBe("parent");
});

test("any other address is told to use an invite", async () => {
  const response = await server.signIn().send("POST", "/families", { name: "Home", timeZone: "UTC" });
  expect(response).toMatchObject({
    status: 403,
    body: { error: { message: expect.stringContaining("invite code") } },
  });
});

test("any other address can still join a family", async () => {
  const parent = await server.createFamily({ email: "robin@example.com" });
  expect((await server.joinFamily(parent, "adult", "Alex")).family.id).toBe(parent.family.id);
});
