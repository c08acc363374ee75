import { io } from "socket.io-client";

export function waitForSocketEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, (...values) => resolve(values)));
}

export function connectSocket(serverUrl, token) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket));
    socket.once("connect_error", reject);
  });
}
