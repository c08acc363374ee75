import { randomUUID } from "node:crypto";
import type { VoiceRequest, VoiceResponse } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import type { Question, SmallTalkTopic, SpeechIntent } from "../../reading/speech/intents";
import type { UtteranceReading } from "../../reading/speech/readUtterance";
import { answerWithModel } from "../model/answerWithModel";
import { startModelSession, type ModelSession } from "../model/modelSession";
import { readSpeechWithModel } from "../model/readSpeechWithModel";
import { runMeteredAction } from "../plans/planLimits";
import { buildAnswerLinks } from "./answers/answerLinks";
import { answerQuestion } from "./answers/answerQuestion";
import { createTurn, saveTurnState } from "./conversationTurns";
import { amendLatest, findTitleCorrection, withdrawLatest } from "./followUps";
import { amendLastDraft } from "./pendingDrafts";
import { proposeEdit, resumePendingEdit } from "./proposeEdit";
import { proposeItems } from "./proposeItems";
import { readTranscript } from "./readTranscript";
import { saveTurnForReplay } from "./repeatedTurns";
import type { Outcome, Turn } from "./turn";

/** Each question or edit searches the family's records, so one request may hold only a few. */
const MAX_INTENT_COUNT = 3;

const SMALL_TALK_REPLIES: Record<SmallTalkTopic, string> = {
  greeting: "Hello! Tell me something to add, or ask what's on.",
  thanks: "You're welcome.",
  farewell: "Talk soon.",
  help: "I can draft events, tasks, reminders, notes, shopping and meals, move or cancel them, and answer questions about your plans and notes. Nothing is saved until you confirm it.",
  confirmation: "Nothing is saved until you tap Confirm on its card.",
  completion: "I can't check things off. Tap it on Today or in its list.",
  abandoned: "OK, I've drafted nothing new.",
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

function handleIntents(turn: Turn, reading: UtteranceReading, intents: SpeechIntent[]): Outcome[] {
  const resumed = resumePendingEdit(turn, reading);
  if (resumed) return [resumed];
  const correction = findTitleCorrection(turn, reading);
  if (correction) return [amendLastDraft(turn, [correction.draft], correction.changes)];
  const outcomes = intents.slice(0, MAX_INTENT_COUNT).map((intent) => handleIntent(turn, intent));
  return intents.length > MAX_INTENT_COUNT
    ? [...outcomes, { reply: "That's all I can take at once. Say the rest again." }]
    : outcomes;
}

async function readIntents(
  turn: Turn,
  reading: UtteranceReading,
  model: ModelSession | undefined,
): Promise<SpeechIntent[]> {
  const { transcript, context, state } = turn;
  const { intents, isUnsure } = reading;
  // The answer to "which one?" and a correction mean nothing outside their conversation.
  const needsModel = isUnsure && !state.pendingEdit && !findTitleCorrection(turn, reading);
  return model && needsModel ? readSpeechWithModel(model, transcript, context, intents) : intents;
}

/** The model gets the transcript as the question, so the transcript must be one question that stands alone. */
function findSoleQuestion([intent, ...otherIntents]: SpeechIntent[]): Question | undefined {
  if (intent?.type !== "question" || intent.question.isFollowUp || otherIntents.length > 0) return undefined;
  return intent.question;
}

function buildResponse({ conversationId, context }: Turn, outcomes: Outcome[]): VoiceResponse {
  return {
    conversationId,
    reply: outcomes.map(({ reply }) => reply).join("\n\n"),
    links: outcomes.flatMap(({ links = [] }) => buildAnswerLinks(links, context)),
    choices: outcomes.findLast(({ choices }) => choices)?.choices ?? [],
    drafts: outcomes.flatMap(({ drafts = [] }) => drafts),
  };
}

function saveTurn(turn: Turn, outcomes: Outcome[]): void {
  turn.caller.database.transaction(() => {
    saveTurnState(turn, outcomes);
    saveTurnForReplay(turn.caller, buildResponse(turn, outcomes));
  });
}

async function runTurn(turn: Turn, model: ModelSession | undefined): Promise<Outcome[]> {
  const reading = await readTranscript(turn);
  const intents = await readIntents(turn, reading, model);
  const question = model && findSoleQuestion(intents);
  const builtIn = turn.caller.database.transaction(() => {
    const outcomes = handleIntents(turn, reading, intents);
    const isFinal = !question || !outcomes[0]?.isUnanswered;
    if (isFinal) saveTurn(turn, outcomes);
    return { outcomes, isFinal };
  });
  if (builtIn.isFinal || !question) return builtIn.outcomes;

  // An unanswered question has stored nothing, so a request that is cancelled during this call can be retried.
  const modelAnswer = await answerWithModel(model, turn, question);
  const outcomes = modelAnswer ? [modelAnswer] : builtIn.outcomes;
  saveTurn(turn, outcomes);
  return outcomes;
}

/** Answers one transcript. It changes only drafts and the conversation's state, never the family's records. */
export async function respondToSpeech(
  caller: Caller,
  request: VoiceRequest,
  cancelSignal?: AbortSignal,
): Promise<VoiceResponse> {
  const turn = createTurn(caller, request.conversationId ?? randomUUID(), request.transcript);
  const outcomes = await runMeteredAction(
    caller,
    "aiActions",
    () => runTurn(turn, startModelSession(caller, cancelSignal)),
    (results) => results.some(({ isChargeable }) => isChargeable),
  );
  return buildResponse(turn, outcomes);
}
