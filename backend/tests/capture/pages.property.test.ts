import { captureIntentSchema } from "@wrenhouse/domain";
import fc from "fast-check";
import { readPage } from "../../src/reading/page";
import { READING_CONTEXT } from "../reading/support/readingContext";
import { layOutPage, readRows } from "./support/layOutPage";
import { damagedPageArbitrary, SAMPLE_PAGES } from "./support/pageArbitraries";

const SEED = 11;
const samplePage = fc.constantFrom(...Object.values(SAMPLE_PAGES));

const summarizeProposals = (proposals) =>
  proposals.map(({ kind, payload }) => JSON.stringify([kind, payload]).toLowerCase());

test.each(Object.entries(SAMPLE_PAGES))("the sample %s reaches its own reader", (_name, { rows, kinds }) => {
  expect(readRows(rows).map(({ kind }) => kind)).toEqual(kinds);
});

test("no damage to the text or the layout of a page gives an error or an invalid number", () => {
  fc.assert(
    fc.property(damagedPageArbitrary, fc.constantFrom(...captureIntentSchema.options), (lines, intent) => {
      const payloads = readPage(lines, intent, READING_CONTEXT).map(({ payload }) => payload);
      expect(JSON.stringify(payloads)).not.toMatch(/NaN|Invalid|undefined/);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test("the resolution, the margins and the order of the lines change nothing", () => {
  const transform = fc.record({
    scale: fc.constantFrom(0.25, 1, 8),
    offset: fc.integer({ min: -500, max: 500 }),
  });
  fc.assert(
    fc.property(samplePage, transform, ({ rows }, { scale, offset }) => {
      const lines = layOutPage(rows).map(({ x, y, width, height, ...line }) => ({
        ...line,
        x: x * scale + offset,
        y: y * scale + offset,
        width: width * scale,
        height: height * scale,
      }));
      const proposals = readPage(lines.toReversed(), "auto", READING_CONTEXT);
      expect(summarizeProposals(proposals)).toEqual(summarizeProposals(readRows(rows)));
    }),
    { seed: SEED, numRuns: 40 },
  );
});

describe.each([
  ["capitals", (text) => text.toUpperCase()],
  ["irregular spaces", (text) => ` ${text.replaceAll(" ", "\u00a0 ")} `],
  ["dot leaders", (text) => text.replace(/ - (?=[A-Z])/, "........")],
  ["typographic dashes and apostrophes", (text) => text.replaceAll("-", "–").replaceAll("'", "’")],
  [
    "other spellings of dates and times",
    (text) => text.replace(/April (\d\d?)\b/, "Apr. $1th").replace(/ (\d) pm/, " $1:00 P.M."),
  ],
])("a page with %s", (_description, respell) => {
  test.each(Object.entries(SAMPLE_PAGES))("reads like the plain %s", (_name, { rows }) => {
    const lines = layOutPage(rows).map((line) => ({ ...line, text: respell(line.text) }));
    expect(summarizeProposals(readPage(lines, "auto", READING_CONTEXT))).toEqual(
      summarizeProposals(readRows(rows)),
    );
  });
});
