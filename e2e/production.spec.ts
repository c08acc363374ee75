import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect } from "@playwright/test";
import Sqlite from "better-sqlite3";
import { reservePort } from "../dev/reservePort";
import { RestClient } from "../dev/restClient";
import { PARENT_EMAIL, test, waitForLog } from "./support/operator";

async function expectStartToFail(operator, settings, expectedLine) {
  expect(await operator.runScript("main", [], { PORT: await reservePort(), ...settings })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(expectedLine),
  });
}

test("the server serves the phone app", async ({ operator, page }) => {
  await page.goto((await operator.startServer()).url);
  await expect(page.getByRole("heading", { name: "Wrenhouse" })).toBeVisible();
});

test("set-plan changes a family's plan while the server runs", async ({ operator }) => {
  const parent = await operator.signUp(await operator.startServer());
  await operator.runScript("admin", ["set-plan", "Dana@Example.com", "Premium"]);
  expect((await parent.get("/me")).family.plan).toBe("premium");
});

test.describe("the server exits with one line that names the setting", () => {
  test("for a missing setting", async ({ operator }) => {
    await expectStartToFail(operator, { APP_SECRET: "" }, /^APP_SECRET: is required\n$/);
  });

  test("for a database from a newer release", async ({ operator }) => {
    mkdirSync(operator.dataDirectory);
    new Sqlite(path.join(operator.dataDirectory, "wrenhouse.sqlite"))
      .exec("PRAGMA user_version = 9999")
      .close();
    await expectStartToFail(operator, {}, /^DATA_DIR: the database has schema version 9999.*\n$/);
  });

  test("for a damaged database", async ({ operator }) => {
    mkdirSync(operator.dataDirectory);
    writeFileSync(path.join(operator.dataDirectory, "wrenhouse.sqlite"), "not a database");
    await expectStartToFail(operator, {}, /^DATA_DIR: cannot use .*not a database.*\n$/);
  });

  test("for a DATA_DIR in which no file can be opened", async ({ operator }) => {
    // Permission bits would not stop root, so a directory takes the name of the first file.
    mkdirSync(path.join(operator.dataDirectory, "server.lock"), { recursive: true });
    await expectStartToFail(operator, {}, /^DATA_DIR: cannot use .*must be writable.*\n$/);
  });

  test("for a DATA_DIR that another server uses", async ({ operator }) => {
    await operator.startServer();
    await expectStartToFail(operator, {}, /^DATA_DIR: a running server.*\n$/);
  });

  test("for a port in use", async ({ operator }) => {
    const { port } = await operator.startServer({ DATA_DIR: test.info().outputPath("other") });
    await expectStartToFail(operator, { PORT: port }, /^HOST, PORT: .*EADDRINUSE.*\n$/);
  });
});

test.describe("the log", () => {
  test("holds no token, code, address or family text", async ({ operator }) => {
    const server = await operator.startServer({ LOG_LEVEL: "debug" });
    const parent = await operator.signUp(server);
    const invite = await parent.post("/families/invite", {});
    const feedPath = new URL((await parent.post("/family-feed")).url).pathname;
    await parent.get(feedPath);
    await parent.send("POST", "/events", { title: "Private appointment" });
    await parent.delete(`/families/${parent.family.id}?confirm=Test Home`);
    await server.sendSignal("SIGTERM");

    expect(server.log).toContain('"route":"/families/:id"');
    for (const secret of [
      parent.token,
      parent.signInCode,
      invite.code,
      feedPath,
      PARENT_EMAIL,
      "Home",
      "Private",
    ])
      expect(server.log).not.toContain(secret);
  });

  test("names SMTP_URL when that server is unreachable", async ({ operator }) => {
    const server = await operator.startServer({ SMTP_URL: `smtp://127.0.0.1:${await reservePort()}` });
    await new RestClient(server.url).send("POST", "/auth/code/request", { email: PARENT_EMAIL });
    await waitForLog(server, "Sending through SMTP_URL failed");
  });

  test("reports a changed APP_SECRET", async ({ operator }) => {
    await (await operator.startServer()).sendSignal("SIGTERM");
    expect((await operator.startServer({ APP_SECRET: "y".repeat(32) })).log).toContain(
      "APP_SECRET has changed",
    );
  });

  test("reports a proxy that TRUST_PROXY_HOPS does not count", async ({ operator }) => {
    const server = await operator.startServer();
    await fetch(`${server.url}/health`, { headers: { "x-forwarded-for": "127.0.0.2" } });
    await waitForLog(server, "TRUST_PROXY_HOPS is 0");
  });

  test("shows the address that the proxy added, not one that the client sent", async ({ operator }) => {
    const server = await operator.startServer({ TRUST_PROXY_HOPS: "1", LOG_LEVEL: "debug" });
    await fetch(`${server.url}/health`, { headers: { "x-forwarded-for": "127.0.0.2, 127.0.0.3" } });
    await waitForLog(server, '"clientAddress":"127.0.0.3"');
  });
});
