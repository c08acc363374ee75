import { ICLOUD_EMAIL, setUpAppleSignIn } from "./support";

const { apple, server, signInWithApple } = setUpAppleSignIn();
const INSTRUCTIONS_MAIL = { to: ICLOUD_EMAIL, subject: "Remove Wrenhouse from your Apple Account" };

const deleteAccount = () => server.signIn(ICLOUD_EMAIL).delete("/me");

describe("with a stored grant", () => {
  beforeEach(() => signInWithApple());

  test("the refresh token is stored encrypted", () => {
    const [refreshToken] = apple.activeRefreshTokens;
    expect(server.context.database.connection.serialize().includes(refreshToken)).toBe(false);
  });

  test("deleting the account revokes it, with no mail", async () => {
    await deleteAccount();
    expect(apple.activeRefreshTokens.size).toBe(0);
    expect(server.sentMail).toEqual([]);
  });

  test("deleting the family revokes it for a member who is not the caller", async () => {
    const parent = await server.createFamily();
    await server.joinFamily(parent, "adult", "Alex", ICLOUD_EMAIL);
    await parent.delete(`/families/${parent.family.id}?confirm=Test Home`);
    expect(apple.activeRefreshTokens.size).toBe(0);
  });

  test("the last parent's refused deletion does not revoke it", async () => {
    const parent = await server.createFamily({ email: ICLOUD_EMAIL });
    await parent.send("DELETE", "/me");
    expect(apple.activeRefreshTokens.size).toBe(1);
  });

  test("a later sign-in that gets no refresh token keeps it", async () => {
    apple.failingPaths.add("/auth/token");
    await signInWithApple();
    await deleteAccount();
    expect(apple.activeRefreshTokens.size).toBe(0);
  });

  test("the user is emailed instructions if revocation fails", async () => {
    apple.failingPaths.add("/auth/revoke");
    await deleteAccount();
    expect(server.sentMail).toMatchObject([INSTRUCTIONS_MAIL]);
  });
});

describe("when Apple's token endpoint fails", () => {
  beforeEach(() => void apple.failingPaths.add("/auth/token"));

  test("sign-in still succeeds", async () => {
    expect((await signInWithApple()).body).toEqual({ token: expect.any(String) });
  });

  test("deleting the account emails instructions", async () => {
    await signInWithApple();
    await deleteAccount();
    expect(server.sentMail).toMatchObject([INSTRUCTIONS_MAIL]);
  });
});
