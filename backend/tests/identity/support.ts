import { RestClient } from "../../../dev/restClient";
import { createTokenSigner } from "../../../dev/standIns/identity/tokenSigner";
import { setUpServer } from "../support/setUpServer";
import { createTestClock } from "../support/testServer";
import { startAppleServer } from "./appleServer";

export const ICLOUD_EMAIL = "dana@icloud.com";
export const signer = createTokenSigner(createTestClock());

/** Returns the user whose session token is in `response`. */
export async function getSignedInUser(server, response) {
  return (await new RestClient(server.url, response.body.token).get("/me")).user;
}

/** Starts an Apple stand-in and a server that uses it before each test. */
export function setUpAppleSignIn() {
  const apple = {};
  const server = setUpServer(async () => {
    Object.assign(apple, await startAppleServer(signer, createTestClock()));
    return { adapters: apple.adapters };
  });
  afterEach(() => apple.stop());

  async function createCredential(claims = {}, tokenSigner = signer) {
    const { state, nonce } = await server.anonymous.post("/auth/provider/apple/start");
    const tokenClaims = { sub: "apple-user", email: ICLOUD_EMAIL, nonce, ...claims };
    return { provider: "apple", state, ...apple.issueCredential(tokenClaims, tokenSigner) };
  }
  const submitCredential = (credential) => server.anonymous.send("POST", "/auth/provider", credential);
  const signInWithApple = async (claims) => submitCredential(await createCredential(claims));

  return { apple, server, createCredential, submitCredential, signInWithApple };
}
