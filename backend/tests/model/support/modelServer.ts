import { EventEmitter, once } from "node:events";
import { json } from "node:stream/consumers";
import { startLoopbackServer } from "../../../../dev/standIns/loopbackServer";

export function createStatusResponder(status, message = "") {
  return (response) => response.writeHead(status).end(JSON.stringify({ error: { code: status, message } }));
}

export function createContentResponder(content, finishReason = "stop") {
  const choices = [{ index: 0, finish_reason: finishReason, message: { role: "assistant", content } }];
  return (response) => response.end(JSON.stringify({ object: "chat.completion", choices }));
}

/** Starts a stand-in chat server that records each request, and answers it with the next queued responder or a 503. */
export async function startModelServer() {
  const requests = [];
  const responders = [];
  const server = await startLoopbackServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    (responders.shift() ?? createStatusResponder(503))(response);
  });

  return {
    ...server,
    requests,
    settings: { MODEL_SERVER_URL: server.url, MODEL_SERVER_MODEL: "stand-in" },
    queueResponder: (responder) => void responders.push(responder),
    queueReply: (reply) => void responders.push(createContentResponder(JSON.stringify(reply))),
    /** Leaves the next request unanswered. The promises resolve when it arrives and when its connection closes. */
    holdNextRequest() {
      const events = new EventEmitter();
      responders.push((response) => {
        response.once("close", () => events.emit("closed"));
        events.emit("received");
      });
      return { received: once(events, "received"), closed: once(events, "closed") };
    },
    reset() {
      requests.length = 0;
      responders.length = 0;
    },
  };
}
