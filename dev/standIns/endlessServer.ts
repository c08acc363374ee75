import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";

const DRIP_INTERVAL_MS = 50;
const FLOOD_CHUNK = Buffer.alloc(64 * 1024, " ");

/** What is sent before the part that never ends. */
const PREAMBLES = {
  httpHeaders: "HTTP/1.1 200 OK\r\nX-Padding: x",
  httpBody: "HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n",
  smtpReply: "220 localhost ESMTP\r\n",
};

async function* dripBytes(preamble: string) {
  yield preamble;
  for (;;) yield await sleep(DRIP_INTERVAL_MS, " ");
}

function* floodBytes(preamble: string) {
  yield preamble;
  for (;;) yield FLOOD_CHUNK;
}

const BEHAVIORS = {
  "sends nothing": () => [],
  "drips its headers": () => dripBytes(PREAMBLES.httpHeaders),
  "drips its body": () => dripBytes(PREAMBLES.httpBody),
  "floods its body": () => floodBytes(PREAMBLES.httpBody),
  "drips an SMTP reply": () => dripBytes(PREAMBLES.smtpReply),
  "floods an SMTP reply": () => floodBytes(PREAMBLES.smtpReply),
};

type EndlessBehavior = keyof typeof BEHAVIORS;

/** A loopback server that never ends its response. */
export async function startEndlessServer(behavior: EndlessBehavior) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket.resume());
    // A client that gives up resets the connection.
    socket.on("error", () => {}).on("close", () => sockets.delete(socket));
    pipeline(Readable.from(BEHAVIORS[behavior]()), socket, { end: false }).catch(() => {});
  }).listen(0, "127.0.0.1");
  const firstDisconnection = new Promise((resolve) =>
    server.once("connection", (socket) => socket.on("close", resolve)),
  );
  await once(server, "listening");
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    host,
    url: `http://${host}`,
    firstDisconnection,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
