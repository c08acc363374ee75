const { fork } = require("node:child_process");
const { once } = require("node:events");
const path = require("node:path");

module.exports = async function startSharedServer() {
  globalThis.sharedServerProcess = fork(path.join(__dirname, "sharedServerProcess.ts"), {
    execArgv: ["--import", "tsx"],
  });
  const [{ serverUrl, controlUrl }] = await once(globalThis.sharedServerProcess, "message");
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
};
