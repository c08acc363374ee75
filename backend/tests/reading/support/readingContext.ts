import type { ReadingContext } from "../../../src/reading/text";

/** Wednesday 10 March 2027, 09:00 in Chicago. Clocks there go forward on Sunday the 14th. */
export const READING_CONTEXT: ReadingContext = {
  referenceMs: Date.parse("2027-03-10T09:00:00-06:00"),
  timeZone: "America/Chicago",
  locale: "en-US",
  members: [
    { id: "dana", displayName: "Dana", role: "parent" },
    { id: "will", displayName: "Will", role: "parent" },
    { id: "sam", displayName: "Sam", role: "child" },
    { id: "zoe", displayName: "Zoë", role: "child" },
    { id: "may", displayName: "May", role: "child" },
  ],
  speakerId: "dana",
};
