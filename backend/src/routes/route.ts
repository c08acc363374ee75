import type { Collection } from "@wrenhouse/domain";
import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";
import type { Caller } from "../context";
import type { Access, ScopeByAccess } from "../middleware/access";
import type { CollectionRules } from "../services/records/collectionRules";
import { commitWithKey, presentCurrentRecords } from "../services/records/idempotency";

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
  /** The result is sent as JSON. Undefined gives 204, unless the handler has written the response itself. */
  handle(scope: ScopeByAccess[A], input: RouteInput<Body, Query>): unknown;
  /** Runs in place of `handle` for a repeated Idempotency-Key, with the ids that `handle` stored under that key. */
  replay?(scope: ScopeByAccess[A], recordIds: string[], input: RouteInput<Body, Query>): unknown;
}

export function defineRoute<A extends Access, Body, Query>(route: Route<A, Body, Query>): Route {
  return route;
}

/** The `replay` of a route that responds with one record, or with 204 once that record is gone. */
export function createRecordReplay(rules: CollectionRules) {
  return (caller: Caller, recordIds: string[]) => presentCurrentRecords(caller, rules, recordIds)[0];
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
  const replay = createRecordReplay(rules);
  return defineRoute({
    ...route,
    handle(caller, input) {
      const record = commitWithKey(caller, () => execute(caller, input));
      return replay(caller, record ? [record.id] : []);
    },
    replay,
  });
}
