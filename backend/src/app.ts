import { SERVER_TIME_HEADER } from "@wrenhouse/domain";
import cors from "cors";
import express, { type Express } from "express";
import type { AppContext } from "./context";
import { FEATURES } from "./features";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/errors";
import { createRequestLog, createUntrustedProxyWarning } from "./middleware/requestLog";
import { createSecurityHeaders } from "./middleware/securityHeaders";
import { serveWebBuilds, type WebRoots } from "./middleware/serveWebBuilds";
import { mountRoutes } from "./routes/mountRoutes";

const PREFLIGHT_CACHE_SECONDS = 7200;

export function createApp(context: AppContext, webRoots?: WebRoots): Express {
  const { settings, logger } = context;
  const app = express();
  app.set("trust proxy", settings.TRUST_PROXY_HOPS);
  // Cursors already make repeated reads small; hashing each response would only cost time.
  app.set("etag", false);

  if (logger.isLevelEnabled("debug")) app.use(createRequestLog(logger));
  if (settings.TRUST_PROXY_HOPS === 0) app.use(createUntrustedProxyWarning(logger));
  app.use(createSecurityHeaders(settings));
  app.use(
    cors({
      origin: settings.CORS_ORIGINS,
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
  );
  // Phones correct their clocks by this header, and treat a response without it as coming from a proxy or portal.
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.clock.now());
    next();
  });
  mountRoutes(
    app,
    context,
    FEATURES.flatMap((feature) => feature.routes ?? []),
  );
  if (webRoots) app.use(serveWebBuilds(webRoots));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
