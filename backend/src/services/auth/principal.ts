import type { Member } from "@wrenhouse/domain";
import type { SocketIdentity } from "../../adapters/realtime";
import type { AppContext } from "../../context";
import { findMemberByUserId, memberTable } from "../../models/members";
import type { Session } from "../../models/sessions";
import { resumeSession } from "./sessions";

/** Who a bearer token belongs to. */
export interface Principal {
  deviceId: string;
  session: Session;
  /** The member whose rights apply; absent until the user has a family. */
  member: Member | undefined;
}

export function findSessionMember({ database }: AppContext, session: Session): Member | undefined {
  const ownMember = findMemberByUserId(database, session.userId);
  if (!ownMember || session.actingMemberId === null) return ownMember;
  return memberTable.find(database, ownMember.familyId, session.actingMemberId);
}

export function authenticateToken(context: AppContext, token: string): Principal | undefined {
  const session = resumeSession(context, token);
  return session && { deviceId: session.id, session, member: findSessionMember(context, session) };
}

export function authenticateSocket(context: AppContext, token: string): SocketIdentity | undefined {
  const principal = authenticateToken(context, token);
  return principal?.member && { familyId: principal.member.familyId, deviceId: principal.deviceId };
}
