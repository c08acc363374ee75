import { startTestServer } from "./testServer";

/** Starts a new server before each test. `options` are those of startTestServer, or a function that returns them. */
export function setUpServer(options = {}) {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startTestServer(typeof options === "function" ? await options() : options));
  });
  afterEach(() => server.stop());
  return server;
}
