import { memberRules } from "../services/family/memberRules";
import { createProfile } from "../services/family/membership";
import { defineCreateRoute, defineDeleteRoute, defineEditRoute, definePullRoute } from "./collectionRoutes";

export const memberEndpoints = [
  definePullRoute(memberRules),
  defineCreateRoute(memberRules, createProfile),
  defineEditRoute(memberRules),
  defineDeleteRoute(memberRules),
];
