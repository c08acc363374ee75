import { defineRoute } from "./route";

export const healthEndpoints = [
  defineRoute({ method: "get", path: "/health", access: "public", handle: () => ({ status: "ok" }) }),
];
