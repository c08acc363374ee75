import fc from "fast-check";
import { readEmail } from "../../src/reading/mail/readEmail";
import { unpackEmail } from "../../src/reading/mail/unpackEmail";
import { READING_CONTEXT } from "./support/readingContext";

const DATE_FRAGMENTS = [
  "May 8",
  "February 30",
  "Friday",
  "the 31st",
  "next week",
  "7 pm",
  "4-5",
  "Mondays",
  "1/1/9999",
];
const CUE_FRAGMENTS = [
  "moved from",
  "to",
  "until",
  "by then",
  "due",
  "please pay",
  "no practice",
  "remind me",
  "the day before",
];
const LAYOUT_FRAGMENTS = [
  "\n",
  "\n\n",
  ".",
  "(",
  "|",
  "When:",
  "\nFrom: a\nSubject: b\nDate:",
  "<table>",
  "<tr>",
  "<td>",
  "</tr>",
];

const fragment = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...DATE_FRAGMENTS, ...CUE_FRAGMENTS, ...LAYOUT_FRAGMENTS) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);

test("no body makes the mail reader throw", async () => {
  const contentType = fc.constantFrom("text/plain", "text/html");
  await fc.assert(
    fc.asyncProperty(
      contentType,
      fc.array(fragment, { maxLength: 25, size: "max" }),
      async (type, fragments) => {
        const raw = Buffer.from(`Subject: Fwd: News\nContent-Type: ${type}\n\n${fragments.join(" ")}`);
        const content = { ...(await unpackEmail(raw)), pages: [] };
        expect(() => readEmail({ content, context: READING_CONTEXT })).not.toThrow();
      },
    ),
    { seed: 9, numRuns: 100 },
  );
});
