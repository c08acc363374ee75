import { MINUTE_MS } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { HttpError } from "../../errors";
import type { readUtterance, UtteranceReading } from "../../reading/speech/readUtterance";
import { getDraftTitle, listLatestDrafts } from "./pendingDrafts";
import type { Turn } from "./turn";

// The idle timeout outlasts a pause in a conversation, since only opening the assistant warms this worker up.
export const SPEECH_WORKER = { script: "speechWorker", timeoutMs: 20_000, idleTimeoutMs: 15 * MINUTE_MS };
const READ_TASK = { ...SPEECH_WORKER, method: "readUtterance" };

export function warmUpSpeech({ adapters }: AppContext): void {
  adapters.workerPool.warmUp(SPEECH_WORKER);
}

/** The built-in reader, in the worker pool: its language libraries would block the request thread. */
export async function readTranscript(turn: Turn): Promise<UtteranceReading> {
  const { caller, transcript, context, state } = turn;
  const utterance = {
    transcript,
    // A function cannot be sent to a worker.
    context: { ...context, listRecipes: undefined },
    isChoiceExpected: state.pendingEdit !== undefined,
    pendingDraftTitles: listLatestDrafts(turn, "pending").map(getDraftTitle),
  };
  try {
    return await caller.adapters.workerPool.run<typeof readUtterance>(READ_TASK, caller.family.id, utterance);
  } catch (error) {
    caller.logger.error({ err: error }, "Speech worker failed");
    throw new HttpError(503, "speech_failed", "The server couldn't read that. Please try again.");
  }
}
