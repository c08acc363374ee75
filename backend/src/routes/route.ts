import { IDEMPOTENCY_KEY_HEADER, type Collection } from "@wrenhouse/domain";
import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";
import type { Access, ScopeByAccess } from "../middleware/access";
import type { CollectionRules } from "../services/records/collectionRules";
import { runCommandOnce } from "../services/records/idempotency";

export interface RouteInput<Body, Query> {
  body: Body;
  query: Query;
  /** The `:id` path parameter in lower case, or "" on a path that has none. */
  id: string;
  /** The client's IPv4 address or IPv6 subnet, for attempt limits. */
  clientAddress: string;
  request: Request;
  response: Response;
}

export interface Route<A extends Access = Access, Body = unknown, Query = unknown> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  access: A;
  bodySchema?: z.ZodType<Body>;
  querySchema?: z.ZodType<Query>;
  /** Replaces the JSON parser, as for multipart uploads. It runs after the access check. */
  bodyParser?: RequestHandler;
  /** Set if `handle` calls runCommandOnce. Otherwise a repeated Idempotency-Key gets the first response again. */
  storesIdempotencyKey?: boolean;
  /** The result is sent as JSON. Undefined gives 204, unless the handler has written the response itself. */
  handle(scope: ScopeByAccess[A], input: RouteInput<Body, Query>): unknown;
}

export function defineRoute<A extends Access, Body, Query>(route: Route<A, Body, Query>): Route {
  return route;
}

/** A key counts only for the method and path that it was sent with. */
export function getIdempotencyKey(request: Request): string | undefined {
  const header = request.get(IDEMPOTENCY_KEY_HEADER);
  return header && `${request.method} ${request.path} ${header}`;
}

export type MemberAccess = "member" | "adult" | "parent";

interface Command<C extends Collection, Body, Query> extends Omit<
  Route<MemberAccess, Body, Query>,
  "handle"
> {
  rules: CollectionRules<C>;
  execute: (caller: ScopeByAccess[MemberAccess], input: RouteInput<Body, Query>) => { id: string } | void;
}

/** A synchronous write that honours Idempotency-Key and responds with its record through the role filter. */
export function defineCommand<C extends Collection, Body, Query>({
  rules,
  execute,
  ...route
}: Command<C, Body, Query>): Route {
  return defineRoute({
    ...route,
    storesIdempotencyKey: true,
    handle(caller, input) {
      return runCommandOnce(caller, rules, getIdempotencyKey(input.request), () => execute(caller, input));
    },
  });
}
