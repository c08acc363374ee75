import { io } from "socket.io-client";
import type { SocketConnector } from "./transport";

const REJECTED_RETRY_DELAY_MS = 5000;

export function createSocketConnector(serverUrl: string): SocketConnector {
  return (token, listener) => {
    const socket = io(serverUrl, {
      auth: { token },
      transports: ["websocket", "polling"],
      tryAllTransports: true,
      forceNew: true,
    });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handleDisconnect() {
      listener.onDisconnect();
      // Socket.IO retries by itself only after a transport failure, not after the server rejects or drops it.
      if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REJECTED_RETRY_DELAY_MS);
    }

    socket.on("connect", listener.onConnect);
    socket.on("disconnect", handleDisconnect);
    socket.on("connect_error", handleDisconnect);
    socket.onAny(listener.onHint);

    return () => {
      clearTimeout(retryTimer);
      socket.removeAllListeners();
      socket.disconnect();
    };
  };
}
