import type { ReadingContext } from "../text";
import { readSpeech } from "./readSpeech";

const SAMPLE_TRANSCRIPTS = [
  "Sam has the dentist on March 12 at 3 and remind me tomorrow to pay the bill",
  "move piano to Friday",
  "when is soccer",
];

const SAMPLE_CONTEXT: ReadingContext = {
  referenceMs: 0,
  timeZone: "America/Chicago",
  locale: "en-US",
  members: [{ id: "sam", displayName: "Sam", role: "child" }],
  speakerId: "sam",
};

/** The language libraries load, and the reader's patterns compile, on first use. This makes that use happen early. */
export function warmUpReader(): void {
  for (const transcript of SAMPLE_TRANSCRIPTS) readSpeech(transcript, SAMPLE_CONTEXT);
}
