import { gzipSync } from "node:zlib";
import express from "express";
import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { createGuardedFetch } from "../../src/adapters/guardedFetch";
import { isPublicAddress } from "../../src/adapters/publicAddressAgent";

// Every name resolves to the test's own server, so a broken guard can reach nothing else.
const lookupLoopback = async () => [{ address: "127.0.0.1", family: 4 }];
const fetchWithDefaults = createGuardedFetch([], lookupLoopback);
const fetchWithAllowedHost = createGuardedFetch(["127.0.0.1"], lookupLoopback);
let site;

beforeAll(async () => {
  const app = express();
  app.get("/page", (_request, response) => response.send("hello"));
  app.get("/redirect", (request, response) => response.redirect(request.query.to));
  app.get("/compressed", (_request, response) =>
    response.set("Content-Encoding", "gzip").send(gzipSync(Buffer.alloc(100_000))),
  );
  app.get("/stalled", (_request, response) => response.write("start"));
  app.get("/truncated", (_request, response) =>
    response.set("Content-Length", "100").write("start", () => response.destroy()),
  );
  site = await startLoopbackServer(app);
});
afterAll(() => site.stop());

const buildPageUrl = (origin) => `${origin}:${new URL(site.url).port}/page`;

test("follows a redirect on an allowed host and returns the final URL and body", async () => {
  const response = await fetchWithAllowedHost(`${site.url}/redirect?to=/page`);
  expect([response.url, response.body.toString()]).toEqual([`${site.url}/page`, "hello"]);
});

test.each(["http://127.0.0.1", "https://2130706433", "https://[::ffff:127.0.0.1]", "https://feed.test"])(
  "refuses the loopback server as %s by default",
  async (origin) => {
    await expect(fetchWithDefaults(buildPageUrl(origin))).rejects.toMatchObject({
      reason: "private_address",
    });
  },
);

test.each([
  ["https://feed.test", "private_address"],
  ["http://feed.test", "insecure_redirect"],
])("refuses a redirect from an allowed host to %s", async (origin, reason) => {
  const url = `${site.url}/redirect?to=${buildPageUrl(origin)}`;
  await expect(fetchWithAllowedHost(url)).rejects.toMatchObject({ reason });
});

test.each(["data:text/plain,hello", "not a URL"])("refuses %s", async (url) => {
  await expect(fetchWithDefaults(url)).rejects.toMatchObject({ reason: "invalid_url" });
});

test.each([
  ["/compressed", { maxBytes: 1000 }, "too_large"],
  ["/stalled", { timeoutMs: 50 }, "timeout"],
  ["/truncated", {}, "unreachable"],
])("rejects the response of %s with %j as %s", async (path, limits, reason) => {
  await expect(fetchWithAllowedHost(site.url + path, limits)).rejects.toMatchObject({ reason });
});

test.each([
  "0.0.0.0",
  "10.1.2.3",
  "100.64.0.1",
  "169.254.1.1",
  "192.168.1.1",
  "::1",
  "::7f00:1",
  "::ffff:10.0.0.1",
  "64:ff9b::a00:1",
  "fd00::1",
  "fe80::1",
])("classifies %s as not public", (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(["93.184.216.34", "2606:2800:220:1::1"])("classifies %s as public", (address) => {
  expect(isPublicAddress(address)).toBe(true);
});
