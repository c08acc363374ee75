import { readProposals } from "../../src/reading/speech/proposals/readProposals";
import { readSpeech } from "../../src/reading/speech/readSpeech";
import { READING_CONTEXT } from "./support/readingContext";

function readPayloads(transcript: string) {
  return readProposals(transcript, READING_CONTEXT).map(({ kind, payload }) => ({ kind, ...payload }));
}

test.each([
  [
    "number words and fillers",
    "um zoe has uh fencing on april twenty first at five forty five",
    [{ kind: "event", title: "Fencing", start: "2027-04-21T22:45:00.000Z", memberIds: ["zoe"] }],
  ],
  [
    "a corrected day",
    "yoga monday at six no wait thursday",
    [{ title: "Yoga", start: "2027-03-12T00:00:00.000Z" }],
  ],
  ["an aside to a child", "shoes on honey um fencing on friday", [{ title: "Fencing" }]],
  ["a pause before the day", "get the drill back uh tomorrow", [{ title: "Get the drill back" }]],
  ["a remark after the day", "zoe has fencing friday she needs her mask", [{ title: "Fencing" }]],
  ["a place in a second sentence", "fencing friday at 2 it's at oak hall", [{ location: "Oak hall" }]],
  ["a code with a spoken zero", "the gate code is one two oh four", [{ text: "The gate code is 1204" }]],
  ["a name in a reason", "call the nurse tomorrow because zoe has a rash", [{ assigneeId: undefined }]],
  ["a preamble", "be sure to remind me about the fair on friday", [{ kind: "reminder", title: "Fair" }]],
  ["products alone", "bread milk eggs", [{ name: "bread" }, { name: "milk" }, { name: "eggs" }]],
  ["two meals with no conjunction", "tacos monday soup tuesday", [{ note: "Tacos" }, { note: "Soup" }]],
  ["an informal word for remind", "buzz zoe at 5 to leave", [{ kind: "reminder", memberIds: ["zoe"] }]],
  ["a changed code", "the gate code is now 1111", [{ kind: "memory" }]],
  ["a corrected name", "haircut for zoe sorry sam on friday", [{ title: "Haircut", memberIds: ["sam"] }]],
  [
    "a range and a place",
    "robotics saturday from ten to half past twelve at the library",
    [
      {
        title: "Robotics",
        location: "Library",
        start: "2027-03-13T16:00:00.000Z",
        end: "2027-03-13T18:30:00.000Z",
      },
    ],
  ],
  [
    "a name that is also a month",
    "may has a recital on may fourth",
    [{ title: "Recital", start: "2027-05-04", memberIds: ["may"] }],
  ],
  [
    "a name that is also a verb",
    "will you remind will to buy stamps",
    [{ kind: "reminder", title: "Buy stamps", memberIds: ["will"] }],
  ],
  [
    "a repeating chore with points",
    "sam waters the herbs every monday and friday for three points",
    [
      {
        kind: "task",
        title: "Water the herbs",
        assigneeId: "sam",
        points: 3,
        repeat: "weekly",
        weekdays: [1, 5],
      },
    ],
  ],
  [
    "a list with no commas",
    "we need rice chicken thighs two cans of chickpeas and oat milk",
    [
      { name: "rice" },
      { name: "chicken thighs" },
      { name: "chickpeas", qty: 2, unit: "can" },
      { name: "oat milk" },
    ],
  ],
  [
    "two things in one breath",
    "optician friday at 3 for sam and remind me thursday night to find his glasses",
    [
      { title: "Optician" },
      { title: "Find Sam's glasses", remindAt: "2027-03-12T02:00:00.000Z", memberIds: ["dana"] },
    ],
  ],
  [
    "one thing on two days",
    "swimming monday and thursday at five",
    [
      { title: "Swimming", start: "2027-03-15T22:00:00.000Z" },
      { title: "Swimming", start: "2027-03-11T23:00:00.000Z" },
    ],
  ],
  [
    "a password, exactly as typed",
    "Remember the router password is sam-Two um!",
    [{ kind: "memory", text: "The router password is sam-Two um!" }],
  ],
])("reads %s", (_name, transcript, expected) => {
  expect(readPayloads(transcript)).toMatchObject(expected);
});

test.each(["today has been so long", "see you tomorrow", "sam put your shoes on", "add a no never mind"])(
  "'%s' yields no draft",
  (transcript) => {
    expect(readPayloads(transcript)).toEqual([]);
  },
);

test.each([
  ["fencing on friday at five", false],
  ["thank you", false],
  ["schedule a haircut", true],
  ["purple elephants", true],
])("'%s' has isUnsure %s", (transcript, expected) => {
  expect(readSpeech(transcript, READING_CONTEXT).isUnsure).toBe(expected);
});

test("a date that does not exist gives a warning that names it", () => {
  expect(readProposals("fencing february 30 at 3", READING_CONTEXT)).toMatchObject([
    { warnings: [{ field: "start", message: "Couldn't read “february 30”, so check the day and time" }] },
  ]);
});

test("a day said last applies to each thing before it", () => {
  expect(readPayloads("sam has judo at four and chess at six on monday")).toMatchObject([
    { start: "2027-03-15T21:00:00.000Z" },
    { start: "2027-03-15T23:00:00.000Z" },
  ]);
});

test.each([
  "fencing friday at 5 never mind I'll do it later",
  "add milk, oh forget it, we already have some",
])("a request that is withdrawn with a reason yields no draft: %s", (transcript) => {
  expect(readPayloads(transcript)).toEqual([]);
});

test.each(["friday at 4 30 kids yoga", "friday at 4 30 day care tour"])(
  "the minutes of a time do not count the noun after them: %s",
  (transcript) => {
    expect(readPayloads(transcript)).toMatchObject([{ start: "2027-03-12T22:30:00.000Z" }]);
  },
);

test("'last night' in a title does not set the day", () => {
  expect(readPayloads("put last night's leftovers for dinner tomorrow")).toMatchObject([
    { date: "2027-03-11" },
  ]);
});

test("an approximate count is not a time", () => {
  expect(readPayloads("add bananas about 6 and bread")[0]).toMatchObject({
    kind: "shopping",
    name: "bananas",
  });
});

test("'I forgot' before a to-do that ends in a fact noun yields a task", () => {
  expect(readPayloads("I forgot I need to change the wifi password")).toMatchObject([{ kind: "task" }]);
});
