import {
  EDITED_AT_HEADER,
  isAdult,
  isoDateTimeSchema,
  PAIRING_PENDING_CODE,
  type Dashboard,
} from "@wrenhouse/domain";
import type { Request } from "express";
import type { AccountScope, AppContext, Caller, FamilyScope } from "../context";
import { ForbiddenError, HttpError, ValidationError } from "../errors";
import { authenticateToken, isPairingPending, type Principal } from "../services/auth/principal";
import { createCaller, createFamilyScope } from "../services/scopes";

/** Each access rule, and the scope that a route with that rule receives. */
export interface ScopeByAccess {
  public: AppContext;
  /** A paired wall screen. Every other rule refuses its token. */
  dashboard: FamilyScope & { dashboard: Dashboard };
  /** Any signed-in user, also in child mode. */
  session: AccountScope;
  /** A signed-in user who is not in child mode. */
  account: AccountScope;
  member: Caller & AccountScope;
  adult: Caller & AccountScope;
  parent: Caller & AccountScope;
}

export type Access = keyof ScopeByAccess;

export function authenticateRequest(context: AppContext, request: Request): Principal {
  const token = /^Bearer +(\S+)$/i.exec(request.get("authorization") ?? "")?.[1] ?? "";
  const principal = authenticateToken(context, token);
  if (principal) return principal;
  if (isPairingPending(context, token))
    throw new HttpError(401, PAIRING_PENDING_CODE, "This screen's code has not been entered yet.");
  throw new HttpError(401, "unauthorized", "Please sign in again.");
}

function readEditTime(request: Request, nowMs: number): number {
  const header = request.get(EDITED_AT_HEADER);
  if (header === undefined) return nowMs;
  // Any year is accepted, because an edit from a device with a wrong clock must not be refused.
  const result = isoDateTimeSchema.safeParse(header);
  if (!result.success) throw new ValidationError({ "X-Edited-At": "Expected an ISO 8601 instant" });
  return Math.max(0, Math.min(Date.parse(result.data), nowMs));
}

export function authorizeRequest(
  context: AppContext,
  request: Request,
  principal: Principal,
  access: Access,
): ScopeByAccess[Access] {
  if (principal.kind === "dashboard") {
    if (access !== "dashboard") throw new ForbiddenError("A wall screen can only read its own view.");
    return { ...createFamilyScope(context, principal.dashboard.familyId), dashboard: principal.dashboard };
  }
  if (access === "dashboard") throw new ForbiddenError("Only a paired wall screen can read this.");

  const { session, member } = principal;
  if (access === "account" && session.actingMemberId !== null) throw new ForbiddenError();
  if (access === "session" || access === "account") return { ...context, session };
  if (!member) throw new ForbiddenError("Create or join a family first.");
  if (access === "adult" && !isAdult(member)) throw new ForbiddenError();
  if (access === "parent" && member.role !== "parent") throw new ForbiddenError("Only a parent can do this.");
  return { ...createCaller(context, member, readEditTime(request, context.clock.now())), session };
}
