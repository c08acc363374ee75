import type { Proposal } from "@wrenhouse/domain";
import type { ReadingContext } from "../../text";
import { readSpeech } from "../readSpeech";
import { buildProposal } from "./buildProposal";

/** Reads the new things that `text` asks for, outside any conversation. Questions and edits give nothing. */
export function readProposals(text: string, context: ReadingContext): Proposal[] {
  return readSpeech(text, context)
    .intents.flatMap((intent) => (intent.type === "create" ? intent.items : []))
    .map((item) => buildProposal(item, { ...context, listRecipes: () => [] }));
}
