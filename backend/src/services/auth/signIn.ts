import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context";
import { HttpError } from "../../errors";
import { findUserByEmail, insertUser, type User } from "../../models/users";
import { consumeEmailCode, sendEmailCode } from "./emailCodes";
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
  if (!consumeEmailCode(context, { purpose: PURPOSE, email, clientAddress }, code)) {
    throw new HttpError(401, "invalid_code", "Code not valid");
  }
  return context.database.transaction(() => ({
    token: startSession(context, findOrCreateUser(context, email).id),
  }));
}
