import { HOUR_MS } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { findConversation, saveConversation, type ConversationState } from "../../models/conversations";
import { listRecipeTitles } from "../../models/meals";
import { getReferenceDay } from "../../reading/text";
import { createReadingContext } from "./readingContext";
import type { Outcome, Turn } from "./turn";

const CONVERSATION_LIFETIME_MS = HOUR_MS;

export function createTurn(caller: Caller, conversationId: string, transcript: string): Turn {
  const { database, member, clock } = caller;
  const context = {
    ...createReadingContext(caller),
    listRecipes: () => listRecipeTitles(database, member.familyId),
  };
  const state = findConversation(database, member, conversationId, clock.now());
  return { caller, conversationId, transcript, context, state, today: getReferenceDay(context) };
}

/** Stores what `outcomes` leave for the next turn. If none has a state, the previous state is kept. */
export function saveTurnState({ caller, conversationId }: Turn, outcomes: Outcome[]): void {
  const { database, member, clock } = caller;
  if (!outcomes.some(({ state }) => state)) return;
  const nextState = outcomes.reduce<ConversationState>((merged, { state }) => ({ ...merged, ...state }), {});
  saveConversation(database, member, conversationId, nextState, clock.now() + CONVERSATION_LIFETIME_MS);
}
