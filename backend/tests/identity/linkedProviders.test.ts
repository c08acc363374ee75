import { ICLOUD_EMAIL, setUpAppleSignIn } from "./support";

const { apple, server, signInWithApple } = setUpAppleSignIn();

async function createLinkedAccount(email = ICLOUD_EMAIL) {
  await signInWithApple({ email });
  return server.signIn(email);
}

test("an account lists the provider that it signed in with", async () => {
  const account = await createLinkedAccount();
  expect(await account.get("/me/providers")).toEqual({ providers: [{ id: "apple", name: "Apple" }] });
});

test("an unlinked provider's id no longer signs in to the account", async () => {
  await (await createLinkedAccount()).delete("/me/providers/apple");
  expect((await signInWithApple({ email: undefined })).body).toEqual({ pendingLink: expect.anything() });
});

test("unlinking Apple revokes its grant", async () => {
  await (await createLinkedAccount()).delete("/me/providers/apple");
  expect(apple.activeRefreshTokens.size).toBe(0);
});

test("unlinking leaves other accounts linked", async () => {
  const account = await createLinkedAccount();
  await server.signIn().delete("/me/providers/apple");
  expect((await account.get("/me/providers")).providers).toHaveLength(1);
});

test("an account with a hidden address cannot unlink Apple", async () => {
  const account = await createLinkedAccount("x7k2@privaterelay.appleid.com");
  expect((await account.send("DELETE", "/me/providers/apple")).status).toBe(409);
});
