import type { Server as HttpServer } from "node:http";
import { Server, type DefaultEventsMap } from "socket.io";

/** `deviceId` is the id of a session or of a dashboard. */
export interface SocketIdentity {
  familyId: string;
  deviceId: string;
}

export interface Realtime {
  attach(httpServer: HttpServer): void;
  /** A hint carries no data: each device pulls, so the role filter lives in one place. */
  publishHint(familyId: string, hintName: string): void;
  disconnectDevice(deviceId: string): void;
  /** Also closes the attached HTTP server. */
  close(): Promise<void>;
}

export function createRealtime(
  corsOrigins: string[],
  authenticate: (token: string) => SocketIdentity | undefined,
): Realtime {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketIdentity>({
    cors: { origin: corsOrigins },
    serveClient: false,
  });

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    const identity = typeof token === "string" ? authenticate(token) : undefined;
    if (!identity) return next(new Error("unauthorized"));
    socket.data = identity;
    next();
  });
  io.on("connection", (socket) => {
    void socket.join([`family:${socket.data.familyId}`, `device:${socket.data.deviceId}`]);
  });

  return {
    attach: (httpServer) => void io.attach(httpServer),
    publishHint: (familyId, hintName) => void io.to(`family:${familyId}`).emit(hintName),
    disconnectDevice: (deviceId) => io.in(`device:${deviceId}`).disconnectSockets(true),
    close: () => io.close(),
  };
}
