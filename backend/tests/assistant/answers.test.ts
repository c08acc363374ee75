import { startTestServer } from "../support/testServer";
import { startConversation } from "./support/conversation";

let server, parent, child, note;

beforeAll(async () => {
  server = await startTestServer({ settings: { DEFAULT_PLAN: "premium" } });
  parent = await server.createFamily();
  child = await server.joinFamily(parent, "child", "Sam");
  const mia = await parent.post("/members", { displayName: "Mia" });
  await parent.post("/events", {
    title: "Judo",
    start: "2027-03-11T22:00:00Z",
    location: "Town Hall",
    memberIds: [mia.id],
    rrule: "FREQ=WEEKLY",
  });
  await parent.post("/events", {
    title: "Yoga",
    start: "2027-03-12T15:00:00Z",
    memberIds: [parent.member.id],
  });
  await parent.post("/events", { title: "Lake trip", start: "2027-08-02", end: "2027-08-05" });
  await parent.post("/tasks", { title: "Dust the shelves", assigneeId: child.member.id, points: 5 });
  await parent.post("/tasks", { title: "Wrap the telescope", assigneeId: parent.member.id });
  await parent.post("/point-entries", { memberId: mia.id, delta: 40, note: "Bonus" });
  await parent.post("/meal-slots", { date: "2027-03-10", meal: "dinner", note: "Ramen" });
  await parent.post("/shopping-items", { name: "limes" });
  note = await parent.post("/notes", { text: "Shed code 9021" });
  await parent.post("/notes", { text: "Mia's coat size is 8" });
  await parent.post("/notes", { text: "Mia's locker is number 214" });
  await parent.post("/notes", { text: "Garage repairs: 555-0188" });
  await parent.post("/members", { displayName: "Jack" });
  await parent.post("/notes", { text: "Jack helmet size 52" });
  await parent.post("/notes", { text: "Mia's retainer is in the glovebox" });
  await parent.post("/notes", { text: "Wi-Fi password: heron12" });
  await parent.post("/notes", { text: "Spare key is under the planter" });
});
afterAll(() => server.stop());

async function getReply(client, question) {
  return (await startConversation(client)(question)).reply;
}

test.each([
  ["where is judo", "Judo is tomorrow, 4:00 PM to 5:00 PM, at Town Hall. It's for Mia."],
  ["when's the lake trip", "Lake trip is from Monday, August 2 to Wednesday, August 4."],
  ["what's on next Thursday", "Judo is on Thursday, March 18, 4:00 PM"],
  ["when do we need to be at the town hall", "Judo is tomorrow"],
  ["am I free Friday morning", "Yoga"],
  ["am I free Friday after 11", "Nothing is on the calendar for you"],
  ["who has to dust the shelves", "It's for Sam. It's worth 5 points."],
  ["which chores are left for Sam", "1 task left for Sam:\n• Dust the shelves"],
  ["how many points does Mia have", "Mia has 40 points."],
  ["WHAT’S FOR DINNER?", "Dinner today is Ramen."],
  ["where did I put the retainer", "glovebox"],
  ["what's on the list", "• limes"],
  ["what is the combination for the shed", "Your note says: “Shed code 9021”"],
])("answers '%s'", async (question, expected) => {
  expect(await getReply(parent, question)).toContain(expected);
});

test.each([
  "what's the bike code",
  "what's Sam's coat size",
  "what's my coat size",
  "what colour is the shed",
  "what's Mia's helmet size",
  "what's Mia's phone number",
  "what's the garage code",
])("quotes no note for '%s'", async (question) => {
  expect(await getReply(parent, question)).toBe("I can't find anything about that in your plans or notes.");
});

test.each([
  ["what's the wifi password for guests", "heron12"],
  ["where is the spare house key", "planter"],
])("'%s' finds a note that lacks the question's qualifier", async (question, expected) => {
  expect(await getReply(parent, question)).toContain(expected);
});

test("an answer links to its record", async () => {
  const { links } = await startConversation(parent)("what's the shed code");
  expect(links).toMatchObject([{ collectionName: "notes", recordId: note.id }]);
});

test("'it' in a question is the record of the last answer", async () => {
  const sendTranscript = startConversation(parent);
  await sendTranscript("when is judo");
  expect((await sendTranscript("where is it")).links).toMatchObject([{ label: "Judo" }]);
});

test("a follow-up keeps the rest of the question", async () => {
  const sendTranscript = startConversation(parent);
  await sendTranscript("what's for dinner tomorrow");
  expect((await sendTranscript("what about today")).reply).toBe("Dinner today is Ramen.");
});

test.each([
  ["what's the shed code", "9021"],
  ["which chores are left", "telescope"],
  ["how many points does Mia have", "40"],
])("a child who asks '%s' learns nothing hidden", async (question, hiddenText) => {
  expect(await getReply(parent, question)).toContain(hiddenText);
  expect(await getReply(child, question)).not.toContain(hiddenText);
});
