import type { Dashboard, Member } from "@wrenhouse/domain";
import type { SocketIdentity } from "../../adapters/realtime";
import type { AppContext } from "../../context";
import { hasPendingPairing } from "../../models/dashboardPairings";
import { findDashboardByToken } from "../../models/dashboards";
import { findMemberByUserId, memberTable } from "../../models/members";
import type { Session } from "../../models/sessions";
import { hashToken } from "./secrets";
import { resumeSession } from "./sessions";

interface UserPrincipal {
  kind: "user";
  session: Session;
  /** The member whose rights apply; absent until the user has a family. */
  member: Member | undefined;
}

/** Who a bearer token belongs to. */
export type Principal = { deviceId: string } & (UserPrincipal | { kind: "dashboard"; dashboard: Dashboard });

export function findSessionMember({ database }: AppContext, session: Session): Member | undefined {
  const ownMember = findMemberByUserId(database, session.userId);
  if (!ownMember || session.actingMemberId === null) return ownMember;
  return memberTable.find(database, ownMember.familyId, session.actingMemberId);
}

export function authenticateToken(context: AppContext, token: string): Principal | undefined {
  const session = resumeSession(context, token);
  if (session)
    return { kind: "user", deviceId: session.id, session, member: findSessionMember(context, session) };
  const dashboard = findDashboardByToken(context.database, hashToken(token));
  return dashboard && { kind: "dashboard", deviceId: dashboard.id, dashboard };
}

export function isPairingPending({ database, clock }: AppContext, token: string): boolean {
  return hasPendingPairing(database, hashToken(token), clock.now());
}

export function authenticateSocket(context: AppContext, token: string): SocketIdentity | undefined {
  const principal = authenticateToken(context, token);
  if (!principal) return undefined;
  const record = principal.kind === "user" ? principal.member : principal.dashboard;
  return record && { familyId: record.familyId, deviceId: principal.deviceId };
}
