import { codeRequestSchema, codeVerificationSchema } from "@wrenhouse/domain";
import { revokeSession } from "../services/auth/sessions";
import { requestSignInCode, signInWithCode } from "../services/auth/signIn";
import { getAccount } from "../services/family/membership";
import { defineRoute } from "./route";

export const authEndpoints = [
  defineRoute({
    method: "post",
    path: "/auth/code/request",
    access: "public",
    bodySchema: codeRequestSchema,
    handle: (context, { body, clientAddress }) => requestSignInCode(context, body.email, clientAddress),
  }),
  defineRoute({
    method: "post",
    path: "/auth/code/verify",
    access: "public",
    bodySchema: codeVerificationSchema,
    handle: (context, { body, clientAddress }) => signInWithCode(context, body, clientAddress),
  }),
  defineRoute({
    method: "post",
    path: "/auth/sign-out",
    access: "session",
    handle: (account) => revokeSession(account, account.session.id),
  }),
  defineRoute({ method: "get", path: "/me", access: "session", handle: getAccount }),
];
