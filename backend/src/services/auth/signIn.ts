import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context";
import { findUserByEmail, insertUser, type User } from "../../models/users";
import { sendEmailCode, verifySignInCode } from "./emailCodes";
import { startSession } from "./sessions";

const PURPOSE = "sign-in";

export function findOrCreateUser({ database }: AppContext, email: string): User {
  const existingUser = findUserByEmail(database, email);
  if (existingUser) return existingUser;
  const user = { id: randomUUID(), email };
  insertUser(database, user);
  return user;
}

export function requestSignInCode(context: AppContext, email: string, clientAddress: string): Promise<void> {
  return sendEmailCode(
    context,
    { purpose: PURPOSE, email, clientAddress },
    "Enter this code to sign in to Wrenhouse:",
  );
}

export function signInWithCode(
  context: AppContext,
  { email, code }: { email: string; code: string },
  clientAddress: string,
): { token: string } {
  verifySignInCode(context, { purpose: PURPOSE, email, clientAddress }, code);
  return context.database.transaction(() => ({
    token: startSession(context, findOrCreateUser(context, email).id),
  }));
}
