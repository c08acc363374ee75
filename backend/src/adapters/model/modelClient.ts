import { z } from "zod";
import type { ModelPrompt } from "../../reading/model/prompt";
import { fetchConfiguredUrl } from "../configuredFetch";
import { parseJson } from "../parseJson";
import { buildChatRequest } from "./chatRequest";
import { ModelServerError } from "./modelServerError";

/** How servers refuse a picture for a text-only model: llama.cpp with 500, others with 400. */
const IMAGE_REJECTION_STATUSES = [400, 500];
const MAX_RESPONSE_BYTES = 1024 ** 2;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

interface ModelServerConfig {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

function parseModelJson<Output>(text: string, schema: z.ZodType<Output>, description: string): Output {
  const output = parseJson(text, schema);
  if (output === undefined)
    throw new ModelServerError("invalid_reply", `The ${description} is not JSON of the expected shape`);
  return output;
}

/** A bare origin gets "/v1", the prefix that llama.cpp, Ollama and vLLM share. */
function buildCompletionsUrl(baseUrl: string): string {
  return `${baseUrl}${new URL(baseUrl).pathname === "/" ? "/v1" : ""}/chat/completions`;
}

/** Speaks the OpenAI-compatible chat protocol to the operator's model server. */
export class ModelClient {
  constructor(private readonly config: ModelServerConfig) {}

  /** Sends one request, and rejects only with a ModelServerError. */
  async requestReply<Reply>(prompt: ModelPrompt<Reply>, signal: AbortSignal): Promise<Reply> {
    const { ok, status, body } = await this.postPrompt(prompt, signal);
    if (!ok) {
      const isImageRejected = prompt.jpegImage && IMAGE_REJECTION_STATUSES.includes(status);
      throw new ModelServerError(isImageRejected ? "image_rejected" : "request_rejected", `HTTP ${status}`);
    }
    const [choice] = parseModelJson(body, completionSchema, "response body").choices;
    if (choice.finish_reason === "length") {
      throw new ModelServerError("truncated", "The reply reached max_tokens or the server's context size");
    }
    return parseModelJson(choice.message.content ?? "", prompt.replySchema, "message content");
  }

  private async postPrompt(prompt: ModelPrompt<unknown>, signal: AbortSignal) {
    const { baseUrl, model, apiKey } = this.config;
    const request = {
      method: "POST",
      headers: { "content-type": "application/json", ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(buildChatRequest(model, prompt)),
      signal,
    };
    try {
      return await fetchConfiguredUrl(buildCompletionsUrl(baseUrl), request, MAX_RESPONSE_BYTES);
    } catch (error) {
      // fetch wraps a network error, such as ECONNREFUSED, in a TypeError that says only "fetch failed".
      const { cause = error } = error as Error;
      throw new ModelServerError("no_response", signal.aborted ? "Timed out or cancelled" : String(cause));
    }
  }
}
