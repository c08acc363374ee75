import { setUpServer } from "../support/setUpServer";
import { startConversation } from "./support/conversation";

const THURSDAY_AT_4 = "2027-03-11T22:00:00.000Z";
const FRIDAY_AT_4 = "2027-03-12T22:00:00.000Z";

const server = setUpServer();
let parent, mia, sendTranscript;

beforeEach(async () => {
  parent = await server.createFamily();
  mia = await parent.post("/members", { displayName: "Mia" });
  sendTranscript = startConversation(parent);
});

describe("mending the pending draft", () => {
  test.each([
    ["make that 4", { start: FRIDAY_AT_4, end: "2027-03-12T22:30:00.000Z" }],
    ["move the checkup to 4", { start: FRIDAY_AT_4 }],
    ["make the checkup 4", { start: FRIDAY_AT_4 }],
    ["the checkup is at 4 now", { start: FRIDAY_AT_4 }],
    ["it ends at 4", { start: "2027-03-12T21:00:00.000Z", end: FRIDAY_AT_4 }],
    ["it should be am", { start: "2027-03-12T09:00:00.000Z" }],
    ["no, Monday", { start: "2027-03-15T20:00:00.000Z" }],
    ["it's at the clinic", { location: "Clinic" }],
    ["call it eye test", { title: "Eye test" }],
    ["make it all day", { start: "2027-03-12", end: "2027-03-13", allDay: true }],
    ["make it two hours", { end: "2027-03-12T23:00:00.000Z" }],
    ["every week", { rrule: "FREQ=WEEKLY" }],
    ["remind me an hour before", { reminderMinutes: 60 }],
  ])("%s", async (correction, expectedPayload) => {
    await sendTranscript("checkup Friday at 3 for half an hour");
    await sendTranscript(correction);
    expect(await parent.list("/drafts")).toMatchObject([{ valid: true, payload: expectedPayload }]);
  });

  test("a name sets the member", async () => {
    await sendTranscript("checkup Friday at 3");
    expect((await sendTranscript("it's for Mia")).drafts[0].payload.memberIds).toEqual([mia.id]);
  });

  test("a number is the points of a chore that has no time", async () => {
    await sendTranscript("Mia needs to dust the shelves for 5 points");
    expect((await sendTranscript("make that eight")).drafts[0].payload.points).toBe(8);
  });

  test("a day completes a draft that had none", async () => {
    await sendTranscript("schedule a haircut");
    expect((await sendTranscript("Friday at 4")).drafts).toMatchObject([
      { valid: true, payload: { start: FRIDAY_AT_4 } },
    ]);
  });

  test("another kind replaces the draft", async () => {
    await sendTranscript("library books Friday at 4");
    await sendTranscript("make it a reminder");
    expect(await parent.list("/drafts")).toMatchObject([
      { kind: "event", status: "discarded" },
      { kind: "reminder", payload: { title: "Library books", remindAt: FRIDAY_AT_4 } },
    ]);
  });

  test("never mind discards it", async () => {
    await sendTranscript("checkup Friday at 3");
    expect((await sendTranscript("never mind")).drafts).toMatchObject([{ status: "discarded" }]);
  });

  test("giving up on a new request keeps the earlier draft", async () => {
    await sendTranscript("checkup Friday at 3");
    await sendTranscript("remind me to, oh never mind");
    expect(await parent.list("/drafts")).toMatchObject([{ status: "pending" }]);
  });

  test("naming one of several drafts discards only that one", async () => {
    await sendTranscript("we need rice and limes");
    await sendTranscript("remove the limes");
    expect(await parent.list("/drafts")).toMatchObject([{ status: "pending" }, { status: "discarded" }]);
  });

  test.each(["not milk, bread", "not milk bread", "No, not the milk. I meant bread."])(
    "'%s' replaces only the named item",
    async (correction) => {
      await sendTranscript("we need milk and limes");
      await sendTranscript(correction);
      const drafts = await parent.list("/drafts");
      expect(drafts.map(({ payload }) => payload.name).sort()).toEqual(["bread", "limes"]);
    },
  );

  test("a replaced word leaves the rest of the title and the time", async () => {
    await sendTranscript("remind me Friday at 4 to buy milk");
    expect((await sendTranscript("not milk, bread")).drafts).toMatchObject([
      { payload: { title: "Buy bread", remindAt: FRIDAY_AT_4 } },
    ]);
  });

  test.each(["not rice, bread", "not milk", "not milk anymore"])(
    "'%s' does not rename a draft for milk",
    async (transcript) => {
      await sendTranscript("we need milk");
      await sendTranscript(transcript);
      expect(await parent.list("/drafts")).toMatchObject([{ payload: { name: "milk" } }]);
    },
  );

  test("another member cannot continue the conversation", async () => {
    const { conversationId } = await sendTranscript("checkup Friday at 3");
    const child = await server.joinFamily(parent, "child", "Sam");
    expect((await startConversation(child, conversationId)("make that 4")).drafts).toEqual([]);
  });
});

describe("changing saved records", () => {
  test("a move keeps the time, and applies only once confirmed", async () => {
    await parent.post("/events", { title: "Dentist", start: THURSDAY_AT_4 });
    const { drafts } = await sendTranscript("move the dentist to Friday");
    expect(await parent.list("/events")).toMatchObject([{ start: THURSDAY_AT_4 }]);
    await parent.post(`/drafts/${drafts[0].id}/confirm`);
    expect(await parent.list("/events")).toMatchObject([{ start: FRIDAY_AT_4 }]);
  });

  test("a weekday alone is in the week of the event that moves", async () => {
    await parent.post("/events", { title: "Dentist", start: "2027-03-16" });
    expect((await sendTranscript("move the dentist to Thursday")).drafts).toMatchObject([
      { payload: { start: "2027-03-18" } },
    ]);
  });

  test.each([
    ["cancel piano", 1],
    ["cancel all piano lessons", 0],
  ])("'%s' leaves %i of two weekly lessons", async (transcript, expectedCount) => {
    await parent.post("/events", { title: "Piano lesson", start: THURSDAY_AT_4, rrule: "FREQ=WEEKLY" });
    const { drafts } = await sendTranscript(transcript);
    await parent.post(`/drafts/${drafts[0].id}/confirm`);
    expect((await parent.get("/events/occurrences?from=2027-03-10&to=2027-03-20")).items).toHaveLength(
      expectedCount,
    );
  });

  test.each(["Mia's", "the Friday one", "the second one"])(
    "where two records fit, '%s' picks one",
    async (answer) => {
      await parent.post("/events", { title: "Piano", start: THURSDAY_AT_4 });
      const lesson = await parent.post("/events", {
        title: "Piano",
        start: FRIDAY_AT_4,
        memberIds: [mia.id],
      });
      expect(await sendTranscript("cancel piano")).toMatchObject({ drafts: [], choices: { length: 2 } });
      expect((await sendTranscript(answer)).drafts).toMatchObject([
        { action: "cancel", targetId: lesson.id },
      ]);
    },
  );

  test.each(["both", "Both of them, please."])(
    "where two records fit, '%s' picks the two",
    async (answer) => {
      const firstLesson = await parent.post("/events", { title: "Piano", start: THURSDAY_AT_4 });
      const secondLesson = await parent.post("/events", { title: "Piano", start: FRIDAY_AT_4 });
      await sendTranscript("cancel piano");
      expect((await sendTranscript(answer)).drafts).toMatchObject([
        { action: "cancel", targetId: firstLesson.id },
        { action: "cancel", targetId: secondLesson.id },
      ]);
    },
  );

  test("a correction after confirming proposes a change to the saved record", async () => {
    const { drafts } = await sendTranscript("checkup Friday at 3");
    const { recordId } = await parent.post(`/drafts/${drafts[0].id}/confirm`);
    expect((await sendTranscript("make that 4")).drafts).toMatchObject([
      { action: "change", targetId: recordId, payload: { start: FRIDAY_AT_4 } },
    ]);
  });

  test("'it' is the record that was just asked about", async () => {
    const event = await parent.post("/events", { title: "Dentist", start: THURSDAY_AT_4 });
    await sendTranscript("when is the dentist");
    expect((await sendTranscript("move it to Friday")).drafts).toMatchObject([{ targetId: event.id }]);
  });

  test("a task is given to another member", async () => {
    const task = await parent.post("/tasks", { title: "Sort the recycling" });
    expect((await sendTranscript("give the recycling to Mia")).drafts).toMatchObject([
      { targetId: task.id, payload: { assigneeId: mia.id } },
    ]);
  });

  test("it says so when no record fits", async () => {
    await parent.post("/events", { title: "Dentist", start: THURSDAY_AT_4 });
    expect(await sendTranscript("cancel karate")).toMatchObject({
      drafts: [],
      reply: "I couldn't find that, so nothing has changed.",
    });
  });
});
