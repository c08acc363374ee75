import { EDITED_AT_HEADER, instantSchema, isAdult } from "@wrenhouse/domain";
import type { Request } from "express";
import type { AccountScope, AppContext, Caller } from "../context";
import { ForbiddenError, HttpError, ValidationError } from "../errors";
import { authenticateToken, type Principal } from "../services/auth/principal";
import { createCaller } from "../services/scopes";

/** Each access rule, and the scope that a route with that rule receives. */
export interface ScopeByAccess {
  public: AppContext;
  account: AccountScope;
  member: Caller & AccountScope;
  adult: Caller & AccountScope;
  parent: Caller & AccountScope;
}

export type Access = keyof ScopeByAccess;

export function authenticateRequest(context: AppContext, request: Request): Principal {
  const token = /^Bearer +(\S+)$/i.exec(request.get("authorization") ?? "")?.[1];
  const principal = token === undefined ? undefined : authenticateToken(context, token);
  if (!principal) throw new HttpError(401, "unauthorized", "Please sign in again.");
  return principal;
}

function readEditTime(request: Request, nowMs: number): number {
  const header = request.get(EDITED_AT_HEADER);
  if (header === undefined) return nowMs;
  const result = instantSchema.safeParse(header);
  if (!result.success) throw new ValidationError({ "X-Edited-At": "Expected an ISO 8601 instant" });
  return Math.max(0, Math.min(Date.parse(result.data), nowMs));
}

export function authorizeRequest(
  context: AppContext,
  request: Request,
  principal: Principal,
  access: Access,
): ScopeByAccess[Access] {
  const { session, member } = principal;
  if (access === "account") return { ...context, session };
  if (!member) throw new ForbiddenError("Create or join a family first.");
  if (access === "adult" && !isAdult(member)) throw new ForbiddenError();
  if (access === "parent" && member.role !== "parent") throw new ForbiddenError("Only a parent can do this.");
  return { ...createCaller(context, member, readEditTime(request, context.clock.now())), session };
}
