import type { Server, ServerResponse } from "node:http";
import type { Socket } from "node:net";

/** Tracks what a shutdown of `httpServer` has to wait for, and then to close. */
export function trackConnections(httpServer: Server) {
  const openSockets = new Set<Socket>();
  const activeResponses = new Set<ServerResponse>();
  httpServer.on("connection", (socket) => {
    openSockets.add(socket);
    socket.on("close", () => openSockets.delete(socket));
  });
  httpServer.on("request", (_request, response) => {
    activeResponses.add(response);
    response.on("close", () => activeResponses.delete(response));
  });

  return {
    async waitForActiveRequests(): Promise<void> {
      // A Set's iterator also visits the responses that are added during the wait.
      for (const response of activeResponses) await new Promise((resolve) => response.on("close", resolve));
    },
    /** Unlike `closeAllConnections`, this includes WebSockets, whose peer may never answer the closing handshake. */
    destroySockets(): void {
      for (const socket of openSockets) socket.destroy();
    },
  };
}
