import type { Collection } from "@wrenhouse/domain";
import { z } from "zod";
import type { Caller } from "../context";
import type { CollectionRules } from "../services/records/collectionRules";
import { pullChanges } from "../services/records/pullChanges";
import {
  clientIdSchema,
  createRecord,
  deleteRecord,
  editRecord,
  isDeleted,
} from "../services/records/recordCommands";
import { defineCommand, defineRoute, type MemberAccess, type Route } from "./route";

// The record commands validate the fields, because an edit is checked together with the stored record.
const changesSchema = z.looseObject({});

function getWriteAccess({ isWritableByChildren }: Collection): MemberAccess {
  return isWritableByChildren ? "member" : "adult";
}

export function definePullRoute(rules: CollectionRules): Route {
  return defineRoute({
    method: "get",
    path: `/${rules.collection.name}`,
    access: rules.collection.isAdultsOnly ? "adult" : "member",
    querySchema: z.object({ since: z.string().optional() }),
    handle: (caller, { query }) => pullChanges(caller, rules, query.since),
  });
}

export function defineCreateRoute(
  rules: CollectionRules,
  create: (caller: Caller, body: object) => { id: string } = (caller, body) =>
    createRecord(caller, rules, body),
): Route {
  return defineCommand({
    method: "post",
    path: `/${rules.collection.name}`,
    access: getWriteAccess(rules.collection),
    bodySchema: clientIdSchema,
    rules,
    // A create that is replayed after its record was deleted succeeds, and revives nothing.
    execute: (caller, { body }) =>
      body.id && isDeleted(caller, rules.collection, body.id) ? undefined : create(caller, body),
  });
}

export function defineEditRoute(rules: CollectionRules): Route {
  return defineCommand({
    method: "patch",
    path: `/${rules.collection.name}/:id`,
    access: getWriteAccess(rules.collection),
    bodySchema: changesSchema,
    rules,
    execute: (caller, { id, body }) => editRecord(caller, rules, id, body),
  });
}

export function defineDeleteRoute(rules: CollectionRules): Route {
  return defineCommand({
    method: "delete",
    path: `/${rules.collection.name}/:id`,
    access: getWriteAccess(rules.collection),
    rules,
    execute: (caller, { id }) => deleteRecord(caller, rules, id),
  });
}

export function defineCollectionRoutes(rules: CollectionRules): Route[] {
  return [definePullRoute(rules), defineCreateRoute(rules), defineEditRoute(rules), defineDeleteRoute(rules)];
}
