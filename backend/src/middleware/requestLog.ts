import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Returns the matched route's pattern. The path itself can hold a feed's signature, and the query a family's name. */
export function getRoutePattern(request: { route?: unknown }): string | undefined {
  return (request.route as { path: string } | undefined)?.path;
}

export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, ip: clientAddress } = request;
    const startMs = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startMs);
      const route = getRoutePattern(request);
      logger.debug({ method, route, status: response.statusCode, durationMs, clientAddress }, "Request");
    });
    next();
  };
}

/** For a server with TRUST_PROXY_HOPS=0. Warns at the first request that came through a proxy. */
export function createUntrustedProxyWarning(logger: Logger): RequestHandler {
  let hasWarned = false;
  return (request, _response, next) => {
    if (!hasWarned && request.headers["x-forwarded-for"]) {
      hasWarned = true;
      logger.warn(
        "X-Forwarded-For is ignored because TRUST_PROXY_HOPS is 0; a proxy's clients share its limits",
      );
    }
    next();
  };
}
