import { combineDayAndTime } from "@wrenhouse/domain";
import { TEST_TIME_ZONE } from "../support/testServer";
import { readPayloads, readRows } from "./support/layOutPage";

const toInstantIn2027 = (monthAndDay, wallTime) =>
  combineDayAndTime(`2027-${monthAndDay}`, wallTime, TEST_TIME_ZONE);
const readTitlesAndStarts = (rows) => readPayloads(rows).map(({ title, start }) => [title, start]);

const FLYER = [
  "Larch Street PTA presents",
  "# PLANT",
  "# SALE",
  "Saturday, May 8",
  "9 am - 1 pm",
  "in the north courtyard",
  "",
  "Rain date May 15",
  "Order trays by April 30",
];

test("a flyer's headline, date, time and place make one event", () => {
  expect(readRows(FLYER).filter(({ kind }) => kind === "event")).toMatchObject([
    {
      payload: {
        title: "Plant Sale",
        start: toInstantIn2027("05-08", "09:00"),
        end: toInstantIn2027("05-08", "13:00"),
        location: "North courtyard",
      },
    },
  ]);
});

test("a flyer's deadline is a task", () => {
  expect(readRows(FLYER).at(-1)).toMatchObject({ kind: "task", payload: { dueAt: "2027-04-30" } });
});

test("each draft marks only the lines that it was read from", () => {
  expect(readRows(FLYER).map(({ sourceBoxes }) => sourceBoxes.length)).toEqual([5, 1]);
});

test("a weekday that disagrees with its date is flagged", () => {
  const [event] = readRows(["# Quiz Night", "Friday, May 8", "7 pm"]);
  expect(event.warnings).toMatchObject([{ field: "start" }]);
});

test("an invitation is read from its labelled blanks", () => {
  const rows = [
    "# Birthday Party",
    "For:     Noor",
    "Date:    June 6",
    "Time:    3-5 pm",
    "Place:   Sky Bounce",
  ];
  expect(readPayloads(rows)).toMatchObject([
    { title: "Birthday Party for Noor", start: toInstantIn2027("06-06", "15:00"), location: "Sky Bounce" },
  ]);
});

test("an appointment card is named after the practice and is for its patient", () => {
  const rows = ["Elm Orthodontics", "", "Next appointment for Zoe", "", "April 8 at 10:15 am"];
  expect(readPayloads(rows)).toMatchObject([{ title: "Elm Orthodontics appointment", memberIds: ["zoe"] }]);
});

test("a date line that lost its spaces is read", () => {
  expect(readTitlesAndStarts(["# Quiz Night", "Thurs5/6/27at7:30pm"])).toEqual([
    ["Quiz Night", toInstantIn2027("05-06", "19:30")],
  ]);
});

test("events side by side keep their own titles", () => {
  const rows = ["Friday, June 4          Sunday, June 20", "Ice Cream Social        Kite Festival"];
  expect(readTitlesAndStarts(rows)).toEqual([
    ["Ice Cream Social", "2027-06-04"],
    ["Kite Festival", "2027-06-20"],
  ]);
});

test("several showings share the headline", () => {
  const rows = ["# The Tin Forest", "", "", "May 7 at 7 pm", "May 8 at 2 pm"];
  expect(readPayloads(rows).map(({ title }) => title)).toEqual(["The Tin Forest", "The Tin Forest"]);
});

test("small print under the last showing is not its title", () => {
  const rows = ["# The Tin Forest", "May 7 at 7 pm", "May 8 at 2 pm", "Seats are limited"];
  expect(readPayloads(rows).map(({ title }) => title)).toEqual(["The Tin Forest", "The Tin Forest"]);
});

test("a table's empty cell does not shift the cells after it", () => {
  const rows = [
    "Date      Time       Event           Location",
    "Apr 10    9:00 am    Relay meet      Birch Pool",
    "Apr 17               Team picnic     Heron Park",
  ];
  expect(readPayloads(rows)).toMatchObject([
    { title: "Relay meet", start: toInstantIn2027("04-10", "09:00"), location: "Birch Pool" },
    { title: "Team picnic", start: "2027-04-17", location: "Heron Park" },
  ]);
});

test("days take their month from the heading over their column", () => {
  const rows = ["APRIL                   MAY", "9th - Talent show       2oth - Art walk"];
  expect(readTitlesAndStarts(rows)).toEqual([
    ["Talent show", "2027-04-09"],
    ["Art walk", "2027-05-20"],
  ]);
});

test("a month grid's entry gets its day even where the day's number was not recognized", () => {
  const rows = [
    "# May 2027",
    "   Mon         Tue         Wed         Thu         Fri",
    "3           4                       6           7",
    "                        Crazy hat",
    "                        parade",
    "10          11          12          13          14",
    "                                                No school",
    "",
    "17          18          19          20          21",
  ];
  expect(readTitlesAndStarts(rows)).toEqual([
    ["Crazy hat parade", "2027-05-05"],
    ["No school", "2027-05-14"],
  ]);
});

test("a letter's sentence is read across its line breaks", () => {
  const rows = [
    "March 8, 2027",
    "Dear Families,",
    "",
    "We hope that you can come to the Recorder",
    "Recital on Tuesday, April 13 at 6 pm.",
  ];
  expect(readTitlesAndStarts(rows)).toEqual([["Recorder Recital", toInstantIn2027("04-13", "18:00")]]);
});

test("a chat's last stated time wins", () => {
  const rows = [
    "Can Sam come to a sleepover",
    "on Friday at 5 pm?",
    "",
    "               Could it be later?",
    "",
    "Yes, come at 6:30 pm",
  ];
  expect(readPayloads(rows)).toMatchObject([{ start: toInstantIn2027("03-12", "18:30") }]);
});

test.each([
  ["a line with two dates", ["# Swim tryouts", "April 6 & 13"], ["2027-04-06", "2027-04-13"]],
  [
    "weekdays under a range",
    [
      "# Spirit week",
      "April 5 - 9",
      "",
      "Monday      Hat day",
      "Tuesday     Twin day",
      "Friday      Jersey day",
    ],
    ["2027-04-05", "2027-04-06", "2027-04-09"],
  ],
  [
    "days under a title with the month",
    ["Choir in April", "", "Tue 6     Rehearsal", "Sat 10    Concert"],
    ["2027-04-06", "2027-04-10"],
  ],
])("%s gives an event on each day", (_description, rows, expectedStarts) => {
  expect(readPayloads(rows, "event").map(({ start }) => start)).toEqual(expectedStarts);
});

test("a name under the time is the place", () => {
  expect(readPayloads(["# Birthday party", "April 10", "2 pm", "Jump Town"])).toMatchObject([
    { location: "Jump Town" },
  ]);
});
