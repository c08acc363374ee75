// The built server and its command line, run as an operator runs them.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { test as base, expect } from "@playwright/test";
import Sqlite from "better-sqlite3";
import { findFreePort } from "../dev/freePort";
import { startSmtpSink } from "../dev/mailbox/smtpSink";
import { RestClient } from "../dev/restClient";

const EMAIL = "dana@example.com";
const getScriptPath = (name) => path.join(__dirname, `../backend/dist/${name}.js`);

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  operator: async ({}, provide, testInfo) => {
    const smtpSink = await startSmtpSink();
    const environment = {
      DATA_DIR: testInfo.outputPath("data"),
      APP_SECRET: "x".repeat(32),
      SMTP_URL: smtpSink.url,
      MAIL_FROM: "hello@example.com",
    };
    const serverProcesses = [];

    async function startServer(overrides = {}) {
      const port = await findFreePort();
      const serverProcess = spawn(process.execPath, [getScriptPath("main")], {
        env: { ...environment, PORT: port, ...overrides },
      });
      serverProcesses.push(serverProcess);
      const server = { url: `http://127.0.0.1:${port}`, process: serverProcess, log: "" };
      for (const stream of [serverProcess.stdout, serverProcess.stderr])
        stream.on("data", (chunk) => (server.log += chunk));
      await expect.poll(() => server.log).toContain("Wrenhouse is ready");
      return server;
    }

    async function signUp(server) {
      const anonymous = new RestClient(server.url);
      await anonymous.post("/auth/code/request", { email: EMAIL });
      const code = smtpSink.messages[0].subject.slice(0, 6);
      const client = new RestClient(
        server.url,
        (await anonymous.post("/auth/code/verify", { email: EMAIL, code })).token,
      );
      await client.post("/families", { name: "Test Home", timeZone: "UTC" });
      return client;
    }

    function runScript(name, scriptArguments, overrides = {}) {
      return spawnSync(process.execPath, [getScriptPath(name), ...scriptArguments], {
        env: { ...environment, ...overrides },
        encoding: "utf8",
      });
    }

    await provide({ startServer, signUp, runScript, dataDirectory: environment.DATA_DIR });
    for (const serverProcess of serverProcesses) serverProcess.kill("SIGKILL");
    await smtpSink.stop();
  },
});

test("the server serves the phone app", async ({ operator, page }) => {
  await page.goto((await operator.startServer()).url);
  await expect(page.getByRole("heading", { name: "Wrenhouse" })).toBeVisible();
});

test("a missing setting stops the server with one line that names it", ({ operator }) => {
  expect(operator.runScript("main", [], { APP_SECRET: "" })).toMatchObject({
    status: 1,
    stderr: "APP_SECRET: is required\n",
  });
});

test("a database from a newer release is refused", ({ operator }) => {
  mkdirSync(operator.dataDirectory);
  new Sqlite(path.join(operator.dataDirectory, "wrenhouse.sqlite"))
    .exec("PRAGMA user_version = 9999")
    .close();
  expect(operator.runScript("main", [])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("schema version 9999"),
  });
});

test("SIGTERM stops the server cleanly", async ({ operator }) => {
  const server = await operator.startServer();
  await operator.signUp(server);
  server.process.kill("SIGTERM");
  expect(await once(server.process, "exit")).toEqual([0, null]);
});

test("the log holds no token, address or family text", async ({ operator }) => {
  const server = await operator.startServer({ LOG_LEVEL: "debug" });
  const parent = await operator.signUp(server);
  await parent.send("POST", "/events", { title: "Private appointment" });
  for (const secret of [parent.token, EMAIL, "Test Home", "Private appointment"])
    expect(server.log).not.toContain(secret);
});

test("set-plan changes a family's plan while the server runs", async ({ operator }) => {
  const parent = await operator.signUp(await operator.startServer());
  operator.runScript("admin", ["set-plan", "Dana@Example.com", "Premium"]);
  expect((await parent.get("/me")).family.plan).toBe("premium");
});

test.describe("a backup taken while the server runs", () => {
  async function backUpAndRestore(operator, parent) {
    const backupDirectory = test.info().outputPath("backup");
    const restoredSettings = { DATA_DIR: test.info().outputPath("restored") };
    expect(operator.runScript("admin", ["backup", backupDirectory]).status).toBe(0);
    expect(operator.runScript("admin", ["restore", backupDirectory], restoredSettings).status).toBe(0);
    return new RestClient((await operator.startServer(restoredSettings)).url, parent.token);
  }

  test("restores its records", async ({ operator }) => {
    const parent = await operator.signUp(await operator.startServer());
    const note = await parent.post("/notes", { text: "locker code 4417" });
    expect(await (await backUpAndRestore(operator, parent)).list("/notes")).toEqual([note]);
  });

  test("makes phones pull everything again once restored", async ({ operator }) => {
    const parent = await operator.signUp(await operator.startServer());
    const { cursor } = await parent.get("/notes");
    expect(
      (await (await backUpAndRestore(operator, parent)).send("GET", `/notes?since=${cursor}`)).status,
    ).toBe(410);
  });

  test("is never restored over existing data", async ({ operator }) => {
    await operator.startServer();
    operator.runScript("admin", ["backup", test.info().outputPath("backup")]);
    expect(operator.runScript("admin", ["restore", test.info().outputPath("backup")]).stderr).toContain(
      "is not empty",
    );
  });
});
