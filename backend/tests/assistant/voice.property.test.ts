import fc from "fast-check";
import { anyTranscript } from "../reading/support/speechArbitraries";
import { setUpServer } from "../support/setUpServer";
import { startConversation } from "./support/conversation";

const server = setUpServer({ settings: { DEFAULT_PLAN: "premium", RATE_LIMIT_PER_MINUTE: "100000" } });

test("every turn of any conversation gets a reply", async () => {
  const parent = await server.createFamily();
  const sam = await parent.post("/members", { displayName: "Sam" });
  await parent.post("/events", { title: "Judo", start: "2027-03-11T22:00:00.000Z", rrule: "FREQ=WEEKLY" });
  for (const start of ["2027-03-15", "2027-03-16T15:00:00.000Z"])
    await parent.post("/events", { title: "Dentist", start });
  await parent.post("/tasks", { title: "Feed the cat", assigneeId: sam.id, dueAt: "2027-03-12", points: 5 });

  const turns = fc.array(
    anyTranscript.filter((transcript) => transcript.trim() !== ""),
    { minLength: 3, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(turns, async (transcripts) => {
      const sendTranscript = startConversation(parent);
      for (const transcript of transcripts) expect((await sendTranscript(transcript)).reply).toMatch(/\w/);
    }),
    { seed: 11, numRuns: 40 },
  );
});
