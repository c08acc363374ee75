import { pairDashboard } from "../../support/dashboards";

export const access = {
  "GET /dashboards": "adult",
  "POST /dashboards": "adult",
  "PATCH /dashboards/:id": "adult",
  "DELETE /dashboards/:id": "adult",
  "POST /dashboards/pairing": "public",
  "GET /dashboards/view": "dashboard",
};

export const records = { dashboards: async (parent) => (await pairDashboard(parent)).dashboard.id };
