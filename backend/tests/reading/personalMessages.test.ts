import { readText, summarizeText } from "./support/readText";

const readMessage = (text) => summarizeText(text, { topic: "Kayaks" });

test("a personal message's only upcoming day is an event that is named after its subject", () => {
  expect(readMessage("I can go on Saturday.")).toEqual(["event | Kayaks | 03-13"]);
});

test("the same wording from an organization gives nothing", () => {
  expect(summarizeText("We can go on Saturday.", { topic: "Kayaks", senderName: "Hill Water" })).toEqual([]);
});

test.each([
  "I won't be there Saturday.",
  "I have a shift on Saturday so that won't work.",
  "I have a root canal on Saturday.",
  "I had it out on Saturday.",
  "I was worried, but on Saturday they paddled well.",
])("a day that is declined, past or the sender's own gives nothing: %s", (text) => {
  expect(readMessage(text)).toEqual([]);
});

test.each(["I rented them for Saturday at 9.", "I reserved some on Saturday at 9."])(
  "an arrangement in the past tense is for an upcoming day: %s",
  (text) => {
    expect(readMessage(text)).toEqual(["event | Kayaks | 03-13 09:00"]);
  },
);

test.each([
  ["after a comma", "I can go on Saturday with you, 4."],
  ["in an open range", "I can go on Saturday from 4 until we tire."],
  ["after a limit", "I can go on Saturday. I'm done by noon. Want to go at 4?"],
  ["after its reason", "I can go on Saturday. Sunset is at 6 so come at 4."],
])("a start time is read %s", (_position, text) => {
  expect(readMessage(text)).toEqual(["event | Kayaks | 03-13 16:00"]);
});

test.each([
  ["I need the $40 by Friday.", "Kayaks: Pay $40"],
  ["The marina needs your waiver by Friday.", "Waiver"],
  ["Tell me by Friday.", "RSVP for Kayaks"],
])("the request %j is titled %j", (text, expected) => {
  expect(readMessage(text)).toEqual([`task | ${expected} | 03-12`]);
});

test("a day of the month is in the month that puts it nearest to the date before it", () => {
  expect(readMessage("The race is on April 3. Please RSVP by the 27th.")[1]).toMatch(/03-27$/);
});

test.each([
  ["another sender's own to-do gives nothing", "Coach Lee", []],
  ["a member's own to-do is a task", "", ["task | Register the team | 03-12"]],
])("%s", (_name, senderName, expected) => {
  expect(summarizeText("I have to register the team by Friday.", { senderName })).toEqual(expected);
});

test.each([
  ["Brunch on Saturday is cancelled. I will see you at the rink.", "Brunch"],
  ["I'm afraid the carpool is cancelled on Saturday.", "Carpool"],
  ["My shift on Saturday got cancelled, so I can drive.", "Shift"],
  ["I'm sorry, Saturday is cancelled.", "Hockey game"],
])("under the subject 'Hockey game', %j cancels %j", (text, title) => {
  expect(readText(text, { topic: "Hockey game" })).toMatchObject([
    { payload: { title }, update: { action: "cancel" } },
  ]);
});

test("a remark about a day is not an event", () => {
  expect(summarizeText("I miss you all. Looks like snow on Friday.", { topic: "Catching up" })).toEqual([]);
});

test("a range of grades after a day is not a time", () => {
  expect(summarizeText("The assembly is on Friday for the upper grades, 3-5.")).toEqual([
    "event | Assembly | 03-12",
  ]);
});

test("a cancellation does not apply to an event that a later sentence names", () => {
  expect(summarizeText("I have to cancel Thursday. Enjoy the violin lesson.")).toEqual([]);
});

test.each([
  "The picnic is Saturday at 4pm, or indoors if the weather is bad.",
  "The picnic is Saturday at 4pm, but we'll skip the races.",
  "The picnic is Saturday at 4pm, and let me know if you can't come.",
])("a negative remark about something else does not decline the day: %s", (text) => {
  expect(summarizeText(text)).toEqual(["event | Picnic | 03-13 16:00"]);
});

test.each(["Saturday is out for me.", "I think we'll skip the picnic on Saturday."])(
  "a day that is ruled out gives nothing: %s",
  (text) => {
    expect(readMessage(text)).toEqual([]);
  },
);

test("a time after 'so' does not replace the event's own start", () => {
  expect(summarizeText("The movie is Friday at 7pm so I'll have them home at 9:30.")).toEqual([
    "event | Movie | 03-12 19:00",
  ]);
});

test("an arrangement in a sentence that continues in the past tense gives nothing", () => {
  expect(readMessage("I made it for Sunday dinner and everyone loved it.")).toEqual([]);
});

test("'our place' is the sender's although another sentence names the reader's house", () => {
  const [event] = readText("Poker is Friday at 8 at our place. I left my chips at your house.", {
    senderName: "Lee",
  });
  expect(event.payload.location).toBe("Lee's place");
});
