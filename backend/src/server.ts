import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { trackConnections } from "./adapters/connectionTracker";
import { createRealtime } from "./adapters/realtime";
import { createApp } from "./app";
import type { Settings } from "./config/settings";
import type { AppContext } from "./context";
import { FEATURES } from "./features";
import { startScheduler } from "./jobs/scheduler";
import type { WebRoots } from "./middleware/serveWebBuilds";
import { authenticateSocket } from "./services/auth/principal";

/** Shorter than the 10 s after which container runtimes send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;
/** Longer than a proxy keeps an idle connection (Caddy: 2 minutes), or it may send a request on one that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

export type ServerDependencies = Omit<AppContext, "realtime" | "collections">;

interface ServerOptions extends ServerDependencies {
  webRoots?: WebRoots;
}

interface RunningServer {
  context: AppContext;
  port: number;
  /** Runs every background job once, as the timers do. */
  runJobs: () => Promise<void>;
  /** Waits up to SHUTDOWN_TIMEOUT_MS for requests and background work in progress. */
  stop: () => Promise<void>;
}

async function startListening(httpServer: Server, { HOST, PORT }: Settings): Promise<number> {
  try {
    await once(httpServer.listen(PORT, HOST), "listening");
  } catch (cause) {
    throw new Error(`HOST, PORT: cannot listen on ${HOST}:${PORT} (${String(cause)})`, { cause });
  }
  return (httpServer.address() as AddressInfo).port;
}

export function createContext(dependencies: ServerDependencies): AppContext {
  const context: AppContext = {
    ...dependencies,
    realtime: createRealtime(dependencies.settings.CORS_ORIGINS, (token) =>
      authenticateSocket(context, token),
    ),
    collections: FEATURES.flatMap((feature) => feature.collections ?? []),
  };
  return context;
}

export async function startServer({ webRoots, ...dependencies }: ServerOptions): Promise<RunningServer> {
  const context = createContext(dependencies);
  const { realtime } = context;

  for (const feature of FEATURES) feature.prepare?.(context);
  const stopFunctions: (() => Promise<void>)[] = [];
  for (const feature of FEATURES) {
    if (feature.start) stopFunctions.push(await feature.start(context));
  }
  const scheduler = startScheduler(
    context,
    FEATURES.flatMap((feature) => feature.jobs ?? []),
  );

  // HTTP listens last, so a 200 from /health means that everything above is ready.
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context, webRoots));
  const connections = trackConnections(httpServer);
  realtime.attach(httpServer);
  const port = await startListening(httpServer, context.settings);

  async function stop(): Promise<void> {
    const closed = realtime.close();
    const activeWork = Promise.all([
      connections.waitForActiveRequests(),
      scheduler.stop(),
      ...stopFunctions.map((stopFeature) => stopFeature()),
    ]);
    const isFinished = await Promise.race([
      activeWork.then(() => true),
      sleep(SHUTDOWN_TIMEOUT_MS, false, { ref: false }),
    ]);
    if (!isFinished) context.logger.warn("Shutdown timed out; unfinished work resumes at the next start");
    connections.destroySockets();
    // The database closes first, so that a task which loses its worker is not recorded as failed.
    context.database.close();
    await Promise.all([closed, context.adapters.workerPool.close()]);
  }

  return { context, port, runJobs: scheduler.runAll, stop };
}
