import {
  linkCodeRequestSchema,
  linkCodeVerificationSchema,
  providerCredentialSchema,
} from "@wrenhouse/domain";
import { z } from "zod";
import { requestLinkCode, verifyLinkCode } from "../services/identity/accountLinks";
import { listLinkedProviders, unlinkProvider } from "../services/identity/linkedProviders";
import { listProviders } from "../services/identity/providers";
import { signInWithProvider, startAppleSignIn, startOpenIdSignIn } from "../services/identity/providerSignIn";
import { defineRoute } from "./route";

export const identityEndpoints = [
  defineRoute({
    method: "get",
    path: "/auth/providers",
    access: "public",
    handle: (context) => ({ providers: listProviders(context) }),
  }),
  defineRoute({
    method: "post",
    path: "/auth/provider/apple/start",
    access: "public",
    handle: (context, { clientAddress }) => startAppleSignIn(context, clientAddress),
  }),
  defineRoute({
    method: "post",
    path: "/auth/provider/openid/start",
    access: "public",
    bodySchema: z.object({ returnUrl: z.string() }),
    handle: (context, { body, clientAddress }) => startOpenIdSignIn(context, body.returnUrl, clientAddress),
  }),
  defineRoute({
    method: "post",
    path: "/auth/provider",
    access: "public",
    bodySchema: providerCredentialSchema,
    handle: (context, { body }) => signInWithProvider(context, body),
  }),
  defineRoute({
    method: "post",
    path: "/auth/provider/code/request",
    access: "public",
    bodySchema: linkCodeRequestSchema,
    handle: (context, { body, clientAddress }) => requestLinkCode(context, body, clientAddress),
  }),
  defineRoute({
    method: "post",
    path: "/auth/provider/code/verify",
    access: "public",
    bodySchema: linkCodeVerificationSchema,
    handle: (context, { body, clientAddress }) => verifyLinkCode(context, body, clientAddress),
  }),
  defineRoute({
    method: "get",
    path: "/me/providers",
    access: "account",
    handle: (account) => ({ providers: listLinkedProviders(account) }),
  }),
  defineRoute({
    method: "delete",
    path: "/me/providers/:provider",
    access: "account",
    handle: (account, { request }) => unlinkProvider(account, String(request.params.provider)),
    replay: () => undefined,
  }),
];
