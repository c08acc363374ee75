import { MINUTE_MS } from "@wrenhouse/domain";
import express, { type Express, type RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import type { AppContext } from "../context";
import { parseOrThrow, RateLimitError } from "../errors";
import { authenticateRequest, authorizeRequest } from "../middleware/access";
import type { Route } from "./route";

const MAX_JSON_BODY = "1mb";

function createAccessGuard(context: AppContext, route: Route): RequestHandler {
  return (request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    if (route.access !== "public") {
      const principal = authenticateRequest(context, request);
      response.locals.deviceId = principal.deviceId;
      response.locals.scope = authorizeRequest(context, request, principal, route.access);
    }
    next();
  };
}

function createRateLimiter({ settings }: AppContext): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: settings.RATE_LIMIT_PER_MINUTE,
    keyGenerator: (request, response) =>
      (response.locals.deviceId as string | undefined) ?? ipKeyGenerator(request.ip ?? ""),
    handler: (_request, _response, next) =>
      next(new RateLimitError("Too many requests. Try again in a minute.")),
  });
}

function createHandler(context: AppContext, route: Route): RequestHandler {
  return async (request, response) => {
    const scope = (response.locals.scope as AppContext | undefined) ?? context;
    const result = await route.handle(scope, {
      body: route.bodySchema && parseOrThrow(route.bodySchema, request.body ?? {}),
      query: route.querySchema && parseOrThrow(route.querySchema, request.query),
      id: String(request.params.id ?? "").toLowerCase(),
      clientAddress: ipKeyGenerator(request.ip ?? ""),
      request,
      response,
    });
    if (response.headersSent) return;
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
}

/** The only place that adds routes to Express, so no route can skip its access rule. */
export function mountRoutes(app: Express, context: AppContext, routes: Route[]): void {
  const rateLimiter = createRateLimiter(context);
  const jsonParser = express.json({ limit: MAX_JSON_BODY });
  for (const route of routes) {
    app[route.method](
      route.path,
      createAccessGuard(context, route),
      rateLimiter,
      route.bodyParser ?? jsonParser,
      createHandler(context, route),
    );
  }
}
