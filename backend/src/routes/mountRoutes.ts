import { IDEMPOTENCY_KEY_HEADER, IMAGE_PATH_PREFIX, MINUTE_MS } from "@wrenhouse/domain";
import express, { type Express, type RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import type { AccountScope, AppContext } from "../context";
import { HttpError, parseOrThrow, RateLimitError } from "../errors";
import { authenticateRequest, authorizeRequest } from "../middleware/access";
import { createWritePause } from "../middleware/writePause";
import { ReplayGuard } from "../services/records/replayGuard";
import type { Route, RouteInput } from "./route";

const MAX_JSON_BODY = "1mb";
/** Image reads are counted apart, so that scrolling through a large album cannot stop a device from syncing. */
const IMAGE_RATE_LIMIT_FACTOR = 10;

/** The JSON parser skips other content types, so an edit would be acknowledged with its fields ignored. */
const rejectNonJsonBody: RequestHandler = (request, _response, next) => {
  if (request.is("json") === false && request.get("content-length") !== "0")
    throw new HttpError(415, "unsupported_media_type", "Send the body with Content-Type: application/json.");
  next();
};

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

/** A body can take minutes to arrive, and its sender can lose access meanwhile. */
function repeatAfterBody(accessGuard: RequestHandler): RequestHandler {
  return (request, response, next) => {
    const hasBody = "content-length" in request.headers || "transfer-encoding" in request.headers;
    return hasBody ? accessGuard(request, response, next) : next();
  };
}

function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    keyGenerator: (request, response) =>
      (response.locals.deviceId as string | undefined) ?? ipKeyGenerator(request.ip ?? ""),
    handler: (_request, _response, next) =>
      next(new RateLimitError("Too many requests. Try again in a minute.")),
  });
}

function createHandler(context: AppContext, route: Route): RequestHandler {
  const replayGuard = new ReplayGuard();

  function handleOrReplay(scope: AppContext, input: RouteInput<unknown, unknown>): unknown {
    const { request } = input;
    const header = request.get(IDEMPOTENCY_KEY_HEADER);
    if (!header || !route.replay) return route.handle(scope, input);
    // A key counts only for the method and path that it was sent with.
    return replayGuard.runOnce(scope as AccountScope, `${request.method} ${request.path} ${header}`, {
      run: (keyedScope) => route.handle(keyedScope, input),
      replay: (keyedScope, recordIds) => route.replay?.(keyedScope, recordIds, input),
    });
  }

  return async (request, response) => {
    const scope = (response.locals.scope as AppContext | undefined) ?? context;
    const input = {
      body: route.bodySchema && parseOrThrow(route.bodySchema, request.body ?? {}),
      query: route.querySchema && parseOrThrow(route.querySchema, request.query),
      id: String(request.params.id ?? "").toLowerCase(),
      clientAddress: ipKeyGenerator(request.ip ?? ""),
      request,
      response,
    };
    const result = await handleOrReplay(scope, input);
    if (response.headersSent) return;
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
}

/** The only place that adds routes to Express, so no route can skip its access rule. */
export function mountRoutes(app: Express, context: AppContext, routes: Route[]): void {
  const rateLimiter = createRateLimiter(context.settings.RATE_LIMIT_PER_MINUTE);
  const imageRateLimiter = createRateLimiter(
    context.settings.RATE_LIMIT_PER_MINUTE * IMAGE_RATE_LIMIT_FACTOR,
  );
  const writePause = createWritePause(context.database);
  const jsonParser = [rejectNonJsonBody, express.json({ limit: MAX_JSON_BODY })];
  for (const route of routes) {
    const accessGuard = createAccessGuard(context, route);
    app[route.method](
      route.path,
      route.method === "get" ? [] : writePause,
      accessGuard,
      route.path.startsWith(IMAGE_PATH_PREFIX) ? imageRateLimiter : rateLimiter,
      route.bodyParser ?? jsonParser,
      repeatAfterBody(accessGuard),
      createHandler(context, route),
    );
  }
}
