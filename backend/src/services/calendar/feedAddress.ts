// A feed's address holds its id and a signature made with APP_SECRET, so a copy of the database does not reveal it.
import { randomUUID } from "node:crypto";
import type { FamilyFeed } from "@wrenhouse/domain";
import type { AppContext, FamilyScope } from "../../context";
import { NotFoundError } from "../../errors";
import { deleteFeed, findFeedFamilyId, findFeedId, saveFeedId } from "../../models/familyFeeds";
import { hashToken, hashWithSecret } from "../auth/secrets";
import { createFamilyScope } from "../scopes";

function signFeedId({ settings }: AppContext, feedId: string): string {
  return hashWithSecret(settings, "family-feed", feedId);
}

export function getFamilyFeed(scope: FamilyScope): FamilyFeed {
  const feedId = findFeedId(scope.database, scope.family.id);
  if (feedId === undefined) return { url: null };
  return { url: `${scope.settings.PUBLIC_URL}/family-feed/${feedId}/${signFeedId(scope, feedId)}.ics` };
}

/** Turns the feed on at a new address. Any earlier address stops working. */
export function issueFeedAddress(scope: FamilyScope): void {
  saveFeedId(scope.database, scope.family.id, randomUUID());
}

export function disableFamilyFeed(scope: FamilyScope): void {
  deleteFeed(scope.database, scope.family.id);
}

/** Called when an adult, who may have copied the address, leaves or becomes a child. A feed that is off stays off. */
export function rotateFeedAddress(scope: FamilyScope): void {
  if (findFeedId(scope.database, scope.family.id) !== undefined) issueFeedAddress(scope);
}

export function authenticateFeed(context: AppContext, feedId: string, signature: string): FamilyScope {
  const familyId = findFeedFamilyId(context.database, feedId);
  // Hashes are compared, so that the comparison's duration says nothing about the signature.
  const isSigned = hashToken(signature) === hashToken(signFeedId(context, feedId));
  if (familyId === undefined || !isSigned) throw new NotFoundError("calendar");
  return createFamilyScope(context, familyId);
}
