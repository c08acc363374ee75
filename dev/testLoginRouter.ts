import type { AppContext } from "@wrenhouse/backend/src/context";
import { startSession } from "@wrenhouse/backend/src/services/auth/sessions";
import { findOrCreateUser } from "@wrenhouse/backend/src/services/auth/signIn";
import { Router } from "express";
import { RestClient } from "./restClient";
import { TEST_LOGINS } from "./testLogins";

/** Starts a session without an emailed code. */
export function issueToken(context: AppContext, email: string): string {
  return startSession(context, findOrCreateUser(context, email).id);
}

export function createTestLoginRouter(context: AppContext): Router {
  const router = Router();
  for (const [name, { email }] of Object.entries(TEST_LOGINS)) {
    router.post(`/logins/${name}`, (_request, response) => {
      response.json({ token: issueToken(context, email) });
    });
  }
  router.post("/walls/:code", async (request, response) => {
    const parent = new RestClient(
      `http://127.0.0.1:${context.settings.PORT}`,
      issueToken(context, TEST_LOGINS.dana.email),
    );
    response.json(await parent.post("/dashboards", { code: request.params.code, name: "Kitchen" }));
  });
  return router;
}
