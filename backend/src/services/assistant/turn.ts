import type { Day, Draft } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import type { ConversationState, EntryLink } from "../../models/conversations";
import type { ProposalContext } from "../../reading/speech/proposals/buildProposal";

/** One request of a conversation. */
export interface Turn {
  caller: Caller;
  context: ProposalContext;
  today: Day;
  conversationId: string;
  transcript: string;
  state: ConversationState;
}

/** The result of handling one intent. */
export interface Outcome {
  reply: string;
  drafts?: Draft[];
  links?: EntryLink[];
  choices?: string[];
  /** Replaces the conversation's state; when absent, the state is kept. */
  state?: ConversationState;
  /** Whether the request succeeded, and so counts as an AI action. */
  isChargeable?: boolean;
  /** Whether a question named something and no record fit it. */
  isUnanswered?: boolean;
}

const listFormatter = new Intl.ListFormat("en-GB");

/** Returns "a, b and c". */
export function formatList(parts: readonly string[]): string {
  return listFormatter.format(parts);
}
