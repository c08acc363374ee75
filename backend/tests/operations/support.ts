import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { RestClient } from "../../../dev/restClient";
import { DATABASE_FILE_NAME } from "../../src/models/database";
import { startTestServer } from "../support/testServer";

/** Before each test, starts a server on a DATA_DIR that outlives its restarts. */
export function setUpInstallation(settings = {}) {
  const installation = {
    async startServer(changedSettings = {}) {
      const { dataDirectory } = installation;
      mkdirSync(dataDirectory, { recursive: true });
      installation.server = await startTestServer({
        databasePath: path.join(dataDirectory, DATABASE_FILE_NAME),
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
