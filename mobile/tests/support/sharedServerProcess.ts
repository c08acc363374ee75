// The server cannot run inside jest-expo's React Native environment, so screen tests share this process.
import express from "express";
import { startAppleServer } from "../../../backend/tests/identity/appleServer";
import { createTestClock, startTestServer, TEST_NOW } from "../../../backend/tests/support/testServer";
import { createTokenSigner } from "../../../dev/standIns/identity/tokenSigner";
import { createPurchaseStandIn } from "../../../dev/standIns/purchases";

async function main() {
  const clock = createTestClock(TEST_NOW, true);
  const apple = await startAppleServer(createTokenSigner(clock), clock);
  const server = await startTestServer({
    clock,
    adapters: { ...createPurchaseStandIn(clock).createAdapters(), ...apple.adapters },
  });
  const control = express()
    .post("/sessions", (_request, response) => response.json({ token: server.signIn().token }))
    .post("/apple-credentials", express.json(), (request, response) =>
      response.json(apple.issueCredential(request.body)),
    )
    .get("/codes/:email", (request, response) =>
      response.json({ code: server.getEmailedCode(request.params.email) }),
    )
    .listen(0, "127.0.0.1", () =>
      process.send({ serverUrl: server.url, controlUrl: `http://127.0.0.1:${control.address().port}` }),
    );
  process.once("disconnect", () => server.stop().then(() => process.exit()));
}

main();
