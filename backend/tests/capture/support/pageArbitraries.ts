import fc from "fast-check";
import { mutateText } from "../../support/mutatedText";
import { layOutPage } from "./layOutPage";

const toGridRow = (cells) => cells.map((cell) => String(cell).padEnd(14)).join("");
const listWeek = (firstDay) => Array.from({ length: 7 }, (_, index) => firstDay + index);

/** One page for each reader, with the kinds of proposal that it gives. */
export const SAMPLE_PAGES = {
  flyer: {
    rows: [
      "# Spring Fair",
      "Saturday, April 17",
      "10 am - 2 pm",
      "at Elm Street Park",
      "",
      "RSVP by April 9",
    ],
    kinds: ["event", "task"],
  },
  invitation: {
    rows: [
      "# Birthday Party",
      "For:      Theo",
      "Date:     April 10",
      "Time:     2 pm",
      "Place:    Jump Town",
    ],
    kinds: ["event"],
  },
  table: {
    rows: [
      "Date         Time      Event          Location",
      "April 6      4 pm      Swim meet      North pool",
      "April 13     5 pm      Relay night    South pool",
    ],
    kinds: ["event", "event"],
  },
  "date list": {
    rows: ["April", "8 - Picture day", "19-23 - Spring break", "", "June", "4 - Field day"],
    kinds: ["event", "event", "event"],
  },
  "month grid": {
    rows: [
      "# April 2027",
      ...[
        ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
        listWeek(4),
        ["", "", "Book fair"],
        [],
        listWeek(11),
        ["", "Zoo trip"],
      ].map(toGridRow),
    ],
    kinds: ["event", "event"],
  },
  letter: {
    rows: [
      "Dear families,",
      "",
      "Our spring concert will be held in the gym on",
      "Thursday, April 15 at 6 pm.",
    ],
    kinds: ["event"],
  },
  chat: {
    rows: ["Playdate on Saturday at 2 pm?", "               Could we do 3 pm?", "Sure", "See you then"],
    kinds: ["event"],
  },
  "chore list": {
    rows: ["Sam's jobs", "- sweep the porch", "- return the books by April 6"],
    kinds: ["task", "task"],
  },
  "shopping list": { rows: ["2 lb apples", "yogurt", "rice"], kinds: ["shopping", "shopping", "shopping"] },
  recipe: {
    rows: [
      "# Oat bars",
      "Serves 8",
      "2 cups oats",
      "3 tbsp honey",
      "",
      "1. Mix it all.",
      "2. Bake for 20 minutes.",
    ],
    kinds: ["recipe"],
  },
};

const TOKENS = [
  "Feb 30",
  "13/45/0000",
  "12/31/9999",
  "25:61",
  "0th",
  "every ",
  "1/0",
  "999999",
  ":",
  "-",
  "(",
  "?",
  "'s",
];

function damageLine(line) {
  const shift = fc.integer({ min: -60, max: 60 });
  const movedLine = fc
    .record({
      x: shift,
      y: shift,
      width: fc.constantFrom(0, 1, line.width, 5000),
      height: fc.constantFrom(0, 1, 20, 300),
    })
    .map(({ x, y, width, height }) => [{ ...line, x: line.x + x, y: line.y + y, width, height }]);
  return fc.oneof(
    { weight: 8, arbitrary: fc.constant([line]) },
    { weight: 2, arbitrary: mutateText(fc.constant(line.text), TOKENS).map((text) => [{ ...line, text }]) },
    movedLine,
    fc.constantFrom(
      [],
      [line, line],
      [{ ...line, text: "" }],
      [{ ...line, isCrossedOut: true }],
      [{ ...line, confidence: 0.5 }],
    ),
  );
}

/** One sample page, or two in a row, with some lines mutated, moved, resized, repeated or dropped. */
export const damagedPageArbitrary = fc
  .shuffledSubarray(Object.values(SAMPLE_PAGES), { minLength: 1, maxLength: 2 })
  .chain((pages) => fc.tuple(...layOutPage(pages.flatMap(({ rows }) => rows)).map(damageLine)))
  .map((lines) => lines.flat());
