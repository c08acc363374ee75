import type { Caller } from "../context";
import {
  authenticateFeed,
  disableFamilyFeed,
  getFamilyFeed,
  issueFeedAddress,
} from "../services/calendar/feedAddress";
import { buildFeedDocument } from "../services/calendar/feedDocument";
import { commitWithKey } from "../services/records/idempotency";
import { defineRoute, type Route } from "./route";

function defineFeedWrite(method: "post" | "delete", changeFeed: (caller: Caller) => void): Route {
  return defineRoute({
    method,
    path: "/family-feed",
    access: "adult",
    handle(caller) {
      commitWithKey(caller, () => changeFeed(caller));
      return getFamilyFeed(caller);
    },
    replay: getFamilyFeed,
  });
}

export const familyFeedEndpoints = [
  defineRoute({ method: "get", path: "/family-feed", access: "adult", handle: getFamilyFeed }),
  defineFeedWrite("post", issueFeedAddress),
  defineFeedWrite("delete", disableFamilyFeed),
  defineRoute({
    method: "get",
    path: "/family-feed/:id/:signature.ics",
    access: "public",
    async handle(context, { id, request, response }) {
      const document = await buildFeedDocument(
        authenticateFeed(context, id, String(request.params.signature)),
      );
      response.type("text/calendar").send(document);
    },
  }),
];
