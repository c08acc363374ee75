import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { createRealtime } from "./adapters/realtime";
import { createApp } from "./app";
import type { Settings } from "./config/settings";
import type { AppContext } from "./context";
import { FEATURES } from "./features";
import { startScheduler } from "./jobs/scheduler";
import type { WebRoots } from "./middleware/serveWebBuilds";
import { authenticateSocket } from "./services/auth/principal";

export type ServerDependencies = Omit<AppContext, "realtime" | "collections">;

interface ServerOptions extends ServerDependencies {
  webRoots?: WebRoots;
}

export interface RunningServer {
  context: AppContext;
  port: number;
  /** Runs every background job once, as the timers do. */
  runJobs: () => Promise<void>;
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

  const stopFunctions: (() => Promise<void>)[] = [];
  for (const feature of FEATURES) {
    if (feature.start) stopFunctions.push(await feature.start(context));
  }
  const scheduler = startScheduler(
    context,
    FEATURES.flatMap((feature) => feature.jobs ?? []),
  );

  // HTTP listens last, so a 200 from /health means that everything above is ready.
  const httpServer = createServer(createApp(context, webRoots));
  realtime.attach(httpServer);
  const port = await startListening(httpServer, context.settings);

  async function stop(): Promise<void> {
    const closed = realtime.close();
    httpServer.closeAllConnections();
    await Promise.all([closed, scheduler.stop(), ...stopFunctions.map((stopFeature) => stopFeature())]);
    await context.adapters.workerPool.close();
    context.database.close();
  }

  return { context, port, runJobs: scheduler.runAll, stop };
}
