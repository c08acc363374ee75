import { ModelServerError } from "../../adapters/model/modelServerError";
import { createTimeoutSignal } from "../../adapters/timeoutSignal";
import type { FamilyScope } from "../../context";
import type { ModelPrompt } from "../../reading/model/prompt";
import { canUseAiServer } from "./aiConsent";

/** The only way from a service to the model server. All calls of one session share its deadline. */
export interface ModelSession {
  /**
   * Resolves to undefined if there is no usable reply, and the built-in result then stands. If the server rejects the
   * prompt's picture, `textPrompt` is sent in its place. Rejects with the abort reason if the session is cancelled.
   */
  requestReply<Reply>(
    prompt: ModelPrompt<Reply>,
    textPrompt?: ModelPrompt<Reply>,
  ): Promise<Reply | undefined>;
}

/**
 * Returns undefined if no model server is configured or no parent has consented. Call it before any slow built-in
 * step, so that the deadline includes that step.
 */
export function startModelSession(scope: FamilyScope, cancelSignal?: AbortSignal): ModelSession | undefined {
  const { adapters, clock, logger } = scope;
  const { modelClient, modelTimeoutMs } = adapters;
  if (!modelClient || !canUseAiServer(scope, "model")) return undefined;
  const deadlineMs = clock.now() + modelTimeoutMs;

  const session: ModelSession = {
    async requestReply(prompt, textPrompt) {
      const remainingMs = deadlineMs - clock.now();
      if (remainingMs <= 0 || !canUseAiServer(scope, "model")) return undefined;
      const { signal, clearTimer } = createTimeoutSignal(remainingMs, cancelSignal);
      try {
        return await modelClient.requestReply(prompt, signal);
      } catch (error) {
        cancelSignal?.throwIfAborted();
        if (!(error instanceof ModelServerError)) throw error;
        const { reason, message } = error;
        logger.warn({ promptName: prompt.name, reason, detail: message }, "Model server call failed");
        return reason === "image_rejected" && textPrompt ? await session.requestReply(textPrompt) : undefined;
      } finally {
        clearTimer();
      }
    },
  };
  return session;
}
