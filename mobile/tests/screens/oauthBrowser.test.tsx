import { hash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { createOAuthBrowser } from "../../src/device/signIn/oauthBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
  digestStringAsync: async (_algorithm, text) => require("node:crypto").hash("sha256", text, "base64"),
}));

const AUTHORIZATION = {
  authorizationEndpoint: "https://provider.example/authorize",
  clientId: "client",
  redirectUri: "https://home.example/oauth/callback",
  scopes: ["calendar"],
  extraParams: {},
  state: "issued-state",
};

function requestCode(browserResult) {
  openAuthSessionAsync.mockResolvedValue(browserResult);
  return createOAuthBrowser(false).requestCode(AUTHORIZATION);
}

test("on a phone, the code returns by the app's scheme with the verifier of the challenge", async () => {
  const grant = await requestCode({
    type: "success",
    url: "wrenhouse://oauth?state=issued-state&code=abc",
  });
  const [authorizationUrl, returnUrl] = openAuthSessionAsync.mock.lastCall;

  expect([returnUrl, grant.code]).toEqual(["wrenhouse://oauth", "abc"]);
  expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toMatchObject({
    redirect_uri: AUTHORIZATION.redirectUri,
    code_challenge: hash("sha256", grant.codeVerifier, "base64url"),
  });
});

test("a code that returns with another state is ignored", async () => {
  expect(await requestCode({ type: "success", url: "wrenhouse://oauth?state=other&code=abc" })).toBeNull();
});

test("closing the browser gives no code", async () => {
  expect(await requestCode({ type: "cancel" })).toBeNull();
});
