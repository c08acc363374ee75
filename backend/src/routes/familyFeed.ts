import {
  authenticateFeed,
  disableFamilyFeed,
  getFamilyFeed,
  issueFeedAddress,
} from "../services/calendar/feedAddress";
import { buildFeedDocument } from "../services/calendar/feedDocument";
import { defineRoute } from "./route";

export const familyFeedEndpoints = [
  defineRoute({ method: "get", path: "/family-feed", access: "adult", handle: getFamilyFeed }),
  defineRoute({ method: "post", path: "/family-feed", access: "adult", handle: issueFeedAddress }),
  defineRoute({ method: "delete", path: "/family-feed", access: "adult", handle: disableFamilyFeed }),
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
