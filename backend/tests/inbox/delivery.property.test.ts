import fc from "fast-check";
import { anyRawEmail } from "../reading/support/mailArbitraries";
import { startTestServer } from "../support/testServer";
import { createInboxOptions, sendAndWait } from "./support";

let server;
beforeAll(async () => {
  server = await startTestServer(
    await createInboxOptions({}, { DEFAULT_PLAN: "premium", RATE_LIMIT_PER_MINUTE: "100000" }),
  );
});
afterAll(() => server.stop());

test("any email from a parent ends up parsed, or failed as malformed", async () => {
  const parent = await server.createFamily();
  await parent.post("/events", { title: "Spring concert", start: "2027-03-16T23:00:00.000Z" });
  await fc.assert(
    fc.asyncProperty(anyRawEmail, async (source) => {
      const raw = `From: ${parent.email}\n${source}`.replaceAll("\n", "\r\n");
      const { id, status, reason } = await sendAndWait(server, parent, { raw });
      await parent.delete(`/inbox/${id}`);
      expect(["parsed", "malformed"]).toContain(reason ?? status);
    }),
    { seed: 11, numRuns: 15 },
  );
});
