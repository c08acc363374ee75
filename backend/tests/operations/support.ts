import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { RestClient } from "../../../dev/restClient";
import { getDatabasePath } from "../../src/models/database";
import { startTestServer } from "../support/testServer";
import { setUpSharedWorkerPool } from "../support/testWorkerPool";

/** Before each test, starts a server on a DATA_DIR that outlives its restarts. */
export function setUpInstallation(settings = {}) {
  const sharedWorkerPool = setUpSharedWorkerPool();
  const installation = {
    async startServer(changedSettings = {}) {
      const { dataDirectory } = installation;
      mkdirSync(dataDirectory, { recursive: true });
      installation.server = await startTestServer({
        sharedWorkerPool,
        databasePath: getDatabasePath(dataDirectory),
        settings: { ...settings, DATA_DIR: dataDirectory, ...changedSettings },
      });
    },
    async stopServer() {
      await installation.server?.stop();
      installation.server = undefined;
    },
    /** Returns a client with the token of `client`, for the server that runs now. */
    reconnectClient: (client) => new RestClient(installation.server.url, client.token),
  };
  let rootDirectory;

  beforeEach(() => {
    rootDirectory = mkdtempSync(path.join(tmpdir(), "wrenhouse-installation-"));
    installation.dataDirectory = path.join(rootDirectory, "data");
    installation.backupDirectory = path.join(rootDirectory, "backup");
    return installation.startServer();
  });
  afterEach(async () => {
    await installation.stopServer();
    rmSync(rootDirectory, { recursive: true });
  });
  return installation;
}
