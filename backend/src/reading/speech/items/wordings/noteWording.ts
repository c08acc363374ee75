import { pattern } from "../../../text";
import { NOTE_CUE } from "../cues";
import type { Wording } from "./wording";

export const NOTE_WORDING: Wording = {
  cues: [NOTE_CUE],
  affixes: [pattern`^(?:add|put)\b(?: that\b)?`],
};
