import { canConfirmDraft, formatCount, type Draft } from "@wrenhouse/domain";
import type { SpokenItem, SpokenKind } from "../../reading/speech/intents";
import { buildProposal } from "../../reading/speech/proposals/buildProposal";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { formatList, type Outcome, type Turn } from "./turn";

const MAX_DRAFT_COUNT = 25;

export const KIND_NOUNS: Record<SpokenKind, string> = {
  event: "event",
  task: "task",
  reminder: "reminder",
  meal: "meal",
  shopping: "shopping item",
  memory: "note",
};

/** Returns "an event and 2 tasks". */
function describeDrafts(drafts: Draft[]): string {
  return formatList(
    Object.entries(KIND_NOUNS).flatMap(([kind, noun]) => {
      const count = drafts.filter((draft) => draft.kind === kind).length;
      if (count === 0) return [];
      return count > 1 ? formatCount(count, noun) : `${kind === "event" ? "an" : "a"} ${noun}`;
    }),
  );
}

export function proposeItems({ caller, context, conversationId }: Turn, items: SpokenItem[]): Outcome {
  const proposals = items.slice(0, MAX_DRAFT_COUNT).map((item) => buildProposal(item, context));
  const drafts = proposeDrafts(caller, { origin: "voice", batchId: conversationId }, proposals);
  const validDrafts = drafts.filter(({ valid }) => valid);
  const invalidDraft = drafts.find(({ valid }) => !valid);
  const lacksOnlyDate =
    invalidDraft?.kind === "event" && invalidDraft.payload.title && !invalidDraft.payload.start;

  const sentences = [
    validDrafts.length > 0 && `Here's ${describeDrafts(validDrafts)}.`.replace(/^Here's (?=\d)/, "Here are "),
    validDrafts.some(({ kind }) => !canConfirmDraft(caller.member, kind)) &&
      "A grown-up needs to confirm it.",
    invalidDraft &&
      (lacksOnlyDate
        ? "I didn't catch a day. When is it?"
        : "I couldn't read this. Say it another way, or tap Edit."),
    items.length > MAX_DRAFT_COUNT && `I stopped after ${MAX_DRAFT_COUNT}, so say the rest again.`,
  ];
  return {
    reply: sentences.filter(Boolean).join(" "),
    drafts,
    state: { draftIds: drafts.map(({ id }) => id) },
    isChargeable: validDrafts.length > 0,
  };
}
