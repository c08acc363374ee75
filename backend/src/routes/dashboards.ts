import { pairingRequestSchema } from "@wrenhouse/domain";
import { dashboardRules } from "../services/dashboards/dashboardRules";
import { getDashboardView } from "../services/dashboards/dashboardView";
import { pairDashboard, startPairing } from "../services/dashboards/pairing";
import { defineDeleteRoute, defineEditRoute, definePullRoute } from "./collectionRoutes";
import { createRecordReplay, defineRoute } from "./route";

export const dashboardEndpoints = [
  definePullRoute(dashboardRules),
  defineEditRoute(dashboardRules),
  defineDeleteRoute(dashboardRules),
  defineRoute({
    method: "post",
    path: "/dashboards/pairing",
    access: "public",
    handle: (context, { clientAddress }) => startPairing(context, clientAddress),
  }),
  // Not a command, because a command's transaction would roll back the count of wrong guesses.
  defineRoute({
    method: "post",
    path: "/dashboards",
    access: "adult",
    bodySchema: pairingRequestSchema,
    handle: (caller, { body, clientAddress }) => pairDashboard(caller, body, clientAddress),
    replay: createRecordReplay(dashboardRules),
  }),
  defineRoute({
    method: "get",
    path: "/dashboards/view",
    access: "dashboard",
    handle: (scope) => getDashboardView(scope, scope.dashboard),
  }),
];
