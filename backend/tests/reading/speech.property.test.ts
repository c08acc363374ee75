import fc from "fast-check";
import { readProposals } from "../../src/reading/speech/proposals/readProposals";
import { READING_CONTEXT } from "./support/readingContext";
import { anyTranscript, cleanTranscript } from "./support/speechArbitraries";
import { RETYPINGS, spelledStart, toComparable } from "./support/textArbitraries";

function readPayloads(transcript) {
  return readProposals(transcript, READING_CONTEXT).map(({ kind, payload }) => ({ kind, ...payload }));
}

test("no transcript makes the reader throw or leak a placeholder", () => {
  fc.assert(
    fc.property(anyTranscript, (transcript) => {
      expect(JSON.stringify(readPayloads(transcript))).not.toMatch(/_(date|member|points)\d/);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test.each(Object.entries(RETYPINGS))("a transcript with %s gives the same drafts", (_name, retype) => {
  fc.assert(
    fc.property(cleanTranscript, (transcript) => {
      const expected = readPayloads(transcript);
      expect(expected).not.toEqual([]);
      expect(toComparable(readPayloads(retype(transcript)))).toBe(toComparable(expected));
    }),
    { seed: 7, numRuns: 20 },
  );
});

test("every spelling of a date gives the same event", () => {
  fc.assert(
    fc.property(spelledStart, ({ start, text }) => {
      expect(readPayloads(`Sam has judo on ${text}`)).toMatchObject([{ title: "Judo", start }]);
    }),
    { seed: 7, numRuns: 100 },
  );
});
