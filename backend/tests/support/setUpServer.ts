import { startTestServer } from "./testServer";
import { setUpSharedWorkerPool } from "./testWorkerPool";

/** Starts a new server before each test. `options` are those of startTestServer, or a function that returns them. */
export function setUpServer(options = {}) {
  const server = {};
  const sharedWorkerPool = setUpSharedWorkerPool();
  beforeEach(async () => {
    const serverOptions = typeof options === "function" ? await options() : options;
    Object.assign(server, await startTestServer({ sharedWorkerPool, ...serverOptions }));
  });
  afterEach(() => server.stop());
  return server;
}
