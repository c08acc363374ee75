import { randomUUID } from "node:crypto";
import { HOUR_MS, type VoiceRequest, type VoiceResponse } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { findConversation, saveConversation, type ConversationState } from "../../models/conversations";
import type { SmallTalkTopic, SpeechIntent, SpeechReader } from "../../reading/speech/intents";
import { readSpeech } from "../../reading/speech/readSpeech";
import { getReferenceDay, type ReadingContext } from "../../reading/text";
import { recipeRules } from "../meals/recipeRules";
import { runMeteredAction } from "../plans/planLimits";
import { listVisibleRecords } from "../records/recordQueries";
import { buildAnswerLinks } from "./answers/answerLinks";
import { answerQuestion } from "./answers/answerQuestion";
import { amendLatest, withdrawLatest } from "./followUps";
import { proposeEdit, resumePendingEdit } from "./proposeEdit";
import { proposeItems } from "./proposeItems";
import { createReadingContext } from "./readingContext";
import type { Outcome, Turn } from "./turn";

const CONVERSATION_LIFETIME_MS = HOUR_MS;
/** Each question or edit searches the family's records, so one request may hold only a few. */
const MAX_INTENT_COUNT = 3;

const SMALL_TALK_REPLIES: Record<SmallTalkTopic, string> = {
  greeting: "Hello! Tell me something to add, or ask what's on.",
  thanks: "You're welcome.",
  farewell: "Talk soon.",
  help: "I can draft events, tasks, reminders, notes, shopping and meals, move or cancel them, and answer questions about your plans and notes. Nothing is saved until you confirm it.",
  confirmation: "Nothing is saved until you tap Confirm on its card.",
  completion: "I can't tick things off. Tap it on Today or in its list.",
  other: "I didn't hear anything to add or look up. Try “dentist Friday at 3” or “what's on tomorrow?”",
};

function handleIntent(turn: Turn, intent: SpeechIntent): Outcome {
  switch (intent.type) {
    case "create":
      return proposeItems(turn, intent.items);
    case "change":
    case "cancel":
      return proposeEdit(turn, intent);
    case "amend":
      return amendLatest(turn, intent.changes);
    case "withdraw":
      return withdrawLatest(turn, intent.isExplicit);
    case "question":
      return answerQuestion(turn, intent.question);
    case "smallTalk":
      return { reply: SMALL_TALK_REPLIES[intent.topic] };
  }
}

function handleIntents(turn: Turn, intents: SpeechIntent[]): Outcome[] {
  const resumed = resumePendingEdit(turn);
  if (resumed) return [resumed];
  const outcomes = intents.slice(0, MAX_INTENT_COUNT).map((intent) => handleIntent(turn, intent));
  return intents.length > MAX_INTENT_COUNT
    ? [...outcomes, { reply: "That's all I can take at once. Say the rest again." }]
    : outcomes;
}

function runTurn(
  caller: Caller,
  readingContext: ReadingContext,
  request: Pick<Turn, "conversationId" | "transcript">,
  intents: SpeechIntent[],
): Outcome[] {
  const { database, member, clock } = caller;
  return database.transaction(() => {
    const context = { ...readingContext, listRecipes: () => listVisibleRecords(caller, recipeRules) };
    const state = findConversation(database, member, request.conversationId, clock.now());
    const outcomes = handleIntents(
      { ...request, caller, context, state, today: getReferenceDay(context) },
      intents,
    );
    if (outcomes.some((outcome) => outcome.state)) {
      const nextState = outcomes.reduce<ConversationState>(
        (merged, outcome) => ({ ...merged, ...outcome.state }),
        {},
      );
      saveConversation(
        database,
        member,
        request.conversationId,
        nextState,
        clock.now() + CONVERSATION_LIFETIME_MS,
      );
    }
    return outcomes;
  });
}

/** Answers one transcript. It changes only drafts and the conversation's state, never the family's records. */
export async function respondToSpeech(
  caller: Caller,
  request: VoiceRequest,
  readTranscript: SpeechReader = readSpeech,
): Promise<VoiceResponse> {
  const { transcript } = request;
  const conversationId = request.conversationId ?? randomUUID();
  const context = createReadingContext(caller);
  const outcomes = await runMeteredAction(
    caller,
    "aiActions",
    async () => {
      const { intents } = await readTranscript(transcript, context);
      return runTurn(caller, context, { conversationId, transcript }, intents);
    },
    (results) => results.some(({ isChargeable }) => isChargeable),
  );
  return {
    conversationId,
    reply: outcomes.map(({ reply }) => reply).join("\n\n"),
    drafts: outcomes.flatMap(({ drafts = [] }) => drafts),
    links: outcomes.flatMap(({ links = [] }) => buildAnswerLinks(links, context)),
    choices: outcomes.findLast(({ choices }) => choices)?.choices ?? [],
  };
}
