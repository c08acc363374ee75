import { randomUUID } from "node:crypto";

/** Returns a function that sends each transcript as the next turn of one conversation. */
export function startConversation(client, conversationId = randomUUID()) {
  return (transcript) => client.post("/ai/voice", { transcript, conversationId });
}
