import { readText, summarizeText } from "./support/readText";

test.each([
  [
    "a sentence",
    "Our bake sale will be held on April 9 at 3 pm in the front hall.",
    "Bake sale | 04-09 15:00 | Front hall",
  ],
  ["a list line", "- Fri 4/9: Lantern Walk, 7 pm, Mill Park", "Lantern Walk | 04-09 19:00 | Mill Park"],
  [
    "labelled lines",
    "What: Kit swap\nDate: April 9\nTime: 4 pm\nWhere: Door B",
    "Kit swap | 04-09 16:00 | Door B",
  ],
  [
    "lines of their own",
    "Recorder Concert\nApril 9\n2:00 pm\nMusic Room",
    "Recorder Concert | 04-09 14:00 | Music Room",
  ],
  [
    "a later sentence",
    "The disco is on April 9. Doors open at 5:30 and it starts at 6 pm.",
    "Disco | 04-09 18:00",
  ],
  ["an outing", "We're going to the aquarium on April 9.", "Aquarium trip | 04-09 | Aquarium"],
  [
    "an address in a sentence",
    "The picnic is on April 9. We're at 7 Birch Lane.",
    "Picnic | 04-09 | 7 Birch Lane",
  ],
  ["a possessive date", "Tomorrow's rehearsal starts at 4 pm.", "Rehearsal | 03-11 16:00"],
  ["a change in the past tense", "Judo got bumped to Friday at 5 pm.", "Judo | 03-12 17:00"],
  [
    "the opening of registration",
    "Registration for tennis camp opens April 9 at 8 am.",
    "Registration opens for tennis camp | 04-09 08:00",
  ],
  [
    "a visit",
    "The plumber is stopping by April 9 at 2 pm for the boiler inspection.",
    "Boiler inspection | 04-09 14:00",
  ],
  ["a subject that could be a verb", "Retakes are April 9.", "Retakes | 04-09"],
  ["a numbered entry", "Week 3 | July 12-16 | Clay Creatures", "Week 3 Clay Creatures | 07-12"],
  [
    "a verb alone",
    "We'll serve at the soup kitchen on April 9 at 9 am.",
    "Serve at the soup kitchen | 04-09 09:00",
  ],
  ["a time in words", "The recital is on April 9 at ten o'clock.", "Recital | 04-09 10:00"],
  ["a closure", "Remember that there is no school on April 9.", "No school | 04-09"],
])("an event is read from %s", (_name, text, expected) => {
  expect(summarizeText(text)).toEqual([`event | ${expected}`]);
});

test.each([
  ["Please send in a shoebox by March 19.", "Send in a shoebox | 03-19"],
  ["Consent forms are due on March 19.", "Return consent forms | 03-19"],
  ["Amount due: $41.10\nDue date: 3/19/2027", "Pay Hill Water bill ($41.10) | 03-19"],
  ["Your parking permit ends on March 19. Please renew the permit by then.", "Renew parking permit | 03-19"],
  ["Pupils have until March 19 to hand in the poster.", "Hand in the poster | 03-19"],
  ["Your museum pass expires on March 19.", "Renew museum pass | 03-19"],
  ["Team jerseys need to be back by March 19.", "Return team jerseys | 03-19"],
  ["I need consent slips back no later than March 19.", "Send consent slips | 03-19"],
  ["There's a $12 locker fee, due March 19.", "Pay $12 locker fee | 03-19"],
  ["Waivers must be signed prior to March 19.", "Sign waivers | 03-19"],
  ["Every swimmer must have a medical card by March 19.", "Have a medical card | 03-19"],
  ["I still need shirt sizes. Get those to me by March 19.", "Get shirt sizes to me | 03-19"],
  ["Your pool pass is valid through March 19.", "Renew pool pass | 03-19"],
  ["Could you bring a spare jumper?", "Bring a spare jumper"],
])("a task is read from %j", (text, expected) => {
  expect(summarizeText(text, { senderName: "Hill Water" })).toEqual([`task | ${expected}`]);
});

test.each([
  ["opening hours", "Mon-Fri 9 am-5 pm, Sat 10 am-2 pm"],
  ["a past event", "The fun run took place on February 27, and the quiz was on Friday."],
  ["a receipt", "Order date: March 10, 2027\nWe received your payment of $20 today."],
  ["an advert", "Garden party on March 20! 30% off with free shipping."],
  ["an automatic payment", "Your payment is due March 20 and will be automatically charged."],
  ["the sender's promise", "The refund will be available by March 20."],
  ["a thank-you", "Thanks for coming to the picnic on Saturday."],
  ["a condition", "If it rains, the game will be on March 20."],
])("%s gives nothing", (_name, text) => {
  expect(summarizeText(text)).toEqual([]);
});

test("each clause of a sentence gives its own event and child", () => {
  const findings = readText(
    "Sam has an eye test on April 6 at 9 am, and Zoë has a haircut on April 7 at 4 pm.",
  );
  expect(findings.map(({ payload }) => [payload.title, payload.memberIds])).toEqual([
    ["Eye test", ["sam"]],
    ["Haircut", ["zoe"]],
  ]);
});

test("the entries of an agenda take the day above them", () => {
  expect(summarizeText("Saturday, April 10\n9 am vs. Owls\n1 pm vs. Foxes", { topic: "Futsal" })).toEqual([
    "event | Futsal vs Owls | 04-10 09:00",
    "event | Futsal vs Foxes | 04-10 13:00",
  ]);
});

test("the weekdays of a list fall in the week that is named above it", () => {
  expect(summarizeText("Here is the plan for next week.\n\nMonday: Odd socks\nFriday: Hat parade")).toEqual([
    "event | Odd socks | 03-15",
    "event | Hat parade | 03-19",
  ]);
});

test.each([
  "If it snows, the chess match on March 16 will be cancelled.",
  "The chess match on March 16 will be postponed if it snows.",
  "The chess match is on March 16, call if you need to reschedule.",
])("a condition cancels nothing: %s", (text) => {
  expect(readText(text).map(({ update }) => update?.action)).not.toContain("cancel");
});

test("a weekly class is one event from its first to its last day", () => {
  const findings = readText(
    "Drama club meets on Mondays at 4 pm. The first session is April 5 and the last is May 24.",
  );
  expect(findings).toMatchObject([
    {
      payload: { start: "2027-04-05T21:00:00.000Z", rrule: expect.stringMatching(/WEEKLY.*UNTIL=20270524/) },
    },
  ]);
});

test("two mentions of one event give the one with the time", () => {
  expect(summarizeText("Bingo night is April 9!\n\nSee you at bingo night on April 9 at 6 pm.")).toEqual([
    "event | Bingo night | 04-09 18:00",
  ]);
});

test.each([
  ["the following Thursday", "2027-04-29"],
  ["on the 27th", "2027-04-27"],
])("'%s' counts from the date before it", (phrase, expected) => {
  expect(readText(`The retreat is on April 24. The rehearsal is ${phrase}.`)[1].payload.start).toBe(expected);
});

test("days that are listed together share the time after the last", () => {
  expect(summarizeText("Tryouts are May 17 and May 19 at 5 pm in the gym.")).toEqual([
    "event | Tryouts | 05-17 17:00 | Gym",
    "event | Tryouts | 05-19 17:00 | Gym",
  ]);
});

test("a finding quotes only its own sentence", () => {
  expect(readText("Hello all. The hike is on April 9. Wear boots.")[0].rawText).toBe(
    "The hike is on April 9.",
  );
});

test.each([
  "The chess match has moved from March 16 to March 18.",
  "The chess match will be on March 18 instead of March 16.",
  "The chess match on March 16 is postponed. The new date is March 18.",
  "We have to reschedule the chess match on March 16. It will be on March 18 instead.",
  "There is no chess match on March 16 because the hall is booked for the Spring Concert. We'll make it up on March 18.",
])("a change separates the old date from the new one: %s", (text) => {
  expect(readText(text)).toMatchObject([
    {
      payload: { title: "Chess match", start: "2027-03-18" },
      update: { action: "change", previousStart: "2027-03-16" },
    },
  ]);
});

describe.each([
  ["upper", (text) => text.toUpperCase()],
  ["lower", (text) => text.toLowerCase()],
])("in %s case", (_name, convertCase) => {
  test.each([
    "The picnic is on April 9 at Casa Bonita.",
    "Signed waivers must be turned in by April 9.",
    "The crew paved the road on Monday and left.",
    "The hike is on April 9. It runs from 9 a.m. to 2 p.m. Please return the slip by April 2.",
  ])("a text gives the same findings: %s", (text) => {
    expect(summarizeText(convertCase(text)).map(convertCase)).toEqual(summarizeText(text).map(convertCase));
  });
});

test.each([
  ["an approximate hour", "The picnic is on April 9. Come about 11.", "event | Picnic | 04-09 11:00"],
  ["a suggested hour", "The picnic is on April 9, maybe 4?", "event | Picnic | 04-09 16:00"],
  ["a formal date", "The auction is on the 9th day of April.", "event | Auction | 04-09"],
  [
    "an offset from an earlier day",
    "The hike is on April 9. I need the waivers a week before.",
    "task | Send waivers | 04-02",
  ],
  [
    "a day two sentences back",
    "The hike is on April 9. Wear boots. Please sign the waiver by then.",
    "task | Sign the waiver | 04-09",
  ],
  [
    "an order with an indirect object",
    "If you want a shirt get me your size by April 9.",
    "task | Get me your size | 04-09",
  ],
])("loose wording with %s is read", (_description, text, expected) => {
  expect(summarizeText(text)).toContain(expected);
});

test("a task whose object is a pronoun names the subject of its email", () => {
  expect(summarizeText("Please send them my way by April 9.", { topic: "Receipts for camp" })).toEqual([
    expect.stringMatching(/camp: Send them/i),
  ]);
});

test("thanks for a past weekday give nothing", () => {
  expect(readText("Thank you for having Ava over on Sunday, she had fun and was asleep by 7.")).toEqual([]);
});

test("another place for the same day is a change and not a cancellation", () => {
  expect(readText("Choir is at the chapel instead of school on Friday.")).toMatchObject([
    { payload: { start: "2027-03-12", location: "Chapel" }, update: { action: "change" } },
  ]);
});

test("a series that starts this week does not end with it", () => {
  const [{ payload }] = readText("Choir is every Sunday at 7 pm starting this week.");
  expect(payload.rrule).toBe("FREQ=WEEKLY;BYDAY=SU");
});

test("a table of outings with prices gives an event for each row", () => {
  expect(readText("Zoo | April 2 | $12\nAquarium | April 16 | $15")).toMatchObject([
    { payload: { title: "Zoo", start: "2027-04-02" } },
    { payload: { title: "Aquarium", start: "2027-04-16" } },
  ]);
});
