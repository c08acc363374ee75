import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createServer } from "node:net";

const HOST = "127.0.0.1";
// Below the ephemeral range (32768 and up), from which the kernel assigns ports to listen(0) and to outgoing connections.
const FIRST_PORT = 20_000;
const LAST_PORT = 29_999;

async function tryReservePort(port: number): Promise<boolean> {
  // The UDP port of the same number is the lock between processes: it leaves the TCP port free, and ends with its process.
  const lock = createSocket("udp4").unref();
  try {
    await once(lock.bind(port, HOST), "listening");
    const probe = createServer().listen(port, HOST);
    await once(probe, "listening");
    await once(probe.close(), "close");
    return true;
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code === "EADDRINUSE") return false;
    throw error;
  }
}

/**
 * Returns a free TCP port that no other caller gets until this process exits.
 * Use it only where the port must be known before its server starts; otherwise listen on port 0.
 */
export async function reservePort(): Promise<number> {
  for (let port = FIRST_PORT; port <= LAST_PORT; port += 1) {
    if (await tryReservePort(port)) return port;
  }
  throw new Error(`No free port from ${FIRST_PORT} to ${LAST_PORT}`);
}
